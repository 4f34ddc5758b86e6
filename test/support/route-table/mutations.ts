import { FORMATS, NUMBERS, UNKNOWN_ID, variantsOf } from './odd-values';

// A mutation is `{label, change}`, where `change` replaces parts of a valid request.

const mutation = (where, odd, change) => ({
  label: `${where} = ${JSON.stringify(odd)?.slice(0, 120)}`,
  change,
});

const ofPart = (part, shape, valid) =>
  variantsOf(shape, valid).map(({ path, odd, value }) => ({
    ...mutation([part, ...path].join('.'), odd, { [part]: value }),
    isField: path.length > 0,
    breaksSchema: !shape.safeParse(value ?? {}).success,
  }));

function ofBody({ endpoint, body }) {
  if (!(body instanceof Blob)) return endpoint.body ? ofPart('body', endpoint.body, body) : [];
  const files = {
    empty: [],
    cut: [body.slice(0, body.size >> 1)],
    zip: ['PK\x03\x04', body],
    NUL: [body, '\0'],
  };
  return Object.entries(files).map(([name, parts]) =>
    mutation('file', name, { body: new Blob(parts) }),
  );
}

function ofQuery({ endpoint, query = {} }) {
  if (!endpoint.query) return [];
  const extras = Object.keys(endpoint.query.shape).flatMap((key) => [
    { [key]: Array(2).fill(query[key] ?? 'true') },
    { [`${key}[__proto__][isPolluted]`]: 'true' },
  ]);
  return [
    ...ofPart('query', endpoint.query, query).filter(({ isField }) => isField),
    ...extras.map((extra) => mutation('query', extra, { query: { ...query, ...extra } })),
  ];
}

const ofParams = ({ endpoint, params }) =>
  Object.keys(endpoint.params?.shape ?? {}).flatMap((key) =>
    [UNKNOWN_ID, '\0', '__proto__'].map((odd) =>
      mutation(key, odd, { params: { ...params, [key]: odd } }),
    ),
  );

const ofKey = ({ endpoint }) =>
  (endpoint.idempotent ? ['', '\xff', 'k'.repeat(201)] : []).map((odd) =>
    mutation('Idempotency-Key', odd, { headers: { 'idempotency-key': odd } }),
  );

export const mutationsOf = (request) =>
  [ofParams, ofQuery, ofBody, ofKey].flatMap((mutate) => mutate(request));

function forgeriesOf(key) {
  if (typeof key === 'number') return NUMBERS;
  if (!Array.isArray(key)) return [null, 'A\0B', 'A\ud83c', ...FORMATS.date, ...FORMATS.datetime];
  return key.flatMap((part, at) => forgeriesOf(part).map((forged) => key.with(at, forged)));
}

const USUAL_KEYS = [[1], [1, UNKNOWN_ID], ['2027-03-10T06:30:00Z', UNKNOWN_ID]];

/** Tampers with each part of a real cursor or, for a list too short to give one, of the usual kinds. */
export function forgedCursors(query, real) {
  const keys = real ? [JSON.parse(Buffer.from(real, 'base64url').toString())] : USUAL_KEYS;
  return keys.flatMap(forgeriesOf).map((key) => {
    const cursor = Buffer.from(JSON.stringify(key)).toString('base64url');
    return mutation(`cursor by ${query.sort ?? 'default'}`, key, { query: { ...query, cursor } });
  });
}
