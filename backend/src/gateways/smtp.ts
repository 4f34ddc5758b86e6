import { BRAND } from '@aaiye/rules/brand';
import { createTransport } from 'nodemailer';

import { type MailSender, UndeliverableMail } from './mail';

interface SmtpOptions {
  url: string;
  from: string;
  /** With `optional`, a server that offers no TLS is used in the clear. */
  tls: 'required' | 'optional';
  /** For each step. Shorter than the app's own wait, since someone is waiting for a code. */
  timeoutMs?: number;
}

interface SmtpFailure {
  code?: string;
  command?: string;
  response?: string;
  responseCode?: number;
}

/** RFC 3463's statuses for a bad destination. */
const NO_SUCH_MAILBOX = /^5\d\d[ -]5\.1\.([1236]|10) /;

/** Leaves out the server's own words, which quote the address. */
function explain({ code, command, response = '', responseCode }: SmtpFailure): never {
  const message = `The mail server failed at ${command} (${responseCode ?? code})`;
  // A bare 550 can also be about the sender or relaying, which an operator can put right.
  const isAboutAddress = command === 'RCPT TO' && NO_SUCH_MAILBOX.test(response);
  throw isAboutAddress
    ? new UndeliverableMail(message)
    : Object.assign(new Error(message), { code });
}

export function smtpSender({ url, from, tls, timeoutMs = 10_000 }: SmtpOptions): MailSender {
  const transport = createTransport({
    url,
    requireTLS: tls === 'required',
    dnsTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
    disableFileAccess: true,
    disableUrlAccess: true,
  });
  return {
    async send({ to, ...mail }) {
      // As objects, addresses are never read as lists.
      const parties = { from: { name: BRAND.name, address: from }, to: { name: '', address: to } };
      await transport.sendMail({ ...mail, ...parties }).catch(explain);
    },
  };
}
