import { type ProfilePatch, type User } from '@aaiye/schemas/user';

import { type Caller } from '../../core/caller';
import { type Context } from '../../core/context';
import { invalid, onBreach } from '../../core/errors';
import { getUser, updateUser } from '../../queries/accounts/users';

export function getProfile(ctx: Context, caller: Caller): Promise<User> {
  return getUser(ctx.db, caller.id);
}

export async function updateProfile(
  ctx: Context,
  caller: Caller,
  { email, ...fields }: ProfilePatch,
): Promise<User> {
  if (email && email !== (await getUser(ctx.db, caller.id)).email) {
    throw invalid(
      { email: 'Verify a new address with the code we mail to it' },
      'email_unverified',
    );
  }
  const patch = email === null ? { ...fields, email } : fields;
  await updateUser(ctx.db, caller.id, patch).catch(
    onBreach({ user_city_exists: () => invalid({ cityId: 'There is no such city' }) }),
  );
  return getUser(ctx.db, caller.id);
}
