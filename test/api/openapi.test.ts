import { isRead } from '@aaiye/schemas/endpoint';
import { expect, test } from 'vitest';
import { z } from 'zod';

import { ok } from '../support/client';
import { ENDPOINTS, newScene, requestFor, ROWS, send, successOf } from '../support/route-table';
import { useWorld } from '../support/use-world';

const world = await useWorld();
const description = await ok(world.guest.get('/openapi.json'));
const endpoints = Object.values(ENDPOINTS);
const forReads = newScene(world);

test('every route is described once, and nothing else is', () => {
  const described = Object.entries(description.paths).flatMap(([path, methods]) =>
    Object.keys(methods).map(
      (method) => `${method} ${path.replace('/api/v1', '').replace(/{(\w+)}/g, ':$1')}`,
    ),
  );
  expect(described.sort()).toEqual(Object.keys(ENDPOINTS).sort());
});

test('every reference leads to a shape', () => {
  const references = [...JSON.stringify(description).matchAll(/#\/components\/schemas\/(\w+)/g)];
  expect(new Set(references.map(([, name]) => name))).toEqual(
    new Set(Object.keys(description.components.schemas)),
  );
});

test('a route is described with its token, input, limits and conflicts', () => {
  const { post } = description.paths['/api/v1/bookings'];
  expect(post).toMatchObject({
    security: [{ token: [] }],
    parameters: [{ in: 'header', name: 'Idempotency-Key' }],
    responses: { 201: {}, 409: { description: expect.stringContaining('slot_full') } },
  });
  expect(post.requestBody.content['application/json'].schema.properties.partySize).toMatchObject({
    minimum: 1,
    maximum: 20,
  });
});

test('a query parameter is described as required just when the server requires it', () => {
  for (const { method, path, query } of endpoints.filter(({ query }) => query)) {
    const { parameters } = description.paths[`/api/v1${path.replace(/:(\w+)/g, '{$1}')}`][method];
    const described = parameters
      .filter((each) => each.in === 'query' && each.required)
      .map(({ name }) => name);
    expect(described, path).toEqual(
      Object.keys(query.shape).filter((name) => !query.shape[name].safeParse(undefined).success),
    );
  }
});

const givingJson = ROWS.filter(({ endpoint }) => !(endpoint?.response instanceof z.ZodFile));

test.each(givingJson)('a real answer to $name has exactly its described shape', async (row) => {
  const { endpoint } = row;
  const request = await requestFor(row, isRead(endpoint) ? forReads : newScene(world));
  const { status, text } = await send(world.server, request);
  expect(status, text).toBe(successOf(endpoint));
  const body = JSON.parse(text);
  // Parsing drops what is not described, so this catches a leaked field too.
  expect(endpoint.response.parse(body)).toEqual(body);
  expect(body.items ?? body.affected).not.toEqual([]);
});
