import { z } from 'zod';

import { endpoint } from '../endpoint';
import { byId, id, nothing } from '../fields';
import { pageOf } from '../page';
import { user } from '../user';
import { editedFrom, tableQuery, version } from './record';
import { staffAssignment } from './staff';

export const teamMember = user
  .pick({ id: true, name: true, phone: true })
  .extend({
    admin: z.boolean(),
    restaurants: z.array(z.object({ id, name: z.string(), locality: z.string() })),
    doors: z.int().describe('How many events they are door staff of'),
    version,
  })
  .meta({ id: 'TeamMember' });
export type TeamMember = z.infer<typeof teamMember>;

const newMember = staffAssignment.extend({ admin: z.boolean() });
export type NewMember = z.infer<typeof newMember>;

const rolesPatch = newMember.omit({ phone: true }).partial().extend(editedFrom);
export type RolesPatch = z.infer<typeof rolesPatch>;

const teamQuery = tableQuery.extend({ sort: z.enum(['name', 'phone', 'admin']).default('name') });
export type TeamQuery = z.infer<typeof teamQuery>;

export const NEEDS_A_ROLE = 'Choose a restaurant, or make them an admin';

export const teamApi = {
  search: endpoint({
    method: 'post',
    path: '/admin/team/search',
    summary: 'Staff and admins. The words are in the body, since they may be a phone number',
    access: 'admin',
    readOnly: true,
    query: teamQuery.omit({ q: true }),
    body: teamQuery.pick({ q: true }),
    response: pageOf(teamMember),
  }),
  get: endpoint({
    method: 'get',
    path: '/admin/team/:id',
    summary: "A person's roles",
    access: 'admin',
    params: byId,
    response: teamMember,
  }),
  add: endpoint({
    method: 'post',
    path: '/admin/team',
    summary: 'Add someone to the team',
    access: 'admin',
    body: newMember.refine(({ admin, restaurantIds }) => admin || restaurantIds.length > 0, {
      path: ['restaurantIds'],
      error: NEEDS_A_ROLE,
    }),
    response: teamMember,
    creates: true,
    conflicts: ['already_on_team'],
  }),
  update: endpoint({
    method: 'patch',
    path: '/admin/team/:id',
    summary: "Change a person's roles",
    access: 'admin',
    params: byId,
    body: rolesPatch,
    response: teamMember,
    conflicts: ['edit_conflict', 'last_admin'],
  }),
  remove: endpoint({
    method: 'post',
    path: '/admin/team/:id/remove',
    summary: "Take away all of a person's roles. They stay a diner",
    access: 'admin',
    params: byId,
    body: z.object(editedFrom),
    response: nothing,
    conflicts: ['edit_conflict', 'last_admin'],
  }),
};
