import { serveAccount } from './accounts';
import { serveBookings } from './bookings';
import { serveCities } from './cities';
import { serveOffers } from './offers';
import { serveRestaurants } from './restaurants';
import { serveReviews } from './reviews';
import { serveCuisines } from './search';
import { serveSlots } from './slots';

/** The answers that every test starts with. */
export function serveSamples() {
  serveAccount();
  serveBookings();
  serveCities();
  serveCuisines();
  serveOffers();
  serveRestaurants();
  serveReviews();
  serveSlots();
}
