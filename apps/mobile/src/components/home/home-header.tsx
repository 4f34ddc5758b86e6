import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePartnerPath } from '@/api/account';
import { useFeatures } from '@/api/features';
import { BrandMark } from '@/components/ui/brand-mark';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { NightHeader } from '@/components/ui/night-header';
import { Rail } from '@/components/ui/rail';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useIsCramped } from '@/components/ui/text-growth';
import { Touchable } from '@/components/ui/touchable';
import { useCity } from '@/store/city';
import { startSearch } from '@/store/search';
import { radii, sizes, space, themedStyles } from '@/theme';

export function HomeHeader({ cuisines }: { cuisines: string[] }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { payments } = useFeatures();
  const city = useCity();
  const partnerPath = usePartnerPath();
  const isCramped = useIsCramped();
  return (
    <NightHeader>
      <Row gap="md">
        <BrandMark size={sizes.target} />
        <Touchable
          aria-label={t('home.changeCity', { city: city.name })}
          onPress={() => router.push('/city')}
          style={styles.city}
        >
          <Text type="small" color="onNightSoft">
            {t('home.diningIn')}
          </Text>
          <Row gap="xs">
            <Text type="heading" color="onNight" numberOfLines={1}>
              {city.name}
            </Text>
            <Icon name="chevron-down" size="sm" color="onNightSoft" />
          </Row>
        </Touchable>
        {partnerPath && (
          <Button
            compact
            look="night"
            icon="storefront-outline"
            label={t('home.partner')}
            onPress={() => router.push(partnerPath)}
          />
        )}
      </Row>
      <Row gap="sm">
        <Touchable onPress={() => startSearch({ focus: true })} style={styles.search}>
          <Icon name="search" color="onNightSoft" />
          <Text color="onNightSoft" numberOfLines={1}>
            {t('home.search')}
          </Text>
        </Touchable>
        {payments && (
          <Button
            compact
            icon={isCramped ? undefined : 'receipt-outline'}
            label={t('bill.title')}
            onPress={() => router.push('/pay')}
          />
        )}
      </Row>
      {cuisines.length > 0 && (
        <Rail role="group" aria-label={t('home.trending')}>
          {cuisines.map((cuisine, index) => (
            <Chip
              key={cuisine}
              look="night"
              icon={index === 0 ? 'trending-up' : undefined}
              label={cuisine}
              onPress={() => startSearch({ filters: { cuisine } })}
            />
          ))}
        </Rail>
      )}
    </NightHeader>
  );
}

const useStyles = themedStyles((colors) => ({
  city: { flex: 1, minHeight: sizes.target, justifyContent: 'center' },
  search: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: sizes.target,
    paddingHorizontal: space.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.nightRaised,
  },
}));
