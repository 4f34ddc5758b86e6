import { API_PREFIX, SERVER_TIME_HEADER } from '@aaiye/schemas/endpoint';
import express, { type Express, type Router } from 'express';
import { z } from 'zod';

import { type Context } from '../core/context';
import { notFound } from '../core/errors';
import { MAX_BODY_BYTES } from '../core/limits';
import { type Metrics } from '../core/metrics';
import { checkReadiness } from '../services/health';
import { errorHandler } from './error-handler';
import { describeApi } from './openapi';
import { requestLog } from './request-log';
import { apiHeaders, requireHttps } from './security';
import { createThrottle } from './throttle';
import { ROUTES } from './v1';

interface AppOptions {
  pages?: Router;
  metrics?: Metrics;
  /** Refuses a plain request, unless one of these proxies says that it came over HTTPS. */
  httpsOnly?: { trustedProxies: string[] };
}

export function createApp(ctx: Context, { pages, metrics, httpsOnly }: AppOptions = {}): Express {
  const app = express().disable('x-powered-by').disable('etag');
  app.use(requestLog(ctx.log, metrics), ...apiHeaders, (_req, res, next) => {
    res.setHeader(SERVER_TIME_HEADER, ctx.clock.now().toISOString());
    next();
  });

  // A load balancer asks these two directly, over plain HTTP.
  app.get('/health', (_req, res) => {
    res.json({ status: 'ok' });
  });
  app.get('/ready', async (_req, res) => {
    res.json(await checkReadiness(ctx));
  });
  if (httpsOnly) app.set('trust proxy', httpsOnly.trustedProxies).use(requireHttps);

  // Any content type is read as JSON, so that a body is never silently ignored.
  const readJson = express.json({ limit: MAX_BODY_BYTES, type: () => true });
  const throttle = createThrottle(ctx);
  for (const { endpoint, handlerFor } of ROUTES) {
    app[endpoint.method](
      API_PREFIX + endpoint.path,
      endpoint.body && !(endpoint.body instanceof z.ZodFile) ? [readJson] : [],
      handlerFor(ctx, throttle),
    );
  }

  let description: object | undefined;
  app.get(`${API_PREFIX}/openapi.json`, (_req, res) => {
    res.json((description ??= describeApi(ROUTES.map(({ endpoint }) => endpoint))));
  });

  if (pages) app.use(pages);
  app.use((_req, _res, next) => next(notFound('route')));
  return app.use(errorHandler(ctx.log));
}
