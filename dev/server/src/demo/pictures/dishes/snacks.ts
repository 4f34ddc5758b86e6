import {
  along,
  around,
  type Art,
  at,
  blob,
  disc,
  grains,
  layers,
  line,
  SHADOW,
  shape,
  spiral,
} from '../shapes';
import { katori } from './curries';
import { CHILLI, CORIANDER, ONION } from './garnishes';
import { paintedPlate, plate } from './vessels';

const puri: Art = (dice) =>
  layers(
    SHADOW,
    shape(blob(dice, 100, 4), '#E3A040'),
    disc(96, 'url(#dome)'),
    shape(blob(dice, 64, 12), '#FFFBF0'),
    grains(dice, 3, 30, [26, 15], '#6E2611', '#4E9F2B'),
    grains(dice, 34, 44, [18, 4.5], '#F9C22E'),
    grains(dice, 4, 42, [4, 14], '#C2183A'),
  );

export const dahiPuri: Art = (dice) =>
  layers(
    plate('iron'),
    grains(dice, 110, 82, [4, 1], '#F9C22E'),
    along(
      60,
      [0, 45],
      21.5,
      Array.from({ length: 8 }, () => puri(dice)),
    ),
    at(0, 0, 31, katori('mint')(dice)),
  );

const SAMOSA = 'M0 92Q-62 20 -88 -58Q0 -92 88 -58Q62 20 0 92Z';

export const samosas: Art = (dice) => {
  const samosa = (): string =>
    layers(
      line(SAMOSA, '#3A120030', 22),
      shape(SAMOSA, '#E5A23E'),
      line(SAMOSA, '#D48A2A', 9),
      shape('M0 92Q62 20 88 -58L0 -22Z', '#C4761E'),
      shape('M-88 -58Q0 -92 88 -58L0 -22Z', '#F3C268'),
      line('M-80 -60Q0 -90 80 -60', '#B06618', 9, '1 15'),
      grains(dice, 16, 46, [2, 4], '#8A4A1280', '#FBDD9A99'),
    );
  return layers(
    paintedPlate('#147A80'),
    at(
      0,
      0,
      100,
      around(5, 66, 9, (index) => (index % 2 ? ONION : CORIANDER)),
      36,
    ),
    around(5, 49, 36, () => at(0, 0, 100, samosa(), 150)),
    at(0, 0, 21, katori('tamarind')(dice)),
    at(62, 62, 20, CHILLI, 50),
  );
};

export const jalebis: Art = (dice) => {
  const coil = spiral(92, 3.2);
  const jalebi = layers(
    at(4, 7, 100, line(coil, '#3A120045', 24)),
    line(coil, '#D9560A', 22),
    line(coil, '#FA9416', 15),
    at(-2, -3, 100, line(coil, '#FFD780', 4, '40 34')),
  );
  return layers(
    paintedPlate('#1E4C9A'),
    around(6, 49, 25, () => jalebi),
    at(0, 0, 28, jalebi),
    grains(dice, 16, 60, [3, 2], '#6FA83A', '#C2185B'),
  );
};
