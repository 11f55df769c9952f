import { monthOf, type CalendarDate } from './calendar';
import type { EntryInput } from './forms';
import { seasonOf } from './minimums';
import { kindAt, lastSaved } from './outings';
import type { Habits } from './predictions';
import type { Entry, Kind, Location, Region } from './records';

/** What the screen that opens the form knows already. */
export interface Prefill {
  categoryId?: string;
  date?: CalendarDate;
  until?: CalendarDate;
}

/** The last used categories and location, so that a usual outing needs nothing but Save. */
export function blankEntry(
  { categories, locations, entries }: Omit<Habits, 'today'>,
  { categoryId, date, until }: Prefill,
): EntryInput {
  const usable = (records: readonly { id: string; archived: boolean }[], used: string[]): string[] => {
    const active = records.filter(({ archived }) => !archived).map(({ id }) => id);
    return active.length === 1 ? active : active.filter((id) => used.includes(id));
  };
  const given = categories.find(({ id }) => id === categoryId);
  const ofGiven = entries.filter((entry) => entry.categoryId === given?.id);
  const last = lastSaved(ofGiven.length > 0 ? ofGiven : entries);
  const severalDays = until !== undefined && until !== date;
  return {
    first: date ?? null,
    last: severalDays ? until : null,
    severalDays,
    categoryIds: given
      ? [given.id]
      : usable(
          categories,
          last.map((entry) => entry.categoryId),
        ),
    locationId:
      usable(
        locations,
        last.map((entry) => entry.locationId),
      )[0] ?? '',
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
    severalDays: false,
    categoryIds: [entry.categoryId],
    locationId: entry.locationId,
    kind: followsLocation ? null : entry.kind,
    reason: entry.reason,
    start: entry.start ?? '',
    end: entry.end ?? '',
    note: entry.note ?? '',
  };
}

/** The kind follows the location until the user picks one. */
export function chosenKind(
  picked: Kind | null,
  location: Location | undefined,
  region: Region,
  date: CalendarDate,
): Kind {
  return picked ?? kindAt(location?.type ?? 'other', seasonOf(region, monthOf(date)) === 'summer');
}
