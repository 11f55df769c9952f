import { TabRouter } from '@react-navigation/native';
import { Navigator } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';

import { TabBar, TABS } from '../TabBar';
import { Pages } from './Pages';

function Bar(): ReactElement {
  const { state, navigation } = Navigator.useContext() as unknown as ComponentProps<typeof TabBar>;
  return <TabBar state={state} navigation={navigation} />;
}

const MOST_USED = ['log', 'timeline'];

/** As in expo-router's own tabs, an address can take the place of one in another tab. */
const tabRouter: typeof TabRouter = (options) => {
  const router = TabRouter(options);
  return {
    ...router,
    getStateForAction: (state, action, config) =>
      router.getStateForAction(
        state,
        (action.type as string) === 'REPLACE' ? ({ ...action, type: 'JUMP_TO' } as typeof action) : action,
        config,
      ),
  };
};

export function TabPages(): ReactElement {
  return (
    <Navigator router={tabRouter} routerOptions={{ backBehavior: 'history' }}>
      {TABS.map(({ route }) => (
        <Navigator.Screen key={route} name={route} />
      ))}
      <Pages prepared={MOST_USED} />
      <Bar />
    </Navigator>
  );
}
