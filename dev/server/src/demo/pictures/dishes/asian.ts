import { type Dice, inTurn } from '../../dice';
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
  ring,
  SHADOW,
  slab,
  strew,
  times,
} from '../shapes';
import { EGG, morsel } from './garnishes';
import { bowl, CHOPSTICKS, paintedPlate, plate } from './vessels';

const SPRING_ONION = ring(70, '#4FA332', 50) + disc(44, '#DDF0B0');
const RESTING_CHOPSTICKS = at(72, 26, 96, CHOPSTICKS, 22);

export function noodles(dice: Dice, shade: string, colour: string): string {
  const strands = times(4, (index) => `M${index * 17 - 100} 0a1 1 0 0 1 ${200 - index * 34} 0`);
  return (
    disc(84, shade) + strew(dice, 34, 68, 30, line(strands, shade, 19) + line(strands, colour, 12))
  );
}

export const soy: Art = (dice) =>
  bowl(
    'china',
    layers(
      disc(100, '#3A160A'),
      line('M-70 -24A74 74 0 0 1 -20 -72', '#FFFFFF59', 8),
      strew(dice, 5, 50, 13, SPRING_ONION),
    ),
  );

export const chilliOil: Art = (dice) =>
  bowl('china', disc(100, '#C92C0E') + grains(dice, 40, 78, [4, 6], '#7A1406', '#F7C873'));

const MOMO = layers(
  SHADOW,
  disc(100, '#FBEFD6'),
  disc(100, 'url(#dome)'),
  around(11, 0, 100, () => line('M0 -12Q34 -40 18 -84', '#D9BE8E', 5)),
  disc(15, '#EE7A24'),
);

export const dimSum: Art = (dice) =>
  layers(
    plate('wood'),
    ring(95, '#8A562699', 1),
    line(
      times(9, (index) => `M${index * 14 - 56} -66V66`),
      '#6E421A80',
      3,
    ),
    disc(78, 'url(#leaf)'),
    disc(90, 'url(#hollow)'),
    along(54, [-80, 60], 24, Array<string>(6).fill(MOMO)),
    at(0, 0, 25, MOMO),
    grains(dice, 40, 70, [1.2, 1.1], '#2A1A12'),
    strew(dice, 9, 76, 3.4, SPRING_ONION),
  );

export const hakkaNoodles: Art = (dice) =>
  layers(
    paintedPlate('#B9241C'),
    at(
      0,
      0,
      78,
      layers(
        noodles(dice, '#A9641C', '#F0BC5E'),
        grains(dice, 10, 66, [20, 5], '#DC2F1A', '#3F9330', '#F5861F'),
        strew(dice, 14, 76, 5, SPRING_ONION),
      ),
    ),
    RESTING_CHOPSTICKS,
  );

export const ramen: Art = (dice) =>
  bowl(
    'iron',
    layers(
      disc(100, '#D9862B'),
      grains(dice, 40, 92, [0.2, 5], '#F7C05A'),
      at(-8, 10, 78, noodles(dice, '#C98A30', '#FBDF94')),
      at(-40, -56, 100, slab(44, 50, 3, '#1C3320'), -32),
      at(22, -52, 25, EGG, 20),
      at(54, -24, 25, EGG, 55),
      at(-52, 22, 32, noto('fried-shrimp')),
      at(-6, 60, 19, noto('fish-cake-with-swirl')),
      at(16, 14, 100, strew(dice, 14, 22, 5.5, SPRING_ONION)),
    ),
  ) + RESTING_CHOPSTICKS;

export const sushi: Art = (dice) => {
  const maki = (index: number): string =>
    layers(
      SHADOW,
      disc(100, '#16281A'),
      disc(87, '#EFE8D6'),
      grains(dice, 70, 74, [10, 8], '#FFFFFF'),
      at(16, 18, 28, morsel('#8CC044')),
      at(-8, -8, 40, morsel(inTurn(['#FA7A3C', '#D92B3E', '#F9C22E'], index)), index * 40),
    );
  const nigiri = layers(
    slab(104, 196, 50, '#12040040', 6, 8),
    slab(100, 184, 48, '#FFFBF0'),
    slab(84, 200, 34, '#FA7438'),
    line(
      times(5, (index) => `M-36 ${index * 32 - 52}q36 -4 72 -26`),
      '#FFD2B0',
      6,
    ),
    slab(102, 30, 2, '#16281A'),
  );
  return layers(
    plate('china'),
    ring(95, '#22365E', 7),
    along(
      65,
      [0, 40],
      18.5,
      Array.from({ length: 9 }, (_, index) => maki(index)),
    ),
    at(-16, -6, 28, nigiri, 20),
    at(16, 6, 28, nigiri, 20),
    at(106, 20, 90, CHOPSTICKS, 10),
  );
};
