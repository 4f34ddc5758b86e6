import { type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radii, space, useColors } from '@/theme';
import { type Tone, TONES } from '@/theme/tones';

import { Icon, type IconName } from './icon';
import { Row } from './stack';
import { Text } from './text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** Filled with the tone's own colour, to stand out or to sit on a photo. */
  solid?: boolean;
}

export function Badge({ label, tone = 'neutral', icon, solid }: Props): ReactNode {
  const colors = useColors();
  const { ink, wash } = solid ? ({ ink: 'page', wash: TONES[tone].ink } as const) : TONES[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[wash] }]}>
      {icon && <Icon name={icon} size="sm" color={ink} />}
      <Text type="smallStrong" color={ink}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: space.sm + space.xxs,
    paddingVertical: space.xs,
    // A pill on one line, whose ends don't cut into the words on two.
    borderRadius: radii.card,
  },
});
