import { useState } from 'react';

import { monthsInUse } from '@/src/records/usage';
import { monthOf } from '@/src/rules/calendar';
import { blankEntry, filledEntry, prefillMonths, type Prefill } from '@/src/rules/forms/entryDefaults';
import type { EntryInput } from '@/src/rules/forms/entryForm';
import type { Entry } from '@/src/rules/records';

import { useEntries, useRoster, useUsage } from './useRecords';
import { useToday } from './useToday';

interface Opening {
  values: EntryInput;
  entry?: Entry;
}

/** What the entry form opens with. Once known it stays, so that no sync or save changes the form under the user. */
export function useEntryOpening(entryId: string | undefined, prefill: Prefill): Opening | 'reading' | 'gone' {
  const today = useToday();
  const roster = useRoster();
  const lastUsed = monthsInUse(useUsage())
    .filter((month) => month <= monthOf(today))
    .at(-1);
  const entries = useEntries(entryId ? [monthOf(prefill.date ?? today)] : prefillMonths(prefill, today, lastUsed));

  const open = (): Opening | 'reading' | 'gone' => {
    if (!entries) return 'reading';
    if (!entryId) return { values: blankEntry({ ...roster, entries, today }, prefill) };
    const entry = entries.find(({ id }) => id === entryId);
    const location = roster.locations.find(({ id }) => id === entry?.locationId);
    return entry ? { entry, values: filledEntry(entry, location) } : 'gone';
  };
  const [opening, setOpening] = useState(open);
  if (opening === 'reading' && entries) setOpening(open());
  return opening;
}
