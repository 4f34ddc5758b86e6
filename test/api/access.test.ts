import { isRead } from '@aaiye/schemas/endpoint';
import { expect, test } from 'vitest';

import { ok } from '../support/client';
import { ENDPOINTS, newScene, requestFor, ROWS, send, successOf } from '../support/route-table';
import { diner, doorStaff, guest, staff } from '../support/route-table/records';
import { SERVED } from '../support/route-table/rules';
import { useWorld } from '../support/use-world';
import { useWatchedServer } from '../support/watched-server';

const world = await useWorld();
const server = await useWatchedServer(world);
const [forReads, elsewhere] = [newScene(world), newScene(world)];

const OUTSIDERS = {
  guest,
  async signedOut() {
    const person = await world.signIn();
    await ok(person.post('/auth/sign-out'));
    return person;
  },
  otherDiner: diner,
  otherStaff: staff,
  otherDoorStaff: doorStaff,
  async admin() {
    const phone = world.newPhone();
    await ok(world.admin.post('/admin/team', { phone, admin: true, restaurantIds: [] }));
    return world.signIn(phone);
  },
};

test('every route has one row in test/api/routes', () => {
  expect(ROWS.map(({ name }) => name).sort()).toEqual(Object.keys(ENDPOINTS).sort());
});

test.each(ROWS)('$name serves just those it is for', async (row) => {
  const { endpoint, rule } = row;
  const isWrite = !isRead(endpoint);
  const get = isWrite ? newScene(world) : forReads;
  const request = await requestFor(row, get);
  await server.takeChanges();

  for (const [kind, outsider] of Object.entries(OUTSIDERS)) {
    const isServed = rule[kind] === SERVED;
    // A write that is served can use up its records, and even its caller.
    const attempt =
      isServed && isWrite
        ? { ...(await requestFor(row, newScene(world))), caller: await newScene(world)(outsider) }
        : { ...request, caller: await elsewhere(outsider) };
    const { status, text } = await send(server, attempt);
    const changes = await server.takeChanges();

    expect(status, `${kind}: ${text}`).toBe(isServed ? successOf(endpoint) : rule[kind]);
    if (!isServed || !isWrite) expect(changes, kind).toEqual([]);
    const hasAdminPowers = kind === 'admin' && rule.otherDiner === 403;
    if (!isWrite && !hasAdminPowers) {
      expect(text, kind).not.toContain((await get(diner)).user.phone);
      if (request.caller.user) expect(text, kind).not.toContain(request.caller.user.id);
    }
  }

  const { status, text } = await send(server, request);
  expect(status, text).toBe(successOf(endpoint));
  expect((await server.takeChanges()).length > 0, 'changes data').toBe(isWrite);
});
