import { adminPhotoApi, photoFile } from '@aaiye/schemas/admin/photo';

import { ApiError, call } from './client';

/** Marks the mutations that upload, so that a form can wait for them before it saves. */
export const UPLOADS = { mutationKey: ['upload'] };

/** Gives the stored picture's path. `onProgress` hears the share sent so far, from 0 to 1. */
export async function uploadPhoto(
  file: File,
  onProgress?: (sent: number) => void,
): Promise<string> {
  const [tooLarge] = photoFile.safeParse(file).error?.issues ?? [];
  if (tooLarge) throw new ApiError({ code: 'too_large', message: tooLarge.message });
  const { path } = await call(
    adminPhotoApi.upload,
    { body: file },
    { timeout: 300_000, onUploadProgress: ({ progress = 0 }) => onProgress?.(progress) },
  );
  return path;
}
