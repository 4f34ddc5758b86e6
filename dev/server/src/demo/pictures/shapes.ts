import { type Dice } from '../dice';

export const WIDTH = 960;
export const HEIGHT = 720;

/** SVG centred on the origin, about 100 in radius, with the light coming from the top left. */
export type Art = (dice: Dice) => string;

type Point = [x: number, y: number];

export const layers = (...parts: string[]): string => parts.join('');

export const times = (count: number, draw: (index: number) => string): string =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

/** Moves art, and scales it to a radius. */
export const at = (x: number, y: number, radius: number, art: string, turn = 0): string =>
  `<g transform="translate(${x} ${y}) rotate(${turn}) scale(${radius / 100})">${art}</g>`;

export const disc = (radius: number, paint: string, x = 0, y = 0): string =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${paint}"/>`;

export const oval = (rx: number, ry: number, paint: string, x = 0, y = 0): string =>
  `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${paint}"/>`;

export const slab = (
  width: number,
  height: number,
  corner: number,
  paint: string,
  x = 0,
  y = 0,
): string =>
  `<rect x="${x - width / 2}" y="${y - height / 2}" width="${width}" height="${height}" rx="${corner}" fill="${paint}"/>`;

export const shape = (path: string, paint: string): string => `<path d="${path}" fill="${paint}"/>`;

export const line = (path: string, paint: string, width: number, dashes = 'none'): string =>
  `<path d="${path}" fill="none" stroke="${paint}" stroke-width="${width}" stroke-dasharray="${dashes}"/>`;

export const ring = (radius: number, paint: string, width: number, dashes?: string): string =>
  line(`M${radius} 0A1 1 0 0 1 ${-radius} 0A1 1 0 0 1 ${radius} 0`, paint, width, dashes);

export const beads = (radius: number, paint: string, size: number, count: number): string =>
  ring(radius, paint, size, `0 ${(2 * Math.PI * radius) / count}`);

export const noto = (name: string): string => `<use href="#noto-${name}"/>`;

export const SHADOW = disc(120, 'url(#shadow)', 7, 11);

function polar(radius: number, degrees: number): Point {
  const angle = (degrees * Math.PI) / 180;
  return [
    Math.round(radius * Math.cos(angle) * 10) / 10,
    Math.round(radius * Math.sin(angle) * 10) / 10,
  ];
}

/** Pieces in a circle, each turned to face outward. */
export const around = (
  count: number,
  reach: number,
  size: number,
  draw: (index: number) => string,
): string =>
  times(count, (index) => {
    const angle = (index * 360) / count;
    return at(...polar(reach, angle - 90), size, draw(index), angle);
  });

/** Pieces along an arc, unturned so that their shadows all fall one way. */
export const along = (
  reach: number,
  [from, step]: [number, number],
  size: number,
  pieces: string[],
): string =>
  layers(...pieces.map((piece, index) => at(...polar(reach, from + index * step), size, piece)));

const GOLDEN_ANGLE = 137.5;

/** Pieces spread like a sunflower's seeds, which looks casual and never clumps. */
export function strew(
  dice: Dice,
  count: number,
  reach: number,
  size: number,
  piece: string,
): string {
  const start = dice.between(0, 359);
  return times(count, (index) => {
    const place = polar(reach * Math.sqrt((index + 0.5) / count), start + index * GOLDEN_ANGLE);
    return at(...place, (size * dice.between(85, 115)) / 100, piece, dice.between(0, 359));
  });
}

/** Rice, spice or crumbs. Each colour is one path, as thousands of elements would be slow. */
export function grains(
  dice: Dice,
  count: number,
  reach: number,
  [length, width]: [number, number],
  ...paints: string[]
): string {
  const grain = (): string => {
    const place = polar(reach * Math.sqrt(dice.between(0, 999) / 999), dice.between(0, 359));
    return `M${place}l${polar(length, dice.between(0, 359))}`;
  };
  return layers(...paints.map((paint) => line(times(count, grain), paint, width)));
}

/** The path of a hand-made round. */
export function blob(dice: Dice, radius: number, wobble: number): string {
  const lobe = (index: number): string =>
    `S${polar(radius + dice.between(-wobble, wobble), index * 36 + 23)} ${polar(radius * 0.97, index * 36 + 36)}`;
  return `M${polar(radius * 0.97, 0)}${times(10, lobe)}Z`;
}

/** The path of a coil. */
export function spiral(radius: number, turns: number): string {
  const steps = turns * 30;
  return `M0 0${times(steps, (step) => `L${polar((radius * step) / steps, step * 12)}`)}`;
}
