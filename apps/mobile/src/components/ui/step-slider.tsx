import Slider from '@react-native-community/slider';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '@/lib/use-announcement';
import { sizes, useColors } from '@/theme';

import { IconButton } from './icon-button';
import { Column, Row } from './stack';
import { Text } from './text';

interface Props {
  label: string;
  /** The values that it stops at, lowest first. */
  stops: number[];
  value: number;
  /** The value in words. */
  reading: string;
  onChange: (value: number) => void;
}

/** A slider between two buttons, which work it for a keyboard, a screen reader or a shaky hand. */
export function StepSlider({ label, stops, value, reading, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const [hasMoved, setHasMoved] = useState(false);
  useAnnouncement(hasMoved ? reading : undefined);

  const lower = stops.filter((stop) => stop < value);
  const higher = stops.filter((stop) => stop > value);
  const moveTo = (stop: number | undefined): void => {
    setHasMoved(true);
    onChange(stop ?? value);
  };

  return (
    <Column role="group" aria-label={label} gap="xs">
      <Row accessible gap="md" justify="space-between">
        <Text color="inkSoft">{label}</Text>
        <Text type="strong" aria-live="polite">
          {reading}
        </Text>
      </Row>
      <Row gap="sm">
        <IconButton
          icon="remove"
          label={t('common.decrease', { label })}
          disabled={lower.length === 0}
          onPress={() => moveTo(lower.at(-1))}
        />
        <Column grow aria-hidden>
          <Slider
            // It takes a value of 0 for none at all, so the stops are counted from 1.
            minimumValue={1}
            maximumValue={stops.length}
            step={1}
            value={lower.length + 1}
            onValueChange={(place) => moveTo(stops[place - 1])}
            tapToSeek
            minimumTrackTintColor={colors.action}
            maximumTrackTintColor={colors.outline}
            thumbTintColor={colors.action}
            style={{ height: sizes.target }}
          />
        </Column>
        <IconButton
          icon="add"
          label={t('common.increase', { label })}
          disabled={higher.length === 0}
          onPress={() => moveTo(higher[0])}
        />
      </Row>
    </Column>
  );
}
