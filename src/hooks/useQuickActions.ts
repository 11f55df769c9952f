import { use, useState } from 'react';
import { weakMapMemoize } from 'reselect';

import { change } from '@/src/actions/change';
import { logOutings } from '@/src/records/commands/entries';
import type { Roster, ShownCategory, ShownLocation } from '@/src/records/roster';
import { monthOf, type CalendarDate } from '@/src/rules/calendar';
import { countsOn, quickOuting, tripKey } from '@/src/rules/herd/outings';
import { predict, recentMonths, type Suggestion } from '@/src/rules/planning/predictions';
import type { Entry } from '@/src/rules/records';
import { readToday } from '@/src/shell/clock';

import { InView } from './following';
import { useEntries, useFarm, useRoster, useUsage } from './useRecords';
import { useToday } from './useToday';
import { useTranslate } from './useTranslate';

type Trip = Suggestion<ShownCategory, ShownLocation>;

export type Offer = Trip & { counts: boolean; loggedToday: boolean };

const predicted = weakMapMemoize(
  (roster: Roster, entries: readonly Entry[], today: CalendarDate, pastEntries: number) =>
    predict({ ...roster, entries, today }, pastEntries),
);

/** While the Dashboard shows, the row keeps its order: the next tap must find what the eye chose. */
function useSteadyOrder(today: CalendarDate, roster: Roster, predictNow: () => Trip[]): Trip[] {
  const focused = use(InView);
  const offered = [
    today,
    ...[...roster.categories, ...roster.locations].map((one) => one.id + one.updatedAt + one.archived),
    ...roster.categories.flatMap(({ stays }) => stays).map(({ id, last }) => id + last),
  ].join();
  const [held, hold] = useState<{ offered: string; trips: Trip[] } | null>(null);
  if (focused && held?.offered === offered) return held.trips;
  const trips = predictNow();
  const next = focused && trips.length > 0 ? { offered, trips } : null;
  if (next !== held) hold(next);
  return trips;
}

export function useQuickActions(): { offers: Offer[]; log: (trip: Trip) => Promise<unknown> } {
  const t = useTranslate();
  const today = useToday();
  const { region } = useFarm();
  const roster = useRoster();
  const { byMonth } = useUsage();
  const entries = useEntries(recentMonths(today)) ?? [];

  const trips = useSteadyOrder(today, roster, () => {
    const thisMonth = monthOf(today);
    const inEarlierMonths = [...byMonth].reduce((sum, [month, count]) => (month < thisMonth ? sum + count : sum), 0);
    const pastEntries = inEarlierMonths + entries.filter(({ date }) => date >= thisMonth && date <= today).length;
    return predicted(roster, entries, today, pastEntries);
  });
  const todays = entries.filter(({ date }) => date === today).map(tripKey);

  return {
    offers: trips.map((trip) => ({
      ...trip,
      counts: countsOn(
        region,
        roster.categories.find(({ id }) => id === trip.categoryId) ?? trip.category,
        trip.kind,
        today,
      ),
      loggedToday: todays.includes(tripKey(trip)),
    })),
    log: (trip) =>
      change(logOutings([quickOuting(trip, readToday())]), {
        ifSingle: t('quick.logged', { category: trip.category.label, location: trip.location.label }),
      }),
  };
}
