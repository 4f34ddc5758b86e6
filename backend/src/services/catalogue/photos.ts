import { randomUUID } from 'node:crypto';

import { PHOTO_PATH, PHOTO_WIDTHS, type PhotoSize } from '@aaiye/schemas/photo';
import sharp from 'sharp';

import { type Context } from '../../core/context';
import { found, Refusal } from '../../core/errors';
import { findPhoto, insertPhoto } from '../../queries/catalogue/photos';

const MAX_MEGAPIXELS = 65;
/** However tall a picture is, it is kept at most this many times its size's width. */
const MAX_TALLNESS = 2;

const refuse = (message: string): Refusal => new Refusal(400, 'unusable_picture', message);

/** Reads only the header, so a small file that would unpack to gigabytes costs nothing. */
async function checkPicture(image: Buffer): Promise<void> {
  if (image.length === 0) throw refuse('That file is empty');
  const { format, compression, width, height } = await sharp(image, { limitInputPixels: false })
    .metadata()
    .catch(() => {
      throw refuse("That isn't a picture we can read. Use a JPEG, PNG or WebP");
    });
  if (format === 'svg') throw refuse("An SVG drawing can't be used. Save it as a PNG first");
  if (compression === 'hevc') throw refuse("A HEIC photo can't be read. Save it as a JPEG first");
  if (width * height > MAX_MEGAPIXELS * 1e6)
    throw refuse(`Use a picture of at most ${MAX_MEGAPIXELS} megapixels`);
}

/** Stores an image as WebP in every size, and gives the path to put in a `picture` field. */
export async function storePhoto(ctx: Context, image: Buffer): Promise<string> {
  await checkPicture(image);
  const sizes = await Promise.all(
    Object.entries(PHOTO_WIDTHS).map(async ([size, width]) => ({
      size,
      webp: await sharp(image)
        .autoOrient()
        .resize({ width, height: width * MAX_TALLNESS, fit: 'inside', withoutEnlargement: true })
        .webp({ quality: 80, effort: 2 })
        .toBuffer(),
    })),
  ).catch(() => {
    throw refuse('That picture is damaged or cut short. Try another copy');
  });
  const id = randomUUID();
  await insertPhoto(ctx.db, id, sizes);
  return PHOTO_PATH + id;
}

export async function uploadPhoto(ctx: Context, file: Blob): Promise<{ path: string }> {
  return { path: await storePhoto(ctx, Buffer.from(await file.arrayBuffer())) };
}

export async function getPhoto(ctx: Context, id: string, size: PhotoSize = 'full'): Promise<File> {
  const { webp } = found(await findPhoto(ctx.db, id, size), 'photo');
  return new File([webp], `${id}.webp`, { type: 'image/webp' });
}
