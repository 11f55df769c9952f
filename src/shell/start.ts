import { createStore } from 'zustand/vanilla';

import { loadPreferences } from '@/src/preferences/preferences';
import { journal } from '@/src/records/deviceJournal';
import { catchUpMonths } from '@/src/rules/planning/catchUp';

import { readToday } from './clock';
import { loadFonts } from './fonts';

type Phase = { phase: 'starting' | 'ready' } | { phase: 'failed'; error: unknown };

export const startup = createStore<Phase>(() => ({ phase: 'starting' }));

/** Shows the error screen. Nothing stored is touched. */
export const halt = (error: unknown): void => startup.setState({ phase: 'failed', error }, true);

export async function start(): Promise<void> {
  // A missing font must not keep a farmer from the records.
  const fonts = loadFonts().catch(console.warn);
  const results = await Promise.allSettled([loadPreferences(), journal.load(catchUpMonths(readToday())), fonts]);
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) halt(failure.reason);
  else startup.setState({ phase: 'ready' }, true);
}

export function followOtherTabs(): void {
  const { tabs } = journal.platform;
  tabs.listen('records', () => void journal.load([]).catch(halt));
  tabs.listen('preferences', () => void loadPreferences().catch(halt));
}
