import { type PushContent } from '@aaiye/schemas/push';

export interface Message {
  /** Rises with the real time in milliseconds, so that an app can ask for what is new. */
  id: number;
  channel: 'sms' | 'mail' | 'push';
  /** An E.164 number, an e-mail address or a push token. */
  to: string;
  text: string;
  push?: PushContent;
  mail?: { subject: string; html?: string; filenames: string[] };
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
  let lastId = 0;
  return {
    add(message) {
      lastId = Math.max(lastId + 1, Date.now());
      messages.push({ ...message, id: lastId });
      if (messages.length > KEPT_MESSAGES) messages.shift();
    },
    list: (to) => messages.filter((message) => to === undefined || message.to === to).reverse(),
  };
}
