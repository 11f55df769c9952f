import { addDays, monthsBack, yearOf, type CalendarDate, type Month } from '../calendar';
import { stayOn } from '../herd/stays';
import type { TrackedCategory } from '../herd/tracking';
import { exemptionOn } from '../law/exemptions';
import { schemeIn } from '../law/minimums';
import { DAYS_TO_RECORD } from '../law/monthStatus';
import type { Entry } from '../records';

const WEEKS = [1, 2, 3, 4];

export const catchUpMonths = (today: CalendarDate): Month[] => monthsBack(today, DAYS_TO_RECORD + 7 * WEEKS.length);

/** Names the answer "They stayed in". It begins with the date, so old ones are easy to drop. */
export const stayedInKey = (categoryId: string, date: CalendarDate): string => `${date} ${categoryId}`;

export const stillAsked = (stayedIn: readonly string[], today: CalendarDate): string[] =>
  stayedIn.filter((key) => key >= addDays(today, -DAYS_TO_RECORD));

interface Question<C> {
  categories: readonly C[];
  /** Those of `catchUpMonths`. */
  entries: readonly Entry[];
  today: CalendarDate;
  stayedIn: readonly string[];
}

/**
 * The days that can still be written down in time, each with the categories that have no entry although they usually go out.
 * Cows that go out on Monday, Wednesday and Friday raise nothing for Tuesday.
 */
export function unrecordedDays<C extends TrackedCategory>({
  categories,
  entries,
  today,
  stayedIn,
}: Question<C>): { date: CalendarDate; categories: C[] }[] {
  const [firstRead] = catchUpMonths(today);
  const daysOut = new Map(categories.map(({ id }) => [id, new Set<CalendarDate>()]));
  for (const { categoryId, date } of entries) daysOut.get(categoryId)?.add(date);

  function usuallyOut(category: C, date: CalendarDate, sameWeekdays: CalendarDate[]): boolean {
    const out = [...(daysOut.get(category.id) ?? [])];
    const beganEarlier = category.firstMonth !== null && category.firstMonth < firstRead;
    const known = sameWeekdays.filter(
      (day) => !exemptionOn(category, day) && (beganEarlier || out.some((first) => first <= day)),
    );
    // With less than a week to go by, any earlier day out will do.
    if (known.length === 0) return out.some((day) => day < date && day > sameWeekdays[0]);
    return 2 * known.filter((day) => out.includes(day)).length >= known.length;
  }

  return Array.from({ length: DAYS_TO_RECORD }, (_, index) => addDays(today, index - DAYS_TO_RECORD))
    .map((date) => {
      const sameWeekdays = WEEKS.map((weeks) => addDays(date, -7 * weeks));
      const isOwed = (category: C): boolean =>
        !category.archived &&
        !daysOut.get(category.id)?.has(date) &&
        !stayedIn.includes(stayedInKey(category.id, date)) &&
        !exemptionOn(category, date) &&
        !stayOn(category, date) &&
        schemeIn(category.minimums, yearOf(date)) !== 'permanent_yard';
      return { date, categories: categories.filter((one) => isOwed(one) && usuallyOut(one, date, sameWeekdays)) };
    })
    .filter((day) => day.categories.length > 0);
}
