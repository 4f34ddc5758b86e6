import { randomUUID } from 'node:crypto';

import { authApi } from '@aaiye/schemas/auth';
import { meApi } from '@aaiye/schemas/user';

import { server } from '../support/server';
import { NOW } from './time';

export const TOKEN = 'access-token';

export const aUser = (fields) => ({
  id: randomUUID(),
  phone: '+919876543210',
  email: null,
  cityId: null,
  role: 'diner',
  restaurantIds: [],
  eventIds: [],
  promoBalance: 0,
  usualPartySize: 2,
  createdAt: NOW,
  deletionRequestedAt: null,
  ...fields,
});

export const meera = aUser({ name: 'Meera Iyer' });

/** Whoever signs in is this person. */
export function serveAccount(user = meera) {
  server.on(authApi.requestCode, {});
  server.on(authApi.verify, { accessToken: TOKEN, user });
  server.on(authApi.signOut, {});
  server.on(meApi.get, () => user);
  server.on(meApi.update, ({ body }) => (user = { ...user, ...body }));
  server.on(meApi.setPushToken, {});
}
