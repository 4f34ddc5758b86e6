import { adminPhotoApi } from '@aaiye/schemas/admin/photo';

import { uploadPhoto } from '../../../services/catalogue/photos';
import { type Route, route } from '../../route';

export const adminPhotoRoutes: Route[] = [
  route(adminPhotoApi.upload, (ctx, { body }) => uploadPhoto(ctx, body)),
];
