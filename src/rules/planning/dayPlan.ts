import { addDays, daysBetween, monthOf, monthsBack, type CalendarDate, type Month } from '../calendar';
import { byDateAndTime, contradicts, groupedByCategory, quickOuting, reasonOn } from '../herd/outings';
import { awaitingStay, stayOn } from '../herd/stays';
import type { TrackedCategory, TrackedExemption } from '../herd/tracking';
import { exemptionOn } from '../law/exemptions';
import { minimumFor } from '../law/minimums';
import type { Entry, Kind, Location, Outing, Region, Stay } from '../records';

// What the whole farm is likely to have done on one day, for the day sheet and the Dashboard's main button.

export type Leg = Pick<Outing, 'locationId' | 'kind' | 'reason'>;

export type Fill = 'usual' | 'pasture' | 'yard' | 'rain';

export type DayRow<C = TrackedCategory> = { category: C } & (
  | { state: 'logged'; entries: Entry[] }
  | { state: 'exempt'; exemption: TrackedExemption }
  | { state: 'stay'; stay: Stay }
  | OpenRow
);

interface OpenRow {
  state: 'open';
  /** Its last day out, which `usual` repeats. */
  lastOut: CalendarDate | null;
  legsFor: (fill: Fill) => Leg[];
  /** False where an outing is unlikely: a day taken out of a stay, or a permanent yard that is never logged. */
  expected: boolean;
}

export interface FarmDay<C = TrackedCategory> {
  region: Region;
  categories: readonly C[];
  locations: readonly Location[];
  /** Those of `dayPlanMonths`, and of any earlier months in which to look for a last day out. */
  entries: readonly Entry[];
  date: CalendarDate;
}

/** The yard may replace pasture on the first ten days of the dry period (B 2.5). */
const DRY_PERIOD_DAYS = 10;

export const dayPlanMonths = (date: CalendarDate): Month[] => monthsBack(date, DRY_PERIOD_DAYS);

export const legKey = ({ kind, locationId }: Leg): string => `${kind} ${locationId}`;

/** The entries of the last day before a date. For a day before them all, those of the first day after it. */
function nearestDay(entries: readonly Entry[], date: CalendarDate): Entry[] {
  let before = '';
  let after = '';
  for (const entry of entries) {
    if (entry.date < date && entry.date > before) before = entry.date;
    if (entry.date > date && (after === '' || entry.date < after)) after = entry.date;
  }
  return entries.filter((entry) => entry.date === (before || after)).sort(byDateAndTime);
}

function legsOf(entries: readonly Leg[]): Leg[] {
  const legs = new Map<string, Leg>();
  for (const { locationId, kind, reason } of entries) {
    const key = legKey({ locationId, kind, reason });
    legs.set(key, { locationId, kind, reason: legs.get(key)?.reason ?? reason });
  }
  return [...legs.values()];
}

function dryPeriodIsOver(own: readonly Entry[], lastOut: CalendarDate): boolean {
  const dry = new Set(own.filter(({ reason }) => reason === 'dry_period').map(({ date }) => date));
  return (
    dry.size >= DRY_PERIOD_DAYS &&
    Array.from({ length: DRY_PERIOD_DAYS }).every((_, back) => dry.has(addDays(lastOut, -back)))
  );
}

export function dayRows<C extends TrackedCategory>({
  region,
  categories,
  locations,
  entries,
  date,
}: FarmDay<C>): DayRow<C>[] {
  const places = locations.filter(({ archived }) => !archived);
  const usable = new Set(places.map(({ id }) => id));

  const ofFarm = (kind: Kind): Leg[] => {
    const alike = entries.filter((entry) => entry.kind === kind && usable.has(entry.locationId));
    const locationId =
      nearestDay(alike, date).at(-1)?.locationId ??
      places.find(({ type }) => type !== 'other' && !contradicts(type, kind))?.id;
    return locationId ? [{ locationId, kind, reason: null }] : [];
  };

  const openRow = (category: C, all: readonly Entry[]): OpenRow => {
    const lastOf = (kind: Kind, reason: Leg['reason']): Leg[] => {
      const legs = legsOf(
        nearestDay(
          all.filter((entry) => entry.kind === kind && usable.has(entry.locationId)),
          date,
        ),
      );
      return (legs.length > 0 ? legs : ofFarm(kind)).map((leg) => ({
        ...leg,
        reason: reasonOn(region, category, { kind, reason, date }),
      }));
    };
    const lastDay = nearestDay(all, date);
    const lastOut = lastDay[0]?.date ?? null;
    const usual = legsOf(lastDay.filter(({ locationId }) => usable.has(locationId))).map((leg) => {
      const spent = leg.reason === 'dry_period' && lastOut !== null && dryPeriodIsOver(all, lastOut);
      return { ...leg, reason: spent ? null : reasonOn(region, category, { ...leg, date }) };
    });
    const needsNoJournal = minimumFor(region, category, monthOf(date)).scheme === 'permanent_yard';
    const loggedLately = lastOut !== null && Math.abs(daysBetween(lastOut, date)) <= DRY_PERIOD_DAYS;
    return {
      state: 'open',
      lastOut,
      legsFor: (fill) =>
        fill === 'usual'
          ? usual
          : lastOf(fill === 'pasture' ? 'pasture' : 'exercise_yard', fill === 'rain' ? 'heavy_rain' : null),
      expected: !stayOn(category, date) && (!needsNoJournal || loggedLately),
    };
  };

  const byCategory = groupedByCategory(entries);
  return categories.flatMap((category): DayRow<C>[] => {
    const own = byCategory.get(category.id) ?? [];
    const logged = own.filter((entry) => entry.date === date);
    const exemption = exemptionOn(category, date);
    const stay = awaitingStay(category, date);
    if (logged.length > 0) return [{ category, state: 'logged', entries: logged.sort(byDateAndTime) }];
    // An archived category has a row for the days on which it was still there.
    if (exemption) return category.archived ? [] : [{ category, state: 'exempt', exemption }];
    return [stay ? { category, state: 'stay', stay } : { category, ...openRow(category, own) }];
  });
}

export const outingsOf = (categoryId: string, legs: readonly Leg[], date: CalendarDate): Outing[] =>
  legs.map((leg) => ({ ...quickOuting({ categoryId, ...leg }, date), reason: leg.reason }));

export interface Repeat<C = TrackedCategory> {
  /** The day that is repeated. */
  from: CalendarDate;
  rows: { category: C; legs: Leg[] }[];
}

const LEFT_OUT_FOR_DAYS = 7;

/** The farm's last day out, for the categories that are still open today. */
export function repeatOf<C extends TrackedCategory>(rows: readonly DayRow<C>[], today: CalendarDate): Repeat<C> | null {
  // Once others are logged, a category that has long been in is not offered again and again.
  const since = rows.some(({ state }) => state === 'logged') ? addDays(today, -LEFT_OUT_FOR_DAYS) : '';
  const open = rows.flatMap((row) =>
    row.state === 'open' && row.expected && !row.category.archived && row.lastOut && row.legsFor('usual').length > 0
      ? [{ category: row.category, legs: row.legsFor('usual'), lastOut: row.lastOut }]
      : [],
  );
  const from = open
    .map(({ lastOut }) => lastOut)
    .filter((date) => date >= since && date < today)
    .sort()
    .at(-1);
  return from ? { from, rows: open.filter(({ lastOut }) => lastOut === from) } : null;
}
