import { dumBiryani } from '../dishes/curries';
import { CREAM, flower, PALETTES, PATTERNS, PETAL } from '../grounds';
import {
  along,
  around,
  at,
  disc,
  grains,
  layers,
  line,
  oval,
  ring,
  SHADOW,
  shape,
  slab,
  times,
} from '../shapes';
import {
  ARCH,
  audience,
  bulb,
  festoon,
  floor,
  GOLD,
  lantern,
  mirrored,
  type Poster,
  sky,
  stars,
  wall,
} from './stagecraft';

const POT =
  'M-44 -100H44Q26 -76 36 -60C116 -26 104 62 46 100H-46C-104 62 -116 -26 -36 -60Q-26 -76 -44 -100Z';
const VASE =
  'M-26 -100H26Q10 -50 30 -20C66 30 56 70 34 100H-34C-56 70 -66 30 -30 -20Q-10 -50 -26 -100Z';
const BOWL = 'M-96 10H96Q90 80 40 100H-40Q-90 80 -96 10Z';

const glazed = (outline: string, paint: string): string =>
  shape(outline, paint) + line('M-40 44H42', CREAM, 11, '0 20') + shape(outline, 'url(#dome)');

const shelf = (x: number, y: number, left: string, right: string): string =>
  at(x, y, 100, at(-48, -52, 46, left) + at(48, -52, 46, right) + slab(216, 14, 4, '#6B3A1A'));

export const pottery: Poster = () =>
  layers(
    wall(PALETTES.mint, PATTERNS.tiles),
    disc(232, `${CREAM}D9`, 0, -30),
    shelf(-356, -110, glazed(VASE, '#34499E'), glazed(BOWL, '#E9A321')),
    shelf(-356, 70, glazed(POT, '#B8323A'), glazed(VASE, '#14595A')),
    shelf(356, -110, glazed(POT, '#14595A'), glazed(VASE, '#E2675A')),
    shelf(356, 70, glazed(BOWL, '#34499E'), glazed(POT, '#E9A321')),
    floor(190, 'url(#wood)'),
    oval(280, 46, '#3A120040', 10, 252),
    oval(232, 56, '#2B2624', 0, 206),
    oval(232, 56, 'url(#steel-inside)', 0, 184),
    oval(150, 33, '#A9542A', 0, 180),
    mirrored(
      line('M190 166Q222 194 130 218', '#FFFFFF', 4) + line('M256 160Q290 196 246 230', CREAM, 6),
    ),
    at(
      0,
      0,
      184,
      layers(
        shape(POT, '#CC6532'),
        line(
          'M-42 -54Q0 -44 42 -54M-82 -14Q0 8 82 -14M-85 44Q0 68 85 44M-68 76Q0 94 68 76',
          '#8A3612',
          2,
        ),
        times(5, (index) => at(index * 34 - 68, 27 - (index - 2) ** 2 * 2, 13, flower(CREAM))),
        shape(POT, 'url(#dome)'),
        oval(47, 11, '#E58A55', 0, -100),
        oval(37, 7, '#5E220A', 0, -100),
      ),
    ),
  );

const SPICES = [
  ['#F2B21B', '#C98406'],
  ['#C62B1A', '#8A140A'],
  ['#6F9A3A', '#B5CF7A'],
  ['#3B2218', '#7A5238'],
  ['#E5661C', '#A8320A'],
  ['#B98A4E', '#6B4420'],
] as const;

export const cooking: Poster = (dice) => {
  const bowls = SPICES.map(([heap, specks]) =>
    layers(
      SHADOW,
      disc(100, 'url(#brass)'),
      disc(86, heap),
      grains(dice, 70, 70, [9, 6], specks),
      disc(88, 'url(#hollow)'),
    ),
  );
  const spoon =
    slab(20, 330, 10, 'url(#wood)', 0, 70) +
    oval(42, 60, 'url(#wood)', 0, -140) +
    oval(31, 47, 'url(#wood-inside)', 0, -142);
  const knife =
    shape('M-20 60V-220Q44 -150 40 60Z', 'url(#steel)') +
    slab(34, 170, 12, '#2B120B', -3, 140) +
    line('M-3 90V200', GOLD, 8, '0 48');
  return layers(
    wall(PALETTES.jodhpur, PATTERNS.checks),
    at(0, 0, 206, dumBiryani(dice)),
    along(306, [-30, 30], 58, bowls.slice(0, 3)),
    along(306, [150, 30], 58, bowls.slice(3)),
    at(-424, 0, 92, spoon, -4),
    at(418, 0, 92, knife, 4),
  );
};

const stall = (x: number, stripe: string): string =>
  at(
    x,
    150,
    100,
    layers(
      disc(170, 'url(#glow)', 0, 30),
      slab(164, 110, 0, 'url(#lamplight)', 0, 44),
      at(-40, 44, 22, glazed(POT, '#853A18')) +
        at(4, 42, 24, glazed(VASE, '#14595A')) +
        at(46, 44, 22, glazed(BOWL, '#B8323A')),
      slab(180, 70, 3, '#4A1C2E', 0, 100),
      times(6, (index) => {
        const left = index * 32 - 96;
        return shape(`M0 -84L${left} -14a16 16 0 0 0 32 0Z`, index % 2 ? CREAM : stripe);
      }),
    ),
  );

export const nightMarket: Poster = (dice) =>
  layers(
    sky('#071F33', '#0F5A6B', '#F0A050'),
    stars(dice, 70, -20),
    at(
      0,
      -56,
      100,
      layers(
        line('M-90 300L0 0L90 300', '#0A2433', 12),
        around(12, 0, 100, () => line('M0 0V-190', `${CREAM}B3`, 3)),
        ring(190, CREAM, 6),
        ring(120, `${CREAM}B3`, 3),
        around(12, 120, 100, () => bulb(0, 0, 6)),
        along(
          190,
          [0, 30],
          26,
          Array.from(
            { length: 12 },
            (_, car) =>
              line('M-70 20L0 -10L70 20', CREAM, 10) +
              at(0, 20, 110, shape(BOWL, car % 2 ? GOLD : '#F2557A')),
          ),
        ),
        bulb(0, 0, 18),
      ),
    ),
    floor(250, '#1E0F22'),
    stall(-348, '#DB3A78') + stall(-116, '#E9821B') + stall(116, '#12878A') + stall(348, '#C62B1A'),
    mirrored(festoon(210, 520, -40, 34)),
    audience(dice, 304, 56, '#0E0614'),
  );

const GLASS = layers(
  shape('M-34 -190H34Q58 -100 4 -84V-8L36 0H-36L-4 -8V-84Q-58 -100 -34 -190Z', '#FFFFFF59'),
  shape('M-38 -146H38Q38 -98 0 -90Q-38 -98 -38 -146Z', '#B3163A'),
  line('M-26 -176Q-34 -150 -30 -128', '#FFFFFFB3', 4),
);

export const chefsTable: Poster = () =>
  layers(
    wall(PALETTES.emerald, PATTERNS.waves),
    shape(ARCH, '#06241A'),
    line(ARCH, GOLD, 7),
    lantern(0, -200, 96),
    mirrored(lantern(350, -250, 76)),
    floor(170, 'url(#china)'),
    oval(230, 26, '#3A120033', 6, 216),
    oval(216, 26, 'url(#brass-inside)', 0, 198),
    disc(19, 'url(#brass)', 0, 6),
    shape('M-178 190C-178 -36 178 -36 178 190Q0 216 -178 190Z', 'url(#brass)'),
    line('M-136 140Q-122 66 -52 46', '#FFFFFFB3', 9),
    mirrored(
      at(284, 226, 100, GLASS) +
        at(
          396,
          206,
          100,
          disc(110, 'url(#glow)', 0, -196) +
            slab(20, 130, 4, CREAM, 0, -108) +
            shape('M-20 -48H20L6 -30V-12L32 0H-32L-6 -12V-30Z', 'url(#brass)') +
            at(0, -198, 22, shape(PETAL, 'url(#lamplight)')),
        ),
    ),
  );
