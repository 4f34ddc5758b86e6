import pino, { type Logger } from 'pino';

const serializers = {
  // A database error's other fields can quote the row, and with it a phone number.
  err: ({ name, message, stack, code }: NodeJS.ErrnoException) => ({ name, message, stack, code }),
};

export function createLog(level: string): Logger {
  // Lines go out in batches, within a tenth of a second or at exit, so no request waits for one.
  const batches = pino.destination({ sync: false, minLength: 8192, periodicFlush: 100 });
  return pino({ level, serializers }, batches);
}
