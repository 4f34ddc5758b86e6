import { type z } from 'zod';

export const API_PREFIX = '/api/v1';
/** Every answer carries the server's clock in this header, as an ISO instant. */
export const SERVER_TIME_HEADER = 'server-time';
export const IDEMPOTENCY_HEADER = 'idempotency-key';

/**
 * Who may call an endpoint. `public` ignores any token, and `optional` serves guests too but
 * knows a signed-in caller. `staff` admits admins; the service then checks whose record it is.
 */
export type Access = 'public' | 'optional' | 'user' | 'staff' | 'admin';

/** One route, declared once for the server's validation, the apps' calls and OpenAPI. */
export interface Endpoint {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** Below API_PREFIX, with `:name` for each of `params`. */
  path: string;
  summary: string;
  /** How the audit log tells of an admin's call, where its changes alone wouldn't. */
  deed?: string;
  access: Access;
  params?: z.ZodObject;
  query?: z.ZodObject;
  /** JSON or, for `z.file().max(bytes)`, the file's own bytes. */
  body?: z.ZodType;
  response: z.ZodType;
  /** Answers 201. */
  creates?: true;
  /** Takes an Idempotency-Key header. */
  idempotent?: true;
  /** The answer at this address never changes, so anyone may keep it. */
  immutable?: true;
  /** Changes nothing though it is not a GET, as with a preview or a quote. */
  readOnly?: true;
  /** Ends or gives up something, which no rate limit may stand in the way of. */
  neverLimited?: true;
  /** The error codes that come with a 409. */
  conflicts?: readonly string[];
}

export function endpoint<const E extends Endpoint>(definition: E): E {
  return definition;
}

export function isRead({ method, readOnly }: Endpoint): boolean {
  return readOnly ?? method === 'get';
}

type Part = 'params' | 'query' | 'body';

/** What a caller sends and, once it is validated, what the route's handler gets. */
export type InputOf<E extends Endpoint> = { [P in Part & keyof E]: z.output<E[P]> };
export type AnswerOf<E extends Endpoint> = z.output<E['response']>;

export function pathOf({ path }: Endpoint, params: Record<string, unknown> = {}): string {
  return path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(params[name])));
}
