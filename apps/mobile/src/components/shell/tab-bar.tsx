import { type BottomTabBarProps } from 'expo-router/js-tabs';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { sizes, space, themedStyles } from '@/theme';

const TABS = [
  { route: 'index', label: 'common.tabs.home', icon: 'restaurant' },
  { route: 'search', label: 'search.tab', icon: 'search' },
  { route: 'bookings', label: 'common.tabs.bookings', icon: 'calendar' },
  { route: 'events', label: 'event.title', icon: 'ticket' },
  { route: 'profile', label: 'common.tabs.profile', icon: 'person' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ route, label, icon }) => {
        const isCurrent = state.routes[state.index]?.name === route;
        const color = isCurrent ? 'action' : 'inkSoft';
        return (
          <Touchable
            key={route}
            role="tab"
            aria-selected={isCurrent}
            onPress={() => navigation.navigate(route)}
            style={styles.tab}
          >
            <Icon name={isCurrent ? icon : `${icon}-outline`} size="lg" color={color} />
            <Text type="tab" color={color} maxFontSizeMultiplier={1.2}>
              {t(label)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.line, backgroundColor: colors.panel },
  tab: {
    flex: 1,
    height: sizes.tabBar,
    gap: space.xxs,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
