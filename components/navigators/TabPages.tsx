import { Tabs } from 'expo-router';
import type { ReactElement } from 'react';

import { TabBar, TABS } from '../TabBar';

export function TabPages(): ReactElement {
  return (
    <Tabs
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={({ state, navigation }) => <TabBar state={state} navigation={navigation} />}
    >
      {TABS.map(({ route }) => (
        <Tabs.Screen key={route} name={route} />
      ))}
    </Tabs>
  );
}
