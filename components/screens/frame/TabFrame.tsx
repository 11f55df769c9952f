import { Tabs } from 'expo-router';
import type { ReactElement } from 'react';

import { TabBar, TABS } from '@/components/TabBar';

export function TabFrame(): ReactElement {
  return (
    <Tabs backBehavior="history" screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ route }) => (
        <Tabs.Screen key={route} name={route} />
      ))}
    </Tabs>
  );
}
