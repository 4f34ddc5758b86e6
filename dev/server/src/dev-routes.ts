import { validate } from '@aaiye/backend/api/validate';
import { type Context } from '@aaiye/backend/core/context';
import { type JobRunner } from '@aaiye/backend/jobs/runner';
import { instant, queryNumber } from '@aaiye/schemas/fields';
import express, { Router } from 'express';
import { z } from 'zod';

import { gatewayRoutes } from './gateway-routes';
import { type StandIns } from './stand-ins';
import { storeRoutes } from './store-routes';

const messagesQuery = z.object({
  // A bare + in a query string arrives as a space.
  to: z
    .string()
    .overwrite((to) => to.replace(/^ /, '+'))
    .optional(),
  afterId: queryNumber(z.number()).default(0),
});

export function devRoutes(
  ctx: Context,
  { clock, inbox, gateway, store }: StandIns,
  jobs: JobRunner,
): Router {
  return Router()
    .use(express.json())
    .use('/gateway', gatewayRoutes(ctx, gateway))
    .use('/store', storeRoutes(ctx, store))
    .get('/messages', (req, res) => {
      const { to, afterId } = validate(messagesQuery, req.query, 'query');
      res.json({ items: inbox.list(to).filter(({ id }) => id > afterId) });
    })
    .get('/clock', (_req, res) => {
      res.json({ now: clock.now() });
    })
    .post('/clock', async (req, res) => {
      const { now } = validate(z.object({ now: instant }), req.body, 'body');
      clock.set(new Date(now));
      await jobs.catchUp();
      res.json({ now: clock.now() });
    });
}
