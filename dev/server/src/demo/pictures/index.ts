import { type Context } from '@aaiye/backend/core/context';
import { storePhoto } from '@aaiye/backend/services/catalogue/photos';
import { changeRestaurant } from '@aaiye/backend/services/catalogue/restaurants';

import { type DemoRestaurant } from '../restaurants';
import { nextCover } from './covers';
import { readIcons, renderScene } from './render';
import { type Scene, SCENES } from './scenes';

async function storeScenes(ctx: Context): Promise<{ scene: Scene; path: string }[]> {
  const icons = await readIcons();
  const stored = [];
  for (const scenes of Object.values(SCENES)) {
    const drawn = await Promise.all(
      scenes.map(async (scene) => ({ scene, image: await renderScene(scene, icons) })),
    );
    // One at a time, as the seed's transaction has a single connection.
    for (const { scene, image } of drawn)
      stored.push({ scene, path: await storePhoto(ctx, image) });
  }
  return stored;
}

/** Gives each restaurant its kitchen's pictures, led by a cover that is its own in the city. */
export async function addPictures(ctx: Context, restaurants: DemoRestaurant[]): Promise<void> {
  const pool = await storeScenes(ctx);
  const coversByCity: Record<string, Scene[]> = {};
  for (const { id, cityId, kitchen } of restaurants) {
    const covers = (coversByCity[cityId] ??= []);
    const cover = nextCover(kitchen, covers);
    covers.push(cover);
    const photos = pool
      .filter(({ scene }) => SCENES[kitchen].includes(scene))
      .sort((a, b) => Number(b.scene === cover) - Number(a.scene === cover))
      .map(({ path }) => path);
    await changeRestaurant(ctx, id, { photos });
  }
}
