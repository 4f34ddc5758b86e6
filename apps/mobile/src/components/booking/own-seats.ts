import { type Booking } from '@aaiye/schemas/booking';
import { type Slot } from '@aaiye/schemas/slot';

/** The slots of a booking's date as they are for changing it, where its own seats count as free. */
export function withOwnSeats(slots: Slot[], { date, slot, startsAt, partySize }: Booking): Slot[] {
  // The restaurant may have stopped offering the slot, which the booking keeps all the same.
  const free = slots.find((each) => each.slot === slot)?.seatsLeft ?? 0;
  return slots
    .filter((each) => each.slot !== slot)
    .concat({ date, slot, startsAt, seatsLeft: free + partySize })
    .sort((a, b) => a.startsAt.localeCompare(b.startsAt));
}
