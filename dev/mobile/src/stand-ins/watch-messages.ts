import { type Message } from '@aaiye/dev-server/stand-ins/inbox';

import { serverUrl } from '../server-url';
import { PUSH_TOKEN } from './push';

const POLL_MS = 700;

/** Reports each text and mail sent from now on, to anyone, and each push sent to this device. */
export function watchMessages(onMessage: (message: Message) => void): () => void {
  let afterId = Date.now();
  const timer = setInterval(async () => {
    const { items }: { items: Message[] } = await fetch(
      `${serverUrl}/dev/messages?afterId=${afterId}`,
    )
      .then((response) => response.json())
      .catch(() => ({ items: [] }));
    for (const message of items.filter(({ id }) => id > afterId).reverse()) {
      afterId = message.id;
      if (!message.push || message.to === PUSH_TOKEN) onMessage(message);
    }
  }, POLL_MS);
  return () => clearInterval(timer);
}
