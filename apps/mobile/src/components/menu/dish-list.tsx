import { formatPaise } from '@aaiye/rules/format';
import { type Dish, type MenuSection } from '@aaiye/schemas/menu';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Beside } from '@/components/ui/beside';
import { Card, Divider } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useTextScale } from '@/components/ui/text-growth';
import { typeScale } from '@/theme';

import { VegSymbol } from './veg-symbol';

function MenuLine({ dish: { name, description, price, mark } }: { dish: Dish }): ReactNode {
  const { t } = useTranslation();
  const firstLine = typeScale.strong.lineHeight * useTextScale();
  return (
    <Row accessible gap="md" align="flex-start">
      <View
        accessible
        role="img"
        aria-label={t(`menu.marks.${mark}`)}
        style={{ minHeight: firstLine, justifyContent: 'center' }}
      >
        <VegSymbol mark={mark} />
      </View>
      <Column grow gap="xxs">
        <Beside align="flex-start" aside={<Text type="rounded">{formatPaise(price)}</Text>}>
          <Text type="strong">{name}</Text>
        </Beside>
        {Boolean(description) && (
          <Text type="small" color="inkSoft">
            {description}
          </Text>
        )}
      </Column>
    </Row>
  );
}

export function DishList({ section: { name, dishes } }: { section: MenuSection }): ReactNode {
  const { t } = useTranslation();
  return (
    <Section
      title={name}
      aside={
        <Text type="small" color="inkSoft">
          {t('menu.dishes', { count: dishes.length })}
        </Text>
      }
    >
      <Card>
        {dishes.map((dish, at) => (
          <Fragment key={at}>
            {at > 0 && <Divider />}
            <MenuLine dish={dish} />
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}
