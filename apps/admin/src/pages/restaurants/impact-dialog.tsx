import { formatMobile } from '@aaiye/rules/phone';
import { type BulkImpact } from '@aaiye/schemas/admin/schedule';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/button';
import { Dialog, DialogActions } from '@/components/ui/dialog';
import { Badge, Notice } from '@/components/ui/notice';
import { counted } from '@/lib/counted';
import { formatMoment } from '@/lib/dates';

const REASONS = {
  slotRemoved: 'Slot removed',
  closed: 'Outside hours',
  overCapacity: 'Over capacity',
};

function AffectedBookings({ affected, affectedCount }: BulkImpact): ReactNode {
  if (affectedCount === 0) return <Notice tone="good" title="No coming booking is affected" />;
  return (
    <>
      <Notice tone="caution" title={`This affects ${counted(affectedCount, 'coming booking')}`}>
        Saving cancels nothing, so these guests will still come. Only new bookings follow the
        change.
        {affected.length < affectedCount && ` The soonest ${affected.length} are below.`}
      </Notice>
      <ul
        aria-label="Affected bookings"
        tabIndex={0}
        className="rounded-field max-h-72 divide-y overflow-y-auto border"
      >
        {affected.map(({ id, guest, partySize, startsAt, restaurantName, reason }) => (
          <li key={id} className="flex items-center gap-3 px-4 py-2">
            <div className="flex-1 wrap-anywhere">
              <p>
                <span className="font-semibold">{guest.name}</span> {formatMobile(guest.phone)}
              </p>
              <p className="text-ink-soft text-[13px]">
                {restaurantName} · {formatMoment(startsAt)} · {counted(partySize, 'guest')}
              </p>
            </div>
            <Badge>{REASONS[reason]}</Badge>
          </li>
        ))}
      </ul>
    </>
  );
}

/** `ask` shows what a change of schedule would do, and tells whether the admin went ahead. */
export function useImpactDialog(): {
  dialog: ReactNode;
  ask(impact: BulkImpact): Promise<boolean>;
} {
  const [question, setQuestion] = useState<{
    impact: BulkImpact;
    resolve(isAgreed: boolean): void;
  }>();
  const answer = (isAgreed: boolean): void => {
    question?.resolve(isAgreed);
    setQuestion(undefined);
  };
  return {
    ask: (impact) => new Promise((resolve) => setQuestion({ impact, resolve })),
    dialog: question && (
      <Dialog
        title={`Change ${counted(question.impact.restaurants, 'restaurant')}?`}
        onClose={() => answer(false)}
      >
        {question.impact.unbookable > 0 && (
          <Notice
            tone="caution"
            title={`${counted(question.impact.unbookable, 'restaurant')} will take no bookings`}
          >
            Bookings need opening hours, a slot within them, and a number of guests per slot.
          </Notice>
        )}
        <AffectedBookings {...question.impact} />
        <DialogActions>
          <Button onClick={() => answer(false)}>Keep editing</Button>
          <Button look="primary" onClick={() => answer(true)}>
            {question.impact.affectedCount > 0 ? 'Save and keep bookings' : 'Save'}
          </Button>
        </DialogActions>
      </Dialog>
    ),
  };
}
