import { CREAM, PALETTES, PATTERNS, PETAL } from '../grounds';
import { radial } from '../paints';
import { around, at, beads, disc, layers, line, oval, ring, shape, slab, times } from '../shapes';
import {
  audience,
  beam,
  bulb,
  curtains,
  floor,
  GOLD,
  lantern,
  mirrored,
  type Poster,
  VIGNETTE,
  wall,
} from './stagecraft';

const BRICKS =
  line('M0 0H96M0 32H96M0 64H96M0 96H96M16 0V32M64 32V64M40 64V96', '#2A080459', 4) +
  slab(44, 26, 2, `${CREAM}12`, 40, 48);

const microphoneOnStand = (metal: string, body: string, grille: string): string =>
  layers(
    oval(74, 14, body, 0, 232),
    line('M0 228V40', body, 13),
    line('M0 40V-84', metal, 8),
    slab(22, 30, 5, body, 0, 40),
    at(
      0,
      -92,
      100,
      shape('M-19 -52H19L11 62H-11Z', body) +
        disc(35, grille, 0, -78) +
        slab(72, 9, 4, body, 0, -74),
      32,
    ),
  );

const stool = (seat: string, legs: string): string =>
  line('M-38 60L-60 232M38 60L60 232M-50 168H50', legs, 11) + slab(124, 24, 12, seat, 0, 54);

export const comedyCellar: Poster = (dice) => {
  const shade = '#7A2A0E';
  return layers(
    wall({ ...PALETTES.terracotta, lit: '#A8401F', deep: '#2E0A06' }),
    radial('spot', { 0: '#FFE3A1', 70: '#FBB454', 95: '#F0913A', 100: '#F0913A00' }),
    disc(276, 'url(#spot)', 0, -14),
    `<pattern id="bricks" width="96" height="96" patternUnits="userSpaceOnUse">${BRICKS}</pattern>`,
    floor(-360, 'url(#bricks)'),
    `<g opacity="0.3">${at(-14, -4, 100, microphoneOnStand(shade, shade, shade))}</g>`,
    floor(196, '#2B0F0A'),
    oval(300, 42, '#C9762E', 0, 238),
    at(-66, 0, 100, microphoneOnStand('#4A4340', '#1C1412', 'url(#steel)')),
    at(112, 4, 100, stool('#5A2412', '#2B120B') + shape('M-2 -8H32L28 42H2Z', '#FFFFFFB3')),
    VIGNETTE,
    audience(dice, 310, 88, '#120504'),
  );
};

const STUDIO_MICROPHONE = layers(
  line('M0 150V420', '#2A1626', 26),
  line('M-104 0V40Q-104 150 0 150Q104 150 104 40V0', '#2A1626', 17),
  slab(164, 270, 80, 'url(#steel)', 0, -26),
  mirrored(
    times(7, (row) => line(`M16 ${row * 27 - 112}H${row % 6 ? 66 : 50}`, '#2A1626', 12)) +
      disc(19, 'url(#brass)', 102, 0),
  ),
  slab(56, 34, 9, 'url(#brass)', 0, 166),
);

export const headliner: Poster = () =>
  layers(
    wall(PALETTES.turmeric),
    around(18, 0, 100, () => shape('M0 0L-62 -700H62Z', '#FFF1D63D')),
    disc(270, '#7A2E0540', 10, 16),
    disc(264, '#7A0E3E'),
    ring(260, GOLD, 5),
    radial('marquee', { 0: '#FF7D8E', 100: '#CE2463' }),
    disc(208, 'url(#marquee)'),
    ring(208, GOLD, 5),
    around(24, 234, 100, () => bulb(0, 0, 11)),
    STUDIO_MICROPHONE,
  );

function mask(face: string, ink: string, features: string): string {
  const outline =
    'M-104 -112Q0 -72 104 -112Q128 10 72 92Q38 142 0 142Q-38 142 -72 92Q-128 10 -104 -112Z';
  return layers(
    at(7, 12, 102, shape(outline, '#0A020859')),
    shape(outline, face),
    shape(outline, 'url(#dome)'),
    mirrored(shape(features, ink)),
    line('M-14 26Q0 38 14 26', `${ink}80`, 5),
  );
}

const LAUGHING = 'M22 -14Q48 -58 80 -18Q50 -30 22 -14ZM-1 62Q34 62 64 40Q50 108 -1 108Z';
const WEEPING = 'M22 -36Q38 6 80 -8Q60 -40 22 -36ZM-1 58Q38 58 48 104Q26 86 -1 86Z';

export const theatre: Poster = (dice) =>
  layers(
    wall(PALETTES.midnight),
    floor(226, '#3A1A12'),
    oval(290, 34, '#C9863E99', 0, 262),
    mirrored(beam(-250, -24)),
    disc(360, 'url(#glow)'),
    line('M-200 -60Q-290 -30 -252 50T-270 170M210 0Q290 30 256 100T276 196', '#E2475A', 11),
    at(104, 34, 112, mask('url(#china)', '#14263A', WEEPING), 15),
    at(-92, -30, 120, mask('url(#brass)', '#3A0B14', LAUGHING), -14),
    curtains({ ...PALETTES.maroon, lit: '#BE2638' }),
    audience(dice, 326, 66, '#12050A'),
  );

function dancer(): string {
  const [skin, hair, silk] = ['#9A5430', '#1E0A14', '#C2185B'];
  const hem = (index: number, reach: number): string => {
    const angle = (index / 12 - 0.5) * 2.9;
    return `${Math.sin(angle) * 236 * reach} ${(124 + Math.cos(angle) * 78 - Math.sin(angle) * 24) * reach - 20}`;
  };
  const border = (reach: number): string =>
    `M${hem(0, reach)}${times(12, (index) => `L${hem(index + 1, reach)}`)}`;
  return layers(
    shape('M22 -126Q130 -170 196 -96Q240 -50 306 -84Q262 6 180 -52Q110 -112 22 -96Z', '#0F7C80D9'),
    line('M-12 170L-6 232M26 170L36 204L14 228', '#0F6468', 19),
    line('M-6 240L-30 250M12 234L20 250', skin, 12),
    line('M-15 233H3M7 224L21 234', GOLD, 7),
    times(12, (index) =>
      shape(
        `M${index * 3.5 - 21} -34Q${hem(index, 0.42)} ${hem(index, 1)}L${hem(index + 1, 1)}Q${hem(index + 1, 0.42)} ${index * 3.5 - 17} -34Z`,
        index % 2 ? silk : '#9C0F47',
      ),
    ),
    line(border(0.98), GOLD, 13),
    line(border(0.85), CREAM, 6, '0 16'),
    line('M22 -122L70 -176L26 -238L-4 -248M-26 -120L-92 -104L-156 -126L-170 -148', skin, 14),
    line('M22 -122L48 -151M-26 -120L-62 -111', silk, 20),
    line('M28 -226L40 -234M-142 -112L-137 -129', GOLD, 8),
    line('M-3 -126L-6 -156', skin, 15),
    shape('M-34 -130Q-2 -120 30 -132Q36 -86 19 -56L22 -28H-22L-20 -56Q-42 -88 -34 -130Z', silk),
    line('M25 -126Q6 -76 -18 -46', '#0F7C80', 14),
    line('M-22 -32H22M-17 -128Q-4 -108 10 -128', GOLD, 7),
    disc(19, CREAM, 22, -176),
    disc(14, hair, 22, -176),
    oval(25, 27, hair, -5, -177),
    oval(19, 23, skin, -12, -169),
    shape('M-33 -176Q-24 -206 8 -194L10 -164Q-6 -172 -16 -186Z', hair),
    disc(5, GOLD, 5, -156),
  );
}

export const kathak: Poster = () =>
  layers(
    wall(PALETTES.jamun, PATTERNS.jaali),
    at(
      0,
      -20,
      100,
      around(28, 262, 30, () => shape(PETAL, `${GOLD}8C`)) +
        disc(250, 'url(#lamplight)') +
        beads(232, '#C2651A', 6, 64),
    ),
    floor(226, '#22092E'),
    oval(270, 32, '#F5A84559', 0, 258),
    mirrored(lantern(388, -170, 86)),
    at(0, 6, 100, dancer()),
  );
