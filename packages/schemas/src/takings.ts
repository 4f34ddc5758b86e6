import { z } from 'zod';

import { paise } from './bill';
import { endpoint } from './endpoint';
import { id, instant } from './fields';
import { pageOf } from './page';
import { restaurantDayQuery } from './partner';
import { paymentFields } from './payment';

export const partnerPayment = paymentFields
  .omit({ userId: true, cashback: true, gatewayOrderId: true, failure: true, expiresAt: true })
  .extend({
    restaurantId: id,
    receiptCode: z.string(),
    paidAt: instant,
    guestName: z.string(),
    owed: paise.describe('`payable` plus `promoUsed`, which Aaiye funds'),
  })
  .meta({ id: 'PartnerPayment' });
export type PartnerPayment = z.infer<typeof partnerPayment>;

const takings = z
  .object({ count: z.int(), owed: z.int() })
  .describe("The day's payments that stand paid");
export type Takings = z.infer<typeof takings>;

export const partnerPaymentApi = {
  list: endpoint({
    method: 'get',
    path: '/partner/payments',
    summary: 'The bills paid at a restaurant on a date, newest first',
    access: 'staff',
    query: restaurantDayQuery,
    response: pageOf(partnerPayment).extend({ takings }),
  }),
};
