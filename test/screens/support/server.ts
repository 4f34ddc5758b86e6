import { IDEMPOTENCY_HEADER, SERVER_TIME_HEADER } from '@aaiye/schemas/endpoint';
import { errorBody } from '@aaiye/schemas/error';
import axios from 'axios';

import { NOW } from '../samples/time';

class Refusal {
  constructor(
    readonly status,
    readonly error,
  ) {}
}

/** Answers that an endpoint can be given, besides its plain JSON. */
export const page = (items, nextCursor = null) => ({ items, nextCursor });
export const refusal = (status, code, message, fields?) =>
  new Refusal(status, { code, message, fields });
export const NO_ANSWER = Symbol('the connection drops');

const answers = new Map();
const calls = [];
const faults = [];

/** An in-memory server with no rules. It says what it is told to, if the API's shapes allow. */
export const server = {
  /** `answer` may be a function of the request's `{params, query, body}`, and may be a promise. */
  on(endpoint, answer) {
    answers.set(endpoint, typeof answer === 'function' ? answer : () => answer);
  },
  /** Each as `{params, query, body, token, idempotencyKey}`. */
  callsTo: (endpoint) => calls.filter(([to]) => to === endpoint).map(([, call]) => call),
  /** Forgets everything, and gives whatever broke the API's shapes since the last time. */
  reset() {
    answers.clear();
    calls.length = 0;
    return faults.splice(0);
  },
};

function route({ method, url }) {
  for (const endpoint of answers.keys()) {
    const match = url.match(`^${endpoint.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
    if (match && endpoint.method === method) return { endpoint, params: { ...match.groups } };
  }
  throw new Error('No answer has been set');
}

/** A shape drops the fields that it doesn't know, which would hide a misspelt one. */
function checked(shape, value) {
  const parsed = shape?.parse(value);
  expect(Object.keys(parsed ?? {})).toEqual(expect.arrayContaining(Object.keys(value ?? {})));
  return parsed;
}

async function answerTo(request) {
  const { endpoint, params } = route(request);
  const query = new URLSearchParams(axios.getUri(request).split('?')[1]);
  const call = {
    params: checked(endpoint.params, params),
    query: checked(endpoint.query, Object.fromEntries(query)),
    body: checked(endpoint.body, request.data && JSON.parse(request.data)),
    token: request.headers.get('authorization')?.match(/^Bearer (.+)/)[1],
    idempotencyKey: request.headers.get(IDEMPOTENCY_HEADER),
  };
  if (!call.token && !['public', 'optional'].includes(endpoint.access)) throw new Error('No token');
  if (!call.idempotencyKey && endpoint.idempotent) throw new Error('No idempotency key');
  calls.push([endpoint, call]);

  const answer = await answers.get(endpoint)(call);
  if (answer === NO_ANSWER) return undefined;
  if (answer instanceof Refusal) {
    if (answer.status === 409) expect(endpoint.conflicts).toContain(answer.error.code);
    return { status: answer.status, data: errorBody.parse(answer) };
  }
  return { status: endpoint.creates ? 201 : 200, data: checked(endpoint.response, answer) };
}

// The app's client copies axios's defaults as it loads, so this module must be loaded first.
axios.defaults.adapter = async (request) => {
  const answer = await answerTo(request).catch((error) => {
    faults.push(`${request.method} ${request.url}: ${error.message}`);
  });
  if (!answer) throw new axios.AxiosError('Network Error', axios.AxiosError.ERR_NETWORK);
  return { ...answer, headers: { [SERVER_TIME_HEADER]: NOW }, config: request };
};
