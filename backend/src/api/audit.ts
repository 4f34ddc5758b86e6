import { type Endpoint } from '@aaiye/schemas/endpoint';
import { byId } from '@aaiye/schemas/fields';

import { type Caller } from '../core/caller';
import { type Context } from '../core/context';
import { audited } from '../services/audit/recording';

/** What an admin writes with an admin's powers is audited. What they do as a diner is their own. */
export function contextFor(
  ctx: Context,
  { access, method, path, summary }: Endpoint,
  { caller, params }: { caller: Caller | undefined; params?: unknown },
): Context {
  if (caller?.role !== 'admin' || (access !== 'admin' && access !== 'staff')) return ctx;
  if (method === 'get' || path.endsWith('/preview')) return ctx;
  const firstSentence = summary.replace(/\. .*/, '');
  const subjectId = byId.safeParse(params).data?.id;
  return audited(ctx, { adminId: caller.id, action: firstSentence, subjectId });
}
