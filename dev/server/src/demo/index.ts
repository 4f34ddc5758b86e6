import { type Context } from '@aaiye/backend/core/context';

import { addBookings } from './bookings';
import { addDeletionRequest } from './deletion';
import { addDeskWork } from './desk';
import { addEvents } from './events';
import { addYearlyFestival } from './festival';
import { addMembership } from './membership';
import { addMenus } from './menus';
import { addOffers } from './offers';
import { addPayments } from './payments';
import { addPeople } from './people';
import { addPictures } from './pictures';
import { addRestaurants } from './restaurants';
import { addReviews } from './reviews';
import { addReplies } from './reviews/replies';
import { addSavedRestaurants } from './saved';
import { addWaitlist } from './waitlist';

/** Invented content that is the same every time, dated from the clock's today. */
export async function addDemoContent(ctx: Context, illustrate = addPictures): Promise<void> {
  const restaurants = await addRestaurants(ctx);
  await illustrate(ctx, restaurants);
  await addMenus(ctx, restaurants);
  await addOffers(ctx, restaurants);
  await addYearlyFestival(ctx, restaurants);
  const people = await addPeople(ctx, restaurants);
  await addMembership(ctx, people);
  // Before the bookings, or an old bill would complete the visit of a party seated now.
  await addPayments(ctx, restaurants, people);
  await addBookings(ctx, restaurants, people);
  await addWaitlist(ctx, restaurants, people);
  await addReviews(ctx, restaurants, people);
  await addDeskWork(ctx, restaurants, people);
  await addReplies(ctx, people);
  await addSavedRestaurants(ctx, restaurants, people);
  await addEvents(ctx, restaurants, people);
  await addDeletionRequest(ctx);
}
