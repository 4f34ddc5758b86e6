import { type Logger } from 'pino';

import { type MailSender } from '../gateways/mail';
import { type PaymentGateway } from '../gateways/payment';
import { type PushSender } from '../gateways/push';
import { type SmsSender } from '../gateways/sms';
import { type SubscriptionStore } from '../gateways/store';
import { type Clock } from './clock';
import { type Db } from './database';
import { type Importer } from './importer';
import { type Limits } from './limits';

export interface Gateways {
  sms: SmsSender;
  mail: MailSender;
  push: PushSender;
  /** Payments are off without one. */
  payments?: PaymentGateway;
  /** The membership isn't sold without one. */
  store?: SubscriptionStore;
}

/** Everything that an entry point hands in. Services take it as their first argument. */
export interface Context {
  db: Db;
  clock: Clock;
  log: Logger;
  gateways: Gateways;
  importer: Importer;
  limits: Limits;
  /** Keys the hashes of one-time codes, which are too short to survive a plain hash. */
  secretKey: string;
}

/** The part of the context that an operator's command has, since it sends nothing. */
export type DataContext = Pick<Context, 'db' | 'clock'>;
