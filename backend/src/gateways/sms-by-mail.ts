import { type MailSender } from './mail';
import { type SmsSender } from './sms';

/** In the pattern, `{number}` stands for the number's digits, country code first. */
export function smsByMail(mail: MailSender, addressPattern: string): SmsSender {
  return {
    // No subject, since many services put it in front of the text.
    send: (to, text) =>
      mail.send({ to: addressPattern.replace('{number}', to.slice(1)), subject: '', text }),
  };
}
