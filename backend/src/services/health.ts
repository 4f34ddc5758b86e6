import { type Context } from '../core/context';
import { Refusal } from '../core/errors';
import { ping } from '../queries/health';

export async function checkReadiness(ctx: Context): Promise<{ status: 'ok' }> {
  await ping(ctx.db).catch(() => {
    throw new Refusal(503, 'unavailable', "The database isn't answering");
  });
  return { status: 'ok' };
}
