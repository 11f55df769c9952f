import { weakMapMemoize } from 'reselect';

import { saveEntries } from '@/src/actions/entries';
import { logDay } from '@/src/records/commands/day';
import type { Roster, ShownCategory } from '@/src/records/roster';
import type { CalendarDate } from '@/src/rules/calendar';
import { reasonOn } from '@/src/rules/herd/outings';
import { dayRows, outingsOf, repeatOf, type Repeat } from '@/src/rules/planning/dayPlan';
import { recentMonths } from '@/src/rules/planning/predictions';
import type { Entry, Region } from '@/src/rules/records';
import { readToday } from '@/src/shell/clock';

import { useEntries, useFarm, useRoster } from './useRecords';
import { useWaitingStays, type WaitingStay } from './useStays';
import { useToday } from './useToday';

export interface UsualDay {
  repeat: Repeat<ShownCategory> | null;
  stays: WaitingStay[];
  /** Something is logged today, and the main button has nothing left to offer. */
  done: boolean;
  /** Logs what `repeat` and `stays` name, for the day of the tap. */
  log: () => Promise<unknown>;
}

const rowsOn = weakMapMemoize((region: Region, roster: Roster, entries: readonly Entry[], date: CalendarDate) =>
  dayRows({ region, ...roster, entries, date }),
);

export function useUsualDay(): UsualDay {
  const today = useToday();
  const { region } = useFarm();
  const roster = useRoster();
  const entries = useEntries(recentMonths(today)) ?? [];
  const stays = useWaitingStays(today) ?? [];
  const rows = rowsOn(region, roster, entries, today);
  const repeat = repeatOf(rows, today);
  return {
    repeat,
    stays,
    done: !repeat && stays.length === 0 && rows.some(({ state }) => state === 'logged'),
    log() {
      const date = readToday();
      const outings = (repeat?.rows ?? []).flatMap(({ category, legs }) =>
        outingsOf(category.id, legs, date).map((outing) => ({ ...outing, reason: reasonOn(region, category, outing) })),
      );
      return saveEntries(logDay({ date, outings, stays: stays.map(({ stay }) => stay), left: [] }));
    },
  };
}
