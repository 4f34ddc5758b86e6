import { type StaffAssignment } from '@aaiye/schemas/admin/staff';
import { type User } from '@aaiye/schemas/user';

import { type DataContext } from '../core/context';
import { invalid, onBreach } from '../core/errors';
import { ensureUser, getUser, replaceStaffRestaurants, updateUser } from '../queries/users';

// A role can be given before its holder's first sign-in, so both make the account if need be.

export function assignStaff(
  ctx: DataContext,
  { phone, restaurantIds }: StaffAssignment,
): Promise<User> {
  return ctx.db.transaction(async (tx) => {
    const userId = await ensureUser(tx, phone, ctx.clock.now());
    await replaceStaffRestaurants(tx, userId, restaurantIds).catch(
      onBreach({
        staff_restaurant_exists: () => invalid({ restaurantIds: 'There is no such restaurant' }),
      }),
    );
    return getUser(tx, userId);
  });
}

export function addAdmin(ctx: DataContext, phone: string): Promise<User> {
  return ctx.db.transaction(async (tx) => {
    const userId = await ensureUser(tx, phone, ctx.clock.now());
    await updateUser(tx, userId, { isAdmin: true });
    return getUser(tx, userId);
  });
}
