import { searchApi } from '@aaiye/schemas/search';

import { page, server } from '../support/server';

export function serveCuisines(names = ['Malvani', 'Seafood']) {
  server.on(searchApi.cuisines, page(names.map((name) => ({ name, restaurants: 1 }))));
}
