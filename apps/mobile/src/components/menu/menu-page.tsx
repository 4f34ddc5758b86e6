import { type Dish, type Menu, type MenuSection } from '@aaiye/schemas/menu';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { EmptyState } from '@/components/ui/empty-state';
import { ListRow } from '@/components/ui/list-row';
import { Body } from '@/components/ui/screen';
import { LimitedText } from '@/components/ui/text-growth';
import { ToggleRow } from '@/components/ui/toggle-row';
import { sizes, space, themedStyles } from '@/theme';

import { DishList } from './dish-list';
import { MenuHeader } from './menu-header';
import { MenuKey } from './menu-key';
import { SectionChips } from './section-chips';
import { useOffsets } from './use-offsets';

const isVeg = ({ mark }: Dish): boolean => mark === 'veg';

function vegPartOf(sections: MenuSection[]): MenuSection[] {
  return sections
    .map(({ name, dishes }) => ({ name, dishes: dishes.filter(isVeg) }))
    .filter(({ dishes }) => dishes.length > 0);
}

export function MenuPage({ menu }: { menu: Menu }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const list = useRef<ScrollView>(null);
  const animated = !useReducedMotion();
  const [isVegOnly, setIsVegOnly] = useState(false);
  const [current, setCurrent] = useState(0);
  const [listHeight, setListHeight] = useState(0);
  const sections = isVegOnly ? vegPartOf(menu.sections) : menu.sections;
  const names = sections.map(({ name }) => name);
  const { offsets, measure } = useOffsets(names);

  const showVegOnly = (isOn: boolean): void => {
    setIsVegOnly(isOn);
    list.current?.scrollTo({ y: 0, animated: false });
  };
  const follow = (y: number): void =>
    setCurrent(offsets.slice(1).filter((offset) => offset <= y + space.xxxl).length);

  if (menu.sections.length === 0)
    return (
      <>
        <MenuHeader name={menu.name} />
        <Body>
          <EmptyState icon="book-outline" title={t('menu.none')} message={t('menu.noneHint')} />
        </Body>
      </>
    );
  return (
    <>
      <MenuHeader name={menu.name}>
        {names.length > 0 && (
          <SectionChips
            names={names}
            current={current}
            onChoose={(at) => list.current?.scrollTo({ y: offsets[at], animated })}
          />
        )}
      </MenuHeader>
      <View style={styles.veg}>
        <LimitedText>
          {menu.sections.every(({ dishes }) => dishes.every(isVeg)) ? (
            <ListRow icon="leaf-outline" title={t('menu.allVeg')} />
          ) : (
            <ToggleRow
              icon="leaf-outline"
              title={t('menu.vegOnly')}
              value={isVegOnly}
              onChange={showVegOnly}
            />
          )}
        </LimitedText>
      </View>
      <ScrollView
        ref={list}
        tabIndex={0}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => follow(nativeEvent.contentOffset.y)}
        onLayout={({ nativeEvent }) => setListHeight(nativeEvent.layout.height)}
      >
        {sections.map((section, at) => {
          // The last one fills the screen, so that it too can be scrolled to the top.
          const isLast = at === sections.length - 1;
          return (
            <View
              key={section.name}
              style={[styles.section, isLast && { minHeight: listHeight }]}
              onLayout={({ nativeEvent }) => measure(section.name, nativeEvent.layout.height)}
            >
              <DishList section={section} />
              {isLast && <MenuKey sections={sections} />}
            </View>
          );
        })}
        {sections.length === 0 && (
          <View style={styles.section}>
            <EmptyState
              icon="leaf-outline"
              title={t('menu.noVeg')}
              action={{
                look: 'tinted',
                label: t('menu.showAll'),
                onPress: () => setIsVegOnly(false),
              }}
            />
          </View>
        )}
      </ScrollView>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  veg: {
    justifyContent: 'center',
    minHeight: sizes.control + space.xs,
    paddingHorizontal: space.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
  section: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.xl },
}));
