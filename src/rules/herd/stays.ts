import { addDays, addYears, datesFrom, earlier, later, monthOf, monthsFrom } from '../calendar';
import type { CalendarDate, Month } from '../calendar';
import { covers, exemptionOn } from '../law/exemptions';
import { LIMITS } from '../limits';
import type { Entry, Stay } from '../records';
import type { TrackedCategory } from './tracking';

const PREFIX = 'stay/';

/** The same on every device, so that two which confirm a day write one entry. */
export const stayEntryId = (stay: Pick<Stay, 'id'>, date: CalendarDate): string =>
  `${PREFIX}${date}/${stay.id}`.slice(0, LIMITS.idLength);

export const isStayEntry = ({ id }: Pick<Entry, 'id'>): boolean => id.startsWith(PREFIX);

export const belongsTo = (stay: Stay, entry: Entry): boolean =>
  entry.id === stayEntryId(stay, entry.date) && entry.locationId === stay.locationId;

/** Where two devices each began one, the later stands. */
export const stayOn = ({ stays }: Pick<TrackedCategory, 'stays'>, date: CalendarDate): Stay | undefined =>
  stays.filter((stay) => covers(stay, date)).at(-1);

export const openStayOf = ({ stays }: Pick<TrackedCategory, 'stays'>): Stay | undefined =>
  stays.filter(({ last }) => last === null).at(-1);

/** The stay that has yet to confirm this day. It leaves alone a day that is exempt or has an entry. */
export function awaitingStay({ stays }: Pick<TrackedCategory, 'stays'>, date: CalendarDate): Stay | undefined {
  const stay = stayOn({ stays }, date);
  return stay && date > stay.confirmedThrough ? stay : undefined;
}

/** The last day that a stay can be confirmed through by this date. */
export const reachOf = (stay: Stay, through: CalendarDate): CalendarDate => earlier(stay.last ?? through, through);

const isBehind = (stay: Stay, through: CalendarDate): boolean => stay.confirmedThrough < reachOf(stay, through);

/** The months that `unconfirmedDays` needs the entries of. */
export const unconfirmedMonths = (stays: readonly Stay[], through: CalendarDate): Month[] => [
  ...new Set(
    stays
      .filter((stay) => isBehind(stay, through))
      .flatMap((stay) => monthsFrom(monthOf(addDays(stay.confirmedThrough, 1)), monthOf(reachOf(stay, through)))),
  ),
];

export function unconfirmedDays(
  category: TrackedCategory,
  stay: Stay,
  entries: readonly Entry[],
  through: CalendarDate,
): CalendarDate[] {
  if (!isBehind(stay, through)) return [];
  const logged = new Set(entries.filter(({ categoryId }) => categoryId === category.id).map(({ date }) => date));
  return datesFrom(addDays(stay.confirmedThrough, 1), reachOf(stay, through)).filter(
    (date) => awaitingStay(category, date)?.id === stay.id && !logged.has(date) && !exemptionOn(category, date),
  );
}

/** The stay's own entries after a day. */
export const confirmedAfter = (stay: Stay, entries: readonly Entry[], day: CalendarDate): Entry[] =>
  entries.filter((entry) => entry.date > day && belongsTo(stay, entry));

/** The last day that the user knows to be logged for an ended stay. */
const knownThrough = (stay: Stay): CalendarDate => later(stay.last ?? stay.confirmedThrough, stay.confirmedThrough);

const endedWithinAYear = (stays: readonly Stay[], today: CalendarDate): Stay[] =>
  stays.filter(({ last }) => last !== null && last >= addYears(today, -1));

/** The months that `overshotStays` needs the entries of. */
export const overshootMonths = (stays: readonly Stay[], today: CalendarDate): Month[] => [
  ...new Set(endedWithinAYear(stays, today).map((stay) => monthOf(addDays(knownThrough(stay), 1)))),
];

/** Ended stays that another device went on confirming. */
export const overshotStays = (stays: readonly Stay[], entries: readonly Entry[], today: CalendarDate): Stay[] =>
  endedWithinAYear(stays, today).filter((stay) => confirmedAfter(stay, entries, knownThrough(stay)).length > 0);
