import pino, { type Logger } from 'pino';

// An error from a mail server, a gateway or the database can quote what it was sent.
const PERSONAL = [
  /[\w.+-]{1,64}@[\w-]+\.[\w.-]+/g, // a mail address
  /Expo(nent)?PushToken\[[\w-]*\]/g,
  /(?<![\w-])(?=[\w-]*[A-Z\d])[\w-]{40,}/g, // a token
  /(?<![\d.])\d{1,3}\.\d{3,}(?![\d.]\d|\d)/g, // a coordinate
  /\d{5}[ -]?\d+/g, // a phone number or a code
];

const withoutPersonal = (text: string = ''): string =>
  PERSONAL.reduce((rest, pattern) => rest.replace(pattern, '[hidden]'), text);

const serializers = {
  // A database error's other fields can quote the row, and with it a phone number.
  err: ({ name, message, stack, code }: NodeJS.ErrnoException) => ({
    name,
    message: withoutPersonal(message),
    stack: withoutPersonal(stack),
    code,
  }),
};

export function createLog(level: string): Logger {
  // Lines go out in batches, within a tenth of a second or at exit, so no request waits for one.
  const batches = pino.destination({ sync: false, minLength: 8192, periodicFlush: 100 });
  return pino({ level, serializers }, batches);
}
