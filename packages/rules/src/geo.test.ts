import fc from 'fast-check';
import { expect, test } from 'vitest';

import { metresBetween, nearestTo } from './geo';

const degrees = (max) => fc.integer({ min: -max * 1e4, max: max * 1e4 }).map((n) => n / 1e4);
const positions = fc.record({ lat: degrees(90), lng: degrees(180) });

test.each([
  ['Mumbai to Delhi', { lat: 19.076, lng: 72.8777 }, { lat: 28.6139, lng: 77.209 }, 1148],
  ['a degree across the date line', { lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 }, 111],
  ['half way round the world', { lat: 20, lng: 80 }, { lat: -20, lng: -100 }, 20_015],
])('%s', (_, from, to, km) => {
  expect(Math.round(metresBetween(from, to) / 1000)).toBe(km);
});

test('a distance is the same both ways, and no detour is shorter', () => {
  fc.assert(
    fc.property(positions, positions, positions, (a, b, via) => {
      expect(metresBetween(a, a)).toBe(0);
      expect(metresBetween(a, b)).toBeCloseTo(metresBetween(b, a));
      expect(metresBetween(a, b)).toBeLessThan(metresBetween(a, via) + metresBetween(via, b) + 1);
    }),
  );
});

test('the nearest place is found, and the list is left as it was', () => {
  fc.assert(
    fc.property(positions, fc.array(positions, { minLength: 1 }), (here, places) => {
      const least = Math.min(...places.map((place) => metresBetween(here, place)));
      expect(metresBetween(here, nearestTo(here, Object.freeze(places)))).toBe(least);
    }),
  );
  expect(nearestTo({ lat: 0, lng: 0 }, [])).toBeUndefined();
});
