import sharp from 'sharp';

import { FRIDAY_NIGHTS } from '../../support/bookings';
import { ok } from '../../support/client';
import { cityId, event, offer, restaurant } from '../../support/route-table/records';
import { ADMIN, ANYONE } from '../../support/route-table/rules';
import { TOMORROW } from '../../support/world';

const here = { cityId, lat: 19.06, lng: 72.86 };
const amber = { ...here, ...FRIDAY_NIGHTS, name: 'Amber', cuisines: ['Goan'] };

const neighbour = async (get, world) => world.addRestaurant(await get({ cityId }));

async function png() {
  const dot = sharp({ create: { width: 1, height: 1, channels: 3, background: 'red' } });
  return new Blob([await dot.png().toBuffer()]);
}

async function photo(get, world) {
  const { path } = await ok(world.admin.post('/admin/photos', await get(png)));
  return { id: path.split('/').at(-1) };
}

export const rows = {
  'get /home': { rule: ANYONE, given: [offer, event], query: here },
  'get /restaurants': {
    rule: ANYONE,
    given: [offer, neighbour],
    query: { ...here, q: 'kitchen', date: TOMORROW, time: '20:00', partySize: 2 },
  },
  'get /cuisines': { rule: ANYONE, given: restaurant, query: { cityId } },
  'get /restaurants/:id': { rule: ANYONE, params: restaurant },
  'get /photos/:id': { rule: ANYONE, params: photo },
  'post /admin/photos': { rule: ADMIN, body: png },
  'get /admin/restaurants': { rule: ADMIN, given: [restaurant, neighbour] },
  'get /admin/restaurants/:id': { rule: ADMIN, params: restaurant },
  'post /admin/restaurants': { rule: ADMIN, body: amber },
  'patch /admin/restaurants/:id': { rule: ADMIN, params: restaurant, body: amber },
};
