interface Attachment {
  filename: string;
  content: Buffer;
  /** Lets the HTML show it, as `<img src="cid:…">`. */
  cid?: string;
}

export interface Mail {
  /** One address. */
  to: string;
  subject: string;
  text: string;
  html?: string;
  attachments?: Attachment[];
}

/** The mail server will never take mail for this address, so trying again is no use. */
export class UndeliverableMail extends Error {
  readonly code = 'undeliverable';
}

export interface MailSender {
  /** Settles once the mail server has taken it. What it throws never names the address. */
  send(mail: Mail): Promise<void>;
}
