import { formatCount } from '@aaiye/rules/format';
import { parseMobile } from '@aaiye/rules/phone';
import { z } from 'zod';

export const id = z.guid('Not a valid id').toLowerCase();
export const byId = z.object({ id });

const THIS_MILLENNIUM = z.regex(/^2\d{3}/, 'Use a year from 2000 to 2999');
export const instant = z.iso
  .datetime({ offset: true, error: 'Use a time like 2027-03-12T14:30:00Z' })
  .max(40)
  .check(THIS_MILLENNIUM)
  .regex(/(Z|[+-](0\d|1[0-4]):\d\d)$/, 'Use a real time zone offset');
export const day = z.iso.date('Use a real date, as YYYY-MM-DD').check(THIS_MILLENNIUM);
export const time = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Use a time from 00:00 to 23:59');
export const weekday = wholeNumber(0, 6).describe('0 is Sunday');

// PostgreSQL's trigonometry underflows on a value a hair from zero. No real position changes.
const withoutDust = (value: number): number => (Math.abs(value) < 1e-12 ? 0 : value);

function degrees(name: string, max: number): z.ZodNumber {
  return z.number(`Use a ${name} from -${max} to ${max}`).min(-max).max(max).overwrite(withoutDust);
}

export const latitude = degrees('latitude', 90);
export const longitude = degrees('longitude', 180);

export function wholeNumber(min: number, max: number): z.ZodInt {
  return z
    .int(`Use a whole number from ${min} to ${formatCount(max)}`)
    .min(min)
    .max(max);
}

// PostgreSQL can store neither a NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

/** Text that a person typed, trimmed. Every free-text input is built on this. */
export function text(min: number, max: number, whenEmpty = 'Fill this in'): z.ZodString {
  return z
    .string('Enter some text')
    .trim()
    .min(min, min === 1 ? whenEmpty : `Use at least ${min} characters`)
    .max(max, `Use at most ${max} characters`)
    .refine((value) => !UNSTORABLE.test(value), 'Remove the unreadable characters');
}

const NOT_A_MOBILE = 'Enter a 10-digit Indian mobile number';
export const phone = z
  .string(NOT_A_MOBILE)
  .max(40)
  .overwrite((typed) => parseMobile(typed) ?? typed)
  .regex(/^\+91[6-9]\d{9}$/, NOT_A_MOBILE)
  .describe('An Indian mobile number, taken as people type it and returned as E.164');

const NOT_AN_EMAIL = 'Enter an e-mail address like asha@example.com';
export const email = z
  .string(NOT_AN_EMAIL)
  .trim()
  .toLowerCase()
  .max(254, { error: NOT_AN_EMAIL, abort: true })
  .check(z.email(NOT_AN_EMAIL));

export const picture = text(1, 500)
  .regex(/^(https?:\/\/|[^:]+$)/, 'Use a web address or the path of an uploaded photo')
  .describe('A web address, or the path of an uploaded photo');

/** A number in a query string. Without `nonoptional`, OpenAPI would never call it required. */
export function queryNumber<S extends z.ZodType<number>>(schema: S): z.ZodType<z.output<S>> {
  return z
    .preprocess((raw) => (typeof raw === 'string' && raw.trim() ? Number(raw) : raw), schema)
    .nonoptional();
}

export const queryFlag = z.stringbool('Use true or false');

/** The answer of a route that has nothing to say. */
export const nothing = z.object({});
