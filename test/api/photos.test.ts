import { storePhoto } from '@aaiye/backend/services/catalogue/photos';
import { photoUrl } from '@aaiye/schemas/photo';
import sharp from 'sharp';
import { expect, test } from 'vitest';

import { badFields } from '../support/answers';
import { useWorld } from '../support/use-world';

const world = await useWorld();
const picture = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'tomato' } }).jpeg();
const store = async (image) => storePhoto(world.server.ctx, await image.toBuffer());

async function load(path, size) {
  const response = await fetch(photoUrl(world.server.url, path, size));
  return {
    headers: Object.fromEntries(response.headers),
    ...(await sharp(await response.arrayBuffer()).metadata()),
  };
}

test('a photo is served to anyone as WebP in three sizes, to be kept for good', async () => {
  const path = await store(picture(1600, 1200));
  const headers = {
    'content-type': 'image/webp',
    'cache-control': expect.stringContaining('immutable'),
  };
  for (const [size, width] of Object.entries({ thumb: 240, card: 720, full: 1440 })) {
    expect(await load(path, size)).toMatchObject({
      headers,
      format: 'webp',
      width,
      height: width * 0.75,
    });
  }
});

test("a phone's photo is turned upright, stripped of its metadata and never enlarged", async () => {
  const photo = await load(await store(picture(400, 300).withMetadata({ orientation: 6 })), 'full');
  expect([photo.width, photo.height, photo.exif]).toEqual([300, 400, undefined]);
});

test('a missing photo is a 404 that is not kept, and an unknown size is a 400', async () => {
  const path = `/photos/${crypto.randomUUID()}`;
  const { status, headers } = await world.guest.get(path);
  expect(status).toBe(404);
  expect(String(headers.get('cache-control'))).not.toContain('immutable');
  expect(await badFields(world.guest.get(path, { size: 'huge' }))).toEqual(['size']);
});

test('a photo on the web is loaded from where it is', () => {
  expect(photoUrl(world.server.url, 'https://example.com/a.jpg', 'card')).toBe(
    'https://example.com/a.jpg',
  );
});
