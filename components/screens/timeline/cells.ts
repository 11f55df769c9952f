import { router } from 'expo-router';

import { openDay } from '@/src/actions/openDay';
import { select, timelineView } from '@/src/actions/timeline';
import { markText } from '@/src/i18n/phrases';
import type { Translate } from '@/src/i18n/translate';
import type { ShownCategory } from '@/src/records/roster';
import { datesOfMonth, shortDate, type CalendarDate } from '@/src/rules/calendar';
import { flip, reachTo } from '@/src/rules/forms/selection';
import { hasDay } from '@/src/rules/herd/diary';
import { exemptionOn, isAbsence } from '@/src/rules/law/exemptions';
import type { DayMark, MonthStatus } from '@/src/rules/law/monthStatus';

import type { DayCell } from './dayCellsProps';
import { isSwiping } from './swipe';

export interface MonthRow {
  category: ShownCategory;
  figures: MonthStatus;
  /** Null unless days are being selected. */
  selected: ReadonlySet<CalendarDate> | null;
}

/** For a day that has both an outing and an exemption, the exemption's mark. Null if the month has no such day. */
export function marksBeneath({ category, figures: { month, outWhileExempt } }: MonthRow): (DayMark | null)[] | null {
  if (outWhileExempt === 0) return null;
  return datesOfMonth(month).map((date) => {
    const exemption = hasDay(outWhileExempt, date) && exemptionOn(category, date);
    return exemption ? (isAbsence(exemption) ? 'not_on_farm' : 'exempt') : null;
  });
}

export function cellsOfRow(t: Translate, row: MonthRow, today: CalendarDate): DayCell[] {
  const { category, figures, selected } = row;
  const { month, marks } = figures;
  const beneath = marksBeneath(row)?.map((mark) => mark && `, ${markText(t, mark)}`);
  const words = new Map<DayMark, string>([...new Set(marks)].map((mark) => [mark, markText(t, mark)]));
  return datesOfMonth(month).map((date, index) => ({
    name: `${category.label}, ${shortDate(date)}: ${words.get(marks[index])}${beneath?.[index] ?? ''}`,
    // An entry from a device with a wrong clock must stay within reach, and days to come can be exempted.
    disabled: !selected && date > today && marks[index] === 'none',
    selected: selected?.has(date),
  }));
}

/** False if no days are being selected. */
function pick(categories: readonly ShownCategory[], date: CalendarDate): boolean {
  const { selection, picking } = timelineView.getState();
  const ids = categories.map(({ id }) => id);
  if (selection) select((picking === 'range' ? reachTo : flip)(selection, ids, date));
  return selection !== null;
}

export function pressCell(category: ShownCategory, date: CalendarDate): void {
  if (!isSwiping() && !pick([category], date)) void openDay(category, date);
}

export function pressHeading(categories: readonly ShownCategory[], date: CalendarDate): void {
  if (!isSwiping() && !pick(categories, date)) router.push({ pathname: '/timeline/day', params: { date } });
}
