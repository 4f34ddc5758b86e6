import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsStaff } from '@/api/account';
import { BrandMark } from '@/components/ui/brand-mark';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { NightHeader } from '@/components/ui/night-header';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useCity } from '@/store/city';
import { sizes } from '@/theme';

export function HomeHeader(): ReactNode {
  const { t } = useTranslation();
  const city = useCity();
  const isStaff = useIsStaff();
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
        {isStaff && (
          <Button
            compact
            look="night"
            icon="storefront-outline"
            label={t('home.partner')}
            onPress={() => router.push('/partner')}
          />
        )}
      </Row>
    </NightHeader>
  );
}

const styles = StyleSheet.create({
  city: { flex: 1, minHeight: sizes.target, justifyContent: 'center' },
});
