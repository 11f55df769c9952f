import { weakMapMemoize } from 'reselect';

import type { CalendarDate, Month } from '@/src/rules/calendar';
import { exemptionOn } from '@/src/rules/law/exemptions';
import { concernsOf, type Concern, type Situation } from '@/src/rules/planning/attention';
import { placeMonths, type Farmland } from '@/src/rules/planning/places';
import { recentMonths } from '@/src/rules/planning/predictions';

import { regionOf } from './facts';
import { entriesOfCell, figuresIn, herdOf } from './figures';
import { rosterOf, type ShownCategory } from './roster';
import type { Snapshot } from './snapshot';
import { confirmedDays, monthsInUse, usageOf } from './usage';

export interface FarmView extends Omit<Situation<ShownCategory>, 'herds'>, Farmland<ShownCategory> {}

/** The stored records, as the planning rules take them. A day's entries are there once its month has been read. */
export const farmViewOf = weakMapMemoize((snapshot: Snapshot, unnamed: string, today: CalendarDate): FarmView => {
  const { categories, locations } = rosterOf(snapshot, unnamed, today);
  return {
    region: regionOf(snapshot.head),
    today,
    locations,
    herds: categories.map((category) => ({
      ...herdOf(snapshot, category),
      entriesOn: (date: CalendarDate) => entriesOfCell(snapshot, { categoryId: category.id, date }),
    })),
    months: monthsInUse(usageOf(snapshot)),
    figuresOf: ({ category }, month, day) => figuresIn(snapshot, category, month, day),
    confirmedDays: (stay, month) => confirmedDays(snapshot, stay, month),
  };
});

export const concernsIn = weakMapMemoize((farm: FarmView): Concern<ShownCategory>[] => concernsOf(farm));

/** The months whose entries the Dashboard needs. */
export function dashboardMonths({ herds, today }: FarmView): Month[] {
  const active = herds.filter(({ category }) => !category.archived);
  return [...new Set([...recentMonths(today), ...placeMonths(active, today, ['out'])])];
}

/** The months whose entries the day sheet needs. */
export function sheetMonths({ herds }: FarmView, date: CalendarDate): Month[] {
  const present = herds.filter(({ category }) => !exemptionOn(category, date));
  return placeMonths(present, date, ['pasture', 'exercise_yard']);
}
