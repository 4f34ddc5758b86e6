import { PETAL } from '../grounds';
import { around, at, beads, disc, layers, line, ring, SHADOW, shape, slab, times } from '../shapes';

export type Material = 'brass' | 'copper' | 'steel' | 'china' | 'iron' | 'wood';

export const plate = (material: Material): string =>
  layers(
    SHADOW,
    disc(100, `url(#${material})`),
    disc(90, `url(#${material}-inside)`),
    ring(99.4, '#FFFFFF40', 0.8),
  );

export const bowl = (material: Material, filling: string): string =>
  plate(material) + at(0, 0, 84, filling + disc(100, 'url(#hollow)'));

export function kadai(material: Material, filling: string): string {
  const handle = line('M-22 8C-26 -26 26 -26 22 8', `url(#brass)`, 6);
  return layers(
    at(
      0,
      0,
      100,
      around(2, 100, 100, () => handle),
      58,
    ),
    bowl(material, filling),
    beads(95, '#FFFFFF59', 2.2, 64),
  );
}

/** Hand-painted, like Jaipur's blue pottery. */
export const paintedPlate = (glaze: string): string =>
  layers(
    SHADOW,
    disc(100, 'url(#china)'),
    ring(90, glaze, 16),
    around(28, 90, 6, (index) => (index % 2 ? disc(30, '#FFF8EA') : shape(PETAL, '#FFF8EA'))),
    disc(79, 'url(#china-inside)'),
  );

export function leafPlate(material: Material): string {
  const veins = times(27, (index) => {
    const x = index * 6.2 - 80.6;
    const reach = Math.sqrt(86 ** 2 - x ** 2);
    return `M${x} ${-reach}V${reach}`;
  });
  return layers(
    plate(material),
    disc(87, 'url(#leaf)'),
    at(0, 0, 100, line(veins, '#D6F5A038', 0.7), 24),
  );
}

const LEAF_OUTLINE =
  'M-118 -74C-50 -86 50 -88 96 -62Q132 -40 138 -4Q132 40 96 64C50 90 -50 88 -118 76Q-112 0 -118 -74Z';

export const BANANA_LEAF = layers(
  times(4, (step) =>
    at(1 + step, 2 + step * 1.6, 100 + step * 0.6, shape(LEAF_OUTLINE, '#1204001C')),
  ),
  shape(LEAF_OUTLINE, 'url(#leaf)'),
  line(
    times(
      30,
      (index) =>
        `M${index * 6.5 - 100} -66Q${index * 6.5 - 104} -30 ${index * 6.5 - 112} -4Q${index * 6.5 - 104} 30 ${index * 6.5 - 100} 68`,
    ),
    '#D6F5A030',
    0.7,
  ),
  line('M-114 -4H135', '#BFE07E', 2.4),
);

export const CHOPSTICKS = times(2, (index) =>
  at(
    index * 9,
    0,
    100,
    layers(
      slab(5, 200, 3, '#12040040', 3, 4),
      slab(4.5, 200, 2, '#2A1512'),
      slab(4.5, 44, 2, '#D9382A', 0, -78),
      slab(4.5, 4, 0, '#F2CD6B', 0, -56),
    ),
    index * 3,
  ),
);
