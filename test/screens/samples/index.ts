import { serveAccount } from './accounts';
import { serveBookings } from './bookings';
import { serveCities } from './cities';
import { serveRestaurants } from './restaurants';
import { serveSlots } from './slots';

/** The answers that every test starts with. */
export function serveSamples() {
  serveAccount();
  serveBookings();
  serveCities();
  serveRestaurants();
  serveSlots();
}
