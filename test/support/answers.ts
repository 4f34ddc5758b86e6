import { expect } from 'vitest';

import { ok } from './client';

export const idsOf = (records) => records.map(({ id }) => id);

/** Every item of a list, following its cursors to the end. */
export async function allItems(client, path, query = {}) {
  const { items, nextCursor: cursor } = await ok(client.get(path, query));
  return cursor ? [...items, ...(await allItems(client, path, { ...query, cursor }))] : items;
}

/** The fields that a 400 names, both in `fields` and in its message. */
export async function badFields(call) {
  const { status, body } = await call;
  expect(status, JSON.stringify(body)).toBe(400);
  const fields = Object.keys(body.error.fields);
  for (const field of fields) expect(body.error.message).toContain(field);
  return fields;
}
