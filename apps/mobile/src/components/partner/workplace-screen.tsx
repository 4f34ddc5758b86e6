import { type PartnerRestaurant } from '@aaiye/schemas/partner';
import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useWorkplaces } from '@/api/partner';
import { SignedInOnly } from '@/components/account/signed-in-only';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryScreen } from '@/components/ui/query-screen';
import { Body, Header, Screen } from '@/components/ui/screen';
import { RowsSkeleton } from '@/components/ui/skeleton';

interface Props {
  /** Left out, it is the first of the person's restaurants. */
  restaurantId: string | undefined;
  children: (restaurant: PartnerRestaurant, workplaces: PartnerRestaurant[]) => ReactNode;
}

function NoAccess({ worksElsewhere }: { worksElsewhere?: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Header title={t('partner.title')} />
      <Body>
        <EmptyState
          icon="storefront-outline"
          title={t(worksElsewhere ? 'partner.notYours' : 'partner.notStaff')}
          message={t('partner.notStaffHint')}
          action={
            worksElsewhere
              ? {
                  label: t('partner.openMine'),
                  onPress: () => router.setParams({ restaurantId: undefined }),
                }
              : { label: t('common.goHome'), onPress: () => router.dismissTo('/') }
          }
        />
      </Body>
    </>
  );
}

function Workplace({ restaurantId, children }: Props): ReactNode {
  const { t } = useTranslation();
  const query = useWorkplaces();
  // The list that was saved on the phone may be older than the person's job.
  const mayBeNewThere = query.isFetching && !query.isFetchedAfterMount;
  if (query.error?.status === 403) {
    return (
      <Screen>
        <NoAccess />
      </Screen>
    );
  }
  return (
    <QueryScreen query={query} title={t('partner.title')}>
      {(workplaces) => {
        const restaurant = workplaces.find(({ id }) => !restaurantId || id === restaurantId);
        if (restaurant) return children(restaurant, workplaces);
        if (!mayBeNewThere) return <NoAccess worksElsewhere={workplaces.length > 0} />;
        return (
          <>
            <Header title={t('partner.title')} />
            <Body>
              <RowsSkeleton />
            </Body>
          </>
        );
      }}
    </QueryScreen>
  );
}

/** A screen about one restaurant, for its staff alone. */
export function WorkplaceScreen(props: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <SignedInOnly isScreen icon="storefront-outline" message={t('partner.guestHint')}>
      <Workplace {...props} />
    </SignedInOnly>
  );
}
