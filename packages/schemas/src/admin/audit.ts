import { z } from 'zod';

import { endpoint } from '../endpoint';
import { id, instant } from '../fields';
import { pageOf, pageQuery } from '../page';

const fieldChange = z.object({
  field: z.string(),
  from: z.unknown().describe('Null if there was nothing. Another record is given by its name'),
  to: z.unknown(),
});
export type FieldChange = z.infer<typeof fieldChange>;

const auditedRecord = z.object({
  kind: z.enum([
    'city',
    'restaurant',
    'offer',
    'festival',
    'event',
    'tier',
    'import',
    'person',
    'booking',
    'payment',
    'ticket',
    'review',
  ]),
  id,
  name: z.string().nullable().describe('As it is now, or null if the record is gone'),
  pageId: id.nullable().describe("Whose page shows it: its own, its event's or its diner's"),
  changes: z.array(fieldChange),
});
export type AuditedRecord = z.infer<typeof auditedRecord>;

const auditEntry = z.object({
  id: z.string(),
  createdAt: instant,
  admin: z.object({ id, name: z.string() }).nullable().describe('Null for a server command'),
  what: z.string(),
  records: z.array(auditedRecord),
  unlisted: z.int().describe('How many more changes there were than are kept'),
});
export type AuditEntry = z.infer<typeof auditEntry>;

const auditQuery = pageQuery.extend({ adminId: id.optional() });
export type AuditQuery = z.infer<typeof auditQuery>;

export const auditApi = {
  list: endpoint({
    method: 'get',
    path: '/admin/audit',
    summary: 'What admins and server commands have changed, newest first',
    access: 'admin',
    query: auditQuery,
    response: pageOf(auditEntry),
  }),
};
