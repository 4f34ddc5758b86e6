import { billApi } from '@aaiye/schemas/bill';
import { featuresApi } from '@aaiye/schemas/features';
import { paymentApi } from '@aaiye/schemas/payment';
import { partnerPaymentApi } from '@aaiye/schemas/takings';
import { walletApi } from '@aaiye/schemas/wallet';

import { listFeatures } from '../../services/features';
import { getBillTerms, payBill, quoteBill } from '../../services/payments/bills';
import { listTakings } from '../../services/payments/takings';
import { checkPayment, listPayments, receiveCallback } from '../../services/payments/tracking';
import { getWallet } from '../../services/payments/wallet';
import { type Route, route } from '../route';

export const paymentRoutes: Route[] = [
  route(featuresApi.get, listFeatures),
  route(billApi.terms, (ctx, { caller, params }) => getBillTerms(ctx, caller, params.id)),
  route(billApi.quote, (ctx, { caller, body }) => quoteBill(ctx, caller, body)),
  route(paymentApi.create, (ctx, { caller, body, idempotencyKey }) =>
    payBill(ctx, caller, body, idempotencyKey),
  ),
  route(paymentApi.list, (ctx, { caller, query }) => listPayments(ctx, caller.id, query)),
  route(paymentApi.get, (ctx, { caller, params }) => checkPayment(ctx, caller, params.id)),
  route(paymentApi.report, (ctx, { caller, params, body }) =>
    checkPayment(ctx, caller, params.id, body.outcome),
  ),
  route(paymentApi.callback, (ctx, { body }) => receiveCallback(ctx, body)),
  route(partnerPaymentApi.list, (ctx, { caller, query }) => listTakings(ctx, caller, query)),
  route(walletApi.get, (ctx, { caller, query }) => getWallet(ctx, caller.id, query)),
];
