import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { currentRoster } from '@/src/actions/current';
import { showToast } from '@/src/feedback/toasts';
import { useScreenExit, type EditorExit } from '@/src/hooks/useEditorExit';
import { useRoster } from '@/src/hooks/useRecords';
import { useTranslate } from '@/src/hooks/useTranslate';
import { byId } from '@/src/records/roster';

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

/** A form that adds a record can begin anew for the next. `serial` tells one from the next. */
function useAddingExit(adds: boolean): { exit: EditorExit; serial: number } {
  const t = useTranslate();
  const exit = useScreenExit();
  const [serial, setSerial] = useState(0);
  const onAnother = (id: string): void => {
    const { categories, locations } = currentRoster();
    showToast(t('herd.added', { name: byId([...categories, ...locations]).get(id)?.label ?? '' }));
    setSerial(serial + 1);
  };
  return { exit: adds ? { ...exit, onAnother } : exit, serial };
}

export function CategoryScreen(): ReactElement {
  const category = useOpened(useRoster().categories);
  const { exit, serial } = useAddingExit(!category);
  return category === 'gone' ? <NotFoundScreen /> : <CategoryEditor key={serial} category={category} exit={exit} />;
}

export function LocationScreen(): ReactElement {
  const location = useOpened(useRoster().locations);
  const { exit, serial } = useAddingExit(!location);
  return location === 'gone' ? <NotFoundScreen /> : <LocationEditor key={serial} location={location} exit={exit} />;
}
