import { type Context } from '@aaiye/backend/core/context';

import { addBookings } from './bookings';
import { addYearlyFestival } from './festival';
import { addOffers } from './offers';
import { addPeople } from './people';
import { addPictures } from './pictures';
import { addRestaurants } from './restaurants';
import { addReviews } from './reviews';

/** Invented content that is the same every time, dated from the clock's today. */
export async function addDemoContent(ctx: Context): Promise<void> {
  const restaurants = await addRestaurants(ctx);
  await addPictures(ctx, restaurants);
  await addOffers(ctx, restaurants);
  await addYearlyFestival(ctx, restaurants);
  const people = await addPeople(ctx, restaurants);
  await addBookings(ctx, restaurants, people);
  await addReviews(ctx, restaurants, people);
}
