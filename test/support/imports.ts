import writeXlsxFile from 'write-excel-file/node';

import { ok } from './client';

/** A workbook's bytes, from each sheet's rows by its name. */
export const workbookOf = (sheets) =>
  writeXlsxFile(Object.entries(sheets).map(([sheet, data]) => ({ sheet, data }))).toBuffer();

/** The upload, once the work that it waits for is done. */
export async function settled(world, { id }) {
  await world.server.jobs.catchUp();
  return ok(world.admin.get(`/admin/imports/${id}`));
}

export async function uploadFile(world, content) {
  return settled(
    world,
    await ok(world.admin.post('/admin/imports?fileName=list', new Blob([content]))),
  );
}

export async function importFile(world, content) {
  const { id, version } = await uploadFile(world, content);
  return settled(world, await ok(world.admin.post(`/admin/imports/${id}/start`, { version })));
}
