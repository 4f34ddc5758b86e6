import { workOnUpload } from '@aaiye/backend/services/import/upload-work';
import sql from 'sql-template-tag';

import { ok } from '../../support/client';
import { ADMIN } from '../../support/route-table/rules';

const LIST = new Blob(['name,city,cost for two\nJade,Pune,800\nOpal,Pune,lots']);

// The job would start a process for each upload, which takes longer than all the other rows.
const emptyQueue = (get, world) =>
  world.db.run(sql`update uploads set status = 'failed' where status in ('checking', 'importing')`);

async function upload(get, world) {
  await get(emptyQueue);
  const { id } = await ok(world.admin.post('/admin/imports?fileName=list.csv', LIST));
  await workOnUpload(world.server.ctx, id);
  return ok(world.admin.get(`/admin/imports/${id}`));
}
const choice = async (get) => (await get(upload)).choice;
const version = async (get) => (await get(upload)).version;

export const rows = {
  'get /admin/imports': { rule: ADMIN, given: upload },
  'get /admin/imports/:id': { rule: ADMIN, params: upload },
  'get /admin/imports/:id/rows-to-mend': { rule: ADMIN, params: upload },
  'post /admin/imports/:id/start': { rule: ADMIN, params: upload, body: { version } },
  'put /admin/imports/:id/columns': { rule: ADMIN, params: upload, body: choice },
  'post /admin/imports': {
    rule: ADMIN,
    given: emptyQueue,
    query: { fileName: 'list.csv' },
    body: LIST,
  },
};
