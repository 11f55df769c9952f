import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

// Left alone, netinfo asks a third party whether the internet is there.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** For the calls that can fail: sync and billing. Each is tried even when the device thinks it is offline. */
export const queries = new QueryClient({
  defaultOptions: { queries: { networkMode: 'offlineFirst' }, mutations: { networkMode: 'always' } },
});

/** Lets queries run again on reconnect and on return to the foreground. */
export function followConnection(): () => void {
  const stopNetwork = NetInfo.addEventListener(({ isConnected }) => onlineManager.setOnline(isConnected !== false));
  const appState = AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
  queries.mount();
  return () => {
    queries.unmount();
    appState.remove();
    stopNetwork();
  };
}
