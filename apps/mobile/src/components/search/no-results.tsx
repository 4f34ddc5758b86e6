import { type SearchQuery } from '@aaiye/schemas/search';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NoRestaurants } from '@/components/city/no-restaurants';
import { EmptyState } from '@/components/ui/empty-state';
import { useCity } from '@/store/city';
import { searchFor, setFilters, setTable } from '@/store/search';

import { activeIn } from './filters';

export function NoResults({ query }: { query: SearchQuery }): ReactNode {
  const { t } = useTranslation();
  const city = useCity();
  const isFiltered = activeIn(query).length > 0;
  // The typed words go only when they are all that is left to blame.
  function widen(): void {
    if (isFiltered) setFilters({});
    else if (query.date) setTable(undefined);
    else searchFor('');
  }
  const action = { label: t('search.clearFilters'), look: 'tinted', onPress: widen } as const;

  if (query.date)
    return (
      <EmptyState
        icon="calendar-outline"
        title={t('search.table.empty')}
        message={t('search.table.emptyHint')}
        action={action}
      />
    );
  if (!isFiltered && !query.q) return <NoRestaurants />;

  return (
    <EmptyState
      icon="search-outline"
      title={query.q ? t('search.emptyFor', { q: query.q }) : t('search.empty')}
      message={
        isFiltered ? t('search.emptyFiltersHint') : t('search.emptyWordsHint', { city: city.name })
      }
      action={action}
    />
  );
}
