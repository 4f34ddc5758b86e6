import { t } from 'i18next';
import { type ReactNode } from 'react';

import { StepSlider } from '@/components/ui/step-slider';

import { type ControlProps, type Filter } from './filter';

const STOPS = [0, 2, 2.5, 3, 3.5, 4, 4.5];

const rated = (rating: number): string => t('search.filters.rated', { rating: rating.toFixed(1) });

function RatingControl({ value: { minRating }, onChange }: ControlProps): ReactNode {
  return (
    <StepSlider
      label={t('search.filters.minRating')}
      stops={STOPS}
      value={minRating ?? 0}
      reading={minRating ? rated(minRating) : t('search.filters.any')}
      onChange={(stop) => onChange({ minRating: stop || undefined })}
    />
  );
}

export const rating: Filter = {
  name: 'rating',
  keys: ['minRating'],
  Control: RatingControl,
  activeIn: ({ minRating }) =>
    minRating ? [{ label: rated(minRating), removal: { minRating: undefined } }] : [],
};
