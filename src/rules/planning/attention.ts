import { addDays, addMonths, lastDayOf, monthOf, monthsFrom, weekdayOf, yearOf } from '../calendar';
import type { CalendarDate, DateSpan, Month } from '../calendar';
import {
  countDays,
  datesIn,
  daysCovered,
  daysOut,
  daysWithin,
  firstOfDays,
  hasDay,
  lastDaysBefore,
} from '../herd/diary';
import type { DaySet } from '../herd/diary';
import { MOST_DAYS_UNASKED, stayOn } from '../herd/stays';
import type { Herd, TrackedCategory, TrackedExemption, TrackedStay } from '../herd/tracking';
import { covers, isAbsence } from '../law/exemptions';
import { minimumFor } from '../law/minimums';
import { contradictedAbsences, DAYS_TO_RECORD, hasMinimum, monthsAtStake, type MonthStatus } from '../law/monthStatus';
import { tetherWarning, type TetherWarning } from '../law/tether';
import type { Stay } from '../records';
import {
  blankDays,
  emptyRuns,
  EVERY_WEEKDAY,
  gapsOf,
  isLongRun,
  needsJournal,
  openDays,
  openDaysWithin,
  usualWeekdays,
} from './usualDays';
import type { FarmNow } from './usualDays';

// All that needs the farmer's attention. The notices, the cards' advice, the badge and the reminders read this one list.

export interface Judged<C = TrackedCategory> extends FarmNow<C> {
  figuresOf: (herd: Herd<C>, month: Month, today: CalendarDate) => MonthStatus;
}

export interface Situation<C = TrackedCategory> extends Judged<C> {
  /** The months that have entries, in order. */
  months: readonly Month[];
  confirmedDays: (stay: Stay, month: Month) => DaySet;
}

interface Concerns {
  /** Entries dated after tomorrow. */
  future: object;
  toCheck: { month: Month; absence: TrackedExemption };
  /** Another device has confirmed days after a stay's end. */
  overshot: { stay: TrackedStay };
  gap: { span: DateSpan };
  tether: TetherWarning;
  /** `date` is the day that mends it. */
  atRisk: { month: Month; date: CalendarDate };
  /** It owes an outing every day, and has had none on this one. */
  due: object;
  /** One of the last three days. */
  openDay: { date: CalendarDate };
  /** `unasked`: it has days without an answer that no gap names, and one of them may have been forgotten. */
  lastMonth: { figures: MonthStatus; unasked: boolean };
  /** From this month on, its last day out would not count. */
  newSeason: { month: Month };
  /** What its usual days come to. */
  outlook: { days: number; required: number };
}

export type ConcernKind = keyof Concerns;

export type Concern<C = TrackedCategory, K extends ConcernKind = ConcernKind> = {
  [Kind in K]: { kind: Kind; category: C } & Concerns[Kind];
}[K];

const CHECKED_MONTHS = 12;
const DAYS_BEFORE_SEASON = 7;
const ENDS_BADLY: MonthStatus['status'][] = ['missed', 'to_confirm', 'to_check'];

/** A gap shows unless its months are Met, or cannot be read. */
export function shownGaps<C extends TrackedCategory>(
  { region, today, figuresOf }: Judged<C>,
  herd: Herd<C>,
): DateSpan[] {
  const isSettled = (month: Month): boolean => ['met', 'unreadable'].includes(figuresOf(herd, month, today).status);
  return gapsOf(region, herd, today, isSettled);
}

type Finders = { [K in ConcernKind]: <C extends TrackedCategory>(farm: Situation<C>, herd: Herd<C>) => Concerns[K][] };

/** The most urgent first: records at stake, then a gap, from whose days the limits are worked out, then today's limits. */
const FINDERS: Finders = {
  future({ months, today }, { diary }) {
    const span = { first: addDays(today, 2), last: null };
    return months.some((month) => month >= monthOf(today) && daysOut(diary(month)) & daysWithin(span, month))
      ? [{}]
      : [];
  },

  toCheck({ today, figuresOf }, herd) {
    const { category, diary } = herd;
    if (!category.exemptions.some(isAbsence)) return [];
    return monthsFrom(addMonths(monthOf(today), -CHECKED_MONTHS), monthOf(today)).flatMap((month) =>
      contradictedAbsences({ category, month, days: diary(month) })
        .filter(() => figuresOf(herd, month, today).status === 'to_check')
        .map((absence) => ({ month, absence })),
    );
  },

  overshot({ today, confirmedDays }, { category: { stays } }) {
    return stays.flatMap((stay) => {
      if (!stay.last || yearOf(stay.last) < yearOf(today) - 1) return [];
      const next = addDays(stay.keptThrough ?? stay.last, 1);
      const soon = { first: next, last: addDays(next, MOST_DAYS_UNASKED) };
      const there = stays.filter(({ locationId }) => locationId === stay.locationId);
      const isOvershot = (month: Month): boolean =>
        (confirmedDays(stay, month) & daysWithin(soon, month) & ~daysCovered(there, month)) !== 0;
      return [soon.first, soon.last].map(monthOf).some(isOvershot) ? [{ stay }] : [];
    });
  },

  gap: (farm, herd) => shownGaps(farm, herd).map((span) => ({ span })),

  tether({ today, figuresOf }, herd) {
    const warning = tetherWarning(herd, today);
    return warning && figuresOf(herd, monthOf(today), today).status !== 'unreadable' ? [warning] : [];
  },

  atRisk: ({ today, figuresOf }, herd) =>
    monthsAtStake(today)
      .map((month) => figuresOf(herd, month, today))
      .filter(({ status }) => status === 'at_risk')
      .map(({ month, everyDay, lacking }) => ({ month, date: everyDay ? firstOfDays(month, lacking) : today })),

  due({ today, figuresOf }, herd) {
    const figures = figuresOf(herd, monthOf(today), today);
    return figures.everyDay &&
      figures.openToday &&
      hasMinimum(figures) &&
      figures.status !== 'at_risk' &&
      !stayOn(herd.category, today)
      ? [{}]
      : [];
  },

  openDay(farm, herd) {
    const { region, today, figuresOf } = farm;
    const dates = openDaysWithin(region, herd, { first: addDays(today, -DAYS_TO_RECORD), last: today }, today);
    if (dates.length === 0) return [];
    // One that needs no journal and has stopped keeping it is left in peace.
    const covered = needsJournal(herd.category, today)
      ? shownGaps(farm, herd)
      : emptyRuns(herd, today).filter(isLongRun);
    return dates
      .filter(
        (date) =>
          !covered.some((span) => covers(span, date)) && figuresOf(herd, monthOf(date), today).status !== 'unreadable',
      )
      .map((date) => ({ date }));
  },

  lastMonth(farm, herd) {
    const month = addMonths(monthOf(farm.today), -1);
    const figures = farm.figuresOf(herd, month, farm.today);
    if (!ENDS_BADLY.includes(figures.status) || herd.category.dismissed === dismissalOf(figures)) return [];
    const blank = blankDays(herd, month, { first: null, last: null }) & ~daysCovered(shownGaps(farm, herd), month);
    return [{ figures, unasked: figures.status === 'missed' && blank !== 0 }];
  },

  newSeason({ region, today }, herd) {
    const { category, diary } = herd;
    const month = monthOf(addDays(today, DAYS_BEFORE_SEASON));
    if (minimumFor(region, category, monthOf(today)).pastureOnly || !minimumFor(region, category, month).pastureOnly)
      return [];
    const [lastOut] = lastDaysBefore(herd, addDays(today, 1), 1);
    return lastOut && !hasDay(diary(monthOf(lastOut)).pasture, lastOut) ? [{ month }] : [];
  },

  outlook({ region, today, figuresOf }, herd) {
    const { month, status, everyDay, achieved, required } = figuresOf(herd, monthOf(today), today);
    const weekdays =
      status === 'on_track' && !everyDay
        ? usualWeekdays(region, herd, addDays(today, Number(today < lastDayOf(month))))
        : [];
    if (weekdays.length === 0 || weekdays.length === EVERY_WEEKDAY.length) return [];
    const { stays, exemptions } = herd.category;
    const ahead = datesIn(month, blankDays(herd, month, { first: today, last: null })).filter((date) =>
      weekdays.includes(weekdayOf(date)),
    );
    const answered = daysOut(herd.diary(month)) | herd.diary(month).stayedIn | daysCovered(exemptions, month);
    const days =
      achieved +
      openDays(region, herd, month, today).length +
      ahead.length +
      countDays(daysCovered(stays, month) & ~answered);
    return days < required ? [{ days, required }] : [];
  },
};

const EVERY_KIND = Object.keys(FINDERS) as ConcernKind[];

/** What is past can still be mended for animals that have left. */
const ALSO_WHEN_ARCHIVED: ConcernKind[] = ['future', 'toCheck', 'overshot', 'gap', 'lastMonth'];

/** The most urgent first. */
export function concernsOf<C extends TrackedCategory, K extends ConcernKind = ConcernKind>(
  farm: Situation<C>,
  kinds: readonly K[] = EVERY_KIND as K[],
): Concern<C, K>[] {
  return EVERY_KIND.filter((kind): kind is K => kinds.includes(kind as K)).flatMap((kind) =>
    farm.herds
      .filter(({ category }) => !category.archived || ALSO_WHEN_ARCHIVED.includes(kind))
      .flatMap((herd) =>
        FINDERS[kind](farm, herd).map((found) => ({ ...found, kind, category: herd.category }) as Concern<C, K>),
      ),
  );
}

export const ofKind = <C, K extends ConcernKind>(concerns: readonly Concern<C>[], kind: K): Concern<C, K>[] =>
  concerns.filter((concern) => concern.kind === kind) as Concern<C, K>[];

/** A notice that was put away comes back if the month's status changes. */
export const dismissalOf = ({ month, status }: MonthStatus): string => `${month} ${status}`;
