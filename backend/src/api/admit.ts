import { type Access } from '@aaiye/schemas/endpoint';
import { type Request } from 'express';

import { type Caller } from '../core/caller';
import { type Context } from '../core/context';
import { forbidden, Refusal } from '../core/errors';
import { identify } from '../services/accounts/sessions';

/** Finds who is calling, and refuses them if the endpoint is not for them. */
export async function admit(
  ctx: Context,
  access: Access,
  req: Request,
): Promise<Caller | undefined> {
  const header = req.headers.authorization;
  if (access === 'public' || (access === 'optional' && !header)) return undefined;

  const token = header?.match(/^Bearer (\S+)$/i)?.[1];
  const caller = token && (await identify(ctx, token));
  if (!caller) throw new Refusal(401, 'unauthorized', 'Sign in to continue');
  if (access === 'admin' && caller.role !== 'admin') throw forbidden('Only an admin can do that');
  if (access === 'staff' && caller.role === 'diner') throw forbidden('Only staff can do that');
  return caller;
}
