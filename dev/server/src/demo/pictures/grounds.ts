import { radial } from './paints';
import { around, at, disc, HEIGHT, layers, line, ring, shape, slab, times, WIDTH } from './shapes';

export interface Palette {
  /** Palettes of one family look alike at a glance. */
  family: 'red' | 'yellow' | 'green' | 'blue' | 'purple' | 'black';
  lit: string;
  deep: string;
  cloth: string;
}

export const PALETTES = {
  peacock: { family: 'green', lit: '#12878A', deep: '#053B45', cloth: '#E9A321' },
  emerald: { family: 'green', lit: '#1C7F55', deep: '#07331F', cloth: '#B8323A' },
  mint: { family: 'green', lit: '#8FD0B4', deep: '#36876F', cloth: '#E2675A' },
  indigo: { family: 'blue', lit: '#34499E', deep: '#111843', cloth: '#C9402F' },
  jodhpur: { family: 'blue', lit: '#3C9BD6', deep: '#124A86', cloth: '#F0B63A' },
  midnight: { family: 'blue', lit: '#1E4463', deep: '#081523', cloth: '#B9772A' },
  maroon: { family: 'red', lit: '#A02438', deep: '#400914', cloth: '#14595A' },
  rani: { family: 'red', lit: '#DB3A78', deep: '#7A0E3E', cloth: '#F2A51F' },
  terracotta: { family: 'red', lit: '#DB6238', deep: '#832710', cloth: '#1F4560' },
  rose: { family: 'red', lit: '#F7B0A2', deep: '#C85F62', cloth: '#7B2342' },
  turmeric: { family: 'yellow', lit: '#FBC63C', deep: '#CE7A0A', cloth: '#1B5E63' },
  marigold: { family: 'yellow', lit: '#F9962B', deep: '#BC4A08', cloth: '#5E1B45' },
  jamun: { family: 'purple', lit: '#76348A', deep: '#2A0F3A', cloth: '#DD8F20' },
  lilac: { family: 'purple', lit: '#B79FE0', deep: '#62489F', cloth: '#2F2560' },
  charcoal: { family: 'black', lit: '#4A403C', deep: '#15100E', cloth: '#B5321E' },
} satisfies Record<string, Palette>;

export const CREAM = '#FFF1D6';
export const PETAL = 'M0 -100C70 -30 60 60 0 100C-60 60 -70 -30 0 -100Z';

const INK = `${CREAM}24`;
const TILE = 96;

export const flower = (paint: string): string =>
  around(8, 62, 36, () => shape(PETAL, paint)) + disc(14, paint);

const onCorners = (radius: number, art: string): string =>
  times(4, (corner) => at((corner % 2) * TILE, Math.floor(corner / 2) * TILE, radius, art));

const waves = (x: number, y: number): string =>
  times(3, (band) => line(`M${x - 44 + band * 14} ${y}a1 1 0 0 1 ${88 - band * 28} 0`, INK, 2));

export const PATTERNS = {
  blockPrint:
    at(48, 48, 22, flower(INK)) +
    onCorners(
      10,
      around(4, 70, 50, () => disc(70, INK)),
    ),
  jaali:
    line('M48 0C48 26 96 22 96 48S48 70 48 96C48 70 0 74 0 48S48 26 48 0', INK, 2.5) +
    at(48, 48, 11, shape(PETAL, INK)) +
    onCorners(4, disc(100, INK)),
  tiles:
    onCorners(48, ring(100, INK, 4) + at(0, 0, 34, flower(INK))) +
    at(48, 48, 9, slab(130, 130, 0, INK), 45),
  waves: layers(waves(48, 47), waves(0, 95), waves(96, 95)),
  checks: slab(48, TILE, 0, `${CREAM}14`, 24, 48) + slab(TILE, 48, 0, `${CREAM}14`, 48, 24),
};

/** A patterned cloth or wall, lit from the middle. */
export function ground({ lit, deep }: Palette, pattern: string): string {
  return layers(
    radial('ground', { 20: lit, 100: deep }),
    `<pattern id="print" width="${TILE}" height="${TILE}" patternUnits="userSpaceOnUse">${pattern}</pattern>`,
    slab(WIDTH * 1.45, HEIGHT * 1.6, 0, 'url(#ground)', WIDTH / 2, HEIGHT / 2 - 30),
    slab(WIDTH, HEIGHT, 0, 'url(#print)', WIDTH / 2, HEIGHT / 2),
  );
}
