import { type SearchFilters, searchFilters } from '@aaiye/schemas/search';
import { t } from 'i18next';
import { type ReactNode, useState } from 'react';

import { useCuisines } from '@/api/search';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { QueryView } from '@/components/ui/query-view';
import { RowsSkeleton } from '@/components/ui/skeleton';
import { Row } from '@/components/ui/stack';
import { useCity } from '@/store/city';
import { sizes } from '@/theme';

import { type ControlProps, type Filter } from './filter';

const COMMONEST = 8;

function chosenIn({ cuisine }: SearchFilters): string[] {
  return cuisine ? cuisine.split(',') : [];
}

function toggled(filters: SearchFilters, name: string): SearchFilters {
  const chosen = chosenIn(filters);
  const next = chosen.includes(name) ? chosen.filter((other) => other !== name) : [...chosen, name];
  return { cuisine: next.join(',') || undefined };
}

function CuisineChips({ all, value, onChange }: ControlProps & { all: string[] }): ReactNode {
  const chosen = chosenIn(value);
  const [offered, setOffered] = useState([...new Set([...all.slice(0, COMMONEST), ...chosen])]);
  const others = all.filter((name) => !offered.includes(name)).sort();

  return (
    <Row gap="sm" wrap>
      {offered.map((name) => (
        <Chip
          key={name}
          multiple
          label={name}
          selected={chosen.includes(name)}
          // The server takes only so many at once.
          disabled={!searchFilters.safeParse(toggled(value, name)).success}
          onPress={() => onChange(toggled(value, name))}
        />
      ))}
      {others.length > 0 && (
        <Button
          compact
          look="link"
          label={t('search.filters.allCuisines', { total: all.length })}
          onPress={() => setOffered([...offered, ...others])}
        />
      )}
    </Row>
  );
}

function CuisineControl(props: ControlProps): ReactNode {
  const cuisines = useCuisines(useCity().id);
  return (
    <QueryView query={cuisines} skeleton={<RowsSkeleton rows={3} height={sizes.target} />}>
      {({ items }) => <CuisineChips all={items.map(({ name }) => name)} {...props} />}
    </QueryView>
  );
}

export const cuisine: Filter = {
  name: 'cuisine',
  keys: ['cuisine'],
  Control: CuisineControl,
  activeIn: (filters) =>
    chosenIn(filters).map((name) => ({ label: name, removal: toggled(filters, name) })),
};
