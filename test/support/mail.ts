import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';

import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

/** A real SMTP server for one test. It offers no TLS, and keeps each mail as a mail app reads it. */
export async function startSmtpServer(options = {}) {
  const mails = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    async onData(stream, { envelope }, accept) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      mails.push({ recipients, ...(await PostalMime.parse(await buffer(stream))) });
      accept();
    },
    ...options,
  });
  // A client that hangs up is the subject of some tests.
  smtp.on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise((resolve) => smtp.close(resolve)));
  return { mails, url: `smtp://127.0.0.1:${smtp.server.address().port}` };
}
