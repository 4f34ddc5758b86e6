import { supportApi } from '@aaiye/schemas/admin/support';
import { type PageQuery } from '@aaiye/schemas/page';

import { type Context } from '../../../core/context';
import {
  getAdminPayment,
  getPerson,
  lookUp,
  requirePerson,
} from '../../../services/accounts/support';
import { listBookings } from '../../../services/bookings/bookings';
import { listTickets } from '../../../services/events/tickets';
import { listPayments } from '../../../services/payments/tracking';
import { getWallet } from '../../../services/payments/wallet';
import { type Route, route } from '../../route';

/** Serves one of a diner's own lists for the person in the address, who may not exist. */
function ofPerson<Answer>(
  list: (ctx: Context, userId: string, query: PageQuery) => Promise<Answer>,
) {
  return async (
    ctx: Context,
    { params, query }: { params: { id: string }; query: PageQuery },
  ): Promise<Answer> => {
    await requirePerson(ctx.db, params.id);
    return list(ctx, params.id, query);
  };
}

export const adminSupportRoutes: Route[] = [
  route(supportApi.lookUp, (ctx, { body }) => lookUp(ctx, body.text)),
  route(supportApi.person, (ctx, { params }) => getPerson(ctx, params.id)),
  route(supportApi.bookings, ofPerson(listBookings)),
  route(supportApi.payments, ofPerson(listPayments)),
  route(supportApi.tickets, ofPerson(listTickets)),
  route(supportApi.wallet, ofPerson(getWallet)),
  route(supportApi.payment, (ctx, { params }) => getAdminPayment(ctx, params.id)),
];
