import { Expo, type ExpoPushTicket } from 'expo-server-sdk';

import { type PushOutcome, type PushSender } from './push';

function outcomeOf(ticket: ExpoPushTicket | undefined): PushOutcome {
  if (ticket?.status === 'ok') return 'sent';
  return !ticket || ticket.details?.error === 'DeviceNotRegistered' ? 'unregistered' : 'retry';
}

export function expoPushSender(): PushSender {
  const expo = new Expo();
  return {
    async send(pushes) {
      // One malformed token would have the relay refuse the whole request.
      const wellFormed = pushes.filter(({ token }) => Expo.isExpoPushToken(token));
      const messages = wellFormed.map(({ token, content: { title, body, path } }) => ({
        to: token,
        title,
        body,
        data: { path },
        sound: 'default',
        priority: 'high' as const,
      }));
      const tickets = messages.length ? await expo.sendPushNotificationsAsync(messages) : [];
      return pushes.map((push) => outcomeOf(tickets[wellFormed.indexOf(push)]));
    },
  };
}
