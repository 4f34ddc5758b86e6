import { type Endpoint, type InputOf } from '@aaiye/schemas/endpoint';

import { call } from './client';

/** Saves an endpoint's file to the computer. A plain link couldn't carry the token. */
export async function download<E extends Endpoint>(
  endpoint: E,
  input: InputOf<E>,
  filename: string,
): Promise<void> {
  const file = await call(endpoint, input, {
    responseType: 'arraybuffer',
    transformResponse: (bytes: ArrayBuffer, _headers, status = 0) =>
      status < 400 ? new Blob([bytes]) : JSON.parse(new TextDecoder().decode(bytes)),
  });
  const href = URL.createObjectURL(file as Blob);
  Object.assign(document.createElement('a'), { href, download: filename }).click();
  URL.revokeObjectURL(href);
}
