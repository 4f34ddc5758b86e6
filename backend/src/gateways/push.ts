import { type PushContent } from '@aaiye/schemas/push';

export const MAX_PUSHES_PER_SEND = 100;
export const MAX_RECEIPTS_PER_READ = 300;

export interface Push {
  token: string;
  content: PushContent;
}

/** A `refused` push will never be taken, and an `unregistered` token will never work again. */
export type PushOutcome = 'sent' | 'retry' | 'refused' | 'unregistered';

/** The relay has taken the push, and will say later what became of it. */
export interface Relayed {
  receiptId: string;
}

export interface PushSender {
  /** One outcome for each push, in order. If it throws, all are tried again later. */
  send(pushes: Push[]): Promise<(PushOutcome | Relayed)[]>;
  /** One outcome for each receipt, in order, or undefined for one that isn't ready. */
  readReceipts(ids: string[]): Promise<(PushOutcome | undefined)[]>;
}
