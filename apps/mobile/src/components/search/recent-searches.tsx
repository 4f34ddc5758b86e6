import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Rail } from '@/components/ui/rail';
import { Section } from '@/components/ui/section';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { forgetSearch, useRecentSearches } from '@/store/recent-searches';
import { searchFor } from '@/store/search';
import { radii, sizes, space, themedStyles } from '@/theme';

export function RecentSearches(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { recent } = useRecentSearches();
  if (recent.length === 0) return null;

  return (
    <Column style={styles.section}>
      <Section minor title={t('search.recent')}>
        <Rail>
          {recent.map((q) => (
            <Row key={q} style={styles.pill}>
              <Touchable
                aria-label={q}
                style={styles.words}
                onPress={() => {
                  Keyboard.dismiss();
                  searchFor(q);
                }}
              >
                <Icon name="time-outline" size="sm" color="inkSoft" />
                <Text type="strong" numberOfLines={1}>
                  {q}
                </Text>
              </Touchable>
              <IconButton
                icon="close-outline"
                label={t('search.forget', { q })}
                onPress={() => forgetSearch(q)}
              />
            </Row>
          ))}
        </Rail>
      </Section>
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  section: { paddingVertical: space.sm },
  pill: { borderRadius: radii.pill, backgroundColor: colors.well },
  words: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: sizes.target,
    minWidth: sizes.target,
    maxWidth: sizes.target * 5,
    paddingLeft: space.lg,
  },
}));
