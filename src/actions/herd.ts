import { ask, type Answer } from '@/src/feedback/questions';
import { currentTranslator } from '@/src/i18n/language';
import { joinPhrases } from '@/src/i18n/phrases';
import { addCategory, archiveCategory, changeCategory, deleteCategory } from '@/src/records/commands/categories';
import { addLocation, changeLocation, deleteLocation } from '@/src/records/commands/locations';
import { membersOf } from '@/src/records/commands/members';
import { journal } from '@/src/records/deviceJournal';
import type { Command } from '@/src/records/journal';
import type { ShownCategory, ShownLocation } from '@/src/records/roster';
import { lastEntryOf, usageOf } from '@/src/records/usage';
import { shortDate, type CalendarDate } from '@/src/rules/calendar';
import type { CategoryValues, LocationValues } from '@/src/rules/forms/forms';
import { earliestDate } from '@/src/rules/limits';
import { readToday } from '@/src/shell/clock';

import { announce, attempt, change } from './change';

/** Gives the id, or null if nothing was saved. A form that has changed entries too says so, with Undo. */
async function storeRecord(command: Command<string>): Promise<string | null> {
  const saved = await attempt(command);
  if (saved && saved.effect.changed.length + saved.effect.removed.length > 0) announce(saved);
  return saved && saved.result;
}

export const storeCategory = (values: CategoryValues, existing?: ShownCategory): Promise<string | null> =>
  storeRecord(existing ? changeCategory(existing, values) : addCategory(values));

export const storeLocation = (values: LocationValues, existing?: ShownLocation): Promise<string | null> =>
  storeRecord(existing ? changeLocation(existing, values) : addLocation(values));

/** The animals' last day, or the day they came back. */
function askForMove(category: ShownCategory, archived: boolean): Promise<CalendarDate | null> {
  const t = currentTranslator();
  const today = readToday();
  const move = archived ? 'archive' : 'restore';
  const lastEntry = lastEntryOf(usageOf(journal.snapshot), category);
  return ask({
    title: t(`move.${move}Title`, { name: category.label }),
    message: joinPhrases(t(`move.${move}About`), lastEntry && t('move.lastEntry', { date: shortDate(lastEntry) })),
    date: {
      label: t(`move.${move}Day`),
      confirm: t(`move.${move}`),
      initial: today,
      min: earliestDate(today),
      tooEarly: t('problem.dateTooOld'),
    },
  });
}

export async function offerToArchiveCategory(category: ShownCategory, archived: boolean): Promise<void> {
  const day = await askForMove(category, archived);
  if (day)
    await change(archiveCategory(category, archived, day), {
      lead: () => `${category.label}: ${currentTranslator()(archived ? 'status.archived' : 'herd.active')}`,
    });
}

function archiveOffer({ archived }: { archived: boolean }): Answer<'archive'>[] {
  return archived ? [] : [{ value: 'archive', label: currentTranslator()('herd.archiveInstead') }];
}

/** Saves the open form as archived, so that what was typed is kept. False if the form is not valid. */
type SaveAsArchived<Values> = (changes: Partial<Values>) => Promise<boolean>;

/** True if it was deleted or archived. */
export async function offerToDeleteCategory(
  category: ShownCategory,
  saveForm: SaveAsArchived<CategoryValues>,
): Promise<boolean> {
  const t = currentTranslator();
  const seen = await journal.run(membersOf(category.id));
  const count = seen.filter(({ table }) => table === 'entry').length;
  const answer = await ask<'archive' | 'delete'>({
    title: t('herd.deleteTitle', { name: category.label }),
    message: count > 0 ? t('category.deleteEntries', { count }) : t('herd.noEntries'),
    answers: [...archiveOffer(category), { value: 'delete', label: t('common.delete'), look: 'danger' }],
  });
  if (answer === 'archive') {
    const movedOn = await askForMove(category, true);
    return movedOn !== null && saveForm({ archived: true, movedOn });
  }
  if (answer) await journal.run(deleteCategory(category, seen));
  return answer !== null;
}

/** True if it was deleted or archived. */
export async function offerToDeleteLocation(
  location: ShownLocation,
  saveForm: SaveAsArchived<LocationValues>,
): Promise<boolean> {
  const t = currentTranslator();
  const uses = (): number => usageOf(journal.snapshot).byLocation.get(location.id) ?? 0;
  if (uses() === 0) {
    const agreed = await ask({
      title: t('herd.deleteTitle', { name: location.label }),
      message: t('herd.noEntries'),
      answers: [{ value: 'delete', label: t('common.delete'), look: 'danger' }],
    });
    if (!agreed) return false;
    if ((await journal.run(deleteLocation(location))) === 'deleted') return true;
  }
  const answer = await ask({
    title: location.label,
    message: t('location.inUse', { count: uses() }),
    answers: archiveOffer(location),
  });
  return answer !== null && saveForm({ archived: true });
}
