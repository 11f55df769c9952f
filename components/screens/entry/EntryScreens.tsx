import { useIsFocused } from '@react-navigation/native';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { useAfterPaint } from '@/src/hooks/useAfterPaint';
import { goBack, useLeave } from '@/src/hooks/useLeave';
import { useEntries, useRoster, useUsage } from '@/src/hooks/useRecords';
import { useToday } from '@/src/hooks/useToday';
import { monthsInUse } from '@/src/records/usage';
import { isCalendarDate, monthOf, type CalendarDate } from '@/src/rules/calendar';
import { blankEntry, filledEntry } from '@/src/rules/entryDefaults';
import type { EntryInput } from '@/src/rules/forms';
import { recentMonths } from '@/src/rules/predictions';
import type { Entry } from '@/src/rules/records';

import { EntryEditor } from './EntryEditor';
import { NotFoundScreen } from '../frame/NotFoundScreen';

interface Opening {
  values: EntryInput;
  entry?: Entry;
}

const dateOrNothing = (text: unknown): CalendarDate | undefined =>
  typeof text === 'string' && isCalendarDate(text) ? text : undefined;

/** What the address asks for. Once known it stays, so that no sync or save changes the form under the user. */
function useOpening(): Opening | 'reading' | 'gone' {
  const params = useLocalSearchParams<{ id?: string; category?: string; date?: string; until?: string }>();
  const date = dateOrNothing(params.date);
  const today = useToday();
  const roster = useRoster();
  const lastUsed = monthsInUse(useUsage())
    .filter((month) => month <= monthOf(today))
    .slice(-1);
  const entries = useEntries(
    params.id ? [monthOf(date ?? today)] : [...new Set([...lastUsed, ...recentMonths(today)])],
  );
  const [opening, setOpening] = useState<Opening | null>(null);
  if (opening) return opening;
  if (!entries) return 'reading';

  const entry = entries.find(({ id }) => id === params.id);
  if (params.id && !entry) return 'gone';
  const values = entry
    ? filledEntry(
        entry,
        roster.locations.find(({ id }) => id === entry.locationId),
      )
    : blankEntry({ ...roster, entries }, { categoryId: params.category, date, until: dateOrNothing(params.until) });
  setOpening({ values, entry });
  return 'reading';
}

function OpenedEditor(props: {
  onUnsaved: (unsaved: boolean) => void;
  onDone: () => void;
  onBack?: () => void;
}): ReactElement | null {
  const opening = useOpening();
  if (opening === 'reading') return null;
  return opening === 'gone' ? <NotFoundScreen /> : <EntryEditor {...opening} {...props} />;
}

/** The plus tab. It opens afresh each time, unless it holds input that was not saved. */
export function LogScreen(): ReactElement | null {
  const focused = useIsFocused();
  const [unsaved, setUnsaved] = useState(false);
  const wasFocused = useAfterPaint(focused, false);
  // The form lingers until the next screen is drawn. Coming back before that must not find the saved one.
  const [visit, setVisit] = useState({ focused, serial: 0 });
  if (visit.focused !== focused) setVisit({ focused, serial: visit.serial + Number(focused && !unsaved) });
  useLeave(unsaved);
  const finish = (): void => {
    setUnsaved(false);
    goBack();
  };
  return focused || wasFocused || unsaved ? (
    <OpenedEditor key={visit.serial} onUnsaved={setUnsaved} onDone={finish} />
  ) : null;
}

/** An entry or a prefilled form, pushed from the Dashboard or the Timeline. */
export function EntryScreen(): ReactElement {
  const [unsaved, setUnsaved] = useState(false);
  return <OpenedEditor onUnsaved={setUnsaved} onDone={useLeave(unsaved)} onBack={goBack} />;
}
