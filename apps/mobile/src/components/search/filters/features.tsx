import { t } from 'i18next';
import { type ReactNode } from 'react';

import { useFeatures } from '@/api/features';
import { DIETS } from '@/components/menu/diets';
import { Chip } from '@/components/ui/chip';
import { Row } from '@/components/ui/stack';

import { type ControlProps, type Filter } from './filter';

const FEATURES = [
  { key: 'openNow', icon: 'time-outline' },
  ...DIETS,
  { key: 'paysInApp', icon: 'phone-portrait-outline' },
  { key: 'buffet', icon: 'restaurant-outline' },
  { key: 'supersaver', icon: 'wallet-outline' },
  { key: 'memberPartner', icon: 'ribbon-outline' },
  { key: 'fiveStarBuffet', icon: 'sparkles-outline' },
] as const;

type Feature = (typeof FEATURES)[number]['key'];

const NEED_PAYMENTS: Feature[] = ['paysInApp', 'supersaver'];

/** While payments are off, so are the filters that promise them. */
export function useIsOffered(): (feature: Feature) => boolean {
  const { payments } = useFeatures();
  return (feature) => payments || !NEED_PAYMENTS.includes(feature);
}

function FeaturesControl({ value, onChange }: ControlProps): ReactNode {
  const isOffered = useIsOffered();
  return (
    <Row gap="sm" wrap>
      {FEATURES.filter(({ key }) => isOffered(key)).map(({ key, icon }) => (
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
