import { validate } from '@aaiye/backend/api/validate';
import { type Context } from '@aaiye/backend/core/context';
import { notFound } from '@aaiye/backend/core/errors';
import { receiveCallback } from '@aaiye/backend/services/payments/tracking';
import { Router } from 'express';
import { z } from 'zod';

import { type StandInGateway } from './stand-ins/gateway';

const decision = z.object({ outcome: z.enum(['paid', 'failed']), notify: z.boolean().optional() });

export function gatewayRoutes(ctx: Context, gateway: StandInGateway): Router {
  return Router().post('/:orderId', async (req, res) => {
    const { orderId } = req.params;
    const { outcome, notify } = validate(decision, req.body, 'body');
    if (!gateway.decide(orderId, outcome)) throw notFound('order');
    if (notify) await receiveCallback(ctx, { orderId });
    res.json(gateway.orders.get(orderId));
  });
}
