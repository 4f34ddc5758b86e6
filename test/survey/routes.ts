import { isRead } from '@aaiye/schemas/endpoint';
import { z } from 'zod';

import { check } from '../../bench/src/rows/row';
import { ENDPOINTS, newScene, requestFor, ROWS, send, successOf } from '../support/route-table';
import * as recipes from '../support/route-table/records';
import { medianMs } from './timing';

/** Enough for PostgreSQL to settle on a prepared statement's plan, which it does after five. */
const READS = 11;
const WRITES = 3;

/** A search for text that most rows have, and for text that none has. */
const SEARCHES = ['a', 'zzyzx'];
const ENDS_THE_SIGN_IN = ['post /auth/sign-out', 'post /me/deletion'];

/** Each sort, filter and search that the endpoint declares, one at a time. */
function variantsOf({ query, body }, heavy) {
  return Object.entries({ query, body }).flatMap(([part, shape]) => {
    const { properties = {} } = shape ? z.toJSONSchema(shape, { unrepresentable: 'any' }) : {};
    return Object.entries(properties).flatMap(([field, { type, enum: choices = [] }]) => {
      const record = field.endsWith('Id') && heavy[field.slice(0, -2)];
      if (record) return { part, field, value: record.id, label: field };
      const values = field === 'q' ? SEARCHES : type === 'boolean' ? [true] : choices;
      return values.map((value) => ({ part, field, value, label: `${field}=${value}` }));
    });
  });
}

export async function* timeRoutes({ world, heavy, isWanted }) {
  const sceneWith = (...names) =>
    newScene(
      world,
      names.map((name) => [recipes[name], heavy[name]]),
    );

  async function call(request) {
    const { status, text } = await send(world.server, request);
    check(status === successOf(request.endpoint), `${request.endpoint.path} to succeed`, { text });
    return text;
  }

  const heavyScene = sceneWith('city', 'festival', 'diner', 'restaurant', 'event');
  async function* timeRead(row) {
    const request = await requestFor(row, heavyScene);
    const timeWith = (part, fields) =>
      medianMs(READS, () => call({ ...request, [part]: { ...request[part], ...fields } }));

    const [, cursor] = (await call(request)).match(/"nextCursor":"(.+?)"/) ?? [];
    yield [row.name, await timeWith('query', {})];
    if (cursor) yield [`${row.name} page 2`, await timeWith('query', { cursor })];
    for (const { part, field, value, label } of variantsOf(row.endpoint, heavy)) {
      if (request[part]?.[field] !== value)
        yield [`${row.name} ${label}`, await timeWith(part, { [field]: value })];
    }
  }

  // A write uses up what it is given, so each has a new restaurant and event.
  function prepareWrite(row) {
    const diner = ENDS_THE_SIGN_IN.includes(row.name) ? [] : ['diner'];
    return requestFor(row, sceneWith('city', 'festival', ...diner));
  }

  for (const [name, endpoint] of Object.entries(ENDPOINTS)) {
    const row = ROWS.find((each) => each.name === name);
    check(row, 'a request in test/api/routes', { name });
    if (!isWanted(name)) continue;
    if (isRead(endpoint)) yield* timeRead(row);
    else yield [name, await medianMs(WRITES, call, () => prepareWrite(row))];
  }
}
