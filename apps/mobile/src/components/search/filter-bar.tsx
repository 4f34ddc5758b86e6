import { type SearchQuery } from '@aaiye/schemas/search';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { Rail } from '@/components/ui/rail';
import { dotted } from '@/lib/text';
import { setFilters, useSearchStore } from '@/store/search';

import { FilterSheet } from './filter-sheet';
import { activeIn } from './filters';
import { useIsOffered } from './filters/features';
import { SortChip } from './sort-chip';

const SHORTCUTS = ['openNow', 'paysInApp', 'buffet'] as const;

/** The way to the sheet, the sort, shortcuts to the commonest filters, and those in use. */
export function FilterBar({ query }: { query: SearchQuery }): ReactNode {
  const { t } = useTranslation();
  const filters = useSearchStore((search) => search.filters);
  const isOffered = useIsOffered();
  const active = activeIn(filters);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Rail>
        <Chip
          icon="options"
          label={dotted(t('search.filters.title'), active.length > 0 && String(active.length))}
          onPress={() => {
            Keyboard.dismiss();
            setIsSheetOpen(true);
          }}
        />
        <SortChip query={query} />
        {SHORTCUTS.filter((feature) => isOffered(feature) && !filters[feature]).map((feature) => (
          <Chip
            key={feature}
            label={t(`search.filters.feature.${feature}`)}
            onPress={() => setFilters({ ...filters, [feature]: true })}
          />
        ))}
      </Rail>
      {active.length > 0 && (
        <Rail>
          {active.map(({ label, removal }) => (
            <Chip
              key={label + Object.keys(removal)}
              look="tinted"
              icon="close"
              label={label}
              spokenLabel={t('search.filters.remove', { label })}
              onPress={() => setFilters({ ...filters, ...removal })}
            />
          ))}
        </Rail>
      )}
      {isSheetOpen && (
        <FilterSheet
          filters={filters}
          onApply={setFilters}
          onClosed={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
