import { describe, expect, test } from 'vitest';

import { darkScheme, lightScheme } from './colors';

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** WCAG 2's contrast ratio. */
function contrast(...pair) {
  const levels = pair.map((hex) => luminance(hex) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

const PLAIN = ['page', 'panel', 'well'];
const WASHES = ['actionWash', 'goodWash', 'cautionWash', 'badWash', 'goldWash'];
const NIGHT = ['night', 'nightRaised'];

const GROUNDS_OF_TEXT = {
  ink: [...PLAIN, ...WASHES],
  inkSoft: [...PLAIN, ...WASHES],
  action: [...PLAIN, 'actionWash'],
  good: [...PLAIN, 'goodWash'],
  caution: [...PLAIN, 'cautionWash'],
  bad: [...PLAIN, 'badWash'],
  gold: [...PLAIN, 'goldWash'],
  onAction: ['action'],
  onGood: ['good'],
  onBad: ['bad'],
  onNight: NIGHT,
  onNightSoft: NIGHT,
  goldOnNight: NIGHT,
};
const PAIRS = Object.entries(GROUNDS_OF_TEXT).flatMap(([text, grounds]) =>
  grounds.map((ground) => [text, ground]),
);

test('the measure gives the published ratios', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#FFFFFF', '#767676')).toBeCloseTo(4.54);
});

test('every colour that is text or lies under text is measured', () => {
  const unmeasured = Object.keys(lightScheme).filter((name) => !PAIRS.flat().includes(name));
  expect(unmeasured).toEqual(['line', 'outline', 'backdrop']);
});

describe.each([
  ['light', lightScheme],
  ['dark', darkScheme],
])('the %s theme', (_, colors) => {
  test.each(PAIRS)('%s can be read on %s', (text, ground) => {
    expect(contrast(colors[text], colors[ground])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(PLAIN)("a control's outline can be seen on %s", (ground) => {
    expect(contrast(colors.outline, colors[ground])).toBeGreaterThanOrEqual(3);
  });
});
