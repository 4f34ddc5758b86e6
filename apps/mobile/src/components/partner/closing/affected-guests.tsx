import { type ClosureImpact } from '@aaiye/schemas/closure';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';

import { GuestList } from '../guest-list';

export function AffectedGuests({ bookings, waiting }: ClosureImpact): ReactNode {
  const { t } = useTranslation();
  const groups = [
    ['toldByYou', bookings.filter(({ source }) => source !== 'app')],
    ['toldByUs', bookings.filter(({ source }) => source === 'app')],
  ] as const;

  return (
    <>
      {bookings.length > 0 ? (
        <Section
          title={t('desk.closure.affected', { count: bookings.length })}
          subtitle={t('desk.closure.affectedHint')}
        />
      ) : (
        <Notice
          tone="good"
          icon="shield-checkmark"
          title={t('desk.closure.nobody')}
          message={t('desk.closure.nobodyHint')}
        />
      )}
      {groups
        .filter(([, guests]) => guests.length > 0)
        .map(([group, guests]) => (
          <Section key={group} minor title={t(`desk.closure.${group}`)}>
            <GuestList bookings={guests} />
          </Section>
        ))}
      {waiting > 0 && (
        <Notice
          icon="hourglass-outline"
          title={t('desk.covers.waiting', { count: waiting })}
          message={t('desk.closure.waitingHint')}
        />
      )}
    </>
  );
}
