import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '@/lib/use-announcement';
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
  const [steppedTo, setSteppedTo] = useState<number>();
  useAnnouncement(steppedTo?.toString());
  const stepTo = (next: number): void => {
    setSteppedTo(next);
    onChange(next);
  };

  return (
    <Row gap="xs" role="group" aria-label={label}>
      <IconButton
        icon="remove"
        label={t('common.fewer', { label })}
        disabled={value <= min}
        onPress={() => stepTo(value - 1)}
      />
      <Text type="heading" centered aria-live="polite" style={{ minWidth: space.xxl }}>
        {value}
      </Text>
      <IconButton
        icon="add"
        label={t('common.more', { label })}
        disabled={value >= max}
        onPress={() => stepTo(value + 1)}
      />
    </Row>
  );
}
