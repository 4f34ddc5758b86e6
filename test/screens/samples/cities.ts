import { randomUUID } from 'node:crypto';

import { cityApi } from '@aaiye/schemas/city';

import { page, server } from '../support/server';

const aCity = (name, lat, lng) => ({ id: randomUUID(), name, lat, lng, active: true });

export const jaipur = aCity('Jaipur', 26.91, 75.79);
export const mumbai = aCity('Mumbai', 19.08, 72.88);
export const pune = aCity('Pune', 18.52, 73.86);

export function serveCities() {
  server.on(cityApi.list, page([jaipur, mumbai, pune]));
}
