import { type ErrorBody } from '@aaiye/schemas/error';
import pg from 'pg';

interface RefusalDetails {
  fields?: Record<string, string>;
  retryAfterMs?: number;
}

/** A request that the server understood and won't carry out. Its message is shown to people. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: RefusalDetails = {},
  ) {
    super(message);
  }

  toBody(): ErrorBody {
    return { error: { code: this.code, message: this.message, fields: this.details.fields } };
  }
}

/** A 400 that names each field and says what is wrong with it. */
export function invalid(fields: Record<string, string>, code: string = 'invalid_input'): Refusal {
  const problems = Object.entries(fields).map(([field, problem]) => `${field}: ${problem}`);
  return new Refusal(400, code, problems.join('; '), { fields });
}

export function forbidden(message: string): Refusal {
  return new Refusal(403, 'forbidden', message);
}

export function notFound(thing: string): Refusal {
  return new Refusal(404, 'not_found', `We couldn't find that ${thing}`);
}

/** The value, or a 404 for the named thing. */
export function found<Value>(value: Value | undefined, thing: string): Value {
  if (value === undefined) throw notFound(thing);
  return value;
}

/** The caller's own record. Another person's gets the same 404 as one that doesn't exist. */
export function ownedBy<Owned extends { userId: string | null }>(
  caller: { id: string },
  record: Owned | undefined,
  thing: string,
): Owned {
  return found(record?.userId === caller.id ? record : undefined, thing);
}

export function conflict(code: string, message: string): Refusal {
  return new Refusal(409, code, message);
}

export function tooLarge(limitBytes: number): Refusal {
  const kb = limitBytes / 1024;
  return new Refusal(
    413,
    'too_large',
    `Send at most ${kb < 1024 ? `${kb} KB` : `${kb / 1024} MB`}`,
  );
}

export function tooMany(what: string, retryAfterMs: number): Refusal {
  const minutes = Math.ceil(retryAfterMs / 60_000);
  const wait = minutes > 1 ? `${minutes} minutes` : 'a minute';
  return new Refusal(429, 'too_many_requests', `Too many ${what}. Try again in ${wait}`, {
    retryAfterMs,
  });
}

/** For `.catch()`: turns the breach of a named database constraint into its refusal. */
export function onBreach(refusals: Record<string, () => Refusal>): (error: unknown) => never {
  return (error) => {
    const refusal = error instanceof pg.DatabaseError && refusals[error.constraint ?? ''];
    throw refusal ? refusal() : error;
  };
}

/** Something that whoever runs the program must put right. It is printed without a stack. */
export class OperatorError extends Error {}
