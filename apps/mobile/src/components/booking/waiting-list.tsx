import { type WaitlistEntry } from '@aaiye/schemas/waitlist';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLeaveWaitlist } from '@/api/waitlist';
import { RestaurantPhoto } from '@/components/restaurant/restaurant-photo';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { isGone } from '@/components/ui/query-view';
import { QuestionSheet } from '@/components/ui/question-sheet';
import { Section } from '@/components/ui/section';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { visitLabel } from '@/lib/dates';
import { dotted } from '@/lib/text';
import { useNow } from '@/store/clock';

/** The tables that the diner is waiting for, each with their place in line. */
export function WaitingList({ entries }: { entries: WaitlistEntry[] }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const leave = useLeaveWaitlist();
  const [leavingId, setLeavingId] = useState<string>();

  const cards = entries.map((entry) => {
    const { id, restaurant, place } = entry;
    const table = dotted(restaurant.name, visitLabel(entry, now));
    return (
      <Card key={id} flush>
        <Row gap="md" pad="md">
          <RestaurantPhoto restaurant={restaurant} size="thumb" />
          <Column grow gap="xxs">
            <Text type="lead" numberOfLines={2}>
              {restaurant.name}
            </Text>
            <Text type="small" color="inkSoft">
              {visitLabel(entry, now)}
            </Text>
            <Row wrap justify="space-between">
              <Badge
                tone="caution"
                label={t(place > 1 ? 'waitlist.place' : 'waitlist.first', { place })}
              />
              <Button
                compact
                needsNetwork
                look="link"
                label={t('waitlist.leave.action')}
                spokenLabel={t('waitlist.leave.spoken', { table })}
                onPress={() => {
                  leave.reset();
                  setLeavingId(id);
                }}
              />
            </Row>
          </Column>
        </Row>
        <QuestionSheet
          isOpen={leavingId === id && !leave.isSuccess}
          title={t('waitlist.leave.title')}
          message={t('waitlist.leave.message', { table })}
          confirmLabel={t('waitlist.leave.confirm')}
          keepLabel={t('waitlist.leave.keep')}
          progress={leave}
          onConfirm={() => leave.mutate(id)}
          onClose={() => setLeavingId(undefined)}
        />
      </Card>
    );
  });

  return (
    <>
      {isGone(leave.error) && (
        <Notice
          isNews
          tone="caution"
          title={t('waitlist.leave.tooLate')}
          message={t('waitlist.leave.tooLateHint')}
        />
      )}
      {entries.length > 0 && (
        <Section minor title={t('waitlist.title')} subtitle={t('waitlist.hint')}>
          {cards}
        </Section>
      )}
    </>
  );
}
