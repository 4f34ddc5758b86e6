import { adminOfferApi } from '@aaiye/schemas/admin/offer';

import { addOffer, changeOffer } from '../../../services/offers';
import { type Route, route } from '../../route';

export const adminOfferRoutes: Route[] = [
  route(adminOfferApi.create, (ctx, { body }) => addOffer(ctx, body)),
  route(adminOfferApi.update, (ctx, { params, body }) => changeOffer(ctx, params.id, body)),
];
