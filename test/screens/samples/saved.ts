import { savedApi } from '@aaiye/schemas/saved';

import { page, server } from '../support/server';

export function serveSaved() {
  server.on(savedApi.ids, { restaurantIds: [] });
  server.on(savedApi.list, page([]));
}
