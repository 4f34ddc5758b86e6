import { type ReactNode } from 'react';

import { RecordPage } from '@/components/form/record-page';
import { Notice } from '@/components/ui/notice';
import { formatMoment } from '@/lib/dates';

import { CancelEvent } from './cancel-event';
import { DetailsPanel, PlacePanel } from './details-panels';
import { DoorPanel } from './door-panel';
import { EVENT } from './event-kind';
import { TiersPanel } from './tiers-panel';

export default function EventEditor(): ReactNode {
  return (
    <RecordPage
      kind={EVENT}
      actions={({ id, title, cancelledAt }) =>
        !cancelledAt && <CancelEvent id={id} title={title} />
      }
    >
      {(event) => (
        <>
          {event?.cancelledAt && (
            <Notice tone="caution" title={`Cancelled on ${formatMoment(event.cancelledAt)}`}>
              {event.cancelReason}
            </Notice>
          )}
          <DetailsPanel />
          <PlacePanel hasHolders={event?.sales.some(({ sold }) => sold > 0)} />
          <TiersPanel sales={event?.sales} />
          <DoorPanel staff={event?.doorStaff} />
        </>
      )}
    </RecordPage>
  );
}
