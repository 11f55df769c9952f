import { addDays, datesFrom, daysBetween, earlier, later, monthOf, monthsFrom, weekdayOf } from '../calendar';
import type { CalendarDate, DateSpan, Month } from '../calendar';
import { LIMITS } from '../limits';
import { EVERY_WEEKDAY } from '../planning/usualDays';
import type { Cell, Entry } from '../records';

/** Some categories' weekdays within a range, with single days added or taken out. */
export interface Selection {
  range: DateSpan | null;
  categoryIds: string[];
  weekdays: number[];
  flipped: Cell[];
  /** For all that one save created: only these entries, and only their days. */
  saved: Entry[] | null;
}

/** The days of each category. */
export type SelectedDays = ReadonlyMap<string, ReadonlySet<CalendarDate>>;

export const NOTHING_SELECTED: Selection = {
  range: null,
  categoryIds: [],
  weekdays: EVERY_WEEKDAY,
  flipped: [],
  saved: null,
};

/** The first tap takes a day, and each later one moves the nearer end of the range to its day and adds its categories. */
export function reachTo(selection: Selection, categoryIds: readonly string[], date: CalendarDate): Selection {
  const { first, last } = selection.range ?? { first: date, last: date };
  const movesFirst = date < first || (date < last && daysBetween(first, date) < daysBetween(date, last));
  const range = movesFirst
    ? { first: date, last: earlier(last, addDays(date, LIMITS.daysInOneSave - 1)) }
    : { first: later(first, addDays(date, 1 - LIMITS.daysInOneSave)), last: date };
  return { ...selection, range, categoryIds: [...new Set([...selection.categoryIds, ...categoryIds])] };
}

export function flip(selection: Selection, categoryIds: readonly string[], date: CalendarDate): Selection {
  const tapped = (cell: Cell): boolean => cell.date === date && categoryIds.includes(cell.categoryId);
  const added = categoryIds
    .filter((categoryId) => !selection.flipped.some((cell) => tapped(cell) && cell.categoryId === categoryId))
    .map((categoryId) => ({ categoryId, date }));
  return { ...selection, flipped: [...selection.flipped.filter((cell) => !tapped(cell)), ...added] };
}

export function selectionOfSave(saved: Entry[]): Selection {
  const dates = saved.map(({ date }) => date);
  return {
    ...NOTHING_SELECTED,
    range: { first: dates.reduce(earlier), last: dates.reduce(later) },
    categoryIds: [...new Set(saved.map(({ categoryId }) => categoryId))],
    saved,
  };
}

/** The months in which the other entries of an entry's save can lie. */
export const saveMonths = ({ date }: Entry): Month[] =>
  monthsFrom(monthOf(addDays(date, -LIMITS.daysInOneSave)), monthOf(addDays(date, LIMITS.daysInOneSave)));

export function selectedDays({ range, categoryIds, weekdays, flipped, saved }: Selection): SelectedDays {
  const dates = range ? datesFrom(range.first, range.last) : [];
  const firstWeekday = range ? weekdayOf(range.first) : 0;
  const inRange = new Set(dates.filter((_, index) => weekdays.includes((firstWeekday + index) % 7)));
  const days = new Map(categoryIds.map((id) => [id, saved ? new Set<CalendarDate>() : new Set(inRange)]));
  for (const { categoryId, date } of saved ?? []) if (inRange.has(date)) days.get(categoryId)?.add(date);
  for (const { categoryId, date } of flipped) {
    const own = days.get(categoryId) ?? new Set();
    if (!own.delete(date)) own.add(date);
    days.set(categoryId, own);
  }
  return days;
}

export const cellsOf = (days: SelectedDays): Cell[] =>
  [...days].flatMap(([categoryId, dates]) => [...dates].sort().map((date) => ({ categoryId, date })));

export function selectedEntries({ saved }: Selection, days: SelectedDays, entries: readonly Entry[]): Entry[] {
  const ids = saved && new Set(saved.map(({ id }) => id));
  return entries.filter(({ id, categoryId, date }) => days.get(categoryId)?.has(date) && (ids?.has(id) ?? true));
}

export function narrowedTo(selection: Selection, categoryId: string): Selection {
  const isOwn = (cell: Cell): boolean => cell.categoryId === categoryId;
  const flipped = selection.flipped.filter(isOwn);
  if (!selection.categoryIds.includes(categoryId)) return { ...NOTHING_SELECTED, flipped };
  return { ...selection, categoryIds: [categoryId], flipped, saved: selection.saved?.filter(isOwn) ?? null };
}
