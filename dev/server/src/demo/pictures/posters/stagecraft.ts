import { type Dice } from '../../dice';
import { CREAM, type Palette } from '../grounds';
import { linear, radial } from '../paints';
import { at, disc, HEIGHT, layers, line, oval, shape, slab, times, WIDTH } from '../shapes';

/** SVG with its origin in the middle. What matters stays within 270 of it, so wide crops keep it. */
export type Poster = (dice: Dice) => string;

export const GOLD = '#F6C453';

export const STAGE_PAINTS = layers(
  linear('beam', { 0: '#FFF3D0A6', 100: '#FFE2A000' }, 0),
  radial('vignette', { 55: '#0A020800', 100: '#0A0208A6' }),
);

const wash = (paint: string): string => slab(WIDTH, HEIGHT, 0, paint);

export const VIGNETTE = slab(WIDTH * 1.4, HEIGHT * 1.5, 0, 'url(#vignette)');

export const mirrored = (art: string): string => `${art}<g transform="scale(-1 1)">${art}</g>`;

export const floor = (top: number, paint: string): string =>
  slab(WIDTH, HEIGHT, 0, paint, 0, top + HEIGHT / 2);

export const sky = (high: string, middle: string, low: string): string =>
  linear('sky', { 0: high, 45: middle, 80: low }, 0) + wash('url(#sky)');

export const wall = ({ lit, deep }: Palette, pattern = ''): string =>
  layers(
    radial('wall', { 15: lit, 100: deep }),
    `<pattern id="paper" width="96" height="96" patternUnits="userSpaceOnUse">${pattern}</pattern>`,
    slab(WIDTH * 1.35, HEIGHT * 1.5, 0, 'url(#wall)'),
    wash('url(#paper)'),
  );

/** A shaft of light from a lamp above the frame. */
export const beam = (x: number, turn: number, spread = 170): string =>
  at(x, -390, 100, shape(`M-14 0H14L${spread} 760H${-spread}Z`, 'url(#beam)'), turn);

export const bulb = (x: number, y: number, radius = 8): string =>
  disc(radius * 4.5, 'url(#glow)', x, y) + disc(radius, 'url(#lamplight)', x, y);

/** A string of bulbs that sags between two points of one height. */
export function festoon(left: number, right: number, y: number, sag: number): string {
  const count = Math.round((right - left) / 62);
  return layers(
    line(`M${left} ${y}Q${(left + right) / 2} ${y + sag * 2} ${right} ${y}`, '#14081C', 3),
    times(count, (index) => {
      const share = (index + 0.5) / count;
      return bulb(left + (right - left) * share, y + 4 * sag * share * (1 - share) + 9);
    }),
  );
}

export const stars = (dice: Dice, count: number, lowest: number): string =>
  times(count, () =>
    disc(dice.between(1, 2), `${CREAM}B3`, dice.between(-480, 480), dice.between(-360, lowest)),
  );

export function skyline(dice: Dice, base: number, tallest: number, paint: string): string {
  return times(15, (index) => {
    const [x, height] = [index * 68 - 476, dice.between(tallest * 0.4, tallest)];
    const pane = (): string =>
      slab(
        7,
        10,
        1,
        `${GOLD}CC`,
        x + dice.between(-1, 1) * 17,
        base - height + dice.between(1, 4) * 21,
      );
    return slab(dice.between(58, 76), height, 2, paint, x, base - height / 2) + times(4, pane);
  });
}

/** The backs of a row of heads. */
export function audience(dice: Dice, y: number, size: number, paint: string): string {
  const person =
    oval(34, 40, paint) + shape('M-84 220V110Q-80 56 -18 48V20H18V48Q80 56 84 110V220Z', paint);
  return times(Math.ceil(WIDTH / (size * 1.4)) + 1, (index) =>
    at(
      index * size * 1.4 - 490 + dice.between(-10, 10),
      y + dice.between(-12, 12),
      size,
      person + (dice.chance(35) ? disc(18, paint, 8, -44) : ''),
      dice.between(-7, 7),
    ),
  );
}

export function curtains({ lit, deep }: Palette): string {
  const drape = (inset: number): string =>
    `M-490 -360H${-210 - inset * 46}Q${-230 - inset * 42} -40 ${-392 - inset * 15} 90Q${-350 - inset * 22} 220 ${-352 - inset * 23} 360H-490Z`;
  const swag = layers(
    oval(112, 82, deep),
    oval(104, 70, lit),
    line('M-100 30Q0 128 100 30', GOLD, 6),
    line('M-74 16Q0 78 74 16', `${deep}99`, 7),
  );
  return layers(
    `<linearGradient id="velvet"><stop offset="45%" stop-color="${deep}"/><stop offset="100%" stop-color="${lit}"/></linearGradient>`,
    mirrored(
      times(6, (fold) => shape(drape(fold), fold % 2 ? 'url(#velvet)' : lit)) +
        line('M-490 104Q-430 112 -390 86', GOLD, 13) +
        shape('M-394 92L-376 160H-406Z', 'url(#brass)'),
    ),
    times(5, (index) => at(index * 200 - 400, -366, 100, swag)),
  );
}

/** A cusped palace arch, 440 wide, that stands on y = 250. */
export const ARCH =
  'M-220 250V-50Q-236 -118 -176 -140Q-172 -206 -104 -212Q-76 -262 -30 -262Q-10 -268 0 -292Q10 -268 30 -262Q76 -262 104 -212Q172 -206 176 -140Q236 -118 220 -50V250Z';

export const lantern = (x: number, y: number, size = 100): string =>
  line(`M${x} -360V${y}`, `${GOLD}99`, 2) +
  at(
    x,
    y,
    size,
    layers(
      disc(130, 'url(#glow)', 0, 48),
      shape('M-24 22H24L32 54L18 88H-18L-32 54Z', 'url(#lamplight)'),
      line('M-9 22L-12 54L-7 88M9 22L12 54L7 88M-32 54H32', '#9C6716', 2),
      shape('M-28 24Q-20 2 0 -8Q20 2 28 24ZM-21 86H21L0 108Z', 'url(#brass)'),
    ),
  );

export const notes = (paint: string): string =>
  layers(
    oval(30, 23, paint, -48, 62),
    oval(30, 23, paint, 48, 42),
    shape('M-30 62V-70L78 -94V42H66V-56L-18 -38V62Z', paint),
  );
