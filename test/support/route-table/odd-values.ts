export const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

const PROTOTYPE_KEYS = JSON.parse(
  '{"__proto__": {"isPolluted": true}, "constructor": {"prototype": {"isPolluted": true}}, "toString": 1}',
);
const DEEP = JSON.parse(`${'{"a":['.repeat(500)}${']}'.repeat(500)}`);
const WRONG_TYPES = [undefined, null, true, false, 1, 'text', [], [null], {}, PROTOTYPE_KEYS, DEEP];

export const NUMBERS = [0, -1, 0.5, 1e-320, 2 ** 31 - 1, -(2 ** 31), 2 ** 31, 2 ** 53 - 1, 1e308];
const TEXTS = [
  '',
  ' ',
  'A\0B',
  'A\ud83c',
  '\u200b',
  '\u0301',
  'İß🍛',
  `'"\\%_&|!:*(){}`,
  '__proto__',
  'constructor',
];
export const FORMATS = {
  guid: [UNKNOWN_ID],
  date: ['0000-01-01', '2000-01-01', '2027-02-30', '2999-12-31'],
  datetime: [
    '0000-01-01T00:00:00Z',
    '2000-01-01T00:00:00+14:59',
    '2999-12-31T23:59:59.9999999-14:59',
  ],
};

const around = (...bounds) =>
  bounds.filter(Number.isFinite).flatMap((bound) => [bound - 1, bound, bound + 1]);
const whole = (values) => values.map((value) => ({ path: [], odd: value, value }));
const within = (key, variants, put) =>
  variants.map(({ path, odd, value }) => ({ path: [key, ...path], odd, value: put(value) }));

function byShape(shape, valid) {
  const { def } = shape;
  if (def.innerType) return byShape(def.innerType, valid);
  switch (def.type) {
    case 'pipe':
      return [def.in, def.out].flatMap((side) => byShape(side, valid));
    case 'union':
      return def.options.flatMap((option) => byShape(option, valid));
    case 'enum':
      return whole([...shape.options, 'constructor']);
    case 'number':
      return whole([...NUMBERS, ...around(shape.minValue, shape.maxValue)]);
    case 'string': {
      const lengths = [50_000, ...around(shape.minLength, shape.maxLength)].filter(
        (each) => each > 0,
      );
      return whole([
        ...TEXTS,
        ...(FORMATS[shape.format] ?? []),
        ...lengths.map((length) => 'x'.repeat(length)),
      ]);
    }
    case 'array': {
      const [first, ...rest] = [valid ?? []].flat();
      const most = def.checks?.map((check) => check._zod.def.maximum) ?? [];
      return [
        ...whole([2, 2000, ...around(...most)].map((length) => Array(length).fill(first))),
        ...within(0, variantsOf(def.element, first), (value) => [value, ...rest]),
      ];
    }
    case 'object':
      return [
        ...whole([{ ...valid, ...PROTOTYPE_KEYS }]),
        ...Object.entries(def.shape).flatMap(([key, field]) =>
          within(key, variantsOf(field, valid?.[key]), (value) => ({ ...valid, [key]: value })),
        ),
        // A gateway's notice has no declared fields.
        ...Object.keys(def.catchall ? { ...valid } : {}).flatMap((key) =>
          within(key, whole([...WRONG_TYPES, ...TEXTS]), (value) => ({ ...valid, [key]: value })),
        ),
      ];
    default:
      return [];
  }
}

/** Copies of a valid value, each `{path, odd, value}` with one odd part, found by its zod shape. */
export const variantsOf = (shape, valid) => [...whole(WRONG_TYPES), ...byShape(shape, valid)];
