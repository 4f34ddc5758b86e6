import { useLocalSearchParams } from 'expo-router';
import { type ReactNode } from 'react';

import { useMenu } from '@/api/menus';
import { MenuHeader } from '@/components/menu/menu-header';
import { MenuPage } from '@/components/menu/menu-page';
import { QueryScreen } from '@/components/ui/query-screen';
import { ListSkeleton } from '@/components/ui/skeleton';
import { sizes } from '@/theme';

export default function MenuRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryScreen
      query={useMenu(id)}
      header={<MenuHeader />}
      skeleton={<ListSkeleton rows={7} lead={sizes.target} />}
    >
      {(menu) => <MenuPage menu={menu} />}
    </QueryScreen>
  );
}
