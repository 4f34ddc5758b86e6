import { startDevServer } from '@aaiye/dev-server/dev-server';
import { createStandIns } from '@aaiye/dev-server/stand-ins/index';
import { TEST_LOGINS } from '@aaiye/dev-server/test-logins';

import { clientOf, ok } from './client';
import { freshDatabase } from './databases';

/** Every world starts at noon on this Wednesday. */
export const TODAY = '2027-03-10';
export const TOMORROW = '2027-03-11';

/** An instant from India's wall clock: `ist('2027-03-10 20:00')`. */
export const ist = (dayAndTime) => new Date(`${dayAndTime.replace(' ', 'T')}+05:30`);

export const everyDay = (open, close) => [0, 1, 2, 3, 4, 5, 6].map((day) => ({ day, open, close }));

/**
 * A real server on a database of its own, with ways to fill it through the API. It has an admin
 * and, unless `withCity` is false, Mumbai.
 */
export async function startWorld({ withCity = true, ...options } = {}) {
  const standIns = createStandIns();
  standIns.clock.set(ist(`${TODAY} 12:00`));
  const databaseUrl = options.databaseUrl ?? (await freshDatabase());
  const serverOptions = {
    databaseUrl,
    standIns,
    importerFile: process.env.TEST_IMPORTER,
    ...options,
  };
  const server = await startDevServer(serverOptions);
  const servers = [server];
  let serial = 0;

  const world = {
    server,
    standIns,
    databaseUrl: serverOptions.databaseUrl,
    db: server.ctx.db,
    guest: clientOf(`${server.url}/api/v1`),
    dev: clientOf(`${server.url}/dev`),

    newPhone: () => `+9198${String(++serial).padStart(8, '0')}`,
    lastCode: (to) => standIns.inbox.list(to)[0].text.match(/\d{6}/)[0],

    /** Signs in, by default as a new diner, on a device that takes pushes. */
    async signIn(phone = world.newPhone(), name = 'Asha Rao') {
      await ok(world.guest.post('/auth/code', { phone }));
      const code = world.lastCode(phone);
      const { accessToken } = await ok(world.guest.post('/auth/verify', { phone, code }));
      const client = clientOf(`${server.url}/api/v1`, accessToken);
      const pushToken = `device-${++serial}`;
      await ok(client.put('/me/push-token', { token: pushToken }));
      return {
        ...client,
        user: await ok(client.patch('/me', { name })),
        /** The same person, calling another server. */
        via: (other) => clientOf(`${other.url}/api/v1`, accessToken),
        /** What this device has been sent, oldest first. */
        async pushes() {
          await Promise.all(servers.map(({ jobs }) => jobs.catchUp()));
          return standIns.inbox
            .list(pushToken)
            .map(({ push }) => push)
            .reverse();
        },
      };
    },

    async staffOf(...restaurants) {
      const phone = world.newPhone();
      const restaurantIds = restaurants.map(({ id }) => id);
      await ok(world.admin.put('/admin/staff', { phone, restaurantIds }));
      return world.signIn(phone, 'Vikram Shetty');
    },

    addCity: (fields = {}) =>
      ok(
        world.admin.post('/admin/cities', {
          name: `City ${++serial}`,
          lat: 19.07,
          lng: 72.87,
          ...fields,
        }),
      ),

    addRestaurant: (fields = {}) =>
      ok(
        world.admin.post('/admin/restaurants', {
          cityId: world.city.id,
          name: `Kitchen ${++serial}`,
          cuisines: ['North Indian'],
          lat: world.city.lat,
          lng: world.city.lng,
          address: '12 Hill Road, Bandra West',
          locality: 'Bandra West',
          costForTwo: 1200,
          hours: everyDay('11:00', '23:00'),
          slots: ['13:00', '19:30', '20:00', '20:30'],
          capacityPerSlot: 10,
          ...fields,
        }),
      ),

    /** Sets the clock, and finishes every job and message then due. */
    setClock: (now) => ok(world.dev.post('/clock', { now })),
    passTime: (ms) => world.setClock(new Date(standIns.clock.now().getTime() + ms)),

    /** Another server on the same database. */
    async addServer() {
      servers.push(await startDevServer(serverOptions));
      return servers.at(-1);
    },

    stop: () => Promise.all(servers.map((each) => each.stop())),
  };
  world.admin = await world.signIn(TEST_LOGINS.admin, 'Meera Iyer');
  if (!withCity) return world;
  world.city =
    (await ok(world.guest.get('/cities'))).items.find(({ name }) => name === 'Mumbai') ??
    (await world.addCity({ name: 'Mumbai' }));
  return world;
}

/** Books tomorrow's 8 pm for two, unless told otherwise. */
export function book(diner, restaurant, fields = {}, headers = {}) {
  const request = { restaurantId: restaurant.id, date: TOMORROW, slot: '20:00', partySize: 2 };
  return diner.post('/bookings', { ...request, ...fields }, headers);
}
