import { type PushContent } from '@aaiye/schemas/push';

export const MAX_PUSHES_PER_SEND = 100;

export interface Push {
  token: string;
  content: PushContent;
}

/** `unregistered` means that the token will never work again. */
export type PushOutcome = 'sent' | 'retry' | 'unregistered';

export interface PushSender {
  /** One outcome for each push, in order. If it throws, all are tried again later. */
  send(pushes: Push[]): Promise<PushOutcome[]>;
}
