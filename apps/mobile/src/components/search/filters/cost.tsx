import { formatRupees } from '@aaiye/rules/format';
import { t } from 'i18next';
import { type ReactNode } from 'react';

import { StepSlider } from '@/components/ui/step-slider';

import { type ControlProps, type Filter } from './filter';

// Closer together at the low end, where most restaurants are.
const RUPEES = [200, 300, 500, 750, 1000, 1500, 2000, 3000, 5000];

function CostControl({ value: { minCost, maxCost }, onChange }: ControlProps): ReactNode {
  const low = minCost ?? 0;
  const high = maxCost ?? Infinity;
  const setRange = (from: number, to: number): void =>
    onChange({ minCost: from || undefined, maxCost: to === Infinity ? undefined : to });

  // Each end pushes the other along, so that the range can't turn inside out.
  return (
    <>
      <StepSlider
        label={t('search.filters.minCost')}
        stops={[0, ...RUPEES]}
        value={low}
        reading={minCost ? formatRupees(minCost) : t('search.filters.any')}
        onChange={(from) => setRange(from, Math.max(from, high))}
      />
      <StepSlider
        label={t('search.filters.maxCost')}
        stops={[...RUPEES, Infinity]}
        value={high}
        reading={maxCost ? formatRupees(maxCost) : t('search.filters.any')}
        onChange={(to) => setRange(Math.min(low, to), to)}
      />
    </>
  );
}

function rangeInWords(minCost: number, maxCost: number): string {
  const [min, max] = [formatRupees(minCost), formatRupees(maxCost)];
  if (!minCost) return t('search.filters.costUpTo', { max });
  if (!maxCost) return t('search.filters.costFrom', { min });
  if (min === max) return t('restaurant.forTwo', { price: min });
  return t('search.filters.costBetween', { min, max });
}

export const cost: Filter = {
  name: 'cost',
  keys: ['minCost', 'maxCost'],
  Control: CostControl,
  activeIn({ minCost = 0, maxCost = 0 }) {
    const removal = { minCost: undefined, maxCost: undefined };
    return minCost || maxCost ? [{ label: rangeInWords(minCost, maxCost), removal }] : [];
  },
};
