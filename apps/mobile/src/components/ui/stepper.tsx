import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { space } from '@/theme';

import { IconButton } from './icon-button';
import { Row } from './stack';
import { Text } from './text';

interface Props {
  /** What is counted, for a screen reader. */
  label: string;
  value: number;
  min?: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({ label, value, min = 1, max, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="xs" role="group" aria-label={label}>
      <IconButton
        icon="remove"
        label={t('common.fewer', { label })}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text type="heading" centered aria-live="polite" style={{ minWidth: space.xxl }}>
        {value}
      </Text>
      <IconButton
        icon="add"
        label={t('common.more', { label })}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}
