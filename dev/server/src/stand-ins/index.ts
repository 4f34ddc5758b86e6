import { type Gateways } from '@aaiye/backend/core/context';

import { type SettableClock, settableClock } from './clock';
import { type StandInGateway, standInGateway } from './gateway';
import { createInbox, type Inbox } from './inbox';
import { type StandInStore, standInStore } from './store';

/** The outside world. Servers that share a database share one of these. */
export interface StandIns {
  clock: SettableClock;
  inbox: Inbox;
  gateway: StandInGateway;
  store: StandInStore;
  gateways: Gateways;
}

export function createStandIns(): StandIns {
  const inbox = createInbox();
  const gateway = standInGateway();
  const clock = settableClock();
  const store = standInStore(clock);
  return {
    clock,
    inbox,
    gateway,
    store,
    gateways: {
      payments: gateway,
      store,
      sms: { send: async (to, text) => inbox.add({ channel: 'sms', to, text }) },
      mail: {
        async send({ to, subject, text, html, attachments = [] }) {
          const filenames = attachments.map(({ filename }) => filename);
          inbox.add({ channel: 'mail', to, text, mail: { subject, html, filenames } });
        },
      },
      push: {
        send: async (pushes) =>
          pushes.map(({ token, content }) => {
            const text = `${content.title}\n${content.body}`;
            inbox.add({ channel: 'push', to: token, text, push: content });
            return 'sent';
          }),
        readReceipts: async (ids) => ids.map(() => 'sent'),
      },
    },
  };
}
