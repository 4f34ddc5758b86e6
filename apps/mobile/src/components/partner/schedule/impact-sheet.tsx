import { type ScheduleImpact } from '@aaiye/schemas/partner';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { sittingLabel } from '@/lib/dates';
import { dotted } from '@/lib/text';
import { useNow } from '@/store/clock';

interface Props extends ScheduleImpact {
  isOpen: boolean;
  onSave: () => void;
  onClose: () => void;
}

/** The bookings that a new schedule would not have taken, shown before it is saved. */
export function ImpactSheet({ affected, isOpen, onSave, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const count = affected.length;

  return (
    <Sheet isOpen={isOpen} title={t('partner.impact.title', { count })} onClose={onClose}>
      <Notice
        tone="good"
        icon="shield-checkmark"
        title={t('partner.impact.stay', { count })}
        message={t('partner.impact.stayHint')}
      />
      <Column gap="md">
        {affected.map((booking) => (
          <Column key={booking.id} gap="xxs">
            <Row gap="xs" wrap justify="space-between">
              <Text type="strong">{booking.guest.name}</Text>
              <Badge tone="caution" label={t(`partner.impact.reasons.${booking.reason}`)} />
            </Row>
            <Text type="small" color="inkSoft">
              {dotted(sittingLabel(booking, now), t('common.guests', { count: booking.partySize }))}
            </Text>
          </Column>
        ))}
      </Column>
      <Column gap="sm">
        <Button label={t('partner.impact.save')} onPress={onSave} />
        <Button look="quiet" label={t('unsaved.keep')} onPress={onClose} />
      </Column>
    </Sheet>
  );
}
