import { offerApi } from '@aaiye/schemas/offer';

import { listOffers } from '../../services/catalogue/offers';
import { type Route, route } from '../route';

export const offerRoutes: Route[] = [
  route(offerApi.onDate, (ctx, { params, query }) => listOffers(ctx, params.id, query.date)),
];
