import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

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
