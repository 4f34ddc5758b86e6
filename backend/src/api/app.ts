import { API_PREFIX, SERVER_TIME_HEADER } from '@aaiye/schemas/endpoint';
import express, { type Express, type Router } from 'express';
import { z } from 'zod';

import { type Context } from '../core/context';
import { notFound } from '../core/errors';
import { MAX_BODY_BYTES } from '../core/limits';
import { checkHealth } from '../services/health';
import { errorHandler } from './error-handler';
import { describeApi } from './openapi';
import { requestLog } from './request-log';
import { ROUTES } from './v1';

export function createApp(ctx: Context, pages?: Router): Express {
  const app = express().disable('x-powered-by').disable('etag');
  app.use(requestLog(ctx.log), (_req, res, next) => {
    res.setHeader(SERVER_TIME_HEADER, ctx.clock.now().toISOString());
    next();
  });

  // Any content type is read as JSON, so that a body is never silently ignored.
  const readJson = express.json({ limit: MAX_BODY_BYTES, type: () => true });
  for (const { endpoint, handlerFor } of ROUTES) {
    app[endpoint.method](
      API_PREFIX + endpoint.path,
      endpoint.body && !(endpoint.body instanceof z.ZodFile) ? [readJson] : [],
      handlerFor(ctx),
    );
  }

  let description: object | undefined;
  app.get(`${API_PREFIX}/openapi.json`, (_req, res) => {
    res.json((description ??= describeApi(ROUTES.map(({ endpoint }) => endpoint))));
  });
  app.get('/health', async (_req, res) => {
    res.json(await checkHealth(ctx));
  });

  if (pages) app.use(pages);
  app.use((_req, _res, next) => next(notFound('route')));
  return app.use(errorHandler(ctx.log));
}
