import {
  type AnswerOf,
  API_PREFIX,
  type Endpoint,
  type InputOf,
  pathOf,
  SERVER_TIME_HEADER,
} from '@aaiye/schemas/endpoint';
import { type ErrorBody } from '@aaiye/schemas/error';
import axios, { type AxiosRequestConfig } from 'axios';

import { followServerClock } from '@/lib/dates';

import { useSession } from './session';

/** A call that didn't succeed. Its message is fit to show. */
export class ApiError extends Error {
  constructor(readonly refusal?: ErrorBody['error']) {
    super(refusal?.message ?? 'Something went wrong. Try again');
  }
}

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
  }
}

const http = axios.create({ baseURL: API_PREFIX, timeout: 30_000, validateStatus: null });

export async function call<E extends Endpoint>(
  endpoint: E,
  input: InputOf<E>,
  options?: AxiosRequestConfig,
): Promise<AnswerOf<E>> {
  const { params, query, body } = input as Record<string, Record<string, unknown> | undefined>;
  const { session } = useSession.getState();
  const response = await http
    .request({
      method: endpoint.method,
      url: pathOf(endpoint, params),
      params: query,
      data: body,
      headers: { authorization: session && `Bearer ${session.accessToken}` },
      ...options,
    })
    .catch(() => undefined);

  const serverTime: unknown = response?.headers[SERVER_TIME_HEADER];
  if (!response || typeof serverTime !== 'string') throw new ApiError();
  followServerClock(serverTime);
  if (response.status < 400) return response.data;
  if (response.status === 401) useSession.setState({ session: null });
  throw new ApiError((response.data as ErrorBody).error);
}
