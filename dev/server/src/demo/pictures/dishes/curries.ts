import { type Dice } from '../../dice';
import {
  around,
  type Art,
  at,
  blob,
  disc,
  grains,
  layers,
  line,
  noto,
  oval,
  shape,
  spiral,
  strew,
} from '../shapes';
import {
  charred,
  CHILLI,
  CORIANDER,
  DRUMSTICK,
  EGG,
  LEAF,
  LIME,
  morsel,
  ONION,
  STAR_ANISE,
} from './garnishes';
import { bowl, kadai, type Material, paintedPlate } from './vessels';

/** The oil at the edge, and the body. */
const GRAVIES = {
  makhani: ['#B92F0B', '#EC6A1F'],
  palak: ['#24541A', '#4C8A2A'],
  dal: ['#D98A0E', '#F6C23A'],
  rogan: ['#701408', '#AE3214'],
  sambar: ['#A8440F', '#D97C26'],
  mint: ['#3C8428', '#74B544'],
  curd: ['#EFE4CA', '#FFFBF0'],
  tamarind: ['#3D1208', '#6E2611'],
} as const;
export type Gravy = keyof typeof GRAVIES;

export function gravy(dice: Dice, kind: Gravy): string {
  const [oil, body] = GRAVIES[kind];
  return layers(
    disc(100, oil),
    shape(blob(dice, 91, 7), body),
    grains(dice, 26, 80, [5, 6], `${oil}59`, '#FFFFFF1C'),
    grains(dice, 26, 86, [0.6, 1.8], '#4A1606B3', '#C4260E'),
  );
}

const cream = (dice: Dice): string =>
  at(
    0,
    0,
    100,
    line(spiral(78, 2.5), '#FFF3DC4D', 8) + line(spiral(78, 2.5), '#FFF3DCE6', 3),
    dice.between(0, 359),
  );

export const katori =
  (kind: Gravy, material: Material = 'brass'): Art =>
  (dice) =>
    bowl(
      material,
      gravy(dice, kind) +
        grains(dice, 14, 50, [0.5, 5], '#3A1608') +
        at(0, 4, 36, CORIANDER, dice.between(0, 359)),
    );

export const paneerMakhani: Art = (dice) =>
  kadai(
    'copper',
    layers(
      gravy(dice, 'makhani'),
      cream(dice),
      strew(dice, 12, 76, 16, charred('#FFD48A')),
      strew(dice, 8, 78, 11, CORIANDER),
    ),
  );

export const palakPaneer: Art = (dice) =>
  kadai(
    'brass',
    layers(
      gravy(dice, 'palak'),
      cream(dice),
      strew(dice, 10, 74, 14, morsel('#FFF4D8')),
      grains(dice, 9, 24, [15, 2], '#F2CB6B'),
      at(6, 0, 26, CHILLI, 50),
    ),
  );

export const roganJosh: Art = (dice) =>
  kadai(
    'brass',
    layers(
      gravy(dice, 'rogan'),
      strew(dice, 11, 74, 19, charred('#C2561F')),
      strew(dice, 3, 56, 16, ONION),
      grains(dice, 14, 46, [14, 2], '#F7D98A'),
      strew(dice, 7, 76, 11, CORIANDER),
    ),
  );

export const dalTadka: Art = (dice) =>
  kadai(
    'iron',
    layers(
      gravy(dice, 'dal'),
      shape(blob(dice, 44, 14), '#D2450FA6'),
      grains(dice, 50, 52, [3, 2], '#5A260C'),
      strew(dice, 5, 66, 13, LEAF),
      strew(dice, 2, 30, 32, CHILLI),
    ),
  );

export const prawnCurry: Art = (dice) =>
  kadai(
    'iron',
    layers(
      gravy(dice, 'dal'),
      around(5, 56, 35, () => noto('shrimp')),
      strew(dice, 8, 84, 9, LEAF),
      at(0, 0, 17, LIME),
    ),
  );

export const rice: Art = (dice) =>
  layers(
    disc(108, 'url(#shadow)', 3, 6),
    shape(blob(dice, 94, 6), '#EFE5CE'),
    grains(dice, 150, 88, [11, 4.5], '#D9CBAB', '#FFFBF0', '#FFFFFF'),
  );

export const riceBowl: Art = (dice) => bowl('brass', rice(dice) + at(0, 0, 26, CORIANDER));

const biryani = (dice: Dice, topping: string): string =>
  layers(
    shape(blob(dice, 100, 3), '#C9801F'),
    grains(
      dice,
      330,
      93,
      [7, 2.3],
      '#A8560F',
      '#F0A826',
      '#FFF0C8',
      '#EE7A14',
      '#FBCB4A',
      '#FFFAEA',
    ),
    topping,
    grains(dice, 34, 80, [8, 1.8], '#6B2A0C', '#93440F'),
    strew(dice, 8, 82, 9, LEAF),
  );

export const dumBiryani: Art = (dice) =>
  kadai(
    'copper',
    biryani(
      dice,
      around(6, 54, 21, (index) => (index % 2 ? EGG : charred('#B9481A'))) +
        at(0, 0, 15, STAR_ANISE),
    ),
  );

export const chickenBiryani: Art = (dice) =>
  paintedPlate('#1E4C9A') +
  at(
    0,
    0,
    73,
    biryani(dice, at(-44, 52, 19, EGG, 40) + at(-52, -48, 15, ONION)) +
      at(-16, -12, 50, DRUMSTICK, 24) +
      at(36, 14, 50, DRUMSTICK, 42),
  );

export const paneerBiryani: Art = (dice) =>
  kadai(
    'iron',
    biryani(
      dice,
      layers(
        grains(dice, 30, 84, [0.2, 6], '#5FA52F'),
        strew(dice, 8, 74, 14, charred('#F7B85A')),
        grains(dice, 24, 70, [1.5, 4], '#C2183A'),
      ),
    ),
  );

/** Seen from the side. */
export const handi: Art = (dice) => {
  const belly = 'M-66 4C-112 26 -104 92 -44 94H44C104 92 112 26 66 4Z';
  return layers(
    line(
      'M-26 -66q-12 -12 0 -22t0 -22M2 -72q-12 -12 0 -22t0 -22M30 -66q-12 -12 0 -22t0 -22',
      '#FFFFFF80',
      4,
    ),
    oval(84, 15, 'url(#copper-inside)', 0, -6),
    at(0, 10, 72, biryani(dice, at(-30, -52, 22, EGG, -30) + at(30, -54, 22, charred('#B9481A')))),
    shape(belly, 'url(#copper)'),
    shape(belly, 'url(#dome)'),
    line('M-82 -6Q0 20 82 -6', 'url(#brass)', 11),
    line('M-90 36Q0 66 90 36M-90 58Q0 88 90 58', '#F5D478', 2),
    line('M-88 48Q0 76 88 48', '#FFF1D6', 4.5, '0 11'),
  );
};
