import { validate } from '@aaiye/backend/api/validate';
import { type Context } from '@aaiye/backend/core/context';
import { notFound } from '@aaiye/backend/core/errors';
import { receiveStoreNotification } from '@aaiye/backend/services/memberships';
import { membership } from '@aaiye/schemas/membership';
import { Router } from 'express';
import { z } from 'zod';

import { type StandInStore } from './stand-ins/store';

const terms = membership.pick({ status: true, currentPeriodEnd: true }).partial();
const change = terms.extend({ notify: z.boolean().optional() });

export function storeRoutes(ctx: Context, store: StandInStore): Router {
  return Router()
    .post('/', (req, res) => {
      res.json({ proof: store.put(validate(terms, req.body ?? {}, 'body')) });
    })
    .post('/:id', async (req, res) => {
      const { id } = req.params;
      const { notify, ...fields } = validate(change, req.body, 'body');
      if (!(await store.lookUp(id))) throw notFound('subscription');
      const proof = store.put({ id, ...fields });
      if (notify) await receiveStoreNotification(ctx, { subscriptionId: id });
      res.json({ proof });
    });
}
