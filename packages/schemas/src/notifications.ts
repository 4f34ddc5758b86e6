import { z } from 'zod';

import { endpoint } from './endpoint';

const isOn = z.boolean('Use true or false');

export const notificationSettings = z
  .object({
    bookings: isOn.describe("Pushes for changes to the diner's bookings"),
    reminders: isOn.describe('A push a few hours before a confirmed visit'),
    payments: isOn.describe('Pushes for paid bills and new tickets'),
    reviewReplies: isOn.describe("Pushes for a restaurant's reply to the diner's review"),
    mailedReceipts: isOn.describe('Receipts and tickets by mail'),
    partnerBookings: isOn.describe('Pushes to staff for new and cancelled bookings'),
    partnerPayments: isOn.describe('Pushes to staff for paid bills'),
  })
  .meta({ id: 'NotificationSettings' });
export type NotificationSettings = z.infer<typeof notificationSettings>;
export type Topic = keyof NotificationSettings;

export const notificationApi = {
  get: endpoint({
    method: 'get',
    path: '/me/notifications',
    summary: 'What the caller wants to be told',
    access: 'user',
    response: notificationSettings,
  }),
  update: endpoint({
    method: 'patch',
    path: '/me/notifications',
    summary: 'Turn topics on or off. Refunds and changes to an event are always told',
    access: 'user',
    body: notificationSettings.partial(),
    response: notificationSettings,
  }),
};
