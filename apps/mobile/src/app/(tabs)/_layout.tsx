import { Tabs } from 'expo-router/js-tabs';
import { type ReactNode } from 'react';

import { Welcome } from '@/components/city/welcome';
import { TabBar } from '@/components/shell/tab-bar';
import { useCityStore } from '@/store/city';

export default function TabsLayout(): ReactNode {
  const { city } = useCityStore();
  if (!city) return <Welcome />;
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />;
}
