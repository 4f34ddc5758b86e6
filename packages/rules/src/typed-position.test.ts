import { expect, test } from 'vitest';

import { parsePosition } from './typed-position';

test.each(['19.06, 72.83', '19.06 72.83', ' (19.06,72.83) ', '19.06° N, 72.83° E', '19.06\t72.83'])(
  '%j is read',
  (typed) => {
    expect(parsePosition(typed)).toEqual({ lat: 19.06, lng: 72.83 });
  },
);

test.each([
  ['72.83, 19.06', 'not_in_india'],
  ['19.06', 'unreadable'],
  ['19,06, 72,83', 'unreadable'],
  ['Bandra', 'unreadable'],
])('%j is refused', (typed, problem) => {
  expect(parsePosition(typed)).toBe(problem);
});
