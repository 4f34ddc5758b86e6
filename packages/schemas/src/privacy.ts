import { z } from 'zod';

import { endpoint } from './endpoint';
import { day, nothing } from './fields';
import { membership } from './membership';

const losses = z.object({
  credit: z.int().describe('Paise'),
  bookings: z.int().describe('Those that would be cancelled'),
  tickets: z.int().describe('Unused seats at events that are not over'),
  membership: membership.shape.status.exclude(['expired']).nullable(),
  hasRole: z.boolean(),
  isLastAdmin: z.boolean(),
});
export type Losses = z.infer<typeof losses>;

const dataExport = z
  .looseObject({ about: z.string(), madeOn: day })
  .describe('With a list of records under each further name, such as `bookings`');
export type DataExport = z.infer<typeof dataExport>;

export const privacyApi = {
  export: endpoint({
    method: 'get',
    path: '/me/export',
    summary: 'Everything that is held about you',
    access: 'user',
    response: dataExport,
  }),
  losses: endpoint({
    method: 'get',
    path: '/me/deletion',
    summary: 'What you would lose by deleting your data',
    access: 'user',
    response: losses,
  }),
  delete: endpoint({
    method: 'post',
    path: '/me/deletion',
    summary: 'Close your account at once, and have your data erased',
    access: 'user',
    neverLimited: true,
    response: nothing,
    conflicts: ['last_admin'],
  }),
};
