import { type Kitchen } from '../kitchens';
import { PALETTES } from './grounds';
import { type Scene, SCENES } from './scenes';

function likeness(scene: Scene, other: Scene | undefined): number {
  if (!other) return 0;
  const sharesColour = PALETTES[scene.palette].family === PALETTES[other.palette].family;
  return (sharesColour ? 3 : 0) + (scene.layout === other.layout ? 1 : 0);
}

/** Of a kitchen's scenes that are not yet covers in the city, the least like the card above. */
export function nextCover(kitchen: Kitchen, coversSoFar: Scene[]): Scene {
  const above = coversSoFar.at(-1);
  const [cover] = SCENES[kitchen]
    .filter((scene) => !coversSoFar.includes(scene))
    .sort((a, b) => likeness(a, above) - likeness(b, above));
  if (!cover) throw new Error(`A city has more ${kitchen} restaurants than there are covers`);
  return cover;
}
