import { type RequestHandler } from 'express';
import { type Logger } from 'pino';

/** Logs the route's pattern and never its URL, which can hold a position or a search. */
export function requestLog(log: Logger): RequestHandler {
  return (req, res, next) => {
    const startedAt = performance.now();
    res.on('finish', () => {
      const ms = Math.round(performance.now() - startedAt);
      log.info({ method: req.method, route: req.route?.path, status: res.statusCode, ms });
    });
    next();
  };
}
