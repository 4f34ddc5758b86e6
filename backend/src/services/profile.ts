import { type ProfilePatch, type User } from '@aaiye/schemas/user';

import { type Caller } from '../core/caller';
import { type Context } from '../core/context';
import { invalid, onBreach } from '../core/errors';
import { getUser, updateUser } from '../queries/users';

export function getProfile(ctx: Context, caller: Caller): Promise<User> {
  return getUser(ctx.db, caller.id);
}

export async function updateProfile(
  ctx: Context,
  caller: Caller,
  patch: ProfilePatch,
): Promise<User> {
  await updateUser(ctx.db, caller.id, patch).catch(
    onBreach({ user_city_exists: () => invalid({ cityId: 'There is no such city' }) }),
  );
  return getUser(ctx.db, caller.id);
}
