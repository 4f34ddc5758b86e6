import { MINUTE_MS } from '@aaiye/rules/time';

import { remindOfVisits } from '../services/bookings/reminders';
import { completeFinishedVisits, confirmUnansweredBookings } from '../services/bookings/status';
import { endLapsedWaits } from '../services/bookings/waitlist';
import { undoCancelledOrders } from '../services/events/cancelling';
import { forgetLapsedRecords } from '../services/housekeeping';
import { advanceUploads } from '../services/import/uploads';
import { followUpMemberships } from '../services/memberships';
import { deliverMails } from '../services/messages/mails';
import { deliverPushes, readPushReceipts } from '../services/messages/pushes';
import { followUpPayments } from '../services/payments/follow-up';
import { expireLapsedCredit } from '../services/payments/wallet';
import { anonymiseDueAccount } from '../services/privacy/deletion';
import { refreshTrending } from '../services/trending';
import { type Job } from './runner';

/** Delivery comes last, so that one pass also sends what the jobs before it have queued. */
export const JOBS: Job[] = [
  { name: 'auto-confirm', everyMs: 5000, sweep: confirmUnansweredBookings },
  { name: 'auto-complete', everyMs: MINUTE_MS, sweep: completeFinishedVisits },
  { name: 'reminders', everyMs: MINUTE_MS, sweep: remindOfVisits },
  { name: 'waitlist', everyMs: MINUTE_MS, sweep: endLapsedWaits },
  { name: 'cancelled-events', everyMs: 2000, sweep: undoCancelledOrders },
  { name: 'payments', everyMs: 2000, sweep: followUpPayments },
  { name: 'memberships', everyMs: MINUTE_MS, sweep: followUpMemberships },
  { name: 'credit-expiry', everyMs: MINUTE_MS, sweep: expireLapsedCredit },
  { name: 'imports', everyMs: 500, sweep: advanceUploads },
  { name: 'trending', everyMs: 15 * MINUTE_MS, sweep: refreshTrending },
  { name: 'anonymisation', everyMs: 10 * MINUTE_MS, sweep: anonymiseDueAccount },
  { name: 'housekeeping', everyMs: 10 * MINUTE_MS, sweep: forgetLapsedRecords },
  { name: 'push-receipts', everyMs: MINUTE_MS, sweep: readPushReceipts },
  { name: 'mails', everyMs: 2000, sweep: deliverMails },
  { name: 'pushes', everyMs: 500, sweep: deliverPushes },
];
