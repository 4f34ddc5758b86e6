import { storePhoto } from '@aaiye/backend/services/catalogue/photos';
import { changeRestaurant } from '@aaiye/backend/services/catalogue/restaurants';
import { addDemoContent } from '@aaiye/dev-server/demo/index';
import sharp from 'sharp';

async function addPlainPictures(ctx, restaurants) {
  const photos = [];
  for (const background of ['teal', 'maroon', 'orange']) {
    const plain = sharp({ create: { width: 80, height: 60, channels: 3, background } });
    photos.push(await storePhoto(ctx, await plain.png().toBuffer()));
  }
  for (const { id } of restaurants) await changeRestaurant(ctx, id, { photos });
}

/** The demo content, without the drawing of restaurants' pictures that takes most of its time. */
export const addPlainDemoContent = (ctx) => addDemoContent(ctx, addPlainPictures);
