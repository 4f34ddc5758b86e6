import { type Day } from '@aaiye/rules/time';
import { type PartnerRestaurant } from '@aaiye/schemas/partner';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDayCovers } from '@/api/desk';
import { EmptyState } from '@/components/ui/empty-state';

import { ClosedNotice } from '../closing/closed-notice';
import { openSchedule } from '../open-schedule';
import { whyUnbookable } from '../why-unbookable';

export function NoBookings({
  restaurant,
  date,
}: {
  restaurant: PartnerRestaurant;
  date: Day;
}): ReactNode {
  const { t } = useTranslation();
  const closure = useDayCovers(restaurant.id, date).data?.closure;
  if (closure) return <ClosedNotice closure={closure} />;

  const obstacle = whyUnbookable(restaurant);
  if (!obstacle) {
    return (
      <EmptyState
        icon="calendar-outline"
        title={t('partner.day.none')}
        message={t('partner.day.noneHint')}
      />
    );
  }
  return (
    <EmptyState
      icon="time-outline"
      title={t('partner.day.notBookable')}
      message={obstacle}
      action={{ label: t('partner.day.setUp'), onPress: () => openSchedule(restaurant.id) }}
    />
  );
}
