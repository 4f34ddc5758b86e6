import { CREAM, PALETTES, PATTERNS, PETAL } from '../grounds';
import { at, disc, layers, line, oval, shape, slab, times } from '../shapes';
import {
  ARCH,
  festoon,
  floor,
  GOLD,
  lantern,
  mirrored,
  notes,
  type Poster,
  sky,
  skyline,
  stars,
  wall,
} from './stagecraft';

const PLANT =
  times(5, (leaf) =>
    at(
      0,
      -60,
      100,
      at(0, -76, 62, `<g transform="scale(.6 1.2)">${shape(PETAL, 'url(#leaf)')}</g>`),
      leaf * 26 - 52,
    ),
  ) + shape('M-46 -70H46L34 0H-34Z', 'url(#copper)');

const CHAI = layers(
  line('M30 -52Q66 -50 56 -28Q50 -16 28 -16', CREAM, 9),
  shape('M-38 -68H38Q40 0 16 0H-16Q-40 0 -38 -68Z', 'url(#china)'),
  line('M-12 -86Q-26 -106 -10 -122T-12 -156M14 -86Q2 -102 16 -118', `${CREAM}80`, 5),
);

const desk = (screen: string): string =>
  layers(
    floor(176, 'url(#wood)'),
    oval(330, 22, '#3A120059', 0, 216),
    slab(500, 330, 20, '#17121F', 0, 22),
    `<clipPath id="screen">${slab(468, 296, 8, '#000', 0, 20)}</clipPath><g clip-path="url(#screen)">${screen}</g>`,
    shape('M-250 184H250L300 208Q300 218 284 218H-284Q-300 218 -300 208Z', 'url(#steel)'),
    at(-366, 218, 100, PLANT),
    at(364, 226, 100, CHAI),
  );

const face = (skin: string, shirt: string, hasLongHair: boolean): string =>
  layers(
    hasLongHair ? slab(72, 92, 34, '#1E0A14', 0, 2) : '',
    oval(58, 46, shirt, 0, 76),
    disc(31, '#1E0A14', 0, -14),
    oval(26, 29, skin, 0, -2),
    line('M-10 -6v1M10 -6v1', '#1E0A14', 5),
    shape('M-11 8H11Q0 24 -11 8Z', '#FFFFFF'),
  );

const CALLERS = [
  ['#FBC63C', '#B8703F', '#14595A'],
  ['#3C9BD6', '#8A4B28', '#FFF1D6'],
  ['#F7B0A2', '#A55F34', '#34499E'],
  ['#8FD0B4', '#7A4022', '#DB3A78'],
  ['#DB6238', '#D0925E', '#2A0F3A'],
  ['#B79FE0', '#B8703F', '#E9A321'],
] as const;

export const quizAtHome: Poster = () => {
  const tiles = CALLERS.map(([room, skin, shirt], index) =>
    at(
      (index % 3) * 156 - 156,
      index < 3 ? -54 : 96,
      100,
      slab(150, 150, 0, room) +
        face(skin, shirt, index % 2 === 0) +
        slab(156, 6, 0, '#17121F', 0, -75),
    ),
  );
  const question = (paint: string): string =>
    disc(60, paint) +
    shape('M-26 48L-8 86L16 52Z', paint) +
    line('M-18 -16C-18 -44 22 -42 20 -16C18 -2 0 -2 0 14M0 34v1', '#4A1030', 11);
  return layers(
    wall(PALETTES.rani, PATTERNS.blockPrint),
    desk(layers(...tiles)),
    at(-262, -186, 104, question(GOLD), -16),
    at(276, -168, 84, question(CREAM), 18),
  );
};

export const concertAtHome: Poster = (dice) =>
  layers(
    sky('#0B1440', '#28307E', '#7A4A9E'),
    stars(dice, 70, -40),
    disc(130, 'url(#glow)', 330, -190),
    disc(40, CREAM, 330, -190),
    skyline(dice, 180, 260, '#161A4A'),
    line('M-160 -360V180M160 -360V180', '#0A0C26', 14),
    festoon(-500, 500, -310, 70),
    disc(430, 'url(#glow)', 0, 30),
    desk(
      layers(
        floor(-200, '#A02438'),
        at(0, 44, 54, shape(ARCH, 'url(#lamplight)')),
        mirrored(lantern(176, -70, 56)),
        at(0, 14, 140, face('#A55F34', '#14595A', true)),
        line('M62 170V70L40 48', '#1C1412', 6),
        disc(13, 'url(#steel)', 34, 42),
        at(-160, 84, 22, notes(CREAM), -12),
        slab(468, 30, 0, '#17121FCC', 0, 154),
        line('M-210 154H210', `${CREAM}66`, 5),
        line('M-210 154H90', GOLD, 5),
      ),
    ),
  );
