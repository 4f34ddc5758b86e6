import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRestaurants } from '@/api/search';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { Column, Row } from '@/components/ui/stack';
import { LimitedText } from '@/components/ui/text-growth';
import { useServices } from '@/services';
import { useSearchQuery, useSearchStore } from '@/store/search';
import { space } from '@/theme';

import { CentreNote } from './centre-note';
import { FilterBar } from './filter-bar';
import { ResultList } from './result-list';
import { ResultMap } from './result-map';
import { SearchField } from './search-field';
import { Refusal } from './table/refusal';
import { TableControl } from './table/table-control';
import { useTakeTable } from './table/use-take-table';

export function SearchPage(): ReactNode {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const { MapView } = useServices();
  const isOnMap = useSearchStore((search) => search.isOnMap);
  const query = useSearchQuery();
  const results = useRestaurants(query);
  const first = results.data?.pages[0]?.items[0];
  const { take, isTaking, refusal } = useTakeTable(query);
  // Until the new results come, the times on screen are for the last search's day and party.
  const onTake = results.isPlaceholderData ? undefined : take;

  return (
    <>
      <LimitedText>
        <Column gap="sm" pad="lg" style={{ paddingTop: top + space.md, paddingBottom: space.sm }}>
          <Row gap="sm">
            <SearchField isBusy={results.isPlaceholderData} />
            {MapView && (
              <IconButton
                icon={isOnMap ? 'list' : 'map-outline'}
                label={t(isOnMap ? 'search.showList' : 'search.showMap')}
                onPress={() => useSearchStore.setState({ isOnMap: !isOnMap })}
              />
            )}
          </Row>
          <TableControl />
          <FilterBar query={query} />
        </Column>
      </LimitedText>
      {/* With nothing to pin, the list tells why: loading, failed or empty. */}
      {isOnMap && MapView && first ? (
        <LimitedText>
          <Column style={styles.note}>
            <CentreNote />
          </Column>
          <ResultMap key={first.id} MapView={MapView} results={results} onTake={onTake} />
        </LimitedText>
      ) : (
        <ResultList query={query} results={results} onTake={onTake} />
      )}
      {(refusal || isTaking) && (
        <LimitedText>
          <Column pad="md">
            {refusal ? (
              <Refusal error={refusal} />
            ) : (
              <Notice icon="hourglass-outline" title={t('booking.quick.taking')} />
            )}
          </Column>
        </LimitedText>
      )}
    </>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: space.lg } });
