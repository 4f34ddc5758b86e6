import { ok } from './client';
import { TODAY } from './world';

/** 20% off the bill on every day of March, unless told otherwise. */
export const offerAt = (restaurant, fields = {}) => ({
  restaurantId: restaurant.id,
  type: 'percentBill',
  percent: 20,
  description: 'On everything you order',
  validFrom: '2027-03-01',
  validTo: '2027-03-31',
  ...fields,
});

export const FREE_DISH = { type: 'freeDish', percent: null, description: 'Kulfi for the table' };

export const addOffer = (world, restaurant, fields = {}) =>
  ok(world.admin.post('/admin/offers', offerAt(restaurant, fields)));

export const SPRING_FEAST = { name: 'Spring Feast', startDate: TODAY, endDate: '2027-03-20' };

export const addFestival = (world, fields = {}) =>
  ok(world.admin.post('/admin/festivals', { ...SPRING_FEAST, ...fields }));
