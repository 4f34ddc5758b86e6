import { type Dice, inTurn } from '../../dice';
import {
  along,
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
  strew,
  times,
} from '../shapes';
import { katori } from './curries';
import { charred, CORIANDER, DRUMSTICK, LEMON, LIME, morsel, ONION } from './garnishes';
import { leafPlate, plate } from './vessels';

const NAAN = 'M4 -104C40 -96 74 -10 70 42C66 100 -62 104 -70 44C-76 -8 -34 -106 4 -104Z';

const naan = (dice: Dice): string =>
  layers(
    at(3, 5, 103, shape(NAAN, '#2A0A0045')),
    shape(NAAN, '#F8DFA8'),
    line(NAAN, '#E5B468', 5),
    at(
      0,
      18,
      100,
      strew(dice, 15, 58, 13, disc(100, 'url(#toasted)') + slab(44, 26, 13, '#5A260CB3')),
    ),
    disc(15, 'url(#toasted)', 4, -66),
    grains(dice, 26, 54, [3, 3], '#3F8F2E', '#FFF8E0'),
  );

export const naanBasket: Art = (dice) =>
  layers(
    plate('wood'),
    beads(95, '#7A4A1E', 4, 48),
    at(-20, -6, 80, naan(dice), -24),
    at(22, 8, 80, naan(dice), 28),
  );

export const salad: Art = (dice) =>
  layers(
    plate('china'),
    strew(dice, 5, 50, 34, ONION),
    at(28, 28, 32, LIME),
    at(-22, -16, 26, CORIANDER),
  );

const skewers = (skewered: (row: number) => string): string =>
  at(
    0,
    -8,
    100,
    times(3, (row) =>
      at(
        0,
        row * 31 - 31,
        100,
        layers(
          line('M-92 0H98', '#D5D9DC', 2.2),
          at(104, 0, 6, ring(100, '#D5D9DC', 34)),
          skewered(row),
        ),
      ),
    ),
    -28,
  );

const trimmings = (dice: Dice): string =>
  along(66, [28, 19], 15, [ONION, ONION, ONION, LEMON, LIME]) + strew(dice, 8, 76, 6.5, CORIANDER);

const TIKKA = [charred('#F08A24'), morsel('#3F9330'), charred('#E8641C'), morsel('#A2336F')];

export const tikka: Art = (dice) =>
  layers(
    plate('iron'),
    skewers((row) =>
      times(7, (index) =>
        at(
          index * 19 - 57,
          0,
          index % 2 ? 12 : 15.5,
          inTurn(TIKKA, index + row * 2),
          dice.between(-16, 16),
        ),
      ),
    ),
    trimmings(dice),
  );

export const seekhKebab: Art = (dice) => {
  const kebab = (): string =>
    layers(
      slab(134, 24, 12, '#12040045', 1, 3),
      slab(132, 22, 11, '#A1481B'),
      line('M-56 -5H56', '#D8823C', 4),
      line(
        times(8, (index) => `M${index * 15 - 55} -9q6 9 3 18`),
        '#4A1A08B3',
        3,
      ),
      times(6, (index) =>
        at(index * 21 - 52, 0, 100, grains(dice, 4, 8, [1, 1.4], '#6DB33F', '#F2B866')),
      ),
    );
  return layers(plate('brass'), beads(95, '#8A5A12', 2, 72), skewers(kebab), trimmings(dice));
};

export const tangdiKebab: Art = (dice) =>
  layers(
    leafPlate('copper'),
    at(
      0,
      0,
      100,
      around(6, 68, 12, (index) => (index % 2 ? LEMON : ONION)),
      30,
    ),
    around(6, 60, 36, () => at(0, 0, 100, DRUMSTICK, 12)),
    at(0, 0, 23, katori('mint')(dice)),
  );
