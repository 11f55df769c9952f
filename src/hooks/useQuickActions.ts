import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { change } from '@/src/actions/change';
import { saveEntries } from '@/src/actions/entries';
import { logOutings, logSpan } from '@/src/records/commands/entries';
import type { Roster, ShownCategory, ShownLocation } from '@/src/records/roster';
import { monthOf, type CalendarDate } from '@/src/rules/calendar';
import { countsOn, quickOuting, sameSlot } from '@/src/rules/outings';
import { predict, recentMonths, sameAsYesterday, type Suggestion } from '@/src/rules/predictions';
import { readToday } from '@/src/shell/clock';

import { useEntries, useFarm, useRoster, useUsage } from './useRecords';
import { useToday } from './useToday';
import { useTranslate } from './useTranslate';

type Trip = Suggestion<ShownCategory, ShownLocation>;

export type Offer = Trip & { counts: boolean; loggedToday: boolean };

interface QuickActions {
  predicted: Offer[];
  yesterday: Offer[];
  log: (trip: Trip) => Promise<unknown>;
  repeat: () => Promise<unknown>;
}

/** While the Dashboard shows, the row keeps its order: the next tap must find what the eye chose. */
function useSteadyOrder(today: CalendarDate, roster: Roster, predictNow: () => Trip[]): Trip[] {
  const focused = useIsFocused();
  const [held, hold] = useState<{ today: CalendarDate; roster: Roster; trips: Trip[] } | null>(null);
  if (focused && held?.today === today && held.roster === roster) return held.trips;
  const trips = predictNow();
  const next = focused && trips.length > 0 ? { today, roster, trips } : null;
  if (next !== held) hold(next);
  return trips;
}

export function useQuickActions(): QuickActions {
  const t = useTranslate();
  const today = useToday();
  const { region } = useFarm();
  const roster = useRoster();
  const { byMonth } = useUsage();
  const entries = useEntries(recentMonths(today)) ?? [];

  const habits = { ...roster, entries, today };
  const thisMonth = monthOf(today);
  const inEarlierMonths = [...byMonth].reduce((sum, [month, count]) => (month < thisMonth ? sum + count : sum), 0);
  const pastEntries = inEarlierMonths + entries.filter(({ date }) => date >= thisMonth && date <= today).length;
  const trips = useSteadyOrder(today, roster, () => predict(habits, pastEntries));

  const todays = entries.filter(({ date }) => date === today);
  const offer = (trip: Trip): Offer => ({
    ...trip,
    counts: !trip.category.countsTowardMinimum || countsOn(region, trip.category, trip.kind, today),
    loggedToday: todays.some((entry) => sameSlot(entry, { ...trip, date: today })),
  });

  return {
    predicted: trips.map(offer),
    yesterday: sameAsYesterday(habits).map(offer),
    log(trip) {
      const outing = quickOuting(trip, readToday());
      return change(logOutings([outing]), () =>
        t('quick.logged', { category: trip.category.label, location: trip.location.label }),
      );
    },
    repeat() {
      return saveEntries(logSpan(sameAsYesterday(habits).map((trip) => quickOuting(trip, readToday()))));
    },
  };
}
