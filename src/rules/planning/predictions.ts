import { addDays, monthsBack, type CalendarDate, type Month } from '../calendar';
import { compareNames, compareText } from '../herd/names';
import { tripKey, type Trip } from '../herd/outings';
import { isAtStay } from '../herd/stays';
import type { TrackedCategory } from '../herd/tracking';
import { covers } from '../law/exemptions';
import type { Category, Entry, Location } from '../records';

export interface Habits<C extends Category = Category, L extends Location = Location> {
  categories: readonly C[];
  locations: readonly L[];
  entries: readonly Entry[];
  today: CalendarDate;
}

export type Suggestion<C = Category, L = Location> = Trip & { category: C; location: L };

const WINDOW_DAYS = 28;
const FEWEST_ENTRIES = 3;
const MOST_OFFERED = 3;

/** The months that the window touches. */
export const recentMonths = (today: CalendarDate): Month[] => monthsBack(today, WINDOW_DAYS - 1);

function activeById<R extends Category | Location>(records: readonly R[]): Map<string, R> {
  return new Map(records.filter(({ archived, deleted }) => !archived && !deleted).map((record) => [record.id, record]));
}

/** Groups entries by trip, leaving out trips whose category or location is archived or gone. */
function repeatableTrips<C extends Category, L extends Location>(
  habits: Habits<C, L>,
  wanted: (entry: Entry) => boolean,
): { trip: Suggestion<C, L>; entries: Entry[] }[] {
  const categories = activeById(habits.categories);
  const locations = activeById(habits.locations);
  const trips = new Map<string, { trip: Suggestion<C, L>; entries: Entry[] }>();
  for (const entry of habits.entries) {
    if (!wanted(entry)) continue;
    const { categoryId, locationId, kind } = entry;
    const category = categories.get(categoryId);
    const location = locations.get(locationId);
    if (!category || !location) continue;
    const key = tripKey(entry);
    const group = trips.get(key) ?? { trip: { categoryId, locationId, kind, category, location }, entries: [] };
    group.entries.push(entry);
    trips.set(key, group);
  }
  return [...trips.values()];
}

const byNames = (one: Suggestion, other: Suggestion): number =>
  compareNames(one.category.name, other.category.name) ||
  compareNames(one.location.name, other.location.name) ||
  compareText(tripKey(one), tripKey(other));

/** The likeliest trips for today. An entry in the window scores 1, or 2 on today's weekday. */
export function predict<C extends TrackedCategory, L extends Location>(
  habits: Habits<C, L>,
  pastEntriesInAll: number,
): (Suggestion<C, L> & { score: number })[] {
  if (pastEntriesInAll < FEWEST_ENTRIES) return [];
  const { today } = habits;
  const first = addDays(today, 1 - WINDOW_DAYS);
  const sameWeekday = new Set([0, -7, -14, -21].map((offset) => addDays(today, offset)));
  const running = habits.categories.flatMap(({ stays }) => stays).filter((stay) => covers(stay, today));
  // The alp is no habit once they have come down.
  const isOver = (entry: Entry): boolean => !!entry.stayId && !running.some((stay) => isAtStay(stay, entry));
  return repeatableTrips(habits, (entry) => entry.date >= first && entry.date <= today && !isOver(entry))
    .map(({ trip, entries }) => ({
      trip,
      score: entries.reduce((sum, { date }) => sum + (sameWeekday.has(date) ? 2 : 1), 0),
      latest: entries.reduce((best, { date, createdAt }) => (date + createdAt > best ? date + createdAt : best), ''),
    }))
    .sort(
      (one, other) => other.score - one.score || compareText(other.latest, one.latest) || byNames(one.trip, other.trip),
    )
    .slice(0, MOST_OFFERED)
    .map(({ trip, score }) => ({ ...trip, score }));
}
