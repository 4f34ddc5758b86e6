import { nearestTo } from '@aaiye/rules/geo';
import { type City } from '@aaiye/schemas/city';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdateMe } from '@/api/account';
import { useCities } from '@/api/cities';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { QueryView } from '@/components/ui/query-view';
import { ListSkeleton } from '@/components/ui/skeleton';
import { Column } from '@/components/ui/stack';
import { TextField } from '@/components/ui/text-field';
import { useCityStore } from '@/store/city';
import { useAskForPosition } from '@/store/position';
import { useIsSignedIn } from '@/store/session';
import { sizes } from '@/theme';

/** A longer list gets a field to narrow it. */
const SHORT_LIST = 10;

function CityList({
  cities,
  onChoose,
}: {
  cities: City[];
  onChoose: (city: City) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { city: current } = useCityStore();
  const [typed, setTyped] = useState('');
  const location = useAskForPosition((position) => {
    const nearest = nearestTo(position, cities);
    if (nearest) onChoose(nearest);
  });
  const name = typed.trim();
  const matches = cities.filter((city) => city.name.toLowerCase().includes(name.toLowerCase()));

  return (
    <Column gap="md">
      <Button
        icon="navigate"
        label={t('city.useLocation')}
        busy={location.isAsking}
        onPress={location.ask}
      />
      {location.hasFailed && (
        <Notice tone="caution" title={t('city.noLocation')} message={t('city.noLocationHint')} />
      )}
      {cities.length > SHORT_LIST && (
        <TextField
          label={t('city.find')}
          value={typed}
          onChangeText={setTyped}
          autoCorrect={false}
        />
      )}
      {matches.length === 0 && (
        <Notice title={t('city.noMatch', { name })} message={t('city.noMatchHint')} />
      )}
      <Column>
        {matches.map((city) => (
          <ListRow
            key={city.id}
            icon="location-outline"
            title={city.name}
            aside={
              city.id === current?.id ? <Icon name="checkmark-circle" color="good" /> : undefined
            }
            onPress={() => onChoose(city)}
          />
        ))}
      </Column>
    </Column>
  );
}

export function CityPicker({ onChosen }: { onChosen?: () => void }): ReactNode {
  const { t } = useTranslation();
  const query = useCities();
  const isSignedIn = useIsSignedIn();
  const updateMe = useUpdateMe();

  const choose = (city: City): void => {
    useCityStore.setState({ city });
    if (isSignedIn) updateMe.mutate({ cityId: city.id });
    onChosen?.();
  };

  return (
    <QueryView query={query} skeleton={<ListSkeleton rows={6} lead={sizes.control} />}>
      {(cities) =>
        cities.length > 0 ? (
          <CityList cities={cities} onChoose={choose} />
        ) : (
          <EmptyState
            icon="map-outline"
            title={t('city.none')}
            message={t('city.noneHint')}
            action={{
              label: t('common.retry'),
              look: 'tinted',
              busy: query.isFetching,
              onPress: () => query.refetch(),
            }}
          />
        )
      }
    </QueryView>
  );
}
