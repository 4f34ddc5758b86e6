import { once } from 'node:events';
import { request } from 'node:http';

import sharp from 'sharp';
import { expect, test } from 'vitest';

import { ok } from '../support/client';
import { useWorld } from '../support/use-world';

const world = await useWorld();
const upload = (bytes) => world.admin.post('/admin/photos', new Blob([bytes]));
const picture = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'tomato' } });
const jpeg = await picture(400, 300).jpeg().toBuffer();

const claimingToBeHuge = Buffer.from(jpeg);
claimingToBeHuge.writeUInt32BE(0x7530_7530, jpeg.indexOf('ffc0', 0, 'hex') + 5);

// A HEIC file has the same container as an AVIF one, under other brands.
const avif = await picture(64, 64).avif({ effort: 0 }).toBuffer();
const heic = Buffer.from(avif.toString('latin1').replaceAll('avif', 'heic'), 'latin1');

test('an upload is served as WebP, however tall it was', async () => {
  const { path } = await ok(upload(await picture(100, 20_000).png().toBuffer()));
  const served = await (await fetch(world.server.url + path)).arrayBuffer();
  expect(await sharp(served).metadata()).toMatchObject({ format: 'webp', height: 2880 });
});

test.each([
  ['is empty', ''],
  ["isn't a picture", '{"name": "menu"}'],
  ['SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
  ['HEIC', heic],
  ['at most 65 megapixels', claimingToBeHuge],
  ['cut short', jpeg.subarray(0, -300)],
])('a file is refused with its cause: %s', async (cause, bytes) => {
  const { status, body } = await upload(bytes);
  expect([status, body.error.message]).toEqual([400, expect.stringContaining(cause)]);
});

test.each([
  ['an admin past the limit', 413, world.admin.token, 15 * 1024 * 1024 + 1],
  ['a diner', 403, (await world.signIn()).token, 1000],
  ['a stranger', 401, 'unknown', 1000],
])('%s gets %i before sending a byte of the file', async (_, status, token, length) => {
  const headers = { authorization: `Bearer ${token}`, 'content-length': length };
  const call = request(`${world.server.url}/api/v1/admin/photos`, { method: 'POST', headers });
  call.flushHeaders();
  const [response] = await once(call, 'response');
  call.destroy();
  expect(response.statusCode).toBe(status);
});
