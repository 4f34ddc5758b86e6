import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { dotted } from '@/lib/text';
import { useIsOffline } from '@/store/network';
import { type ColorName, radii, sizes, space, useColors } from '@/theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { useIsCramped } from './text-growth';
import { Touchable } from './touchable';

const LOOKS = {
  primary: { ground: 'action', ink: 'onAction' },
  tinted: { ground: 'actionWash', ink: 'action' },
  quiet: { ground: 'well', ink: 'ink' },
  danger: { ground: 'badWash', ink: 'bad' },
  night: { ground: 'nightRaised', ink: 'onNight' },
  gold: { ground: 'goldOnNight', ink: 'night' },
  link: { ink: 'action' },
} satisfies Record<string, Look>;

interface Look {
  ground?: ColorName;
  ink: ColorName;
}

export interface ButtonProps {
  label: string;
  onPress: () => void;
  look?: keyof typeof LOOKS;
  icon?: IconName;
  compact?: boolean;
  /** Takes the room left in a row. */
  grow?: boolean;
  /** For a link whose words, and not its padding, should line up with the margin. */
  flush?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** Disabled, and labelled so, while the phone is offline. */
  needsNetwork?: boolean;
  /** What a screen reader says, where the label alone would be ambiguous. */
  spokenLabel?: string;
}

export function Button(props: ButtonProps): ReactNode {
  const { t } = useTranslation();
  const isCutOff = useIsOffline() && props.needsNetwork;
  const offline: Partial<ButtonProps> = {
    label: dotted(props.label, t('common.offline')),
    spokenLabel: dotted(props.spokenLabel ?? props.label, t('common.offline')),
    disabled: true,
  };
  const { label, onPress, icon, compact, grow, busy, disabled, spokenLabel } = isCutOff
    ? { ...props, ...offline }
    : props;
  const colors = useColors();
  const isCramped = useIsCramped();
  const look: Look = LOOKS[props.look ?? 'primary'];
  const { ground, ink }: Look = disabled ? { ground: look.ground && 'well', ink: 'inkSoft' } : look;

  return (
    <Touchable
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[
        styles.pill,
        compact && styles.compact,
        grow && styles.grow,
        props.flush && styles.flush,
        ground && { backgroundColor: colors[ground] },
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[ink]} />}
      {icon && !busy && !isCramped && <Icon name={icon} color={ink} />}
      <Text type={compact ? 'strong' : 'rounded'} color={ink} centered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    minHeight: sizes.control,
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
    borderRadius: radii.sheet,
  },
  compact: { minHeight: sizes.target, paddingHorizontal: space.lg },
  flush: { minWidth: sizes.target, paddingHorizontal: 0 },
  // The row sets its width, so wide padding would only wrap the label on a small phone.
  grow: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.md },
});
