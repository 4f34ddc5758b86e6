import { PETAL } from '../grounds';
import { around, at, disc, layers, line, noto, oval, ring, shape, slab, times } from '../shapes';

export const LEAF = layers(
  at(8, 10, 100, shape(PETAL, '#12040033')),
  shape(PETAL, '#2F8A32'),
  shape('M0 -100C70 -30 60 60 0 100Z', '#58B043'),
  line('M0 -70V112', '#BFE58C', 5),
);

export const CORIANDER =
  times(3, (index) =>
    at(
      0,
      0,
      100,
      times(3, (tooth) =>
        at(
          tooth * 22 - 22,
          tooth === 1 ? -58 : -44,
          44,
          shape(PETAL, index === 1 ? '#58B043' : '#2F8A32'),
          tooth * 30 - 30,
        ),
      ),
      index * 85 - 85,
    ),
  ) + line('M0 0Q6 50 -8 84', '#58B043', 9);

export const SPRIG =
  line('M0 -70V110', '#7FB34A', 4) +
  times(6, (index) => {
    const side = index % 2 ? 1 : -1;
    return at(side * 28, index * 21 - 50, 30, LEAF, side * 55);
  }) +
  at(0, -88, 30, LEAF);

const citrus = (peel: string, flesh: string): string =>
  layers(
    disc(104, '#12040030', 4, 6),
    disc(100, peel),
    disc(90, '#FBF8D8'),
    around(9, 0, 100, () => shape('M0 -10L-23 -74Q0 -88 23 -74Z', flesh)),
  );

export const LIME = citrus('#4E9F2B', '#B9DB55');
export const LEMON = citrus('#F2BE1A', '#FADF5E');
export const ONION = layers(
  ring(88, '#A2336F', 18),
  ring(81, '#F8E2EE', 10),
  ring(54, '#C4639A', 13),
  ring(49, '#FBEDF4', 8),
);
export const CHILLI = layers(
  at(5, 7, 100, shape('M-14 -66C-26 0 -6 66 38 104C16 50 12 0 16 -64Z', '#12040038')),
  shape('M-14 -66C-26 0 -6 66 38 104C16 50 12 0 16 -64Z', '#E02A1B'),
  line('M-7 -50Q-12 -8 -1 30', '#FF9078', 4),
  shape('M-16 -62Q2 -88 18 -60Q2 -68 -16 -62Z', '#4C9A32'),
  line('M1 -72Q0 -92 14 -102', '#4C9A32', 7),
);
export const STAR_ANISE = around(
  8,
  52,
  48,
  () => shape(PETAL, '#7A3B18') + oval(18, 36, '#E0A45C'),
);
export const TOMATO = layers(
  disc(100, '#D42A18'),
  disc(84, '#F2563A'),
  around(5, 48, 26, () => disc(100, '#C42312') + oval(24, 44, '#FFD07A')),
);
export const EGG = layers(
  oval(82, 106, '#3A120040', 4, 6),
  oval(76, 100, '#FFFCF2'),
  disc(48, '#F7AE1E', 0, 14),
  disc(28, '#FBC745', -7, 7),
);
export const BLUEBERRY = layers(
  disc(100, '#33387F'),
  disc(100, 'url(#dome)'),
  ring(20, '#1B1C4A', 14),
);
export const STRAWBERRY = noto('strawberry');
const COFFEE_BEAN = layers(
  oval(72, 100, '#5A2E16'),
  oval(72, 100, 'url(#dome)'),
  line('M0 -90C-26 -30 26 30 0 90', '#261007', 13),
);
export const COFFEE_BEANS = around(3, 62, 42, (index) => at(0, 0, 100, COFFEE_BEAN, index * 50));
export const MARIGOLD = layers(
  disc(112, 'url(#shadow)', 4, 6),
  around(14, 72, 26, () => disc(100, '#EE7A0C')),
  around(11, 50, 25, () => disc(100, '#FA9F1B')),
  around(7, 25, 21, () => disc(100, '#FFC233')),
  disc(13, '#DD6A08'),
);

/** A cube of paneer, meat or vegetable. */
export const morsel = (colour: string): string =>
  layers(
    slab(186, 176, 56, '#3A0C0040', 6, 10),
    slab(164, 154, 40, colour),
    slab(164, 154, 40, 'url(#dome)'),
  );

export const charred = (colour: string): string =>
  morsel(colour) +
  line('M-52 -14L-10 -54M-44 40L46 -46M16 50L54 14', '#3D120699', 13) +
  disc(52, 'url(#toasted)', 42, 40);

const THIGH = 'M-13 -44C-18 -14 -52 6 -50 50C-48 112 48 112 50 50C52 6 18 -14 13 -44Z';

export const DRUMSTICK = layers(
  line(THIGH, '#2A0A0040', 12),
  line('M0 -40V-86', '#FBEFD6', 16),
  disc(12, '#FBEFD6', -8, -92),
  disc(12, '#FBEFD6', 8, -92),
  shape(THIGH, '#D2480F'),
  disc(44, 'url(#toasted)', 4, 52),
  shape(THIGH, 'url(#dome)'),
  line('M-20 20L16 4M-32 50L32 22M-22 76L34 52', '#4A1406CC', 7),
);
