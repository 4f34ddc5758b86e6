import {
  around,
  type Art,
  at,
  beads,
  blob,
  disc,
  grains,
  layers,
  line,
  noto,
  oval,
  ring,
  SHADOW,
  shape,
  slab,
  strew,
  times,
} from '../shapes';
import { noodles } from './asian';
import { BLUEBERRY, LEAF, STRAWBERRY, TOMATO } from './garnishes';
import { bowl, paintedPlate, plate } from './vessels';

export const pizza: Art = (dice) =>
  layers(
    at(0, 0, 100, slab(60, 26, 12, 'url(#wood)', 112) + disc(4, '#4A2A10', 130), 38),
    plate('wood'),
    shape(blob(dice, 94, 2), '#EDB866'),
    around(17, 85, 8, () => oval(dice.between(60, 150), 80, 'url(#toasted)')),
    shape(blob(dice, 79, 3), '#CF3516'),
    grains(dice, 60, 70, [3, 4], '#A8220C', '#E85A28'),
    strew(
      dice,
      15,
      66,
      15,
      shape(blob(dice, 100, 20), '#FFEFC2') + disc(42, 'url(#toasted)', 24, 10),
    ),
    strew(dice, 7, 64, 10, TOMATO),
    strew(dice, 10, 68, 4, ring(80, '#2A1E22', 60)),
    around(8, 0, 100, () => line('M0 0V-90', '#5A1A0866', 0.9)),
    strew(dice, 7, 62, 11, LEAF),
    grains(dice, 70, 74, [1, 0.8], '#3C5A1C'),
  );

export const spaghetti: Art = (dice) =>
  paintedPlate('#2C7A4B') +
  at(
    0,
    0,
    74,
    layers(
      noodles(dice, '#CE9430', '#FADB82'),
      shape(blob(dice, 46, 12), '#C92E14'),
      grains(dice, 22, 38, [3, 7], '#A31F0A', '#E8552A'),
      around(5, 66, 11, () => TOMATO),
      grains(dice, 50, 40, [3, 1.6], '#FFF6DA'),
      around(3, 13, 15, () => LEAF),
    ),
  );

export const latte: Art = () => {
  const heart = 'M0 56C-120 0 -76 -84 0 -36C76 -84 120 0 0 56Z';
  const foam = times(4, (index) =>
    at(0, 26 - index * 23, 84 - index * 17, line(heart, '#C07C3C', 16) + shape(heart, '#FFF6E4')),
  );
  const coffee = layers(
    disc(100, '#7A3E16'),
    disc(92, '#C07C3C'),
    at(0, 0, 100, foam + line('M0 -56V74', '#C07C3C', 2.5), -18),
  );
  return layers(
    paintedPlate('#1D6F78'),
    at(0, 0, 100, slab(44, 20, 9, '#12040038', 80, 5) + slab(44, 18, 9, '#FFFCF4', 78), 32),
    at(0, 0, 68, bowl('china', coffee)),
  );
};

export const croissant: Art = (dice) =>
  layers(
    plate('china'),
    grains(dice, 24, 76, [1.4, 1.6], '#D9953F'),
    at(-6, -4, 66, noto('croissant')),
    at(44, 40, 17, STRAWBERRY, 20),
    at(10, 52, 100, strew(dice, 3, 13, 7, BLUEBERRY)),
  );

export const eggToast: Art = (dice) => {
  const toast = (topping: string): string =>
    layers(
      slab(150, 196, 54, '#12040030', 6, 9),
      slab(146, 192, 52, '#A9611F'),
      slab(132, 178, 46, '#F0CC88'),
      slab(116, 160, 46, '#93BE45'),
      grains(dice, 26, 52, [7, 9], '#B9D867', '#6FA032'),
      topping,
      grains(dice, 20, 56, [1.5, 2.6], '#C4260E', '#2A1A12'),
    );
  const egg = layers(
    shape(blob(dice, 56, 9), '#FFFDF6'),
    disc(24, '#F9A614'),
    disc(7, '#FFDB8A', -8, -8),
  );
  return layers(
    plate('china'),
    ring(95, '#C2603A', 2),
    at(-37, -8, 50, toast(egg), -12),
    at(
      38,
      10,
      50,
      toast(times(3, (index) => at(index % 2 ? 14 : -12, index * 44 - 44, 32, TOMATO))),
      8,
    ),
    at(-22, 62, 15, LEAF, 70),
    at(-2, 68, 13, LEAF, 120),
    at(22, -62, 14, LEAF, 100),
  );
};

export const berryTart: Art = (dice) =>
  layers(
    plate('china'),
    at(0, 0, 80, SHADOW),
    beads(77, '#C9832F', 15, 36),
    disc(78, '#DFA24C'),
    disc(70, '#FFF0C4'),
    disc(70, 'url(#hollow)'),
    around(11, 53, 17, () => at(0, 0, 100, STRAWBERRY, 215)),
    around(13, 30, 7, () => BLUEBERRY),
    around(5, 13, 11, () => at(0, 0, 100, STRAWBERRY, 215)),
    around(3, 6, 7, () => LEAF),
    grains(dice, 160, 84, [0.1, 0.9], '#FFFFFF'),
  );

export const berries: Art = (dice) =>
  bowl('china', strew(dice, 22, 82, 19, BLUEBERRY) + strew(dice, 3, 54, 42, STRAWBERRY));

export const cookies: Art = () => plate('china') + around(3, 38, 42, () => noto('cookie'));

export const caprese: Art = (dice) =>
  layers(
    plate('china'),
    around(10, 50, 27, (index) =>
      index % 2 ? disc(104, '#3A120026') + disc(98, '#FFFDF4') : TOMATO,
    ),
    strew(dice, 5, 56, 18, LEAF),
    grains(dice, 30, 72, [0.5, 2], '#2A1A12'),
  );
