import { StackActions } from '@react-navigation/native';
import { Navigator } from 'expo-router';
import { useEffect, type ReactElement, type ReactNode } from 'react';

import { Pages } from './Pages';

export const Page = Navigator.Screen;

/** As on a phone, a tap on the open tab leads back to its first screen. */
function ReturnToFirst(): null {
  const { navigation, state } = Navigator.useContext();
  const tab = navigation as unknown as { addListener(type: 'tabPress', listener: () => void): () => void };
  useEffect(() =>
    tab.addListener('tabPress', () => {
      if (state.index > 0 && navigation.isFocused())
        navigation.dispatch({ ...StackActions.popToTop(), target: state.key });
    }),
  );
  return null;
}

export function PageStack({ children }: { children?: ReactNode }): ReactElement {
  return (
    <Navigator>
      {children}
      <Pages />
      <ReturnToFirst />
    </Navigator>
  );
}
