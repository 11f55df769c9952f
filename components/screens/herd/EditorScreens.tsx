import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { useScreenExit } from '@/src/hooks/useEditorExit';
import { useRoster } from '@/src/hooks/useRecords';

import { CategoryEditor } from './CategoryEditor';
import { LocationEditor } from './LocationEditor';
import { NotFoundScreen } from '../frame/NotFoundScreen';

/** The record that the address names, as it was when the screen opened. Without an id the form adds one. */
function useOpened<R extends { id: string }>(records: readonly R[]): R | undefined | 'gone' {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return useState(() =>
    id === undefined ? undefined : (records.find((record) => record.id === id) ?? ('gone' as const)),
  )[0];
}

export function CategoryScreen(): ReactElement {
  const category = useOpened(useRoster().categories);
  const exit = useScreenExit();
  return category === 'gone' ? <NotFoundScreen /> : <CategoryEditor category={category} exit={exit} />;
}

export function LocationScreen(): ReactElement {
  const location = useOpened(useRoster().locations);
  const exit = useScreenExit();
  return location === 'gone' ? <NotFoundScreen /> : <LocationEditor location={location} exit={exit} />;
}
