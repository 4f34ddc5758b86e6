import { type MenuSection } from '@aaiye/schemas/menu';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { space } from '@/theme';

import { VegSymbol } from './veg-symbol';

/** What the marks on these sections mean, and the small print. */
export function MenuKey({ sections }: { sections: MenuSection[] }): ReactNode {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const marks = new Set(sections.flatMap(({ dishes }) => dishes.map(({ mark }) => mark)));
  return (
    <Column gap="md" style={{ marginBottom: bottom, paddingVertical: space.lg }}>
      <Row gap="lg" justify="center" wrap>
        {[...marks].map((mark) => (
          <Row key={mark} gap="xs">
            <VegSymbol mark={mark} />
            <Text type="smallStrong">{t(`menu.marks.${mark}`)}</Text>
          </Row>
        ))}
      </Row>
      <Text type="small" color="inkSoft" centered>
        {t('menu.smallPrint')}
      </Text>
    </Column>
  );
}
