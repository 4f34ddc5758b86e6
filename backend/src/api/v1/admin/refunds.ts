import { adminRefundApi } from '@aaiye/schemas/admin/refund';

import { previewRefund, refundPayment } from '../../../services/payments/refunds';
import { type Route, route } from '../../route';

export const adminRefundRoutes: Route[] = [
  route(adminRefundApi.preview, (ctx, { params }) => previewRefund(ctx, params.id)),
  route(adminRefundApi.refund, (ctx, { params, body }) =>
    refundPayment(ctx, params.id, body.reason),
  ),
];
