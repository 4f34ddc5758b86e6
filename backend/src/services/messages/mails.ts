import { type Context } from '../../core/context';
import { groupBy } from '../../core/lists';
import { UndeliverableMail } from '../../gateways/mail';
import { deliver, type Sendable } from './delivery';
import { writePaymentMail } from './payment-mail';

/** Also the most connections that a server opens to the mail server for its queue. */
const MAILS_PER_BATCH = 10;

/** Sends one address's mail in order. Gives the first that must wait, and those behind it. */
async function sendInOrder(ctx: Context, mails: Sendable<'mail'>[]): Promise<Sendable<'mail'>[]> {
  for (const [index, { to, content }] of mails.entries()) {
    try {
      await ctx.gateways.mail.send({ to, ...(await writePaymentMail(ctx.db, content)) });
    } catch (err) {
      ctx.log.error({ err }, 'A mail was not sent');
      if (!(err instanceof UndeliverableMail)) return mails.slice(index);
    }
  }
  return [];
}

export function deliverMails(ctx: Context): Promise<number> {
  return deliver(ctx, { channel: 'mail', limit: MAILS_PER_BATCH }, async (mails) => {
    const byAddress = [...groupBy(mails, ({ to }) => to).values()];
    return (await Promise.all(byAddress.map((each) => sendInOrder(ctx, each)))).flat();
  });
}
