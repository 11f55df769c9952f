import { addDays, addMonths, daysBetween, earlier, lastDayOf, monthOf } from '../calendar';
import type { CalendarDate, Month } from '../calendar';
import { kindAt, lastSaved } from '../herd/outings';
import { stayOn } from '../herd/stays';
import type { TrackedCategory } from '../herd/tracking';
import { recentMonths, type Habits } from '../planning/predictions';
import { EVERY_WEEKDAY } from '../planning/usualDays';
import type { Entry, Location } from '../records';
import type { EntryInput } from './entryForm';

/** What the screen that opens the form knows already. */
export interface Prefill {
  categoryIds?: string[];
  date?: CalendarDate;
  until?: CalendarDate;
}

/** The months that `blankEntry` reads. `lastUsed` is the latest month with an entry. */
export function prefillMonths({ date }: Prefill, today: CalendarDate, lastUsed: Month | undefined): Month[] {
  const around = date ? [-1, 0, 1].map((offset) => addMonths(monthOf(date), offset)) : [];
  return [...new Set([...(lastUsed ? [lastUsed] : []), ...recentMonths(today), ...around])];
}

/** The entry nearest to a day, and of two the earlier. A day in the yard for a reason says little of its neighbours. */
function nearest(entries: readonly Entry[], date: CalendarDate): Entry | undefined {
  const usual = entries.filter(({ reason }) => !reason);
  const distance = (entry: Entry): number => Math.abs(daysBetween(entry.date, date)) + (entry.date > date ? 0.5 : 0);
  return (usual.length > 0 ? usual : entries)
    .map((entry) => ({ entry, distance: distance(entry) }))
    .sort((one, other) => one.distance - other.distance)[0]?.entry;
}

/** The last used categories and location, so that a usual outing needs nothing but Save. For a past day, its neighbours' location. */
export function blankEntry(
  { categories, locations, entries, today }: Habits<TrackedCategory>,
  { categoryIds = [], date, until }: Prefill,
): EntryInput {
  const usable = (records: readonly { id: string; archived: boolean }[], used: (string | undefined)[]): string[] => {
    const active = records.filter(({ archived }) => !archived).map(({ id }) => id);
    return active.length === 1 ? active : used.filter((id): id is string => active.includes(id ?? ''));
  };
  const given = categories.filter(({ id }) => categoryIds.includes(id));
  const ofGiven = entries.filter(({ categoryId }) => categoryId === given[0]?.id);
  const last = lastSaved((ofGiven.length > 0 ? ofGiven : entries).filter((entry) => entry.date <= today));
  const stay = given[0] && stayOn(given[0], date ?? today);
  const neighbour = date ? nearest(ofGiven, date) : undefined;
  const severalDays = until !== undefined && until !== date;
  return {
    first: date ?? null,
    last: severalDays ? until : null,
    extent: severalDays ? 'days' : 'day',
    weekdays: EVERY_WEEKDAY,
    alsoLogged: false,
    categoryIds:
      given.length > 0
        ? given.map(({ id }) => id)
        : usable(categories, [...new Set(last.map(({ categoryId }) => categoryId))]),
    locationId: usable(locations, [stay?.locationId, neighbour?.locationId, last[0]?.locationId])[0] ?? '',
    kind: null,
    reason: null,
    start: '',
    end: '',
    note: '',
  };
}

export function filledEntry(entry: Entry, location: Location | undefined): EntryInput {
  const followsLocation = location && location.type !== 'other' && kindAt(location.type, true) === entry.kind;
  return {
    first: entry.date,
    last: null,
    extent: 'day',
    weekdays: EVERY_WEEKDAY,
    alsoLogged: false,
    categoryIds: [entry.categoryId],
    locationId: entry.locationId,
    kind: followsLocation ? null : entry.kind,
    reason: entry.reason,
    start: entry.start ?? '',
    end: entry.end ?? '',
    note: entry.note ?? '',
  };
}

export const gapMonths = (first: CalendarDate): Month[] => [monthOf(first), addMonths(monthOf(first), 1)];

/** The last of the forgotten days that begin on a past one: the day before these categories' next entry, or yesterday. */
export function gapEnd(
  first: CalendarDate,
  categoryIds: readonly string[],
  entries: readonly Entry[],
  today: CalendarDate,
): CalendarDate {
  return entries
    .filter(({ categoryId, date }) => date > first && categoryIds.includes(categoryId))
    .map(({ date }) => addDays(date, -1))
    .reduce(earlier, earlier(addDays(today, -1), lastDayOf(gapMonths(first)[1])));
}
