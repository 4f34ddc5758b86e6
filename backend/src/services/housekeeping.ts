import { DAY_MS, later } from '@aaiye/rules/time';

import { type Context } from '../core/context';
import { deleteAnswersBefore } from '../queries/idempotency';
import { deleteLapsedTallies } from '../queries/rate-limits';
import { deleteLapsedCodes } from '../queries/sign-in-codes';
import { deleteUploadsBefore } from '../queries/uploads';

const IDEMPOTENCY_KEY_LIFE_MS = DAY_MS;
const UPLOAD_LIFE_MS = DAY_MS;

export async function forgetLapsedRecords({ db, clock }: Context): Promise<number> {
  const now = clock.now();
  return (
    (await deleteLapsedCodes(db, now)) +
    (await deleteLapsedTallies(db, now)) +
    (await deleteUploadsBefore(db, later(now, -UPLOAD_LIFE_MS))) +
    (await deleteAnswersBefore(db, later(now, -IDEMPOTENCY_KEY_LIFE_MS)))
  );
}
