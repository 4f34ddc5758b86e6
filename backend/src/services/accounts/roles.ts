import { type StaffAssignment } from '@aaiye/schemas/admin/staff';
import { type RolesPatch } from '@aaiye/schemas/admin/team';
import { type User } from '@aaiye/schemas/user';

import { type DataContext } from '../../core/context';
import { type Db } from '../../core/database';
import { conflict, invalid, notFound, onBreach } from '../../core/errors';
import { isLastAdmin } from '../../queries/accounts/team';
import {
  ensureUser,
  getUser,
  replaceStaffRestaurants,
  updateUser,
} from '../../queries/accounts/users';
import { editRecord } from '../edits';
import { requirePerson } from './support';

const explainBreach = onBreach({
  staff_restaurant_exists: () => invalid({ restaurantIds: 'There is no such restaurant' }),
});

/** Every change of a role goes through here, which keeps the last admin and the version. */
export function setRoles(
  db: Db,
  id: string,
  { admin, restaurantIds, version }: RolesPatch,
): Promise<void> {
  return editRecord(db, { table: 'users', id, version }, async (tx) => {
    await requirePerson(tx, id);
    if ((await getUser(tx, id)).deletionRequestedAt) throw notFound('person');
    if (admin === false && (await isLastAdmin(tx, id)))
      throw conflict('last_admin', 'This is the only admin. Make someone else an admin first');
    await updateUser(tx, id, { isAdmin: admin });
    if (restaurantIds) await replaceStaffRestaurants(tx, id, restaurantIds).catch(explainBreach);
  });
}

/** A role can be given before its holder's first sign-in, so this makes the account if need be. */
function setRolesByPhone(ctx: DataContext, phone: string, roles: RolesPatch): Promise<User> {
  return ctx.db.transaction(async (tx) => {
    const userId = await ensureUser(tx, phone, ctx.clock.now());
    await setRoles(tx, userId, roles);
    return getUser(tx, userId);
  });
}

export function assignStaff(
  ctx: DataContext,
  { phone, restaurantIds }: StaffAssignment,
): Promise<User> {
  return setRolesByPhone(ctx, phone, { restaurantIds });
}

export function addAdmin(ctx: DataContext, phone: string): Promise<User> {
  return setRolesByPhone(ctx, phone, { admin: true });
}
