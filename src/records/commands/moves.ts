import { addDays, spanOf, type CalendarDate } from '@/src/rules/calendar';
import { isDeparture } from '@/src/rules/law/exemptions';
import type { OpenSpan } from '@/src/rules/records';

import type { Draft } from '../draft';
import type { ShownCategory } from '../roster';
import { entriesWithin, removeEntries } from './entryRecords';
import { addExemption, rewriteExemption } from './exemptions';
import { requireCategory } from './guards';
import { writeStay } from './stayRecords';

// Animals that leave and come back. Their absences alone say whether a category is archived.

export const addAbsence = (draft: Draft, categoryId: string, span: OpenSpan): void =>
  addExemption(draft, { categoryId, ...span, reason: 'not_on_farm', note: null });

/** `chosen` is the animals' last day on the farm. No month before it changes. */
async function recordDeparture(draft: Draft, category: ShownCategory, chosen: CalendarDate): Promise<void> {
  const outings = await entriesWithin(draft, category.id, { first: addDays(chosen, 1), last: null });
  const lastOut = outings.length > 0 ? spanOf(outings).last : chosen;
  const answer =
    outings.length > 0 &&
    draft.ask({ cause: 'departed', outings, answers: lastOut <= draft.today ? ['later_day', 'remove'] : ['remove'] });
  if (answer === 'remove') removeEntries(draft, outings);
  const last = answer === 'later_day' ? lastOut : chosen;

  const planned = category.exemptions.filter(isDeparture);
  if (planned.length === 0) addAbsence(draft, category.id, { first: addDays(last, 1), last: null });
  for (const departure of planned) rewriteExemption(draft, departure, { first: addDays(last, 1) });
  for (const stay of category.stays.filter((one) => one.last === null)) writeStay(draft, stay, { last });
}

/** `day` is the one on which they came back. */
function recordReturn(draft: Draft, category: ShownCategory, day: CalendarDate): void {
  const last = addDays(day, -1);
  for (const departure of category.exemptions.filter(isDeparture))
    rewriteExemption(draft, departure, (departure.first ?? last) <= last ? { last } : 'delete');
}

export async function recordMove(
  draft: Draft,
  { id }: ShownCategory,
  archived: boolean,
  day: CalendarDate,
): Promise<void> {
  const current = (): ShownCategory => requireCategory(draft, id);
  if (archived && !current().archived) await recordDeparture(draft, current(), day);
  // In a merged herd, one departure can lie hidden behind another.
  while (!archived && current().archived) recordReturn(draft, current(), day);
}
