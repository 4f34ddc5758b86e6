import { ok } from '../client';
import { addEvent, buy, doorStaffOf } from '../events';
import { addFestival, addOffer } from '../offers';
import { payBill } from '../payments';
import { book } from '../world';

// Each is a recipe: `get(recipe)` makes its record the first time that a scene asks for it.

export const guest = (get, world) => world.guest;
export const admin = (get, world) => world.admin;
export const diner = (get, world) => world.signIn();
export const staff = async (get, world) => world.staffOf(await get(restaurant));
export const doorStaff = async (get, world) => doorStaffOf(world, await get(event));

export const newPhone = (get, world) => world.newPhone();
export const city = (get, world) => world.addCity();
export const festival = (get, world) => addFestival(world);

export const idOf = (recipe) => async (get) => (await get(recipe)).id;
export const cityId = idOf(city);

export const restaurant = async (get, world) =>
  world.addRestaurant({ cityId: await get(cityId), paysInApp: true, cashbackPercent: 10 });
export const restaurantId = idOf(restaurant);

export const offer = async (get, world) =>
  addOffer(world, await get(restaurant), { festivalId: await get(idOf(festival)) });

export const booking = async (get) =>
  ok(book(await get(diner), await get(restaurant), { offerId: await get(idOf(offer)) }));

export const payment = async (get, world) =>
  payBill(world, await get(diner), await get(restaurant), { offerId: await get(idOf(offer)) });

export const event = async (get, world) =>
  addEvent(world, { cityId: await get(cityId), joinUrl: 'https://meet.example/mic' });
export const eventId = idOf(event);

export const ticket = async (get, world) =>
  buy(world, await get(diner), await get(event), { qty: 2 });
