import { weakMapMemoize } from 'reselect';

import { change } from '@/src/actions/change';
import { saveDays } from '@/src/records/commands/day';
import type { ShownCategory } from '@/src/records/roster';
import { dashboardMonths, type FarmView } from '@/src/records/situation';
import { waitingStays, type WaitingStay } from '@/src/rules/herd/stays';
import { dayRows, repeatOf, type Repeat } from '@/src/rules/planning/dayPlan';
import { readToday } from '@/src/shell/clock';

import { useFarmView, useMonthsRead } from './useRecords';

export interface UsualDay {
  repeat: Repeat<ShownCategory>;
  stays: WaitingStay<ShownCategory>[];
  /** Today has an answer, the main button has nothing left to offer, and no category is in doubt. */
  done: boolean;
}

export const usualDayOf = weakMapMemoize((farm: FarmView): UsualDay => {
  const rows = dayRows(farm, farm.today);
  const repeat = repeatOf(rows, farm.today);
  const stays = farm.herds.flatMap((herd) => waitingStays(herd, farm.today));
  const answered = rows.some(({ state }) => state === 'logged' || state === 'stayed_in');
  return { repeat, stays, done: answered && repeat.rows.length + repeat.inDoubt.length + stays.length === 0 };
});

/** `log` saves what `repeat` and `stays` name. */
export function useUsualDay(): UsualDay & { log: () => Promise<unknown> } {
  const farm = useFarmView((whole) => whole);
  useMonthsRead(dashboardMonths(farm));
  const day = usualDayOf(farm);
  return {
    ...day,
    async log() {
      const date = readToday();
      // The day has turned since the button was drawn, and what is safe to repeat may have too.
      if (date !== farm.today) return;
      const days = day.repeat.rows.map(({ category, legs }) => ({ categoryId: category.id, date, says: legs }));
      await change(saveDays({ days, confirm: { stayIds: day.stays.map(({ stay }) => stay.id), through: date } }));
    },
  };
}
