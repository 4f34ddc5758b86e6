import { type Dice } from '../../dice';
import {
  along,
  around,
  type Art,
  at,
  beads,
  blob,
  disc,
  grains,
  layers,
  line,
  oval,
  ring,
  SHADOW,
  shape,
  slab,
  strew,
  times,
} from '../shapes';
import { type Gravy, gravy, katori, rice } from './curries';
import { CHILLI, CORIANDER, LEAF, LIME, morsel, ONION } from './garnishes';
import { BANANA_LEAF, leafPlate, plate } from './vessels';

const katoris = (dice: Dice, material: 'brass' | 'steel', ...kinds: Gravy[]): string[] =>
  kinds.map((kind) => katori(kind, material)(dice));

const roti: Art = (dice) =>
  layers(
    disc(112, 'url(#shadow)', 2, 4),
    shape(blob(dice, 100, 3), '#F3D394'),
    strew(dice, 18, 84, 15, disc(100, 'url(#toasted)') + oval(26, 16, '#6B2E0CB3')),
  );

const laddoo: Art = (dice) =>
  layers(
    SHADOW,
    disc(100, '#F28C14'),
    grains(dice, 30, 86, [1, 16], '#DB6A08', '#FFB83D'),
    disc(100, 'url(#dome)'),
    grains(dice, 3, 24, [22, 12], '#7DB342'),
  );

export const thali: Art = (dice) =>
  layers(
    plate('brass'),
    beads(95, '#8A5A12', 2, 72),
    along(
      64,
      [160, 44],
      22,
      katoris(dice, 'brass', 'curd', 'rogan', 'dal', 'palak', 'makhani', 'tamarind'),
    ),
    at(-28, 54, 27, roti(dice)),
    at(-14, 58, 27, roti(dice)),
    at(0, -2, 35, rice(dice)),
    at(0, -2, 9, CORIANDER),
    at(28, 70, 11, laddoo(dice)),
    at(47, 58, 11, laddoo(dice)),
    at(27, 44, 10, LIME),
  );

export const leafMeal: Art = (dice) => {
  const heap = (colour: string): string =>
    strew(dice, 16, 76, 27, morsel(colour)) + grains(dice, 24, 70, [8, 5], '#FFFBF0');
  const backRow = [
    heap('#F5B52A'),
    ...katoris(dice, 'brass', 'rogan', 'curd', 'dal'),
    heap('#B01E4B'),
  ];
  return layers(
    BANANA_LEAF,
    ...backRow.map((dish, index) => at(index * 43 - 86, -44 + Math.abs(index - 2) * 4, 19.5, dish)),
    at(-74, 34, 30, roti(dice)),
    at(0, 32, 43, rice(dice)),
    at(2, 30, 18, gravy(dice, 'sambar')),
    at(2, 30, 8, LEAF, 40),
    at(68, 34, 19, katori('makhani')(dice)),
    at(106, 8, 12, laddoo(dice)),
    at(-42, 66, 9, ONION),
    at(46, 64, 13, CHILLI, 70),
  );
};

export const dosa: Art = (dice) => {
  const roll = layers(
    slab(216, 52, 16, '#12040024', 3, 9),
    slab(212, 48, 14, '#12040038', 2, 5),
    slab(212, 48, 9, 'url(#dosa)'),
    line(
      times(17, (index) => `M${index * 11.5 - 98} -21q${dice.between(5, 11)} 21 0 42`),
      '#FBE7B359',
      1.8,
      '7 3 2 4',
    ),
    times(9, (index) =>
      at(index * 21 - 86, 0, 100, grains(dice, 12, 19, [0.6, 1.3], '#FCEBC0B3', '#8A420E80')),
    ),
    oval(8, 24, '#F8E2AC', 103),
    oval(5, 19, '#9A5416', 104),
  );
  return layers(
    leafPlate('steel'),
    along(58, [196, 50], 22, katoris(dice, 'steel', 'curd', 'sambar', 'makhani')),
    at(5, 20, 100, roll, -22),
    at(22, 66, 13, CHILLI, 70),
    at(48, 52, 9, LIME),
  );
};

export const idliVada: Art = (dice) => {
  const idli = (): string =>
    layers(
      SHADOW,
      disc(100, 'url(#china)'),
      grains(dice, 60, 88, [0.5, 4], '#DDD0B4'),
      grains(dice, 50, 34, [1, 5], '#C8480F', '#E88A22'),
      at(8, -6, 26, LEAF, 50),
    );
  const vada = (): string =>
    layers(
      ring(66, '#12040038', 88),
      ring(62, '#B9691A', 76),
      ring(62, '#DB9433', 52),
      ring(62, '#EDB454', 20),
      around(9, 62, 26, () => grains(dice, 2, 90, [12, 14], '#6B3A10', '#4E7A22')),
    );
  return layers(
    leafPlate('brass'),
    along(56, [-110, 60], 26, [idli(), idli(), vada(), idli(), idli(), vada()]),
    at(0, 0, 27, katori('sambar', 'steel')(dice)),
  );
};
