import { createTransport } from 'nodemailer';

import { type SmsSender } from './sms';

interface SmsByMailOptions {
  smtpUrl: string;
  from: string;
  /** `{number}` stands for the number's digits, country code first. */
  addressPattern: string;
}

export function smsByMail({ smtpUrl, from, addressPattern }: SmsByMailOptions): SmsSender {
  const transport = createTransport(smtpUrl);
  return {
    async send(to, text) {
      await transport.sendMail({ from, to: addressPattern.replace('{number}', to.slice(1)), text });
    },
  };
}
