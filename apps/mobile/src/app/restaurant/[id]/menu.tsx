import { useLocalSearchParams } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useMenu } from '@/api/menus';
import { MenuPage } from '@/components/menu/menu-page';
import { QueryScreen } from '@/components/ui/query-screen';
import { ListSkeleton } from '@/components/ui/skeleton';
import { sizes } from '@/theme';

export default function MenuRoute(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryScreen
      query={useMenu(id)}
      title={t('menu.title')}
      skeleton={<ListSkeleton rows={7} lead={sizes.target} />}
    >
      {(menu) => <MenuPage menu={menu} />}
    </QueryScreen>
  );
}
