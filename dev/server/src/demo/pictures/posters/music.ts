import { CREAM, flower, PALETTES, PATTERNS } from '../grounds';
import { at, beads, disc, layers, line, oval, ring, shape, slab, times } from '../shapes';
import {
  ARCH,
  audience,
  beam,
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

const ROSEWOOD = '#4A1C0E';

const strings = (top: number, bottom: number): string =>
  line(
    times(4, (index) => `M${index * 6 - 9} ${top}V${bottom}`),
    `${CREAM}CC`,
    1.2,
  );

const SITAR = layers(
  disc(36, 'url(#copper)', 30, -290),
  times(8, (peg) => line(`M0 ${peg * 34 - 372}h${peg < 3 ? -40 : 34}`, CREAM, peg < 3 ? 10 : 6)),
  slab(40, 380, 12, ROSEWOOD, 0, -210),
  shape('M-20 -130C-28 -70 -92 -66 -92 4A92 86 0 0 0 92 4C92 -66 28 -70 20 -130Z', 'url(#copper)'),
  at(0, 6, 100, beads(72, CREAM, 5, 36)),
  mirrored(at(40, -8, 17, flower(ROSEWOOD))),
  times(13, (fret) => line(`M-20 ${fret * 18 - 330}h40`, GOLD, 3)),
  slab(46, 16, 3, CREAM, 0, 26),
  strings(-380, 84),
);

const drum = (radius: number, belly: number, paint: string): string =>
  layers(
    oval(radius, 17, '#B8323A', 0, 108),
    shape(
      `M${-radius} 0Q${-belly} 80 ${-radius * 0.7} 108H${radius * 0.7}Q${belly} 80 ${radius} 0Z`,
      paint,
    ),
    mirrored(
      times(3, (strap) =>
        line(
          `M${radius * (0.16 + strap * 0.34)} 10Q${belly * (0.16 + strap * 0.33)} 70 ${radius * (0.12 + strap * 0.25)} 106`,
          CREAM,
          3,
        ),
      ),
    ),
    oval(radius + 4, 22, '#B98A4E', 0, 3),
    oval(radius - 3, 17, CREAM),
    oval(radius * 0.38, 7, '#1C1412'),
  );

export const ragas: Poster = (dice) =>
  layers(
    wall(PALETTES.peacock, PATTERNS.jaali),
    `<clipPath id="arch"><path d="${ARCH}"/></clipPath>`,
    `<g transform="scale(1.22 1.04)"><g clip-path="url(#arch)">${sky('#0B1440', '#28307E', '#B4527E')}${stars(dice, 90, 60)}</g>${line(ARCH, GOLD, 8)}</g>`,
    disc(190, 'url(#glow)', -104, -112),
    disc(58, CREAM, -104, -112),
    floor(214, '#6E1226'),
    line('M-480 226H480M-480 318H480', GOLD, 5),
    times(13, (index) => at(index * 80 - 480, 344, 16, flower(GOLD))),
    mirrored(lantern(380, -180)),
    oval(290, 22, '#12040059', 0, 258),
    at(-134, 164, 104, SITAR, 33),
    at(84, 144, 100, drum(66, 100, 'url(#steel)')),
    at(216, 140, 104, drum(48, 68, '#8A3F18')),
  );

const GUITAR_BODY =
  'M0 -128C70 -128 84 -84 68 -40C58 -10 108 14 108 70C108 128 56 146 0 146S-108 128 -108 70C-108 14 -58 -10 -68 -40C-84 -84 -70 -128 0 -128Z';

const GUITAR = layers(
  at(12, 4, 100, shape(GUITAR_BODY, ROSEWOOD)),
  shape(GUITAR_BODY, 'url(#wood)'),
  line(GUITAR_BODY, ROSEWOOD, 6),
  slab(30, 250, 2, ROSEWOOD, 0, -176),
  times(10, (fret) => line(`M-14 ${fret * 22 - 284}h28`, '#D3A062', 2)),
  times(3, (peg) => line(`M-30 ${peg * 19 - 346}h60`, GOLD, 8)),
  slab(44, 70, 9, ROSEWOOD, 0, -326),
  at(0, -22, 100, disc(34, '#1E0A06') + ring(42, '#B8323A', 5)),
  slab(78, 17, 5, ROSEWOOD, 0, 72),
  strings(-340, 72),
);

export const rooftopGig: Poster = (dice) =>
  layers(
    sky('#3B1E6B', '#E2557A', '#FFC061'),
    disc(400, 'url(#glow)', 0, 30),
    disc(196, 'url(#lamplight)', 0, 20),
    skyline(dice, 240, 190, '#A23F6C'),
    skyline(dice, 270, 140, '#56204F'),
    floor(250, '#24102E'),
    festoon(-500, 0, -290, 70),
    festoon(0, 500, -290, 70),
    at(
      196,
      204,
      100,
      slab(164, 132, 12, '#14081C') +
        slab(140, 80, 6, '#6B4A4A', 0, 14) +
        line('M-58 -46H20', GOLD, 11, '0 24'),
    ),
    at(-34, 122, 102, GUITAR, 14),
    at(-236, -84, 34, notes(CREAM), -14),
    at(254, -70, 26, notes(CREAM), 12),
  );

const SAXOPHONE = layers(
  line('M-176 -226L-140 -232', '#14081C', 15),
  line('M-140 -232Q-70 -252 -62 -180', '#E2B04A', 22),
  shape(
    'M-76 -186H-48L-20 130Q-14 164 12 160Q38 154 40 110Q42 50 26 4L170 66Q120 84 112 140Q100 240 6 240Q-84 240 -86 140Z',
    'url(#brass)',
  ),
  at(98, 32, 100, oval(86, 34, '#FFEFB0') + oval(74, 25, '#5A3208'), 24),
  line('M-84 -130L-92 110', '#9C6716', 5),
  times(7, (key) =>
    at(key * 2 - 58, key * 40 - 140, 90 + key * 8, disc(14, '#9C6716') + disc(10, CREAM)),
  ),
  line('M-82 160L-18 142M40 134L108 156', '#9C6716', 6),
);

export const jazz: Poster = () =>
  layers(
    wall(PALETTES.indigo),
    disc(250, '#E2475A', 30, -20),
    at(
      30,
      -20,
      100,
      times(4, (index) => ring(284 + index * 44, `${CREAM}1F`, 3)),
    ),
    at(
      0,
      286,
      100,
      times(22, (key) => slab(50, 260, 5, CREAM, key * 53 - 556, 60)) +
        times(21, (key) =>
          [2, 6].includes(key % 7) ? '' : slab(30, 96, 4, '#14102E', key * 53 - 530, -24),
        ),
      -9,
    ),
    at(0, -6, 104, SAXOPHONE, 10),
    at(212, -96, 48, notes(CREAM), 12),
    at(330, -190, 32, notes(GOLD), -10),
    at(-310, -30, 38, notes(GOLD), -14),
  );

const SPEAKER = layers(
  slab(124, 270, 12, '#190A33'),
  times(2, (cone) =>
    at(
      0,
      cone * 116 - 62,
      80 + cone * 20,
      ring(46, '#3FE0D0', 5) + disc(32, '#35195E') + disc(12, '#FF5FA2'),
    ),
  ),
);

export const danceFloor: Poster = (dice) => {
  const dark = '#10051F';
  const arm = (index: number): string =>
    at(
      index * 98 - 440,
      300 + dice.between(-10, 30),
      100,
      line('M0 40L8 -40L0 -104', dark, 19) +
        oval(14, 21, dark, -1, -118) +
        line('M-6 -112L-22 -126', dark, 8),
      dice.between(-20, 20),
    );
  return layers(
    sky('#190A45', '#7A1FA0', '#FF5F8F'),
    mirrored(beam(-420, -36, 90) + beam(-220, 14, 70)),
    at(
      0,
      -36,
      100,
      layers(
        ring(232, '#3FE0D040', 26),
        ring(228, '#7FFFF0', 6),
        disc(212, '#150A26'),
        times(7, (groove) => ring(98 + groove * 17, '#FFFFFF24', 2)),
        shape(
          'M0 0L96 -186A210 210 0 0 1 176 -114ZM0 0L-96 186A210 210 0 0 1 -176 114Z',
          '#FFFFFF24',
        ),
        disc(78, GOLD),
        at(0, 0, 62, flower('#DB3A78')),
      ),
    ),
    mirrored(at(360, 130, 100, SPEAKER)),
    times(60, () =>
      at(
        dice.between(-470, 470),
        dice.between(-350, 160),
        100,
        slab(12, 6, 1, dice.pick([GOLD, CREAM, '#3FE0D0'])),
        dice.between(0, 180),
      ),
    ),
    audience(dice, 262, 54, '#4A1260'),
    times(10, arm),
    audience(dice, 312, 72, dark),
  );
};
