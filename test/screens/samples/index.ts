import { serveAccount } from './accounts';
import { serveBills } from './bills';
import { serveBookings } from './bookings';
import { serveCities } from './cities';
import { serveEvents } from './events';
import { serveMembership } from './membership';
import { serveOffers } from './offers';
import { serveRestaurants } from './restaurants';
import { serveReviews } from './reviews';
import { serveSaved } from './saved';
import { serveCuisines } from './search';
import { serveSlots } from './slots';
import { serveWaitlist } from './waitlist';
import { serveWallet } from './wallet';

/** The answers that every test starts with. */
export function serveSamples() {
  serveAccount();
  serveBills();
  serveBookings();
  serveCities();
  serveCuisines();
  serveEvents();
  serveMembership();
  serveOffers();
  serveRestaurants();
  serveReviews();
  serveSaved();
  serveSlots();
  serveWaitlist();
  serveWallet();
}
