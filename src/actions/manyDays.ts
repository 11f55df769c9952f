import { ask } from '@/src/feedback/questions';
import { forecastText } from '@/src/i18n/effects';
import { currentTranslator } from '@/src/i18n/language';
import { labelList, spanText } from '@/src/i18n/phrases';
import { deleteEntries } from '@/src/records/commands/manyEntries';
import { journal } from '@/src/records/deviceJournal';
import { forecastOf } from '@/src/records/saving';
import { spanOf } from '@/src/rules/calendar';
import type { Cell, Entry } from '@/src/rules/records';

import { change } from './change';
import { currentRoster } from './current';

/** "Dairy cows, Heifers · 01.07.2027 – 07.07.2027" */
export function extentText(cells: readonly Cell[]): string {
  const ids = new Set(cells.map(({ categoryId }) => categoryId));

  return `${labelList(currentRoster().categories.filter(({ id }) => ids.has(id)))} · ${spanText(currentTranslator(), spanOf(cells))}`;
}

/** True if they were deleted. */
export async function offerToDeleteEntries(seen: readonly Entry[], stayedIn: readonly Cell[]): Promise<boolean> {
  const t = currentTranslator();
  const command = deleteEntries(seen, stayedIn);
  const forecast = await forecastOf(journal, command);
  // A question of its own gives the count too.
  const agreed =
    forecast.asks ||
    (await ask({
      title: seen.length > 0 ? t('select.deleteTitle', { count: forecast.removed.length }) : t('timeline.reopen'),
      message: extentText([...seen, ...stayedIn]),
      answers: [{ value: 'delete', label: t('common.delete'), look: 'danger', outcome: forecastText(t, forecast) }],
    }));
  return !!agreed && change(command);
}
