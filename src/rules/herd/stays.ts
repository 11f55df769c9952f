import { earlier, later, monthOf, monthsFrom, type CalendarDate, type Month } from '../calendar';
import { covers } from '../law/exemptions';
import { earliestDate } from '../limits';
import type { Entry, Stay } from '../records';
import { datesIn, daysCovered, daysOut, daysWithin, type DaySet } from './diary';
import { compareText } from './names';
import type { Herd, TrackedCategory, TrackedStay } from './tracking';

/** Confirming more days of a stay at once is asked about. */
export const MOST_DAYS_UNASKED = 7;

/** Stays that overlap at one place are one, and an end given to either holds. Takes and gives them by their first day. */
export function joinedStays(stays: readonly Stay[]): TrackedStay[] {
  const joined: TrackedStay[] = [];
  for (const stay of stays) {
    const same = joined.find((other) => other.locationId === stay.locationId && covers(other, stay.first));
    if (!same) {
      joined.push({ ...stay, partIds: [stay.id] });
      continue;
    }
    same.partIds.push(stay.id);
    if (same.offersFrom) same.offersFrom = earlier(same.offersFrom, stay.offersFrom ?? stay.first);
    if (stay.last && covers(same, stay.last)) Object.assign(same, { last: stay.last, keptThrough: stay.keptThrough });
  }
  return joined;
}

type WithStays = Pick<TrackedCategory, 'stays'>;

/** Of two that cover a day, the one with the later first day holds it. */
export const stayOn = ({ stays }: WithStays, date: CalendarDate): TrackedStay | undefined =>
  stays.filter((stay) => covers(stay, date)).at(-1);

export const openStayOf = ({ stays }: WithStays): TrackedStay | undefined =>
  stays.filter(({ last }) => last === null).at(-1);

/** What a stay offers in a month: each day that it holds, through today, with no entry, exemption or "stayed in". */
export function daysOffered({ category, diary }: Herd, stay: TrackedStay, month: Month, today: CalendarDate): DaySet {
  const reach = { first: later(stay.offersFrom ?? stay.first, earliestDate(today)), last: today };
  const own = daysWithin(stay, month) & daysWithin(reach, month);
  const blank = own && own & ~daysOut(diary(month)) & ~diary(month).stayedIn;
  const laterStays = category.stays.slice(category.stays.indexOf(stay) + 1);
  return blank && blank & ~daysCovered(category.exemptions, month) & ~daysCovered(laterStays, month);
}

export interface WaitingStay<C = TrackedCategory> {
  category: C;
  stay: TrackedStay;
  days: CalendarDate[];
}

/** The stays that offer days up to `through`. */
export function waitingStays<C extends TrackedCategory>(
  herd: Herd<C>,
  today: CalendarDate,
  through = today,
): WaitingStay<C>[] {
  const { category } = herd;
  return category.stays
    .map((stay) => ({
      category,
      stay,
      days: monthsFrom(monthOf(later(stay.first, earliestDate(today))), monthOf(earlier(stay.last ?? through, through)))
        .flatMap((month) => datesIn(month, daysOffered(herd, stay, month, today)))
        .filter((date) => date <= through),
    }))
    .filter(({ days }) => days.length > 0);
}

/** The category's entries at the stay's place on its days, however they were logged. */
export const isAtStay = (stay: Stay, { categoryId, locationId, date }: Entry): boolean =>
  categoryId === stay.categoryId && locationId === stay.locationId && covers(stay, date);

const worthOf = ({ createdAt, updatedAt, note, start }: Entry): string =>
  `${updatedAt === createdAt ? '' : updatedAt} ${Number(!!note)}${Number(!!start)}`;

/** What an entry does to its month. Two that differ in it are never shown as one, or a hidden one would count. */
export const bearingOf = ({ kind, reason }: Entry): string => reason ?? kind;

/** Confirmed entries with the same key are one outing, which two devices wrote. */
export const confirmationKey = (entry: Entry): string | undefined =>
  entry.stayId && `${entry.date} ${bearingOf(entry)} ${entry.categoryId.length} ${entry.categoryId}${entry.locationId}`;

/** Makes one of each outing's confirmations. It has the smallest id, and says what the last edited or the fullest says. */
export function withoutTwins(entries: readonly Entry[]): Entry[] {
  const plain = entries.filter(({ stayId }) => !stayId);
  const confirmed = new Map<string | undefined, Entry>();
  for (const entry of entries.filter(({ stayId }) => stayId).sort((one, other) => compareText(one.id, other.id))) {
    const key = confirmationKey(entry);
    const twin = confirmed.get(key);
    if (!twin) confirmed.set(key, entry);
    else if (worthOf(entry) > worthOf(twin)) confirmed.set(key, { ...entry, id: twin.id });
  }
  return plain.concat([...confirmed.values()]);
}
