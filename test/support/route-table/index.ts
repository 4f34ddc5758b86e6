import { readdirSync } from 'node:fs';

import { ROUTES } from '@aaiye/backend/api/v1/index';
import { API_PREFIX, pathOf } from '@aaiye/schemas/endpoint';

export const ENDPOINTS = Object.fromEntries(
  ROUTES.map(({ endpoint }) => [`${endpoint.method} ${endpoint.path}`, endpoint]),
);

const FOLDER = `${import.meta.dirname}/../../api/routes`;
const files = await Promise.all(readdirSync(FOLDER).map((file) => import(`${FOLDER}/${file}`)));

/**
 * Every file of test/api/routes exports `rows`: for each route, its `rule` and the `params`, `query`
 * and `body` of a valid request. `given` is what else must exist. Any part may be a recipe.
 */
export const ROWS = files
  .flatMap(({ rows }) => Object.entries(rows))
  .map(([name, row]) => ({ ...row, name, endpoint: ENDPOINTS[name] }));

/**
 * Gives a `get` that replaces each recipe in a value with this scene's own record. `ready` pairs
 * recipes with records that exist already.
 */
export function newScene(world, ready = []) {
  const made = new Map(ready);
  return async function get(value) {
    if (typeof value === 'function') {
      if (!made.has(value)) made.set(value, value(get, world));
      return made.get(value);
    }
    if (value?.constructor !== Object && !Array.isArray(value)) return value;
    const filled = new value.constructor();
    for (const [key, part] of Object.entries(value)) filled[key] = await get(part);
    return filled;
  };
}

/** A row's valid request and its rightful caller, on the records of a scene. */
export async function requestFor({ endpoint, rule, given, params, query, body }, get) {
  await get(given);
  return { endpoint, ...(await get({ caller: rule.caller, params, query, body })) };
}

export async function send(server, { endpoint, caller, params, query = {}, body, headers }) {
  const pairs = Object.entries(query).flatMap(([key, values]) =>
    values === undefined
      ? []
      : [values]
          .flat()
          .map((value) => [key, typeof value === 'string' ? value : JSON.stringify(value)]),
  );
  const path = `${API_PREFIX}${pathOf(endpoint, params)}?${new URLSearchParams(pairs)}`;
  const response = await fetch(server.url + path, {
    method: endpoint.method.toUpperCase(),
    body: body instanceof Blob ? body : JSON.stringify(body),
    headers: { ...(caller.token && { authorization: `Bearer ${caller.token}` }), ...headers },
  });
  return { status: response.status, text: await response.text() };
}

export const successOf = ({ creates }) => (creates ? 201 : 200);
