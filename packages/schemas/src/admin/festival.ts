import { z } from 'zod';

import { endpoint } from '../endpoint';
import { festival } from '../festival';
import { byId } from '../fields';
import { pageOf } from '../page';
import { runStatus } from './offer';
import { archivedOnly, editedFrom, tableQuery, version } from './record';

export const adminFestival = festival
  .extend({ archived: z.boolean(), version })
  .meta({ id: 'AdminFestival' });
export type AdminFestival = z.infer<typeof adminFestival>;

export const newFestival = adminFestival
  .omit({ id: true, version: true })
  .partial({ bannerImage: true, archived: true });
export type NewFestival = z.infer<typeof newFestival>;

const festivalPatch = newFestival.partial().extend(editedFrom);
export type FestivalPatch = z.infer<typeof festivalPatch>;

const festivalRow = adminFestival.extend({
  status: z.enum([...runStatus.options, 'archived']),
  offers: z.int().describe('How many it has that are not archived'),
});
export type FestivalRow = z.infer<typeof festivalRow>;

const festivalsQuery = tableQuery.extend({
  sort: z.enum(['name', 'startDate']).default('startDate'),
  status: runStatus.optional(),
  archived: archivedOnly,
});
export type FestivalsQuery = z.infer<typeof festivalsQuery>;

export const adminFestivalApi = {
  list: endpoint({
    method: 'get',
    path: '/admin/festivals',
    summary: 'Festivals, each with its status today',
    access: 'admin',
    query: festivalsQuery,
    response: pageOf(festivalRow),
  }),
  get: endpoint({
    method: 'get',
    path: '/admin/festivals/:id',
    summary: 'One festival',
    access: 'admin',
    params: byId,
    response: adminFestival,
  }),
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
    body: festivalPatch,
    response: adminFestival,
    conflicts: ['edit_conflict'],
  }),
};
