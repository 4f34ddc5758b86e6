import { diceFor } from '../dice';
import { dumBiryani } from './dishes/curries';
import { MARIGOLD } from './dishes/garnishes';
import { thali } from './dishes/meals';
import { jalebis } from './dishes/snacks';
import { PALETTES, PATTERNS, PETAL } from './grounds';
import { rangoli } from './overhead';
import { radial } from './paints';
import { renderArt } from './render';
import { along, around, at, beads, disc, layers, SHADOW, shape, slab } from './shapes';

const SIZE = { width: 1440, height: 720 };

const wash = (paint: string): string =>
  slab(SIZE.width, SIZE.height, 0, paint, SIZE.width / 2, SIZE.height / 2);

/** An oil lamp, from above. */
const DIYA = layers(
  disc(340, 'url(#glow)'),
  SHADOW,
  around(12, 84, 34, () => shape(PETAL, 'url(#brass)')),
  disc(92, 'url(#copper)'),
  beads(80, '#FFF1D6', 8, 20),
  disc(68, 'url(#copper-inside)'),
  disc(130, 'url(#glow)'),
  at(0, -16, 54, shape(PETAL, 'url(#lamplight)')),
);

/** A feast by lamplight. The left half is left dark and empty, for the festival's name. */
export function renderFestivalBanner(): Promise<Buffer> {
  const dice = diceFor('festival banner');
  const feast = layers(
    at(0, 0, 86, rangoli(PALETTES.maroon)),
    around(44, 322, 25, () => MARIGOLD),
    along(396, [156, 24], 27, [DIYA, DIYA, DIYA]),
    at(0, 0, 226, thali(dice)),
  );
  return renderArt(
    layers(
      radial('lamplit', { 25: '#A8264FFF', 60: '#6B1444B3', 100: '#2A0A2600' }),
      `<pattern id="print" width="96" height="96" patternUnits="userSpaceOnUse">${PATTERNS.jaali}</pattern>`,
      wash('#240A22'),
      disc(980, 'url(#lamplit)', 1190, 360),
      `<g opacity="0.4">${wash('url(#print)')}</g>`,
      at(1190, 360, 100, feast),
      at(1400, 60, 118, jalebis(dice)),
      at(1392, 668, 136, dumBiryani(dice)),
    ),
    SIZE,
  );
}
