import * as z from 'zod/mini';

import { datesFrom, daysBetween, isTime, monthOf, monthsFrom, weekdayOf } from '../calendar';
import type { CalendarDate, DateSpan } from '../calendar';
import { countsOn, kindAt, reasonFits } from '../herd/outings';
import { owesEveryDay, seasonOf } from '../law/minimums';
import { LIMITS } from '../limits';
import { KINDS, REASONS, type Category, type Kind, type Location, type Region } from '../records';
import { endsAfterStart } from './fieldChecks';
import { across, emptyAsNull, note, pastDateProblem, rule, type Problems } from './formFields';

const time = z.pipe(
  z.string().check(rule((value: string) => value === '' || isTime(value), 'timeInvalid')),
  emptyAsNull,
);

const entryFields = z.object({
  /** Null stands for today, so that a form left untouched overnight turns with the day. */
  first: z.nullable(z.string()),
  last: z.nullable(z.string()),
  /** A stay reaches through today and stays open. */
  extent: z.enum(['day', 'days', 'stay']),
  /** Of several days, those to log. 0 is Monday. */
  weekdays: z.array(z.number()),
  /** Of several days, also those that have an entry or a "stayed in". */
  alsoLogged: z.boolean(),
  categoryIds: z.array(z.string()),
  locationId: z.string(),
  /** Null while the kind follows the location. */
  kind: z.nullable(z.enum(KINDS)),
  reason: z.nullable(z.enum(REASONS)),
  start: time,
  end: time,
  note,
});

export type EntryInput = z.input<typeof entryFields>;
export type EntryValues = z.output<typeof entryFields>;
type Choices = Omit<EntryInput, 'alsoLogged' | 'start' | 'end' | 'note'>;

export interface Surroundings<C extends Category = Category> {
  region: Region;
  categories: readonly C[];
  locations: readonly Location[];
  today: CalendarDate;
  /** The date that an edited entry has already: it may stay, however old. */
  keptDate?: CalendarDate;
}

/** What the form's choices come to. */
export interface EntryPlan<C extends Category = Category> {
  span: DateSpan;
  /** Empty while the days are not valid. */
  dates: CalendarDate[];
  categories: C[];
  location: Location | undefined;
  /** Null where the user must pick one. */
  kind: Kind | null;
  /** The categories for which this is a yard day where only pasture counts. */
  needingReason: C[];
  problems: Problems<EntryInput>;
}

function spanProblems(
  { first, last }: DateSpan,
  several: boolean,
  { today, keptDate }: Surroundings,
): Problems<Choices> {
  const ofFirst = first === keptDate ? null : pastDateProblem(first, today);
  const ofLast = several && pastDateProblem(last, today);
  if (ofFirst || ofLast)
    return [
      ['first', ofFirst],
      ['last', ofLast],
    ];
  if (last < first) return [['last', 'lastBeforeFirst']];
  return daysBetween(first, last) >= LIMITS.daysInOneSave ? [[several ? 'last' : 'first', 'spanTooLong']] : [];
}

/** The kind follows the location until the user picks one. At a place of type "other" it follows the season, if there is just one. */
export function kindFor(location: Location | undefined, region: Region, { first, last }: DateSpan): Kind | null {
  const kinds = monthsFrom(monthOf(first), monthOf(last)).map((month) =>
    kindAt(location?.type ?? 'other', seasonOf(region, month) === 'summer'),
  );
  return !location || kinds.every((kind) => kind === kinds[0]) ? kinds[0] : null;
}

export function planEntry<C extends Category>(choices: Choices, around: Surroundings<C>): EntryPlan<C> {
  const { region, today } = around;
  const { extent, weekdays, reason } = choices;
  const first = choices.first ?? today;
  const span = { first, last: { day: first, days: choices.last ?? today, stay: today }[extent] };
  const ofSpan = spanProblems(span, extent === 'days', around);
  const valid = ofSpan.length === 0;
  const dates = valid
    ? datesFrom(span.first, span.last).filter((date) => extent !== 'days' || weekdays.includes(weekdayOf(date)))
    : [];

  const categories = around.categories.filter(({ id }) => choices.categoryIds.includes(id));
  const location = around.locations.find(({ id }) => id === choices.locationId);
  const kind = choices.kind ?? kindFor(location, region, valid ? span : { first: today, last: today });
  const oneDayAMonth = [...new Map(dates.map((date) => [monthOf(date), date])).values()];
  const needingReason = categories.filter(
    (category) => kind && extent !== 'stay' && oneDayAMonth.some((date) => !countsOn(region, category, kind, date)),
  );
  const problems: Problems<EntryInput> = [
    ...ofSpan,
    ['weekdays', valid && dates.length === 0 && 'weekdayMissing'],
    ['categoryIds', categories.length === 0 && 'categoryMissing'],
    ['extent', extent === 'stay' && categories.some(({ species }) => owesEveryDay(species)) && 'stayUnfit'],
    ['locationId', !location && 'locationMissing'],
    ['kind', !kind && 'kindMissing'],
    ['reason', !!reason && needingReason.some(({ species }) => !reasonFits(reason, species)) && 'reasonUnfit'],
  ];
  return { span, dates, categories, location, kind, needingReason, problems };
}

export const entryForm = (surroundings: () => Surroundings): z.ZodMiniType<EntryValues, EntryInput> =>
  entryFields.check(
    across<EntryValues>((values) => [
      ...planEntry(values, surroundings()).problems,
      ['end', !endsAfterStart(values.start, values.end) && 'endBeforeStart'],
    ]),
  );
