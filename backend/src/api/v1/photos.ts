import { photoApi } from '@aaiye/schemas/photo';

import { getPhoto } from '../../services/catalogue/photos';
import { type Route, route } from '../route';

export const photoRoutes: Route[] = [
  route(photoApi.get, (ctx, { params, query }) => getPhoto(ctx, params.id, query.size)),
];
