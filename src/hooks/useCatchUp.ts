import { useState } from 'react';
import { weakMapMemoize } from 'reselect';

import type { DayAnswer } from '@/src/records/commands/day';
import type { ShownCategory } from '@/src/records/roster';
import type { FarmView } from '@/src/records/situation';
import { addDays, dayNumber, type CalendarDate, type Month } from '@/src/rules/calendar';
import { cellKey, groupedByCategory } from '@/src/rules/herd/outings';
import { exemptionOn } from '@/src/rules/law/exemptions';
import { daysToCatchUp, usualPlaces, type BlankCell } from '@/src/rules/planning/catchUp';
import { legsOf, placeMonths, rainYardOn, type Leg } from '@/src/rules/planning/places';
import type { Cell } from '@/src/rules/records';

import { useFarmWith } from './useRecords';

/** What one tap can make of a day, for all its groups. */
export const DAY_KINDS = ['out', 'rain', 'stayed_in'] as const;
export type DayKind = (typeof DAY_KINDS)[number];

type DayPick = DayKind | readonly Leg[];

export interface CatchUpCell extends BlankCell<ShownCategory> {
  pick: DayPick | undefined;
  /** What the pick comes to, or with none a day out. Empty where the place is not known. */
  says: DayAnswer['says'];
}

export interface CatchUp {
  /** Null while the months are being read. */
  days: { date: CalendarDate; cells: CatchUpCell[] }[] | null;
  /** Where each category goes on a day out. */
  places: { category: ShownCategory; date: CalendarDate; legs: Leg[] }[];
  setPlaces: (categoryId: string, legs: readonly Leg[]) => void;
  pick: (cells: readonly CatchUpCell[], pick: DayPick | undefined) => void;
  answers: DayAnswer[];
}

const listed = weakMapMemoize(daysToCatchUp<ShownCategory>);

/** A run of days looks back to one day, so its first stands for it. */
const runStarts = weakMapMemoize((days: ReturnType<typeof listed>) => {
  const starts = new Map<BlankCell<ShownCategory>, BlankCell<ShownCategory>>();
  for (const [date, cells] of days) {
    const before = dayNumber(date) > 1 ? days.get(addDays(date, -1)) : undefined;
    for (const cell of cells) {
      const previous = before?.find(({ herd }) => herd === cell.herd);
      starts.set(cell, (previous && starts.get(previous)) ?? cell);
    }
  }
  return starts;
});

export const catchUpMonths = weakMapMemoize((farm: FarmView, wholeMonth: Month | null): Month[] => {
  const dates = new Set([...runStarts(listed(farm, wholeMonth)).values()].map(({ date }) => date));
  return [
    ...new Set(
      [...dates].flatMap((date) =>
        placeMonths(
          farm.herds.filter(({ category }) => !exemptionOn(category, date)),
          date,
          ['fine', 'exercise_yard'],
        ),
      ),
    ),
  ];
});

const placesFor = weakMapMemoize((farm: FarmView, cell: BlankCell, kind: 'out' | 'rain'): Leg[] =>
  kind === 'out' ? usualPlaces(farm, cell) : rainYardOn(farm, cell.herd, cell.date),
);

/** Nothing is picked until the farmer picks it. A day that a sync fills meanwhile leaves the list. */
export function useCatchUp(wholeMonth: Month | null): CatchUp {
  const farm = useFarmWith((whole) => catchUpMonths(whole, wholeMonth));
  const [picks, setPicks] = useState<ReadonlyMap<string, Pick<CatchUpCell, 'pick' | 'says'>>>(new Map());
  const [chosenPlaces, setChosenPlaces] = useState<ReadonlyMap<string, readonly Leg[]>>(new Map());

  const blank = farm && listed(farm, wholeMonth);
  const ownCell = ({ date, categoryId }: Cell): BlankCell<ShownCategory> | undefined =>
    blank?.get(date)?.find((one) => one.categoryId === categoryId);
  const legsOn = (cell: BlankCell<ShownCategory> | undefined, kind: 'out' | 'rain'): readonly Leg[] =>
    farm && blank && cell
      ? (kind === 'out' && chosenPlaces.get(cell.categoryId)) ||
        placesFor(farm, runStarts(blank).get(cell) ?? cell, kind)
      : [];
  const days =
    blank &&
    [...blank].map(([date, cells]) => ({
      date,
      cells: cells.map((cell): CatchUpCell => {
        // A tick keeps the places that it was made for, whatever a sync brings.
        const { pick, says = [] } = picks.get(cellKey(cell)) ?? {};
        const follows = !pick || (pick === 'out' && chosenPlaces.has(cell.categoryId));
        return { ...cell, pick, says: follows ? legsOn(cell, 'out') : says };
      }),
    }));
  const byCategory = groupedByCategory([...(blank?.values() ?? [])].flat());

  return {
    days,
    places: (farm?.herds ?? []).flatMap(({ category }) => {
      const own = byCategory.get(category.id);
      return own
        ? { category, date: own[own.length - 1].date, legs: legsOf(own.flatMap((cell) => legsOn(cell, 'out'))) }
        : [];
    }),
    setPlaces: (categoryId, legs) => setChosenPlaces((known) => new Map(known).set(categoryId, legs)),
    pick: (cells, pick) =>
      setPicks(
        (known) =>
          new Map([
            ...known,
            ...cells.map(
              (cell) =>
                [
                  cellKey(cell),
                  { pick, says: pick === 'out' || pick === 'rain' ? legsOn(ownCell(cell), pick) : (pick ?? []) },
                ] as const,
            ),
          ]),
      ),
    answers: (days ?? [])
      .flatMap(({ cells }) => cells)
      .flatMap(({ categoryId, date, pick, says }) => (pick && says.length > 0 ? { categoryId, date, says } : [])),
  };
}
