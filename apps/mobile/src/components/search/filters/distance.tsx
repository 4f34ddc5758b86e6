import { t } from 'i18next';
import { type ReactNode } from 'react';

import { Chip } from '@/components/ui/chip';
import { Row } from '@/components/ui/stack';

import { CentreNote } from '../centre-note';
import { type ControlProps, type Filter } from './filter';

const DISTANCES_KM = [1, 3, 5, 10];

function DistanceControl({ value, onChange }: ControlProps): ReactNode {
  return (
    <>
      <Row role="radiogroup" aria-label={t('search.filters.distance')} gap="xs" wrap>
        {[undefined, ...DISTANCES_KM].map((km) => (
          <Chip
            key={km ?? 'any'}
            label={km ? t('search.filters.km', { km }) : t('search.filters.any')}
            selected={km === value.distanceKm}
            onPress={() => onChange({ distanceKm: km })}
          />
        ))}
      </Row>
      <CentreNote />
    </>
  );
}

export const distance: Filter = {
  name: 'distance',
  keys: ['distanceKm'],
  Control: DistanceControl,
  activeIn: ({ distanceKm: km }) =>
    km ? [{ label: t('search.filters.within', { km }), removal: { distanceKm: undefined } }] : [],
};
