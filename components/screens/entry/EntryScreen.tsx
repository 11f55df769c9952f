import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { goBack } from '@/src/actions/leave';
import { useScreenExit } from '@/src/hooks/useEditorExit';
import { useEntryOpening } from '@/src/hooks/useEntryOpening';
import { dateOrNothing } from '@/src/rules/calendar';

import { EntryEditor } from './EntryEditor';
import { NotFoundScreen } from '../frame/NotFoundScreen';

/** An entry or a prefilled form, pushed from the Dashboard or the Timeline. */
export function EntryScreen(): ReactElement | null {
  const { id, category, date, until } =
    useLocalSearchParams<Partial<Record<'id' | 'category' | 'date' | 'until', string>>>();
  const { onUnsaved, onDone } = useScreenExit();
  const opening = useEntryOpening(id, {
    categoryIds: category ? [category] : [],
    date: dateOrNothing(date),
    until: dateOrNothing(until),
  });
  if (opening === 'reading') return null;
  if (opening === 'gone') return <NotFoundScreen />;
  return <EntryEditor {...opening} onUnsaved={onUnsaved} onDone={() => onDone(null)} onBack={goBack} />;
}
