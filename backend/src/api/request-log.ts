import { randomUUID } from 'node:crypto';

import { type RequestHandler, type Response } from 'express';
import { type Logger } from 'pino';

import { type Metrics } from '../core/metrics';

const REQUEST_ID_HEADER = 'x-request-id';

/** Logs the route's pattern and never its URL, which can hold a position or a search. */
export function requestLog(log: Logger, metrics?: Metrics): RequestHandler {
  return (req, res, next) => {
    const startedAt = performance.now();
    // Never the caller's own id, which could put anything in the log.
    const requestId = randomUUID();
    res.setHeader(REQUEST_ID_HEADER, requestId);
    res.on('finish', () => {
      const ms = performance.now() - startedAt;
      const { method } = req;
      const route = typeof req.route?.path === 'string' ? req.route.path : undefined;
      const status = res.statusCode;
      log.info({ requestId, method, route, status, ms: Math.round(ms) });
      metrics?.record({ method, route, status }, ms);
    });
    next();
  };
}

/** A log whose lines carry the id of the request that `res` answers. */
export function logFor(log: Logger, res: Response): Logger {
  return log.child({ requestId: res.getHeader(REQUEST_ID_HEADER) });
}
