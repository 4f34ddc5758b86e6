import { formatCount } from '@aaiye/rules/format';
import { type Tier } from '@aaiye/schemas/event';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Beside } from '@/components/ui/beside';
import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { radii, space, themedStyles } from '@/theme';

import { priceLabel } from './event-words';

const FEW_SEATS = 10;

interface Props {
  tiers: Tier[];
  value: string;
  onChange: (name: string) => void;
}

export function TierPicker({ tiers, value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column gap="sm" role="radiogroup" aria-label={t('event.tickets')}>
      {tiers.map(({ name, price, seatsLeft }) => {
        const isChosen = name === value;
        const ink = seatsLeft > 0 ? 'ink' : 'inkSoft';
        return (
          <Touchable
            key={name}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(name)}
            style={[styles.tier, isChosen && styles.chosen]}
          >
            <Icon
              name={isChosen ? 'radio-button-on' : 'radio-button-off'}
              size="lg"
              color={isChosen ? 'action' : 'outline'}
            />
            <Beside
              grow
              aside={
                <Text type="rounded" color={ink}>
                  {priceLabel(price)}
                </Text>
              }
            >
              <Text type="strong" color={ink}>
                {name}
              </Text>
              <Text type="small" color={seatsLeft > FEW_SEATS ? 'inkSoft' : 'caution'}>
                {t('event.seatsLeft', { count: seatsLeft, number: formatCount(seatsLeft) })}
              </Text>
            </Beside>
          </Touchable>
        );
      })}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  tier: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.panel,
  },
  chosen: { borderColor: colors.action, backgroundColor: colors.actionWash },
}));
