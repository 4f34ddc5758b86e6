import { type Endpoint, isRead } from '@aaiye/schemas/endpoint';
import { byId } from '@aaiye/schemas/fields';

import { type Caller } from '../core/caller';
import { type Context } from '../core/context';
import { audited } from '../services/audit/recording';

/** What an admin writes with an admin's powers is audited. What they do as a diner is their own. */
export function contextFor(
  ctx: Context,
  endpoint: Endpoint,
  { caller, params }: { caller: Caller | undefined; params?: unknown },
): Context {
  const { access, summary, deed } = endpoint;
  if (caller?.role !== 'admin' || (access !== 'admin' && access !== 'staff')) return ctx;
  if (isRead(endpoint)) return ctx;
  const action = deed ?? summary.replace(/\. .*/, '');
  const subjectId = byId.safeParse(params).data?.id;
  return audited(ctx, { adminId: caller.id, action, subjectId });
}
