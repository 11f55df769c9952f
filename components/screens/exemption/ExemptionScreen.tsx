import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Box } from '@/components/base/Box';
import { useScreenExit } from '@/src/hooks/useEditorExit';
import { useRoster } from '@/src/hooks/useRecords';

import { ExemptionEditor } from './ExemptionEditor';
import { NotFoundScreen } from '../frame/NotFoundScreen';

/** The exemption that the address names, as it was when the screen opened. */
export function ExemptionScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const { categories } = useRoster();
  const [exemption] = useState(() => categories.flatMap(({ exemptions }) => exemptions).find((one) => one.id === id));
  const exit = useScreenExit();
  return exemption ? <ExemptionEditor exemption={exemption} exit={exit} /> : <NotFoundScreen />;
}

/** The same above the tabs, where nothing else keeps clear of the home bar. */
export function AbsenceScreen(): ReactElement {
  return (
    <Box className="flex-1 bg-page" style={{ paddingBottom: useSafeAreaInsets().bottom }}>
      <ExemptionScreen />
    </Box>
  );
}
