import { type SearchQuery, SORTS } from '@aaiye/schemas/search';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/chip';
import { Sheet } from '@/components/ui/sheet';
import { Column } from '@/components/ui/stack';
import { useSearchStore } from '@/store/search';

/** The order that the server uses. Undefined is the best match of the words. */
function sortOf({ sort, q, lat }: SearchQuery): SearchQuery['sort'] {
  if (sort || q) return sort;
  return lat === undefined ? 'rating' : 'distance';
}

export function SortChip({ query }: { query: SearchQuery }): ReactNode {
  const { t } = useTranslation();
  const sort = sortOf(query);
  const [isOpen, setIsOpen] = useState(false);
  const nameOf = (option: SearchQuery['sort']): string => t(`search.sort.${option ?? 'match'}`);

  return (
    <>
      <Chip
        icon="swap-vertical"
        label={nameOf(sort)}
        spokenLabel={t('search.sort.change', { sort: nameOf(sort) })}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={t('search.sort.title')} onClose={() => setIsOpen(false)}>
        <Column role="radiogroup" gap="sm">
          {(query.q ? [undefined, ...SORTS] : SORTS).map((option) => (
            <Chip
              key={nameOf(option)}
              label={nameOf(option)}
              selected={option === sort}
              onPress={() => {
                useSearchStore.setState({ sort: option });
                setIsOpen(false);
              }}
            />
          ))}
        </Column>
      </Sheet>
    </>
  );
}
