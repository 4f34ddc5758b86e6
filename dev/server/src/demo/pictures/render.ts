import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

import { type IconifyJSON } from '@iconify-json/noto';
import sharp from 'sharp';

import { diceFor } from '../dice';
import { ground, PALETTES, PATTERNS } from './grounds';
import { PAINTS } from './paints';
import { type Scene } from './scenes';
import { HEIGHT, layers, WIDTH } from './shapes';

type Icons = IconifyJSON['icons'];

/**
 * Food art from Noto Emoji, © Google Inc., under the Apache License 2.0.
 * It is read rather than imported, so that its 25 MB are let go once the pictures are made.
 */
export async function readIcons(): Promise<Icons> {
  const path = createRequire(import.meta.url).resolve('@iconify-json/noto/icons.json');
  return (JSON.parse(await readFile(path, 'utf8')) as IconifyJSON).icons;
}

function iconsUsedBy(art: string, icons: Icons): string[] {
  return [...new Set(art.match(/(?<=#noto-)[\w-]+/g))].map((name) => {
    const icon = icons[name];
    if (!icon) throw new Error(`Noto has no icon named ${name}`);
    return `<g id="noto-${name}" transform="scale(${100 / 64}) translate(-64 -64)">${icon.body}</g>`;
  });
}

export function renderArt(
  art: string,
  { width, height }: { width: number; height: number },
  icons: Icons = {},
): Promise<Buffer> {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
      stroke-linecap="round" stroke-linejoin="round">
      <defs>${layers(PAINTS, ...iconsUsedBy(art, icons))}</defs>
      ${art}
    </svg>`;
  // Drawn once here, or each stored size would draw it again.
  return sharp(Buffer.from(svg)).removeAlpha().png({ compressionLevel: 0 }).toBuffer();
}

export function renderScene(scene: Scene, icons: Icons): Promise<Buffer> {
  const palette = PALETTES[scene.palette];
  const art = scene.layout(scene, palette, diceFor(scene.palette + scene.pattern));
  const backdrop = ground(palette, PATTERNS[scene.pattern]);
  return renderArt(backdrop + art, { width: WIDTH, height: HEIGHT }, icons);
}
