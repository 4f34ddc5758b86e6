import { randomUUID } from 'node:crypto';

import { homeApi } from '@aaiye/schemas/home';
import { restaurantApi, restaurantCard } from '@aaiye/schemas/restaurant';
import { searchApi } from '@aaiye/schemas/search';

import { page, server } from '../support/server';
import { mumbai } from './cities';
import { TIMES } from './slots';

export const aRestaurant = (fields) => ({
  id: randomUUID(),
  cityId: mumbai.id,
  cuisines: ['Malvani', 'Seafood'],
  lat: 19.06,
  lng: 72.83,
  address: '14 Chapel Road, Bandra West',
  locality: 'Bandra West',
  costForTwo: 1200,
  hours: [0, 1, 2, 3, 4, 5, 6].map((day) => ({ day, open: '18:00', close: '02:00' })),
  slots: TIMES,
  capacityPerSlot: 10,
  photos: [],
  paysInApp: false,
  supersaver: false,
  memberPartner: false,
  fiveStarBuffet: false,
  pureVeg: false,
  jain: false,
  halal: false,
  dishCount: 0,
  cashbackPercent: 0,
  ratingAvg: 0,
  ratingCount: 0,
  trendingScore: 0,
  takesBookings: true,
  offers: [],
  closures: [],
  ...fields,
});

export const kokum = aRestaurant({
  name: 'Kokum House',
  photos: ['https://aaiye.test/kokum.webp'],
  ratingAvg: 4.6,
  ratingCount: 31,
});

/** As bare as an import can leave one. */
export const tapri = aRestaurant({
  name: 'Nukkad Tapri',
  cuisines: [],
  address: '',
  locality: '',
  costForTwo: 0,
  hours: [],
  slots: [],
  capacityPerSlot: 0,
  takesBookings: false,
});

export const cardOf = (restaurant, fields?) =>
  restaurantCard.parse({ offer: null, ...restaurant, ...fields });

export const homeOf = (cards, fields?) => ({
  trendingCuisines: ['Biryani'],
  nearYou: page(cards),
  offers: [],
  luxury: [],
  events: [],
  festival: null,
  ...fields,
});

export function serveRestaurants(restaurants = [kokum, tapri]) {
  server.on(homeApi.get, homeOf(restaurants.map((each) => cardOf(each))));
  server.on(searchApi.restaurants, page(restaurants.map((each) => cardOf(each))));
  server.on(restaurantApi.get, ({ params }) => restaurants.find(({ id }) => id === params.id));
}
