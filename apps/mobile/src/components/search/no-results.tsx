import { type SearchQuery } from '@aaiye/schemas/search';
import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { useCity } from '@/store/city';
import { searchFor, setFilters } from '@/store/search';

import { activeIn } from './filters';

export function NoResults({ query }: { query: SearchQuery }): ReactNode {
  const { t } = useTranslation();
  const city = useCity();
  const isFiltered = activeIn(query).length > 0;
  if (!isFiltered && !query.q)
    return (
      <EmptyState
        icon="restaurant-outline"
        title={t('home.empty')}
        action={{ label: t('home.otherCity'), onPress: () => router.push('/city') }}
      />
    );

  return (
    <EmptyState
      icon="search-outline"
      title={query.q ? t('search.emptyFor', { q: query.q }) : t('search.empty')}
      message={
        isFiltered ? t('search.emptyFiltersHint') : t('search.emptyWordsHint', { city: city.name })
      }
      action={{
        label: t('search.clearFilters'),
        look: 'tinted',
        // The typed words go only when they are all that is left to blame.
        onPress: () => (isFiltered ? setFilters({}) : searchFor('')),
      }}
    />
  );
}
