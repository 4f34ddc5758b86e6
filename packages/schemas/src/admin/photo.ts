import { z } from 'zod';

import { endpoint } from '../endpoint';
import { picture } from '../fields';

export const MAX_PHOTO_MB = 15;

export const photoFile = z
  .file()
  .max(MAX_PHOTO_MB * 1024 * 1024, `Use a picture of at most ${MAX_PHOTO_MB} MB`);

export const adminPhotoApi = {
  upload: endpoint({
    method: 'post',
    path: '/admin/photos',
    summary: 'Store a picture as WebP. Its path can then go in any picture field',
    deed: 'Uploaded a picture',
    access: 'admin',
    body: photoFile,
    response: z.object({ path: picture }),
    creates: true,
  }),
};
