import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { space } from '@/theme';

import { type TypedSpan, typedSpan } from './draft';
import { TimeField } from './time-field';

/** Room for "11:30 pm". Where large text leaves less, the fields stack. */
const FIELD_WIDTH = 100;

interface Props {
  span: TypedSpan;
  nextDayName: string;
  showsErrors: boolean;
  onChange: (span: TypedSpan) => void;
  onRemove: () => void;
}

export function SpanFields({
  span,
  nextDayName,
  showsErrors,
  onChange,
  onRemove,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { data: times } = typedSpan.safeParse(span);
  const isAllDay = times && times.open === times.close;
  const isOvernight = times && times.close < times.open && times.close !== '00:00';
  const field = { minWidth: FIELD_WIDTH * useWindowDimensions().fontScale };

  return (
    <Column gap="sm">
      <Row gap="sm" align="flex-start" wrap>
        <Column grow style={field}>
          <TimeField
            label={t('partner.hours.opens')}
            placeholder={t('partner.hours.opensExample')}
            value={span.open}
            showsError={showsErrors}
            onChange={(open) => onChange({ ...span, open })}
          />
        </Column>
        <Column grow style={field}>
          <TimeField
            label={t('partner.hours.closes')}
            placeholder={t('partner.hours.closesExample')}
            value={span.close}
            showsError={showsErrors}
            onChange={(close) => onChange({ ...span, close })}
          />
        </Column>
        <Column style={{ paddingTop: space.xxl - space.xxs }}>
          <IconButton icon="trash-outline" label={t('partner.hours.remove')} onPress={onRemove} />
        </Column>
      </Row>
      {(isAllDay || isOvernight) && (
        <Text type="small" color="inkSoft">
          {isAllDay ? t('restaurant.allDay') : t('partner.hours.nextDay', { day: nextDayName })}
        </Text>
      )}
    </Column>
  );
}
