import { z } from 'zod';

import { API_PREFIX, endpoint } from './endpoint';
import { byId } from './fields';

/** The width in pixels at which each size of an uploaded photo is kept. */
export const PHOTO_WIDTHS = { thumb: 240, card: 720, full: 1440 } as const;
export type PhotoSize = keyof typeof PHOTO_WIDTHS;

/** An uploaded photo's path is this and its id. */
export const PHOTO_PATH = `${API_PREFIX}/photos/`;

/** Where to load a `picture` field from. Only uploaded photos come in sizes. */
export function photoUrl(serverUrl: string, picture: string, size: PhotoSize): string {
  return picture.startsWith(PHOTO_PATH) ? `${serverUrl}${picture}?size=${size}` : picture;
}

export const photoApi = {
  get: endpoint({
    method: 'get',
    path: '/photos/:id',
    summary: 'An uploaded photo',
    access: 'public',
    params: byId,
    query: z.object({ size: z.enum(['thumb', 'card', 'full']).optional() }),
    response: z.file().mime('image/webp'),
    immutable: true,
  }),
};
