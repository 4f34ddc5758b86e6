import { type Gateways } from '@aaiye/backend/core/context';

import { type SettableClock, settableClock } from './clock';
import { type StandInGateway, standInGateway } from './gateway';
import { createInbox, type Inbox } from './inbox';

/** The outside world. Servers that share a database share one of these. */
export interface StandIns {
  clock: SettableClock;
  inbox: Inbox;
  gateway: StandInGateway;
  gateways: Gateways;
}

export function createStandIns(): StandIns {
  const inbox = createInbox();
  const gateway = standInGateway();
  return {
    clock: settableClock(),
    inbox,
    gateway,
    gateways: {
      payments: gateway,
      sms: { send: async (to, text) => inbox.add({ channel: 'sms', to, text }) },
      push: {
        send: async (pushes) =>
          pushes.map(({ token, content }) => {
            const text = `${content.title}\n${content.body}`;
            inbox.add({ channel: 'push', to: token, text, push: content });
            return 'sent';
          }),
      },
    },
  };
}
