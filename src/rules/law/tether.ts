import { addDays, dateIn, daysBetween, later, monthOf, yearOf, type CalendarDate, type Month } from '../calendar';
import { countDays, daysOut, daysWithin, lastDaysBefore } from '../herd/diary';
import { waitingStays } from '../herd/stays';
import { createdOn, type Herd } from '../herd/tracking';
import type { Category, Ground, Species } from '../records';
import { covers } from './exemptions';
import { canBeTethered, schemeIn, seasonOf, type Season } from './minimums';
import { halfYearOf, monthsOfPeriod } from './periods';

// Tethered cattle and goats may go two weeks without an outing (Animal Welfare Ordinance, Art. 40 and 55).
const LAWFUL_DAYS_IN = 14;
const WARN_AFTER_DAYS = 11;
const KEEPS_THEM_IN: Ground[] = ['not_on_farm', 'sickness', 'order'];

/** The goats' seasons have no dates in law, so they take the cattle's. */
const SEASON_TOTALS: Partial<Record<Species, Record<Season, number>>> = {
  cattle: { summer: 60, winter: 30 },
  goats: { summer: 120, winter: 50 },
};

export interface TetherWarning {
  /** The last lawful day for an outing. */
  deadline: CalendarDate;
  /** It is `due` if they had to stay in on that day, and `unconfirmed` if a stay's days would settle it. */
  state: 'near' | 'late' | 'due' | 'unconfirmed';
}

const isTethered = ({ tethered, species }: Category): boolean => !!tethered && canBeTethered(species);

/** After an outing on the 1st, the last lawful day is the 16th, named from the 13th on. */
export function tetherWarning(herd: Herd, today: CalendarDate): TetherWarning | null {
  const { category } = herd;
  if (!isTethered(category) || schemeIn(category.minimums, yearOf(today)) === 'permanent_yard') return null;
  const keptIn = (date: CalendarDate): boolean =>
    category.exemptions.some((one) => KEEPS_THEM_IN.includes(one.reason) && covers(one, date));
  if (category.archived || keptIn(today)) return null;

  const [lastOut = addDays(createdOn(category), -1)] = lastDaysBefore(herd, addDays(today, 1), 1);
  const beforeArrival = category.exemptions.flatMap(({ first, last }) => (first === null && last) || []);
  const since = [lastOut, ...beforeArrival].reduce(later);
  const isLongAgo = (date: CalendarDate): boolean => daysBetween(date, today) > WARN_AFTER_DAYS;
  if (!isLongAgo(since)) return null;

  const deadline = addDays(since, LAWFUL_DAYS_IN + 1);
  if (waitingStays(herd, today).some(({ days }) => !isLongAgo(days[days.length - 1])))
    return seasonOf('valley', monthOf(today)) === 'summer' ? null : { deadline, state: 'unconfirmed' };
  return { deadline, state: deadline >= today ? 'near' : keptIn(deadline) ? 'due' : 'late' };
}

export interface SeasonTotal {
  season: Season;
  achieved: number;
  required: number;
}

/** The days of either kind in the half year around a month. The programme's minimums cover it, so with one it is null. */
export function seasonTotal({ category, diary }: Herd, month: Month, today: CalendarDate): SeasonTotal | null {
  const season = seasonOf('valley', month);
  const required = SEASON_TOTALS[category.species]?.[season];
  if (!required || !isTethered(category) || schemeIn(category.minimums, yearOf(month)) !== 'none') return null;
  const achieved = monthsOfPeriod(halfYearOf(dateIn(month, 1)), today)
    .map((one) => countDays(daysOut(diary(one)) & daysWithin({ first: null, last: today }, one)))
    .reduce((sum, days) => sum + days);
  return { season, achieved, required };
}
