import { type ReactNode, use } from 'react';

import { type ColorName, radii, sizes, space, themedStyles } from '@/theme';

import { IsInCell } from './grid';
import { Icon, type IconName } from './icon';
import { Column } from './stack';
import { Text } from './text';
import { Touchable } from './touchable';

const INKS = {
  plain: 'ink',
  faint: 'inkSoft',
  tinted: 'action',
  night: 'onNight',
  selected: 'onAction',
  disabled: 'inkSoft',
} satisfies Record<string, ColorName>;

interface Props {
  label: string;
  /** A second, smaller line. */
  detail?: string;
  icon?: IconName;
  onPress: () => void;
  look?: 'plain' | 'faint' | 'tinted' | 'night';
  /** Given for a chip that is a choice. It is then one of a group, unless it is `multiple`. */
  selected?: boolean;
  multiple?: boolean;
  disabled?: boolean;
  spokenLabel?: string;
}

export function Chip(props: Props): ReactNode {
  const { label, detail, icon, onPress, selected, multiple, disabled, spokenLabel } = props;
  const styles = useStyles();
  const isInCell = use(IsInCell);
  const look = (disabled && 'disabled') || (selected && 'selected') || (props.look ?? 'plain');
  const choiceRole = multiple ? 'checkbox' : 'radio';

  return (
    <Touchable
      role={selected === undefined ? 'button' : choiceRole}
      aria-checked={selected}
      aria-label={spokenLabel ?? (detail ? `${label}, ${detail}` : label)}
      disabled={disabled}
      onPress={onPress}
      style={[styles.chip, isInCell && styles.inCell, styles[look]]}
    >
      {icon && <Icon name={icon} size="sm" color={INKS[look]} />}
      <Column align="center" style={styles.words}>
        <Text type="strong" color={INKS[look]} centered>
          {label}
        </Text>
        {detail && (
          <Text type="tab" color={INKS[look]}>
            {detail}
          </Text>
        )}
      </Column>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: sizes.target,
    minWidth: sizes.target,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  inCell: { paddingHorizontal: 0 },
  words: { flexShrink: 1 },
  plain: { backgroundColor: colors.panel, borderColor: colors.line },
  faint: { borderColor: colors.outline, borderStyle: 'dashed' },
  tinted: { backgroundColor: colors.actionWash, borderColor: colors.action },
  night: { backgroundColor: colors.nightRaised },
  selected: { backgroundColor: colors.action },
  disabled: { backgroundColor: colors.well },
}));
