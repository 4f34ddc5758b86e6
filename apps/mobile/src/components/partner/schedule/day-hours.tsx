import { formatWeekday } from '@aaiye/rules/format';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Divider } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useIsCramped } from '@/components/ui/text-growth';
import { Touchable } from '@/components/ui/touchable';
import { hoursLabel } from '@/lib/dates';
import { sizes, space } from '@/theme';

import { finishedSpans, type TypedSpan } from './draft';
import { SpanFields } from './span-fields';

const MAX_SPANS_A_DAY = 6;

interface Props {
  weekday: number;
  spans: TypedSpan[];
  isExpanded: boolean;
  showsErrors: boolean;
  onToggle: () => void;
  onChange: (spans: TypedSpan[]) => void;
  onCopyToAll: () => void;
}

/** A weekday's hours, which open out into their fields. */
export function DayHours(props: Props): ReactNode {
  const { weekday, spans, isExpanded, showsErrors, onToggle, onChange, onCopyToAll } = props;
  const { t } = useTranslation();
  const isCramped = useIsCramped();
  const finished = finishedSpans(spans, weekday);
  const isFinished = finished.length === spans.length;

  return (
    <Column>
      <Touchable aria-expanded={isExpanded} onPress={onToggle} style={styles.summary}>
        <Row grow wrap justify="space-between">
          <Text type="strong" style={isCramped && styles.ownLine}>
            {formatWeekday(weekday)}
          </Text>
          <Text
            type={isCramped ? 'small' : 'body'}
            color={!isFinished && showsErrors ? 'bad' : 'inkSoft'}
            style={!isCramped && styles.hours}
          >
            {isFinished ? hoursLabel(finished, weekday) : t('partner.hours.unfinished')}
          </Text>
        </Row>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="outline" />
      </Touchable>
      {isExpanded && (
        <Column gap="md" role="group" aria-label={formatWeekday(weekday)} style={styles.fields}>
          {spans.map((span, index) => (
            <SpanFields
              key={index}
              span={span}
              nextDayName={formatWeekday(weekday + 1)}
              showsErrors={showsErrors}
              onChange={(changed) =>
                onChange(spans.map((each) => (each === span ? changed : each)))
              }
              onRemove={() => onChange(spans.filter((each) => each !== span))}
            />
          ))}
          <Row gap="sm" wrap>
            <Button
              compact
              grow
              look="tinted"
              icon="add"
              label={t('partner.hours.add')}
              disabled={spans.length >= MAX_SPANS_A_DAY}
              onPress={() => onChange([...spans, { open: '', close: '' }])}
            />
            {spans.length > 0 && (
              <>
                <Button
                  compact
                  grow
                  look="quiet"
                  label={t('partner.hours.close')}
                  onPress={() => onChange([])}
                />
                <Button
                  compact
                  grow
                  look="quiet"
                  icon="copy-outline"
                  label={t('partner.hours.copy')}
                  disabled={!isFinished}
                  onPress={onCopyToAll}
                />
              </>
            )}
          </Row>
        </Column>
      )}
      <Divider />
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: sizes.control,
    paddingVertical: space.md,
  },
  ownLine: { width: '100%' },
  hours: { textAlign: 'right' },
  fields: { paddingBottom: space.lg },
});
