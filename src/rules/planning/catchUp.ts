import { addDays, datesFrom, later, monthOf, type CalendarDate, type Month } from '../calendar';
import { datesIn } from '../herd/diary';
import { compareText } from '../herd/names';
import { countsOn } from '../herd/outings';
import type { TrackedCategory } from '../herd/tracking';
import { isRated } from '../law/monthStatus';
import { LIMITS } from '../limits';
import type { Cell } from '../records';
import { shownGaps, type Judged } from './attention';
import { modelDay, whereabouts, type Farmland, type KnownHerd, type Leg } from './places';
import { blankDays, openDays } from './usualDays';

/** One category's day without an answer. */
export interface BlankCell<C = TrackedCategory> extends Cell {
  herd: KnownHerd<C>;
  /** It is one of the category's usual days. */
  open: boolean;
}

/**
 * The days that Catch up lists, by date: those of every gap, and all the blank days of `month`
 * where it is not Met. Of more than one save may hold, it gives the latest.
 */
export function daysToCatchUp<C extends TrackedCategory>(
  farm: Farmland<C> & Judged<C>,
  month: Month | null,
): Map<CalendarDate, BlankCell<C>[]> {
  const { region, today } = farm;

  const cells = new Map<CalendarDate, BlankCell<C>[]>();
  for (const herd of farm.herds) {
    const status = month && farm.figuresOf(herd, month, today).status;
    const ofMonth =
      status && isRated(status) && status !== 'met'
        ? datesIn(month, blankDays(herd, month, { first: null, last: addDays(today, -1) }))
        : [];
    const ofGaps = shownGaps(farm, herd).flatMap(({ first, last }) =>
      datesFrom(later(first, addDays(last, -LIMITS.daysInOneSave)), last),
    );
    const dates = [...new Set([...ofGaps, ...ofMonth])];
    const open = new Set([...new Set(dates.map(monthOf))].flatMap((one) => openDays(region, herd, one, today)));
    for (const date of dates)
      cells.set(date, [...(cells.get(date) ?? []), { herd, categoryId: herd.category.id, date, open: open.has(date) }]);
  }
  return new Map([...cells].sort(([one], [other]) => compareText(one, other)).slice(-LIMITS.daysInOneSave));
}

/** The places of a category's last day out that was no rain day, if they still hold and that type counts. */
export function usualPlaces({ region, locations }: Farmland, { herd, date }: BlankCell): Leg[] {
  const day = modelDay(herd, date, 'fine');
  const { legs = [], misgiving = null } = day ? whereabouts(herd, locations, day, date) : {};
  return !misgiving && legs.some(({ kind }) => countsOn(region, herd.category, kind, date))
    ? legs.filter(({ reason }) => !reason)
    : [];
}
