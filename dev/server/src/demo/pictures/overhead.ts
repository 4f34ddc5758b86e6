import { type Dice, inTurn } from '../dice';
import { CREAM, flower, type Palette, PETAL } from './grounds';
import {
  around,
  type Art,
  at,
  beads,
  disc,
  grains,
  layers,
  line,
  ring,
  shape,
  slab,
  times,
} from './shapes';

export interface Serving {
  hero: Art;
  /** The largest first. */
  sides: Art[];
  garnishes: string[];
}

/** Every layout keeps the top corners and the bottom left calm, for a card's badges. */
export type Layout = (serving: Serving, palette: Palette, dice: Dice) => string;

type Spot = [x: number, y: number, radius: number];

function table(
  linen: (palette: Palette) => string,
  spots: { hero: Spot; sides: Spot[]; garnishes: Spot[] },
): Layout {
  return ({ hero, sides, garnishes }, palette, dice) =>
    layers(
      linen(palette),
      ...spots.garnishes.map(
        ([x, y, radius], index) =>
          at(x, y, 100, grains(dice, 4, radius * 1.9, [1, 5], '#FFE2A8B3', '#2A120899')) +
          at(x, y, radius, inTurn(garnishes, index), dice.between(0, 359)),
      ),
      ...spots.sides.map((spot, index) => at(...spot, inTurn(sides, index)(dice))),
      at(...spots.hero, hero(dice)),
    );
}

/** A length of cloth with block-printed borders. */
function cloth(length: number, width: number, colour: string): string {
  const border =
    line(`M${-length / 2} -19h${length}m0 38h${-length}`, `${CREAM}B3`, 2) +
    times(length / 40, (index) => at(index * 40 + 20 - length / 2, 0, 13, flower(`${CREAM}CC`)));
  return layers(
    slab(length + 10, width + 12, 8, '#12040030', 3, 5),
    slab(length, width, 3, colour),
    at(0, 32 - width / 2, 100, border),
    at(0, width / 2 - 32, 100, border),
  );
}

export const rangoli = ({ cloth: colour }: Palette): string =>
  layers(
    around(32, 292, 42, () => shape(PETAL, colour) + line(PETAL, `${CREAM}B3`, 4)),
    disc(292, colour),
    ring(292, `${CREAM}B3`, 2),
    beads(279, CREAM, 6, 96),
    beads(346, `${CREAM}99`, 7, 32),
  );

export const centrepiece = table((palette) => at(480, 356, 100, rangoli(palette)), {
  hero: [480, 356, 262],
  sides: [
    [872, 590, 158],
    [78, 340, 92],
    [884, 310, 66],
  ],
  garnishes: [
    [130, 492, 44],
    [790, 170, 30],
    [668, 676, 42],
    [172, 186, 26],
  ],
});

export const closeUp = table((palette) => at(560, 380, 100, cloth(1400, 430, palette.cloth), -62), {
  hero: [590, 385, 325],
  sides: [
    [108, 330, 142],
    [276, 124, 70],
  ],
  garnishes: [
    [222, 526, 48],
    [306, 640, 32],
    [912, 664, 50],
    [410, 52, 26],
  ],
});

export const feast = table((palette) => at(410, 338, 100, cloth(560, 540, palette.cloth), -13), {
  hero: [392, 330, 258],
  sides: [
    [806, 520, 184],
    [752, 212, 80],
    [540, 652, 70],
  ],
  garnishes: [
    [70, 330, 48],
    [890, 286, 32],
    [392, 668, 42],
    [640, 76, 28],
  ],
});

/** For a hero that is wider than it is tall. */
export const banquet = table((palette) => at(480, 350, 100, cloth(1200, 330, palette.cloth), -8), {
  hero: [458, 350, 312],
  sides: [[860, 650, 96]],
  garnishes: [
    [690, 660, 40],
    [590, 46, 28],
    [470, 672, 34],
    [370, 40, 24],
  ],
});
