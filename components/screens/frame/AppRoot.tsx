import { SplashScreen, Stack } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { DialogHost } from '@/components/DialogFrame';
import { Page, PageStack } from '@/components/navigators/PageStack';
import { QuestionDialog } from '@/components/QuestionDialog';
import { ThemeFrame } from '@/components/ThemeFrame';
import { useSnapshot } from '@/src/hooks/useRecords';
import '@/src/shell/boot';
import { followClock } from '@/src/shell/clock';
import { start, startup } from '@/src/shell/start';

import { ErrorScreen } from './ErrorScreen';
import { afterPaint } from './later';

const Chores = afterPaint('Chores');

void SplashScreen.preventAutoHideAsync();

function Routes(): ReactElement {
  const hasFarm = useSnapshot(({ head }) => head.farm !== null);
  useEffect(() => followClock(), []);
  return (
    <>
      <PageStack>
        <Stack.Protected guard={hasFarm}>
          <Page name="(tabs)" />
          <Page name="paywall" />
          <Page name="absence" />
        </Stack.Protected>
        <Stack.Protected guard={!hasFarm}>
          <Page name="onboarding" />
        </Stack.Protected>
      </PageStack>
      <QuestionDialog />
      <DialogHost />
      <Chores />
    </>
  );
}

export function AppRoot(): ReactElement | null {
  const state = useStore(startup);
  // The router corrects the address only for screens that come after its first render, and the records may be faster.
  const [mounted, setMounted] = useState(false);
  useEffect(() => setMounted(true), []);
  const starting = state.phase === 'starting' || !mounted;
  useEffect(() => {
    if (!starting) void SplashScreen.hideAsync();
  }, [starting]);
  if (starting) return null;
  if (state.phase === 'failed') return <ErrorScreen error={state.error} retry={start} />;
  return (
    <ThemeFrame>
      <Routes />
    </ThemeFrame>
  );
}
