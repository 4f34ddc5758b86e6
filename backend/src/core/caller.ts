import { type User } from '@aaiye/schemas/user';

import { forbidden } from './errors';

/** Who is making a request, read afresh from the database each time. */
export interface Caller extends Pick<User, 'id' | 'role' | 'restaurantIds' | 'eventIds'> {
  sessionId: number;
}

export function requireStaffOf(caller: Caller, restaurantId: string): void {
  if (caller.role !== 'admin' && !caller.restaurantIds.includes(restaurantId)) {
    throw forbidden("Only this restaurant's staff can do that");
  }
}

export function requireDoorStaffOf(caller: Caller, eventId: string): void {
  if (caller.role !== 'admin' && !caller.eventIds.includes(eventId)) {
    throw forbidden("Only this event's door staff can check its tickets");
  }
}
