import { inTurn } from '../dice';
import { MARIGOLD } from './dishes/garnishes';
import { CREAM, flower, type Palette } from './grounds';
import { type Layout } from './overhead';
import {
  around,
  at,
  disc,
  HEIGHT,
  layers,
  line,
  oval,
  ring,
  shape,
  slab,
  times,
  WIDTH,
} from './shapes';

const MIDDLE = WIDTH / 2;
const TABLE_TOP = 520;

/** Dishes seen from the side, on a table in front of a backdrop. */
function stillLife(backdrop: (palette: Palette) => string): Layout {
  return ({ hero, sides }, palette, dice) => {
    const depth = HEIGHT - TABLE_TOP;
    const side = (x: number, index: number): string =>
      oval(74, 15, 'url(#shadow)', x + 4, 564) + at(x, 472, 104, inTurn(sides, index)(dice));
    return layers(
      backdrop(palette),
      slab(WIDTH, depth, 0, palette.cloth, MIDDLE, TABLE_TOP + depth / 2),
      oval(520, 70, 'url(#glow)', MIDDLE, 585),
      slab(WIDTH, 64, 0, '#12040059', MIDDLE, HEIGHT - 32),
      times(20, (index) => at(index * 48 + 24, HEIGHT - 32, 14, flower(`${CREAM}59`))),
      side(168, 0),
      side(792, 1),
      oval(250, 46, 'url(#shadow)', MIDDLE + 8, 594),
      oval(220, 44, 'url(#brass)', MIDDLE, 574),
      oval(198, 34, 'url(#brass-inside)', MIDDLE, 572),
      oval(150, 24, 'url(#shadow)', MIDDLE, 576),
      at(MIDDLE, 424, 176, hero(dice)),
    );
  };
}

const ARCH =
  'M-215 530V300a52 52 0 0 1 16 -88a56 56 0 0 1 56 -70a62 62 0 0 1 72 -48C-56 62 -20 70 0 36C20 70 56 62 71 94a62 62 0 0 1 72 48a56 56 0 0 1 56 70a52 52 0 0 1 16 88V530Z';

const lantern = (drop: number): string =>
  layers(
    line(`M0 ${-drop}V-90`, '#E2B04A', 4),
    disc(240, 'url(#glow)'),
    shape('M-46 -44H46L58 20L32 70H-32L-58 20Z', 'url(#lamplight)'),
    line(
      'M-46 -44L-58 20L-32 70M46 -44L58 20L32 70M-16 -44L-21 20L-11 70M16 -44L21 20L11 70',
      '#B9811F',
      5,
    ),
    shape('M-54 -42C-50 -80 -12 -76 0 -106C12 -76 50 -80 54 -42ZM-38 68H38L0 104Z', 'url(#brass)'),
  );

export const archway = stillLife(({ deep }) =>
  layers(
    disc(430, 'url(#glow)', MIDDLE, 340),
    at(
      MIDDLE,
      0,
      100,
      layers(
        line(ARCH, '#12040047', 58),
        line(ARCH, 'url(#brass)', 26),
        shape(ARCH, deep),
        disc(215, 'url(#glow)', 0, 420),
      ),
    ),
    times(19, (index) => at(MIDDLE + (index - 9) * 17, 196 - (index - 9) ** 2 * 0.6, 12, MARIGOLD)),
    at(168, 240, 50, lantern(480)),
    at(792, 240, 50, lantern(480)),
  ),
);

export const terrace = stillLife(({ deep }) => {
  const bulb = (index: number): string => {
    const x = (index - 3) * 96;
    return at(
      MIDDLE + x,
      112 - (x / MIDDLE) ** 2 * 110,
      100,
      layers(disc(50, 'url(#glow)'), slab(9, 12, 2, '#2A1A12', 0, -14), disc(11, '#FFF3CE')),
    );
  };
  return layers(
    at(
      MIDDLE,
      410,
      100,
      layers(
        disc(440, 'url(#glow)'),
        around(60, 296, 100, (index) => line(`M0 8V${index % 2 ? -6 : -22}`, '#F5D478B3', 3)),
        ring(268, '#F5D478', 3),
        disc(254, deep),
        disc(230, 'url(#glow)'),
      ),
    ),
    line(`M0 -18Q${MIDDLE} 202 ${WIDTH} -18`, '#2A1A12', 3),
    times(7, bulb),
  );
});

export const shopfront = stillLife(({ cloth }) =>
  layers(
    slab(600, 460, 10, '#12040040', MIDDLE + 4, 340),
    slab(580, 450, 6, CREAM, MIDDLE, 335),
    slab(548, 430, 2, '#42200F', MIDDLE, 340),
    disc(270, 'url(#glow)', MIDDLE, 420),
    at(276, 290, 44, lantern(380)),
    at(684, 290, 44, lantern(380)),
    slab(580, 80, 0, '#5A260C30', MIDDLE, 165),
    times(9, (index) =>
      shape(
        `M${228 + index * 56} 52h56L${235 + index * 70} 146a35 35 0 0 1 -70 0Z`,
        index % 2 ? CREAM : cloth,
      ),
    ),
    line('M166 146H794', '#12040026', 3),
    line('M226 52H734', CREAM, 9),
  ),
);
