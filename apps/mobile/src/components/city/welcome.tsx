import { BRAND } from '@aaiye/rules/brand';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BrandMark } from '@/components/ui/brand-mark';
import { NightHeader } from '@/components/ui/night-header';
import { Body, Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { sizes, space } from '@/theme';

import { CityPicker } from './city-picker';

/** The first launch. */
export function Welcome(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <NightHeader>
        <Row gap="lg" pad="sm">
          <Column grow gap="xs">
            <Text type="hero" color="onNight" role="heading">
              {BRAND.name}
            </Text>
            <Text type="rounded" color="goldOnNight">
              {t('city.tagline')}
            </Text>
            <Text color="onNightSoft" maxFontSizeMultiplier={1.2}>
              {t('city.welcome')}
            </Text>
          </Column>
          <BrandMark size={sizes.emblem} />
        </Row>
      </NightHeader>
      <Body>
        <Column style={{ paddingTop: space.lg }}>
          <Section title={t('city.title')}>
            <CityPicker />
          </Section>
        </Column>
      </Body>
    </Screen>
  );
}
