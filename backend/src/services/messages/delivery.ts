import { type DataContext } from '../../core/context';
import {
  type Channel,
  claimDueMessages,
  deleteMessages,
  type QueuedMessage,
} from '../../queries/messages/queue';

const RETRY_MS = 30_000;
/** With waits that grow by RETRY_MS each time, this is about a day. */
const MAX_ATTEMPTS = 75;

export type Sendable<On extends Channel> = QueuedMessage<On> & { to: string };

/** Hands a batch of due messages to `send`, which gives back those to be tried again. */
export async function deliver<On extends Channel>(
  ctx: DataContext,
  batch: { channel: On; limit: number },
  send: (messages: Sendable<On>[]) => Promise<Sendable<On>[]>,
): Promise<number> {
  const claimed = await claimDueMessages(ctx.db, { ...batch, retryMs: RETRY_MS }, ctx.clock.now());
  if (!claimed.length) return 0;

  const sendable = claimed.filter(
    (message): message is Sendable<On> => message.to !== null && message.attempts <= MAX_ATTEMPTS,
  );
  const kept = new Set<QueuedMessage<On>>(sendable.length ? await send(sendable) : []);
  const finishedIds = claimed.filter((message) => !kept.has(message)).map(({ id }) => id);
  await deleteMessages(ctx.db, finishedIds);
  return claimed.length;
}
