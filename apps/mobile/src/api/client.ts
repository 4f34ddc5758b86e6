import { PAYMENT_HOLD_MS } from '@aaiye/rules/payment';
import {
  type AnswerOf,
  API_PREFIX,
  type Endpoint,
  IDEMPOTENCY_HEADER,
  type InputOf,
  pathOf,
  SERVER_TIME_HEADER,
} from '@aaiye/schemas/endpoint';
import axios from 'axios';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';

import { followServerClock } from '@/store/clock';
import { useSessionStore } from '@/store/session';

import { ApiError } from './error';

const http = axios.create({ timeout: 15_000, validateStatus: null });

export function connectTo(serverUrl: string): void {
  http.defaults.baseURL = serverUrl + API_PREFIX;
}

// A write that got no answer may have happened. Sending it again under the same key is safe.
const unansweredKeys = new Map<string, { key: string; madeAt: number }>();

// Any later, the same words are a new request: a payment has lapsed, and a walk-in is another party.
const RETRY_WITHIN_MS = PAYMENT_HOLD_MS;

/** For when the person undoes something: asking for it again is then a new request. */
export function forgetUnansweredWrites(): void {
  unansweredKeys.clear();
}

function idempotencyKeyFor(fingerprint: string): string {
  const earlier = unansweredKeys.get(fingerprint);
  if (earlier && Date.now() - earlier.madeAt < RETRY_WITHIN_MS) return earlier.key;
  const key = randomUUID();
  unansweredKeys.set(fingerprint, { key, madeAt: Date.now() });
  return key;
}

/** Calls an endpoint, and throws an ApiError for anything but success. */
export async function call<E extends Endpoint>(
  endpoint: E,
  input: InputOf<E>,
  signal?: AbortSignal,
): Promise<AnswerOf<E>> {
  const { params, query, body } = input as Record<string, Record<string, unknown> | undefined>;
  const { session } = useSessionStore.getState();
  const url = pathOf(endpoint, params);
  const fingerprint = JSON.stringify([endpoint.method, url, body]);
  const headers = {
    authorization: session ? `Bearer ${session.token}` : undefined,
    [IDEMPOTENCY_HEADER]: endpoint.idempotent && idempotencyKeyFor(fingerprint),
  };

  const response = await http
    .request({ method: endpoint.method, url, params: query, data: body, headers, signal })
    .catch(() => undefined);
  // Without this header the answer came from something in between, such as a hotel's Wi-Fi page.
  const serverTime: unknown = response?.headers[SERVER_TIME_HEADER];
  if (!response || typeof serverTime !== 'string' || response.status >= 500) throw new ApiError();

  followServerClock(serverTime);
  unansweredKeys.delete(fingerprint);
  if (response.status < 400) return response.data;

  // A late answer to an earlier sign-in must not end the present one.
  if (response.status === 401 && session && useSessionStore.getState().session === session) {
    useSessionStore.setState({ session: null });
    router.navigate('/sign-in');
  }
  throw new ApiError(response.status, response.data);
}
