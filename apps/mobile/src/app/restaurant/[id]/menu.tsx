import { useLocalSearchParams } from 'expo-router';
import { type ReactNode } from 'react';

import { useMenu } from '@/api/menus';
import { MenuPage } from '@/components/menu/menu-page';
import { QueryScreen } from '@/components/ui/query-screen';

export default function MenuRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <QueryScreen query={useMenu(id)}>{(menu) => <MenuPage menu={menu} />}</QueryScreen>;
}
