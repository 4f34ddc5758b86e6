import { type Logger, pino } from 'pino';

export function createLog(level: string): Logger {
  return pino({
    level,
    serializers: {
      // A database error's other fields can quote the row, and with it a phone number.
      err: ({ name, message, stack, code }: NodeJS.ErrnoException) => ({
        name,
        message,
        stack,
        code,
      }),
    },
  });
}
