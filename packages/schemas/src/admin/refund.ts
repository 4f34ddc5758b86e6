import { z } from 'zod';

import { endpoint } from '../endpoint';
import { byId, text } from '../fields';
import { payment } from '../payment';

const refundPreview = z.object({
  money: z.int().describe('Paise that go back through the gateway'),
  promoRestored: z.int(),
  cashbackTakenBack: z.int(),
  cashbackShortfall: z.int().describe('Cashback that is already spent and stays with the diner'),
});
export type RefundPreview = z.infer<typeof refundPreview>;

export const refundRequest = z.object({ reason: text(1, 300) });

export const adminRefundApi = {
  preview: endpoint({
    method: 'get',
    path: '/admin/payments/:id/refund',
    summary: 'What refunding a payment now would do',
    access: 'admin',
    params: byId,
    response: refundPreview,
    conflicts: ['wrong_status'],
  }),
  refund: endpoint({
    method: 'post',
    path: '/admin/payments/:id/refund',
    summary: 'Refund a paid payment in full',
    access: 'admin',
    params: byId,
    body: refundRequest,
    response: payment,
    conflicts: ['wrong_status', 'payments_off'],
  }),
};
