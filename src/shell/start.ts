import { createStore } from 'zustand/vanilla';

import { currentTranslator } from '@/src/i18n/language';
import { loadPreferences } from '@/src/preferences/preferences';
import { journal } from '@/src/records/deviceJournal';
import { dashboardMonths, farmViewOf } from '@/src/records/situation';
import { holdsMonths } from '@/src/records/snapshot';
import { recentMonths } from '@/src/rules/planning/predictions';

import { readToday } from './clock';
import { loadFonts } from './fonts';

type Phase = { phase: 'starting' | 'ready' } | { phase: 'failed'; error: unknown };

export const startup = createStore<Phase>(() => ({ phase: 'starting' }));

/** Shows the error screen. Nothing stored is touched. */
export const halt = (error: unknown): void => startup.setState({ phase: 'failed', error }, true);

async function loadRecords(language: Promise<void>): Promise<void> {
  await Promise.all([language, journal.load(recentMonths(readToday()))]);
  const months = dashboardMonths(farmViewOf(journal.snapshot, currentTranslator()('herd.recoveredName'), readToday()));
  if (!holdsMonths(journal.snapshot, months)) await journal.load(months);
}

export async function start(): Promise<void> {
  // A missing font must not keep a farmer from the records.
  const fonts = loadFonts().catch(console.warn);
  const settings = loadPreferences();
  const results = await Promise.allSettled([settings, loadRecords(settings), fonts]);
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) halt(failure.reason);
  else startup.setState({ phase: 'ready' }, true);
}

export function followOtherTabs(): void {
  const { tabs } = journal.platform;
  tabs.listen('records', () => void journal.load([]).catch(halt));
  tabs.listen('preferences', () => void loadPreferences().catch(halt));
}
