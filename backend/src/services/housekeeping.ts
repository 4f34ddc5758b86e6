import { FORGET_GUESTS_AFTER_DAYS } from '@aaiye/rules/privacy';
import { addDays, DAY_MS, dayOf, later } from '@aaiye/rules/time';

import { type Context } from '../core/context';
import { deleteLapsedCodes } from '../queries/accounts/one-time-codes';
import { deleteClosuresBefore } from '../queries/desk/closures';
import { forgetGuestsBefore } from '../queries/desk/partner-bookings';
import { deleteAnswersBefore } from '../queries/idempotency';
import { deleteUploadsBefore } from '../queries/import/uploads';
import { deleteLapsedTallies } from '../queries/rate-limits';

const IDEMPOTENCY_KEY_LIFE_MS = DAY_MS;
const UPLOAD_LIFE_MS = DAY_MS;

export async function forgetLapsedRecords({ db, clock }: Context): Promise<number> {
  const now = clock.now();
  return (
    (await deleteLapsedCodes(db, now)) +
    (await deleteLapsedTallies(db, now)) +
    (await deleteClosuresBefore(db, addDays(dayOf(now), -1))) +
    (await forgetGuestsBefore(db, later(now, -FORGET_GUESTS_AFTER_DAYS * DAY_MS))) +
    (await deleteUploadsBefore(db, later(now, -UPLOAD_LIFE_MS))) +
    (await deleteAnswersBefore(db, later(now, -IDEMPOTENCY_KEY_LIFE_MS)))
  );
}
