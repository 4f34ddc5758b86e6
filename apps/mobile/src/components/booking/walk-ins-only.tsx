import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { Body, Header } from '@/components/ui/screen';

/** In place of the form, when a link or "Book again" leads to a restaurant with no slots. */
export function WalkInsOnly({ name }: { name: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Header title={t('booking.form.title')} subtitle={name} />
      <Body>
        <EmptyState
          icon="walk"
          title={t('restaurant.noBookings')}
          message={t('restaurant.noBookingsHint')}
          action={{ label: t('booking.findAnotherPlace'), onPress: () => router.dismissTo('/') }}
        />
      </Body>
    </>
  );
}
