import { t } from 'i18next';
import { type ReactNode } from 'react';

import { Chip } from '@/components/ui/chip';
import { Row } from '@/components/ui/stack';

import { type ControlProps, type Filter } from './filter';

const FEATURES = [
  { key: 'openNow', icon: 'time-outline' },
  { key: 'paysInApp', icon: 'phone-portrait-outline' },
  { key: 'buffet', icon: 'restaurant-outline' },
  { key: 'supersaver', icon: 'wallet-outline' },
  { key: 'memberPartner', icon: 'ribbon-outline' },
  { key: 'fiveStarBuffet', icon: 'sparkles-outline' },
] as const;

function FeaturesControl({ value, onChange }: ControlProps): ReactNode {
  return (
    <Row gap="sm" wrap>
      {FEATURES.map(({ key, icon }) => (
        <Chip
          key={key}
          multiple
          icon={icon}
          label={t(`search.filters.feature.${key}`)}
          selected={Boolean(value[key])}
          onPress={() => onChange({ ...value, [key]: value[key] ? undefined : true })}
        />
      ))}
    </Row>
  );
}

export const features: Filter = {
  name: 'features',
  keys: FEATURES.map(({ key }) => key),
  Control: FeaturesControl,
  activeIn: (filters) =>
    FEATURES.filter(({ key }) => filters[key]).map(({ key }) => ({
      label: t(`search.filters.feature.${key}`),
      removal: { [key]: undefined },
    })),
};
