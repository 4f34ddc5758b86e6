import { isRead } from '@aaiye/schemas/endpoint';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { z } from 'zod';

import { newScene, requestFor, ROWS, send } from '../support/route-table';
import { forgedCursors, mutationsOf } from '../support/route-table/mutations';
import { useWorld } from '../support/use-world';
import { useWatchedServer } from '../support/watched-server';

/** How many mutations of each kind a route is sent. CI sends more. */
const SAMPLE = Number(process.env.TEST_MUTATIONS ?? 6);

const world = await useWorld();
const server = await useWatchedServer(world);
const forReads = newScene(world);

function someOf(mutations) {
  const length = Math.min(SAMPLE, mutations.length);
  return fc.sample(fc.shuffledSubarray(mutations, { minLength: length, maxLength: length }), 1)[0];
}

async function cursorsFor(request) {
  const { cursor, sort } = request.endpoint.query?.shape ?? {};
  if (!cursor) return [];
  const forgeries = (sort ? z.toJSONSchema(sort).enum : [undefined]).map(async (order) => {
    const query = { ...request.query, sort: order, limit: 1 };
    const { text } = await send(server, { ...request, query });
    return forgedCursors(query, JSON.parse(text).nextCursor);
  });
  return (await Promise.all(forgeries)).flat();
}

test.each(ROWS)('$name never fails on odd input, and saves none that it refuses', async (row) => {
  const isWrite = !isRead(row.endpoint);
  // Sampled apart, since the few that pass the schema are the ones that reach the rules and the SQL.
  const kindsOf = (request, cursors) => {
    const all = mutationsOf(request);
    return [
      all.filter((each) => each.breaksSchema),
      all.filter((each) => !each.breaksSchema),
      cursors,
    ];
  };
  let request = await requestFor(row, isWrite ? newScene(world) : forReads);
  const cursors = await cursorsFor(request);
  let kinds = kindsOf(request, cursors);
  const chosen = kinds.flatMap((list, kind) => someOf([...list.keys()]).map((at) => [kind, at]));

  const faults = [];
  for (const [kind, at] of chosen) {
    const { label, change } = kinds[kind][at];
    const { status } = await send(server, { ...request, ...change });
    const changed = (await server.takeChanges()).filter((table) => table !== row.countsTriesIn);
    if (status >= 500 || (status >= 400 && changed.length)) faults.push({ label, status, changed });
    // On used records the next would only meet a conflict.
    if (status < 400 && isWrite) {
      request = await requestFor(row, newScene(world));
      kinds = kindsOf(request, cursors);
    }
  }
  expect(faults).toEqual([]);
  expect({}.isPolluted).toBeUndefined();
});
