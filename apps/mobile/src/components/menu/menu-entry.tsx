import { type Restaurant } from '@aaiye/schemas/restaurant';
import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Emblem } from '@/components/ui/emblem';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { dotted } from '@/lib/text';

import { DIETS } from './diets';

/** The way to the menu, and the diets that the kitchen cooks for. With no menu, the diets alone. */
export function MenuEntry({ restaurant }: { restaurant: Restaurant }): ReactNode {
  const { t } = useTranslation();
  const { id, dishCount } = restaurant;
  const diets = DIETS.filter(({ key }) => restaurant[key]).map(({ key, icon }) => ({
    icon,
    label: t(`menu.diets.${key}`),
  }));

  if (!dishCount)
    return (
      diets.length > 0 && (
        <Row gap="sm" wrap>
          {diets.map((diet) => (
            <Badge key={diet.label} {...diet} />
          ))}
        </Row>
      )
    );
  return (
    <Card onPress={() => router.push(`/restaurant/${id}/menu`)}>
      <Row gap="md">
        <Emblem small icon="book-outline" />
        <Column grow>
          <Text type="lead">{t('menu.title')}</Text>
          <Text type="small" color="inkSoft">
            {dotted(t('menu.dishes', { count: dishCount }), ...diets.map(({ label }) => label))}
          </Text>
        </Column>
        <Icon name="chevron-forward" color="outline" />
      </Row>
    </Card>
  );
}
