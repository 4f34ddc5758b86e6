import { z } from 'zod';

import { endpoint } from '../endpoint';
import { festival } from '../festival';
import { byId } from '../fields';

export const adminFestival = festival
  .extend({ archived: z.boolean() })
  .meta({ id: 'AdminFestival' });
export type AdminFestival = z.infer<typeof adminFestival>;

export const newFestival = adminFestival
  .omit({ id: true })
  .partial({ bannerImage: true, archived: true });
export type NewFestival = z.infer<typeof newFestival>;

export const adminFestivalApi = {
  create: endpoint({
    method: 'post',
    path: '/admin/festivals',
    summary: 'Add a festival',
    access: 'admin',
    body: newFestival,
    response: adminFestival,
    creates: true,
  }),
  update: endpoint({
    method: 'patch',
    path: '/admin/festivals/:id',
    summary: 'Change, archive or restore a festival',
    access: 'admin',
    params: byId,
    body: newFestival.partial(),
    response: adminFestival,
  }),
};
