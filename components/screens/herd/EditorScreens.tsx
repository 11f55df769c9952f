import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { useRoster } from '@/src/hooks/useRecords';

import { NotFoundScreen } from '../frame/NotFoundScreen';
import { CategoryEditor } from './CategoryEditor';
import { useScreenHost } from '@/src/hooks/editorHost';
import { LocationEditor } from './LocationEditor';

/** The record that the address names, as it was when the screen opened. Without an id the form adds one. */
function useOpened<R extends { id: string }>(records: readonly R[]): R | undefined | 'gone' {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return useState(() =>
    id === undefined ? undefined : (records.find((record) => record.id === id) ?? ('gone' as const)),
  )[0];
}

export function CategoryScreen(): ReactElement {
  const category = useOpened(useRoster().categories);
  const host = useScreenHost();
  return category === 'gone' ? <NotFoundScreen /> : <CategoryEditor category={category} host={host} />;
}

export function LocationScreen(): ReactElement {
  const location = useOpened(useRoster().locations);
  const host = useScreenHost();
  return location === 'gone' ? <NotFoundScreen /> : <LocationEditor location={location} host={host} />;
}
