import { router, Tabs } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { TabBar, TABS } from '@/components/TabBar';
import { useAfterPaint } from '@/src/hooks/useAfterPaint';

export function TabFrame(): ReactElement {
  // The browser's history noted its first address before there were tabs, and going back to it would build
  // them anew and lose a form. Any change of state has it noted again.
  const drawn = useAfterPaint(true, false);
  useEffect(() => (drawn ? router.setParams({}) : undefined), [drawn]);
  return (
    <Tabs backBehavior="history" screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ route }) => (
        <Tabs.Screen key={route} name={route} />
      ))}
    </Tabs>
  );
}
