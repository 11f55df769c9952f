import { useState } from 'react';

import { saveEntries } from '@/src/actions/entries';
import { logDay } from '@/src/records/commands/day';
import type { ShownCategory } from '@/src/records/roster';
import { lastMonthsOut } from '@/src/records/usage';
import { addMonths, monthOf, type CalendarDate } from '@/src/rules/calendar';
import { dayPlanMonths, dayRows, legKey, outingsOf } from '@/src/rules/planning/dayPlan';
import type { DayRow, Fill, Leg } from '@/src/rules/planning/dayPlan';

import { useEntries, useFarm, useRoster, useSnapshot } from './useRecords';
import { useWaitingStays } from './useStays';

interface Choice {
  ticked?: boolean;
  legs?: Leg[];
}

export type SheetRow = DayRow<ShownCategory> &
  Required<Choice> & {
    /** For a stay: how many days before this one a save confirms. */
    earlierDays: number;
  };

interface DaySheet {
  /** Null while the months are being read. */
  rows: SheetRow[] | null;
  fill: Fill;
  fillWith: (fill: Fill) => void;
  choose: (categoryId: string, choice: Choice) => void;
  /** How many entries a save writes. */
  count: number;
  canSave: boolean;
  save: () => Promise<boolean>;
}

const keepsStay = (row: SheetRow): boolean =>
  row.state === 'stay' && row.ticked && row.legs.map(legKey).join() === legKey({ ...row.stay, reason: null });

/** The whole farm for one date. With `only`, no other category starts out ticked. */
export function useDaySheet(date: CalendarDate, only: readonly string[] | null): DaySheet {
  const { region } = useFarm();
  const { categories, locations } = useRoster();
  const [fill, setFill] = useState<Fill>('usual');
  const [choices, setChoices] = useState<ReadonlyMap<string, Choice>>(new Map());

  const activeIds = categories.filter(({ archived }) => !archived).map(({ id }) => id);
  // The month's own last days may lie after the date, so the months before it are asked too.
  const earlier = useSnapshot((snapshot) => lastMonthsOut(snapshot, activeIds, addMonths(monthOf(date), -1)).join());
  const entries = useEntries([...new Set([...earlier.split(',').filter(Boolean), ...dayPlanMonths(date)])]);
  const waiting = useWaitingStays(date);

  const sheetRow = (row: DayRow<ShownCategory>): SheetRow => {
    const choice = choices.get(row.category.id);
    if (row.state === 'stay') {
      const { locationId, kind, id } = row.stay;
      const days = waiting?.find(({ stay }) => stay.id === id)?.days ?? [];
      const legs = choice?.legs ?? [{ locationId, kind, reason: null }];
      return { ...row, legs, ticked: choice?.ticked ?? true, earlierDays: days.filter((day) => day < date).length };
    }
    if (row.state !== 'open') return { ...row, legs: [], ticked: false, earlierDays: 0 };
    const legs = choice?.legs ?? row.legsFor(fill);
    const ticked = choice?.ticked ?? (row.expected && (!only || only.includes(row.category.id)));
    return { ...row, legs, ticked: ticked && legs.length > 0, earlierDays: 0 };
  };
  const rows = entries && waiting && dayRows({ region, categories, locations, entries, date }).map(sheetRow);

  const all = rows ?? [];
  const outings = all.flatMap((row) =>
    row.ticked && !keepsStay(row) ? outingsOf(row.category.id, row.legs, date) : [],
  );
  const staysOf = (some: SheetRow[]): Extract<SheetRow, { state: 'stay' }>['stay'][] =>
    some.flatMap((row) => (row.state === 'stay' ? [row.stay] : []));
  const stays = staysOf(all);

  return {
    rows,
    fill,
    fillWith(next) {
      const inStay = (id: string): boolean => stays.some(({ categoryId }) => categoryId === id);
      setFill(next);
      setChoices(new Map([...choices].map(([id, choice]) => [id, inStay(id) ? choice : { ticked: choice.ticked }])));
    },
    choose: (id, choice) => setChoices(new Map(choices).set(id, { ...choices.get(id), ...choice })),
    count: all.reduce((sum, row) => sum + row.earlierDays + Number(keepsStay(row)), outings.length),
    canSave: outings.length + stays.length > 0,
    save: () => saveEntries(logDay({ date, outings, stays, left: staysOf(all.filter((row) => !keepsStay(row))) })),
  };
}
