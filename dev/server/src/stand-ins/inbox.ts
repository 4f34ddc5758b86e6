import { type PushContent } from '@aaiye/schemas/push';

export interface Message {
  id: number;
  channel: 'sms' | 'push';
  /** An E.164 number or a push token. */
  to: string;
  text: string;
  push?: PushContent;
}

/** Keeps what the stand-in senders were given. */
export interface Inbox {
  add(message: Omit<Message, 'id'>): void;
  /** Newest first. */
  list(to?: string): Message[];
}

const KEPT_MESSAGES = 20_000;

export function createInbox(): Inbox {
  const messages: Message[] = [];
  // Ids keep rising across restarts, so that an open app can tell which are new.
  let lastId = Date.now();
  return {
    add(message) {
      messages.push({ ...message, id: ++lastId });
      if (messages.length > KEPT_MESSAGES) messages.shift();
    },
    list: (to) => messages.filter((message) => to === undefined || message.to === to).reverse(),
  };
}
