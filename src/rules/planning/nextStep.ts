import { addDays, dateIn, dayNumber, monthOf, type CalendarDate, type Month } from '../calendar';
import type { Concern } from './attention';
import { blankDays } from './usualDays';
import { countDays } from '../herd/diary';
import { createdOn, journalBegins, type Herd, type TrackedCategory } from '../herd/tracking';
import { isRated, type MonthStatus } from '../law/monthStatus';

export type NextStep<C = TrackedCategory> =
  | Concern<C, 'tether' | 'outlook'>
  | { kind: 'go'; needed: number; spare: number }
  | { kind: 'short'; possible: number }
  | { kind: 'daily'; lacking: number };

/** The one piece of advice on a card: the category's most urgent concern that is advice, or else what its month still needs. */
export function nextStep<C>(
  figures: MonthStatus,
  concern: Concern<C, 'tether' | 'outlook'> | undefined,
): NextStep<C> | null {
  const { status, required, achieved, paperDays, openDays, everyDay, lacking } = figures;
  if (concern) return concern;
  if (!isRated(status) || status === 'met') return null;
  if (everyDay) return { kind: 'daily', lacking: countDays(lacking) };
  const needed = required - achieved - paperDays;
  return needed > openDays
    ? { kind: 'short', possible: achieved + paperDays + openDays }
    : { kind: 'go', needed, spare: openDays - needed };
}

/** Whether the card asks for earlier days: the month cannot be met without them, or its journal began after the 1st. */
export function wantsEarlierDays(category: TrackedCategory, figures: MonthStatus, today: CalendarDate): boolean {
  const step = nextStep(figures, undefined);
  if (!step || !figures.marks.slice(0, dayNumber(today) - 1).includes('none')) return false;
  return step.kind !== 'go' || (figures.marks[0] === 'none' && dateIn(figures.month, 1) < createdOn(category));
}

/** Its journal begins in this month, after days that have no answer. */
export function mayBeOnPaper(herd: Herd, month: Month): boolean {
  const begins = journalBegins(herd.category);
  return monthOf(begins) === month && blankDays(herd, month, { first: null, last: addDays(begins, -1) }) !== 0;
}
