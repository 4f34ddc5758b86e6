import { adminOfferApi } from '@aaiye/schemas/admin/offer';

import {
  addOffer,
  browseOffers,
  changeOffer,
  getAdminOffer,
} from '../../../services/catalogue/offers';
import { type Route, route } from '../../route';

export const adminOfferRoutes: Route[] = [
  route(adminOfferApi.list, (ctx, { query }) => browseOffers(ctx, query)),
  route(adminOfferApi.get, (ctx, { params }) => getAdminOffer(ctx, params.id)),
  route(adminOfferApi.create, (ctx, { body }) => addOffer(ctx, body)),
  route(adminOfferApi.update, (ctx, { params, body }) => changeOffer(ctx, params.id, body)),
];
