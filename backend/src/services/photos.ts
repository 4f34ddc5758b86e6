import { randomUUID } from 'node:crypto';

import { PHOTO_PATH, PHOTO_WIDTHS, type PhotoSize } from '@aaiye/schemas/photo';
import sharp from 'sharp';

import { type Context } from '../core/context';
import { found } from '../core/errors';
import { findPhoto, insertPhoto } from '../queries/photos';

/** Stores an image as WebP in every size, and gives the path to put in a `picture` field. */
export async function storePhoto(ctx: Context, image: Buffer): Promise<string> {
  const sizes = await Promise.all(
    Object.entries(PHOTO_WIDTHS).map(async ([size, width]) => ({
      size,
      webp: await sharp(image)
        .autoOrient()
        .resize({ width, withoutEnlargement: true })
        .webp({ quality: 80, effort: 2 })
        .toBuffer(),
    })),
  );
  const id = randomUUID();
  await insertPhoto(ctx.db, id, sizes);
  return PHOTO_PATH + id;
}

export async function getPhoto(ctx: Context, id: string, size: PhotoSize = 'full'): Promise<File> {
  const { webp } = found(await findPhoto(ctx.db, id, size), 'photo');
  return new File([webp], `${id}.webp`, { type: 'image/webp' });
}
