import { formatDay } from '@aaiye/rules/format';
import { type Day } from '@aaiye/rules/time';
import { type PartnerDay } from '@aaiye/schemas/partner';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/chip';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useTextScale } from '@/components/ui/text-growth';
import { nameOfDay } from '@/lib/dates';
import { dotted } from '@/lib/text';
import { useNow } from '@/store/clock';
import { sizes } from '@/theme';

interface Props {
  date: Day;
  days: PartnerDay[] | undefined;
  onShowPending: (date: Day) => void;
}

/** The day's totals, and a way to the next booking to confirm, on this day or any other. */
export function DayTotals({ date, days, onShowPending }: Props): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const isEnlarged = useTextScale() > 1;
  const day = days?.find((each) => each.date === date);
  const waiting = day?.pending ? day : days?.find(({ pending }) => pending > 0);
  const bookings = t('partner.day.bookings', { count: day?.bookings ?? 0 });
  const guests = t('common.guests', { count: day?.covers ?? 0 });

  return (
    <Row gap="sm" style={{ minHeight: sizes.control }}>
      <Column grow>
        <Text type="small" color="inkSoft">
          {isEnlarged && days ? bookings : formatDay(date, 'EEEE, d MMMM')}
        </Text>
        {days && <Text type="strong">{dotted(!isEnlarged && bookings, guests)}</Text>}
      </Column>
      {waiting && (
        <Chip
          look="tinted"
          label={t('partner.day.toConfirm', { count: waiting.pending })}
          detail={nameOfDay(waiting.date, now)}
          onPress={() => onShowPending(waiting.date)}
        />
      )}
    </Row>
  );
}
