import { Expo, type ExpoPushMessage, type ExpoPushReceipt } from 'expo-server-sdk';
import { type Logger } from 'pino';
import { Agent, type Dispatcher } from 'undici';

import { type Push, type PushOutcome, type PushSender, type Relayed } from './push';

interface ExpoPushOptions {
  log: Logger;
  /** Needed once the Expo project has enhanced push security. */
  accessToken?: string;
  httpAgent?: Dispatcher;
}

const TIMEOUT_MS = 10_000;
const PASSING_ERRORS = ['MessageRateExceeded', 'ExpoError', 'ProviderError'];

// JSON spends at most six bytes on a character, so these keep a push under its 4,096 bytes.
const MAX_TITLE_LENGTH = 150;
const MAX_BODY_LENGTH = 400;

function clip(text: string, max: number): string {
  const characters = [...text];
  return characters.length > max ? `${characters.slice(0, max - 1).join('')}…` : text;
}

function messageOf({ token, content: { title, body, path } }: Push): ExpoPushMessage {
  return {
    to: token,
    title: clip(title, MAX_TITLE_LENGTH),
    body: clip(body, MAX_BODY_LENGTH),
    data: { path },
    sound: 'default',
    priority: 'high',
    channelId: 'default',
  };
}

/** The relay's errors quote tokens, so only their kinds are logged or thrown. */
export function expoPushSender({
  log,
  accessToken,
  httpAgent = new Agent({ headersTimeout: TIMEOUT_MS, bodyTimeout: TIMEOUT_MS }),
}: ExpoPushOptions): PushSender {
  const expo = new Expo({ accessToken, httpAgent });

  function outcomeOf(answer: ExpoPushReceipt): PushOutcome {
    if (answer.status === 'ok') return 'sent';
    const reason = answer.details?.error ?? 'unknown';
    if (reason === 'DeviceNotRegistered') return 'unregistered';
    log.error({ reason }, 'A push was not delivered');
    return PASSING_ERRORS.includes(reason) ? 'retry' : 'refused';
  }

  async function relay(pushes: Push[]): Promise<(PushOutcome | Relayed)[]> {
    try {
      const tickets = await expo.sendPushNotificationsAsync(pushes.map(messageOf));
      return tickets.map((each) =>
        each.status === 'ok' ? { receiptId: each.id } : outcomeOf(each),
      );
    } catch (error) {
      const { statusCode: status, code: reason } = error as { statusCode?: number; code?: string };
      if (status === 400 && pushes.length > 1) {
        // One push, such as one with another project's token, has the whole request refused.
        const half = Math.ceil(pushes.length / 2);
        return [...(await relay(pushes.slice(0, half))), ...(await relay(pushes.slice(half)))];
      }
      log.error({ status, reason }, 'The push relay took no pushes');
      return pushes.map(() => (status === 400 ? 'refused' : 'retry'));
    }
  }

  return {
    async send(pushes) {
      const wellFormed = pushes.filter(({ token }) => Expo.isExpoPushToken(token));
      const outcomes = wellFormed.length ? await relay(wellFormed) : [];
      return pushes.map((push) => outcomes[wellFormed.indexOf(push)] ?? 'unregistered');
    },

    async readReceipts(ids) {
      const receipts = await expo.getPushNotificationReceiptsAsync(ids).catch(({ statusCode }) => {
        throw new Error(`The push relay gave no receipts (${statusCode ?? 'no answer'})`);
      });
      return ids.map((id) => receipts[id] && outcomeOf(receipts[id]));
    },
  };
}
