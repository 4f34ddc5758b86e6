import { type Context } from '@aaiye/backend/core/context';
import { ensureUser, getUser, updateUser } from '@aaiye/backend/queries/accounts/users';
import { requestDeletion } from '@aaiye/backend/services/privacy/deletion';

/** One open request, for the console's list. */
export async function addDeletionRequest(ctx: Context): Promise<void> {
  const id = await ensureUser(ctx.db, '+919000079999', ctx.clock.now());
  await updateUser(ctx.db, id, { name: 'Rohan Bhatia' });
  await requestDeletion(ctx, { ...(await getUser(ctx.db, id)), sessionId: 0 });
}
