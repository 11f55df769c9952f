import { router } from 'expo-router';

import { reportFailedWrite } from '@/src/feedback/failures';
import { ask } from '@/src/feedback/questions';
import { currentTranslator } from '@/src/i18n/language';
import { exemptionDays, joinFacts, timesText } from '@/src/i18n/phrases';
import { isStayedIn } from '@/src/records/commands/entryRecords';
import { deleteEntries } from '@/src/records/commands/manyEntries';
import { journal } from '@/src/records/deviceJournal';
import { entriesOfCell } from '@/src/records/figures';
import { byId, type ShownCategory } from '@/src/records/roster';
import { shortDate, type CalendarDate } from '@/src/rules/calendar';
import { covers } from '@/src/rules/law/exemptions';
import type { Entry } from '@/src/rules/records';
import { readToday } from '@/src/shell/clock';

import { change } from './change';
import { currentRoster } from './current';
import { timelineView } from './timeline';

export const entriesOn = (categoryId: string, date: CalendarDate): Entry[] =>
  entriesOfCell(journal.snapshot, { categoryId, date });

export const openExemption = (id: string): void => router.push({ pathname: '/timeline/exemption', params: { id } });

/** The filter goes along, so that a reload on the entry finds the way back. */
export function openEntry(category: string, date: CalendarDate, id?: string): void {
  const { categoryId: filter } = timelineView.getState();
  router.push({
    pathname: '/timeline/entry',
    params: { category, date, ...(id && { id }), ...(filter && { filter }) },
  });
}

/** A Timeline cell leads to its entry or a prefilled form, or to a list if the day has several records. */
export async function openDay(category: ShownCategory, date: CalendarDate): Promise<void> {
  const t = currentTranslator();
  const entries = entriesOn(category.id, date);
  const exemptions = category.exemptions.filter((one) => covers(one, date));
  const cell = { categoryId: category.id, date };
  const stayedIn = entries.length === 0 && isStayedIn(journal.snapshot, cell);
  if (exemptions.length === 0 && !stayedIn && entries.length <= 1) return openEntry(category.id, date, entries[0]?.id);

  const locations = byId(currentRoster().locations);
  const choices = [
    ...entries.map((entry) => ({
      label: t(`kind.${entry.kind}`),
      detail: joinFacts(locations.get(entry.locationId)?.label, timesText(entry)),
      open: () => openEntry(category.id, date, entry.id),
    })),
    ...exemptions.map((exemption) => ({
      label: t(`ground.${exemption.reason}`),
      detail: exemptionDays(t, exemption),
      open: () => openExemption(exemption.id),
    })),
    ...(stayedIn
      ? [
          {
            label: t('timeline.reopen'),
            detail: t('timeline.reopenAbout'),
            open: () => void change(deleteEntries([], [cell])).catch(reportFailedWrite),
          },
        ]
      : []),
    ...(date <= readToday() ? [{ label: t('timeline.addEntry'), open: () => openEntry(category.id, date) }] : []),
  ];
  const answers = choices.map(({ open: _open, ...answer }, index) => ({ ...answer, value: String(index) }));
  const chosen = await ask({ title: `${category.label}, ${shortDate(date)}`, answers });
  if (chosen) choices[Number(chosen)].open();
}
