import { router } from 'expo-router';

import { ask } from '@/src/feedback/questions';
import { currentTranslator } from '@/src/i18n/language';
import { joinFacts, timesText } from '@/src/i18n/phrases';
import { journal } from '@/src/records/deviceJournal';
import { byId, rosterOf } from '@/src/records/roster';
import { liveEntries } from '@/src/records/snapshot';
import { monthOf, shortDate, type CalendarDate } from '@/src/rules/calendar';
import { byDateAndTime } from '@/src/rules/outings';
import type { Entry } from '@/src/rules/records';

function chooseEntry(entries: Entry[], title: string): Promise<string | null> {
  const t = currentTranslator();
  const locations = byId(rosterOf(journal.snapshot, t('herd.recoveredName')).locations);
  const answers = entries.sort(byDateAndTime).map((entry) => ({
    value: entry.id,
    label: t(`kind.${entry.kind}`),
    detail: joinFacts(locations.get(entry.locationId)?.label, timesText(entry)),
  }));
  return ask({ title, answers });
}

/** A Timeline cell leads to its entry, to a list if there are several, or to a prefilled form. */
export async function openDay(categoryId: string, label: string, date: CalendarDate): Promise<void> {
  const entries = liveEntries(journal.snapshot, [monthOf(date)]).filter(
    (entry) => entry.categoryId === categoryId && entry.date === date,
  );
  if (entries.length === 0) return router.push({ pathname: '/timeline/entry', params: { category: categoryId, date } });
  const id = entries.length === 1 ? entries[0].id : await chooseEntry(entries, `${label}, ${shortDate(date)}`);
  if (id) router.push({ pathname: '/timeline/entry', params: { id, date } });
}
