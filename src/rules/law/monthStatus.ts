import { addDays, daysInMonth, monthOf, monthsBack, type CalendarDate, type Month } from '../calendar';
import { countDays, daysCovered, daysOut, daysWithin, firstOfDays, hasDay } from '../herd/diary';
import type { DaySet, MonthDays } from '../herd/diary';
import { daysOffered } from '../herd/stays';
import { daysOnPaper, journalBegins } from '../herd/tracking';
import type { TrackedCategory, TrackedExemption, TrackedStay } from '../herd/tracking';
import type { Kind, Reason, Region } from '../records';
import { isAbsence } from './exemptions';
import { kindCounts, minimumFor, type Minimum } from './minimums';

export type Status = 'met' | 'missed' | 'at_risk' | 'on_track';

/** Why a month has day counts but no status. */
export type Unrated =
  | 'future'
  | 'not_recorded'
  | 'not_on_farm'
  | 'exempt'
  | 'outside_programme'
  | 'permanent_yard'
  | 'to_confirm'
  | 'to_check'
  | 'partly_recorded'
  | 'unreadable';

/** A yard day that took the pasture's place is marked with its reason. */
export type DayMark =
  Kind | 'both' | Reason | 'exempt' | 'not_on_farm' | 'stayed_in' | 'unconfirmed' | 'paper' | 'none';

export interface MonthStatus extends Minimum {
  month: Month;
  status: Status | Unrated;
  achieved: number;
  required: number;
  /** Includes today, even when today is logged, and leaves out exempt days. */
  remainingDays: number;
  /** Days on which an outing could still add to the count, unconfirmed ones included. */
  openDays: number;
  substituteDays: Record<Reason, number>;
  absentDays: number;
  /** Exempt for another reason than absence. */
  excusedDays: number;
  paperDays: number;
  /** Past days that neither count nor are excused. */
  lacking: DaySet;
  /** Days that have both an entry and an exemption. */
  outWhileExempt: DaySet;
  /** Today is in this month, and an outing would still add to the count. */
  openToday: boolean;
  /** One per day of the month. */
  marks: DayMark[];
}

export interface MonthQuestion {
  region: Region;
  category: TrackedCategory;
  month: Month;
  days: MonthDays;
  /** Some of the month's entries may be missing, so no verdict can be trusted. */
  incomplete?: boolean;
  today: CalendarDate;
}

const SPARE_DAYS_AT_RISK = 3;

/** The law wants an outing written down within this many days (Annex 6 B 1.6). */
export const DAYS_TO_RECORD = 3;

/** The months that can be at risk on a day: a day that the month before lacks can still be written down. */
export const monthsAtStake = (today: CalendarDate): Month[] => monthsBack(today, DAYS_TO_RECORD);

export const isRated = (status: Status | Unrated): status is Status =>
  status === 'met' || status === 'missed' || status === 'at_risk' || status === 'on_track';

/** Whether the month's count is set against a minimum. */
export const hasMinimum = ({ status }: MonthStatus): boolean =>
  isRated(status) || status === 'to_confirm' || status === 'partly_recorded';

/** What each day does to the month. An open one is unconfirmed or still to come; a lacking one is past and does nothing. */
type Effects = Record<'counts' | Reason | 'not_on_farm' | 'exempt' | 'open' | 'paper' | 'lacking', DaySet>;

/** Gives each day to the first claim on it. */
function sortedDays<Name extends string>(month: Month, claims: Record<Name, DaySet>): Record<Name, DaySet> {
  let left = daysWithin({ first: null, last: null }, month);
  const sorted = { ...claims };
  for (const name in sorted) {
    sorted[name] = claims[name] & left;
    left &= ~claims[name];
  }
  return sorted;
}

const ALL_DAYS = -1;

function readDays(
  { category, month, days, today }: MonthQuestion,
  minimum: Minimum,
): { effects: Effects; marks: DayMark[] } {
  const offered = (stays: readonly TrackedStay[]): DaySet =>
    stays.reduce((all, stay) => all | daysOffered({ category, diary: () => days }, stay, month, today), 0);
  const stays = category.stays.filter((stay) => daysWithin(stay, month));

  // An entry dated after today is shown, and has its effect once its day comes.
  const elapsed = daysWithin({ first: null, last: today }, month);

  const effects: Effects = sortedDays(month, {
    counts: (minimum.pastureOnly ? days.pasture : daysOut(days)) & elapsed,
    heavy_rain: days.heavy_rain & elapsed,
    dry_period: days.dry_period & elapsed,
    not_on_farm: daysCovered(category.exemptions.filter(isAbsence), month),
    exempt: daysCovered(category.exemptions, month),
    open:
      daysWithin({ first: today, last: null }, month) | offered(stays.filter(({ kind }) => kindCounts(kind, minimum))),
    paper: daysOnPaper(category, month) & ~daysOut(days) & ~days.stayedIn,
    lacking: ALL_DAYS,
  });
  const looks = Object.entries({
    heavy_rain: effects.heavy_rain,
    dry_period: effects.dry_period,
    both: days.pasture & days.exercise_yard,
    pasture: days.pasture,
    exercise_yard: days.exercise_yard,
    not_on_farm: effects.not_on_farm,
    exempt: effects.exempt,
    stayed_in: days.stayedIn,
    unconfirmed: offered(stays),
    paper: effects.paper,
  } satisfies Record<Exclude<DayMark, 'none'>, DaySet>) as [DayMark, DaySet][];
  const marks = Array<DayMark>(daysInMonth(month)).fill('none');
  for (const [mark, marked] of looks.reverse())
    for (let day = 0; marked >> day !== 0 && day < marks.length; day += 1) if ((marked >> day) & 1) marks[day] = mark;
  return { effects, marks };
}

function judge(question: MonthQuestion): MonthStatus {
  const { region, category, month, days, today } = question;
  const minimum = minimumFor(region, category, month);
  const { effects, marks } = readDays(question, minimum);
  const exempt = effects.exempt | effects.not_on_farm;
  const ahead = daysWithin({ first: today, last: null }, month);
  const [achieved, rain, dry, open, paper] = [
    effects.counts,
    effects.heavy_rain,
    effects.dry_period,
    effects.open,
    effects.paper,
  ].map(countDays);
  const remainingDays = countDays(ahead & ~exempt);
  const unconfirmed = countDays(effects.open & ~ahead);

  // On the farm for 13 of September's 30 days, 2 of them in the yard for rain: ceil(26 × 13 / 30) − 2 = 10.
  const owedDays = marks.length - countDays(exempt);
  const required = Math.max(0, Math.ceil((minimum.base * owedDays) / marks.length) - rain - dry);
  const needed = required - achieved;

  const rateWith = (missing: number): Status => {
    if (minimum.everyDay) return rateEveryDay(month, effects.lacking, today);
    // Three days to spare are more than a shortened month has, even with no day lost.
    const perfect = exempt !== 0 && effects.lacking === 0 && open > missing;
    return perfect || missing <= 0 ? 'on_track' : rate(missing, remainingDays + unconfirmed);
  };
  const status = (): Status | Unrated => {
    if (question.incomplete) return 'unreadable';
    if (owedDays === 0) return effects.exempt === 0 ? 'not_on_farm' : 'exempt';
    const unrated = whyUnrated(question, minimum);
    if (unrated) return unrated;
    if (needed <= 0) return 'met';
    if (month < monthOf(today) && needed <= unconfirmed) return 'to_confirm';
    const atBest = rateWith(needed - paper);
    return paper > 0 && atBest === 'on_track' ? 'partly_recorded' : atBest;
  };

  return {
    ...minimum,
    month,
    status: status(),
    achieved,
    required,
    remainingDays,
    openDays: open,
    substituteDays: { heavy_rain: rain, dry_period: dry },
    absentDays: countDays(effects.not_on_farm),
    excusedDays: countDays(effects.exempt),
    paperDays: paper,
    lacking: effects.lacking,
    outWhileExempt: daysOut(days) & daysCovered(category.exemptions, month),
    openToday: month === monthOf(today) && hasDay(effects.open, today),
    marks,
  };
}

/** The absences within which the animals had an outing in this month. */
export const contradictedAbsences = ({
  category,
  month,
  days,
}: Pick<MonthQuestion, 'category' | 'month' | 'days'>): TrackedExemption[] =>
  category.exemptions.filter((one) => isAbsence(one) && (daysWithin(one, month) & daysOut(days)) !== 0);

export function monthStatus(question: MonthQuestion): MonthStatus {
  const figures = judge(question);
  const doubted = figures.outWhileExempt ? contradictedAbsences(question) : [];
  if (doubted.length === 0 || question.incomplete || question.month > monthOf(question.today)) return figures;
  // One of the two is wrong. That is of no matter only if the month is Met without the absence.
  const exemptions = question.category.exemptions.filter((one) => !doubted.includes(one));
  const without = judge({ ...question, category: { ...question.category, exemptions } });
  const { marks, outWhileExempt } = figures;
  return without.status === 'met' ? { ...without, marks, outWhileExempt } : { ...figures, status: 'to_check' };
}

function whyUnrated({ category, month, today }: MonthQuestion, { scheme }: Minimum): Unrated | null {
  const thisMonth = monthOf(today);
  if (month > thisMonth) return 'future';
  if (month < thisMonth && month < monthOf(journalBegins(category))) return 'not_recorded';
  return scheme === 'none' ? 'outside_programme' : scheme === 'permanent_yard' ? scheme : null;
}

// 20 July leaves 12 days. With 8 of 26 achieved, 18 are needed: missed. With 14, 12 are needed: at risk.
function rate(needed: number, daysLeft: number): Status {
  if (needed > daysLeft) return 'missed';
  return needed >= daysLeft - SPARE_DAYS_AT_RISK ? 'at_risk' : 'on_track';
}

function rateEveryDay(month: Month, lacking: DaySet, today: CalendarDate): Status {
  if (lacking === 0) return 'on_track';
  return firstOfDays(month, lacking) >= addDays(today, -DAYS_TO_RECORD) ? 'at_risk' : 'missed';
}
