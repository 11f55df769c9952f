import { useState } from 'react';

import { versionOf, type DayAnswer, type DaysSave } from '@/src/records/commands/day';
import type { ShownCategory } from '@/src/records/roster';
import { sheetMonths, type FarmView } from '@/src/records/situation';
import { addDays, type CalendarDate } from '@/src/rules/calendar';
import { waitingStays } from '@/src/rules/herd/stays';
import { dayRows, legsFor, type DayRow, type Fill } from '@/src/rules/planning/dayPlan';
import { legsOf } from '@/src/rules/planning/places';

import { useFarmWith } from './useRecords';

/** What a row would save, and whether it is to. */
export interface RowChoice {
  ticked: boolean;
  says: DayAnswer['says'];
}

export type SheetRow = DayRow<ShownCategory> &
  RowChoice & {
    /** For a stay: how many days before this one a save confirms. */
    earlierDays: number;
    /** The farmer has changed this row. */
    chosen: boolean;
  };

interface DaySheet {
  /** Null while the months are being read. */
  rows: SheetRow[] | null;
  fill: Fill;
  fillWith: (fill: Fill) => void;
  choose: (row: SheetRow, choice: Partial<RowChoice>) => void;
  changed: boolean;
  /** Null while there is nothing to save. */
  saving: DaysSave | null;
}

const hadOf = (row: DayRow): NonNullable<DayAnswer['had']> =>
  row.state === 'logged' ? row.entries : row.state === 'stayed_in' ? 'stayed_in' : [];

/** A choice holds only while the row has what it had: a sync may fill it meanwhile. */
const choiceKey = (row: DayRow): string => `${row.category.id} ${versionOf(hadOf(row))}`;

function suggestion(farm: FarmView, row: DayRow, date: CalendarDate, fill: Fill, named: boolean): RowChoice {
  if (row.state === 'logged') return { ticked: true, says: legsOf(row.entries) };
  if (row.state === 'stayed_in') return { ticked: true, says: 'stayed_in' };
  if (row.state === 'stay') return { ticked: named, says: legsOf([{ ...row.stay, reason: null }]) };
  const herd = farm.herds.find(({ category }) => category === row.category);
  if (row.state === 'exempt' || !herd) return { ticked: false, says: [] };
  const says = legsFor(farm, herd, date, fill);
  // Choosing a kind of day settles every doubt but which of two pastures holds.
  const safe = fill === 'usual' ? row.usual && !row.misgiving : fill !== 'pasture' || row.misgiving !== 'moved';
  return { ticked: named && row.kept && safe, says };
}

function savingOf(rows: readonly SheetRow[], date: CalendarDate): DaysSave | null {
  const days: DayAnswer[] = [];
  const stayIds: string[] = [];
  const unticked = [];
  for (const row of rows) {
    const cell = { categoryId: row.category.id, date };
    const [had, says] = [hadOf(row), row.ticked ? row.says : []];
    const given =
      row.state === 'stay' && row.ticked
        ? legsOf([{ ...row.stay, reason: null }])
        : had === 'stayed_in'
          ? had
          : legsOf(had);
    if (JSON.stringify(says) !== JSON.stringify(given)) days.push({ ...cell, says, had });
    if (row.state === 'stay' && row.ticked) stayIds.push(row.stay.id);
    if (row.state === 'stay' && !row.ticked && row.chosen) unticked.push({ ...cell, locationId: row.stay.locationId });
  }
  return days.length + stayIds.length + unticked.length > 0
    ? { days, confirm: { stayIds, through: date }, unticked }
    : null;
}

/** The whole farm for one date. With `only`, no other category starts out ticked. */
export function useDaySheet(date: CalendarDate, only: readonly string[] | null): DaySheet {
  const [fill, setFill] = useState<Fill>('usual');
  const [choices, setChoices] = useState<ReadonlyMap<string, Partial<RowChoice>>>(new Map());
  const farm = useFarmWith((whole) => sheetMonths(whole, date));

  const rows =
    farm &&
    dayRows(farm, date).map((row): SheetRow => {
      const choice = choices.get(choiceKey(row));
      const { says, ticked } = {
        ...suggestion(farm, row, date, fill, !only || only.includes(row.category.id)),
        ...choice,
      };
      const herd = row.state === 'stay' && farm.herds.find(({ category }) => category === row.category);
      const earlier = herd
        ? waitingStays(herd, farm.today, addDays(date, -1)).find(({ stay }) => stay === row.stay)
        : undefined;
      return {
        ...row,
        says,
        ticked: ticked && says.length > 0,
        earlierDays: earlier?.days.length ?? 0,
        chosen: !!choice,
      };
    });
  const saving = rows && savingOf(rows, date);

  return {
    rows,
    fill,
    fillWith(next) {
      const open = (rows ?? []).filter(({ state }) => state === 'open').map(choiceKey);
      setFill(next);
      setChoices(
        new Map(
          [...choices].map(([key, choice]) => [
            key,
            open.includes(key) && choice.says !== 'stayed_in' ? { ticked: choice.ticked } : choice,
          ]),
        ),
      );
    },
    choose: (row, choice) =>
      setChoices((known) => new Map(known).set(choiceKey(row), { ...known.get(choiceKey(row)), ...choice })),
    changed: saving !== null && (fill !== 'usual' || choices.size > 0),
    saving,
  };
}
