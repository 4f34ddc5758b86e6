import { type User } from '@aaiye/schemas/user';

import { forbidden } from './errors';

/** Who is making a request, read afresh from the database each time. */
export interface Caller extends Pick<User, 'id' | 'role' | 'restaurantIds'> {
  sessionId: number;
}

export function requireStaffOf(caller: Caller, restaurantId: string): void {
  if (caller.role !== 'admin' && !caller.restaurantIds.includes(restaurantId)) {
    throw forbidden("Only this restaurant's staff can do that");
  }
}
