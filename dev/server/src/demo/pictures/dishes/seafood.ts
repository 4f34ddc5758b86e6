import {
  along,
  around,
  type Art,
  at,
  disc,
  grains,
  layers,
  line,
  noto,
  oval,
  ring,
  shape,
  strew,
  times,
} from '../shapes';
import { CHILLI, CORIANDER, LEAF, LEMON, LIME, ONION, SPRIG } from './garnishes';
import { leafPlate, paintedPlate, plate } from './vessels';

const POMFRET = 'M-92 0C-76 -50 -10 -70 52 -12L96 -40Q80 0 96 40L52 12C-10 70 -76 50 -92 0Z';

export const fishFry: Art = (dice) => {
  const fish = layers(
    at(2, 6, 103, shape(POMFRET, '#12040050')),
    shape('M-30 -44Q4 -76 40 -66Q24 -46 36 -22V22Q24 46 40 66Q4 76 -30 44Z', '#8A2A0C'),
    shape(POMFRET, '#D24E16'),
    oval(56, 40, 'url(#toasted)', -12),
    at(-18, 0, 100, grains(dice, 90, 42, [0.8, 1.7], '#F7A63C', '#7A2208')),
    shape(POMFRET, 'url(#dome)'),
    times(4, (index) => {
      const cut = `M${index * 18 - 38} ${index * 5 - 33}q11 ${33 - index * 5} 0 ${66 - index * 10}`;
      return line(cut, '#5E1A06', 6) + line(cut, '#FBD9A0', 2);
    }),
    line('M-60 -26Q-46 0 -60 26M62 -8L84 -24M64 0H80M62 8L84 24', '#6E1F08', 2),
    disc(5, '#FBE9C8', -73, -8),
    disc(2.5, '#3A1206', -73, -8),
  );
  return layers(
    leafPlate('brass'),
    at(0, -4, 84, fish, -24),
    along(68, [40, 20], 15, [ONION, ONION, LEMON, LIME]),
    at(-44, -52, 13, LEMON),
    strew(dice, 4, 50, 7, CORIANDER),
  );
};

export const crab: Art = (dice) =>
  layers(
    paintedPlate('#1E4C9A'),
    around(14, 56, 21, () => LEAF),
    at(0, -4, 62, noto('crab')),
    along(60, [66, 24], 14, [LEMON, LIME, LEMON]),
    grains(dice, 24, 34, [1.2, 1.4], '#2F7A26', '#5E1A06'),
  );

export const lobster: Art = (dice) =>
  layers(
    plate('china'),
    ring(95, '#CFA23E', 2),
    at(-46, -22, 30, SPRIG, -6),
    at(40, 34, 30, SPRIG, 60),
    at(0, 0, 76, noto('lobster'), 28),
    along(64, [-2, 20], 15, [LEMON, LEMON]),
    at(-60, 22, 15, LEMON),
    at(12, 66, 13, CHILLI, 80),
    grains(dice, 40, 80, [0.6, 1.2], '#3A2A1A'),
  );

export const oysters: Art = (dice) =>
  layers(
    plate('steel'),
    grains(dice, 110, 80, [3, 7], '#CFE6EE', '#FFFFFFCC'),
    around(6, 55, 28, () => at(0, 0, 100, noto('oyster'), -40)),
    at(0, 0, 22, LEMON),
  );
