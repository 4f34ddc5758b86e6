import { type ErrorRequestHandler } from 'express';
import { type Logger } from 'pino';

import { DatabaseUnavailable } from '../core/database';
import { invalid, Refusal, tooLarge } from '../core/errors';
import { logFor } from './request-log';

const TRY_AGAIN = 'Something went wrong. Try again';

/** What Express and its body parser throw at a request that they can't read. */
interface UnreadableRequest {
  status?: number;
  expose?: boolean;
  limit?: number;
}

function asRefusal(error: unknown): Refusal | undefined {
  if (error instanceof Refusal) return error;
  const { status, expose, limit = 0 } = error as UnreadableRequest;
  if (error instanceof URIError && status === 400) return invalid({ path: 'Not a valid address' });
  // A provider's SDK throws errors with a `status` too, and those are no fault of the caller's.
  if (!expose) return undefined;
  return status === 413 ? tooLarge(limit) : invalid({ body: 'Send a JSON object, in UTF-8' });
}

export function errorHandler(log: Logger): ErrorRequestHandler {
  return (err: unknown, _req, res, next) => {
    if (res.headersSent) return next(err);
    let refusal = asRefusal(err);
    if (!refusal) {
      logFor(log, res).error({ err }, 'A request failed');
      refusal =
        err instanceof DatabaseUnavailable
          ? new Refusal(503, 'unavailable', TRY_AGAIN, { retryAfterMs: 2000 })
          : new Refusal(500, 'server_error', TRY_AGAIN);
    }
    const { retryAfterMs } = refusal.details;
    if (retryAfterMs) res.setHeader('retry-after', Math.ceil(retryAfterMs / 1000));
    res.status(refusal.status).json(refusal.toBody());
  };
}
