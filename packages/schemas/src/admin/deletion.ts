import { z } from 'zod';

import { endpoint } from '../endpoint';
import { instant } from '../fields';
import { pageOf, pageQuery } from '../page';
import { user } from '../user';

const deletionRequest = user.pick({ id: true, name: true, phone: true }).extend({
  requestedAt: instant,
  erasesAt: instant.describe('When the job takes it'),
  dueAt: instant.describe('The limit that the person was promised'),
});
export type DeletionRequest = z.infer<typeof deletionRequest>;

export const adminDeletionApi = {
  list: endpoint({
    method: 'get',
    path: '/admin/deletions',
    summary: 'Deletion requests that are still open, oldest first',
    access: 'admin',
    query: pageQuery,
    response: pageOf(deletionRequest),
  }),
};
