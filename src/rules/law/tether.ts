import { addDays, daysBetween, earlier, later, monthsBack, yearOf, type CalendarDate, type Month } from '../calendar';
import { reachOf } from '../herd/stays';
import { createdOn, type TrackedCategory } from '../herd/tracking';
import type { Entry } from '../records';
import { canBeTethered, schemeIn } from './minimums';

// Tethered cattle and goats may go two weeks without an outing (Animal Welfare Ordinance, Art. 40 and 55).
const LAWFUL_DAYS_IN = 14;
const WARN_AFTER_DAYS = 11;

interface Question {
  category: TrackedCategory;
  /** Those of `tetherMonths`. */
  entries: readonly Entry[];
  /** The date of its latest entry of all, for a run that began before those months. */
  lastEntry: CalendarDate | null;
  today: CalendarDate;
}

export const tetherMonths = (today: CalendarDate): Month[] => monthsBack(today, LAWFUL_DAYS_IN + 1);

/** The last lawful day for an outing, once it is near or past. After an outing on the 1st, the 16th, named from the 13th on. */
export function tetherDeadline({ category, entries, lastEntry, today }: Question): CalendarDate | null {
  const { tethered, species, archived, minimums, exemptions, stays } = category;
  if (!tethered || !canBeTethered(species) || archived) return null;
  if (schemeIn(minimums, yearOf(today)) === 'permanent_yard') return null;

  const outings = [lastEntry, ...entries.map(({ categoryId, date }) => (categoryId === category.id ? date : null))];
  const past = outings.filter((date): date is CalendarDate => date !== null && date <= today);
  const breaks = [
    ...(past.length > 0 ? past : [addDays(createdOn(category), -1)]),
    ...exemptions
      .filter(({ first }) => first === null || first <= today)
      .map(({ last }) => earlier(last ?? today, today)),
    ...stays
      .filter((stay) => stay.first <= today && stay.confirmedThrough < reachOf(stay, today))
      .map((stay) => reachOf(stay, today)),
  ];
  const lastBreak = breaks.reduce(later);
  return daysBetween(lastBreak, today) > WARN_AFTER_DAYS ? addDays(lastBreak, LAWFUL_DAYS_IN + 1) : null;
}
