import { z } from 'zod';

import { endpoint } from '../endpoint';
import { id, phone } from '../fields';
import { user } from '../user';

export const staffAssignment = z.object({ phone, restaurantIds: z.array(id).max(100) });
export type StaffAssignment = z.infer<typeof staffAssignment>;

export const adminStaffApi = {
  assign: endpoint({
    method: 'put',
    path: '/admin/staff',
    summary: 'Set the restaurants where a person is staff. An empty list makes them a diner again',
    access: 'admin',
    body: staffAssignment,
    response: user,
  }),
};
