import { z } from 'zod';

import { endpoint } from './endpoint';
import { email, id, instant, nothing, text } from './fields';

export const user = z
  .object({
    id,
    name: z.string().describe('Empty until the first sign-in has asked for it'),
    phone: z.string().describe('Empty once the account is deleted'),
    email: z.string().nullable().describe('Always one that has been verified'),
    cityId: id.nullable(),
    role: z.enum(['diner', 'staff', 'admin']),
    restaurantIds: z.array(id),
    eventIds: z.array(id).describe('The events whose door they keep'),
    promoBalance: z.int().describe('Paise'),
    usualPartySize: z.int().describe('The commonest size among recent bookings'),
    createdAt: instant,
    deletionRequestedAt: instant.nullable(),
  })
  .meta({ id: 'User' });
export type User = z.infer<typeof user>;

export const profileFields = z.object({
  name: text(1, 60, 'Enter your name'),
  cityId: id,
  email: email
    .nullable()
    .describe('Null removes it. A new address is refused: verify it with a code'),
});
export type ProfilePatch = Partial<z.infer<typeof profileFields>>;

export const meApi = {
  get: endpoint({
    method: 'get',
    path: '/me',
    summary: 'The signed-in account',
    access: 'user',
    response: user,
  }),
  update: endpoint({
    method: 'patch',
    path: '/me',
    summary: 'Change the profile',
    access: 'user',
    body: profileFields.partial(),
    response: user,
  }),
  setPushToken: endpoint({
    method: 'put',
    path: '/me/push-token',
    summary: 'Send pushes to this device until it signs out',
    access: 'user',
    body: z.object({ token: text(1, 300) }),
    response: nothing,
  }),
};
