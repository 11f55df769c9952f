import { addDays, addMonths, monthOf, spanOf } from '@/src/rules/calendar';
import { hasDay } from '@/src/rules/herd/diary';
import { cellKey, DRY_PERIOD_DAYS, groupedByCategory } from '@/src/rules/herd/outings';
import { absenceWithout } from '@/src/rules/herd/presence';
import { journalBegins } from '@/src/rules/herd/tracking';
import { covers, isAbsence } from '@/src/rules/law/exemptions';
import type { Cell, Entry } from '@/src/rules/records';

import type { Draft } from '../draft';
import { effectOf, type Effect } from '../effect';
import type { Snapshot } from '../snapshot';
import { diaryOf } from '../usage';
import { askAboutDaysTakenOut } from './daysTakenOut';
import { rewriteExemption } from './exemptions';
import { requireCategory } from './guards';

// What any change to entries may need the user's word on. It is read off the change, so no command can forget it.

function askAboutAbsences(draft: Draft, arrivals: readonly Entry[]): void {
  const clashes = draft.roster.categories.flatMap(({ id, exemptions }) =>
    exemptions
      .filter(isAbsence)
      .map((absence) => ({
        absence,
        inside: arrivals.filter((one) => one.categoryId === id && covers(absence, one.date)),
      }))
      .filter(({ inside }) => inside.length > 0),
  );
  const away = clashes.filter(({ absence }) => absence.first && absence.last);
  const open = clashes.filter((clash) => !away.includes(clash));
  const outingsOf = (some: typeof clashes): Entry[] => some.flatMap(({ inside }) => inside);
  if (away.length > 0)
    draft.ask({ cause: 'away', outings: outingsOf(away), absence: away[0].absence, answers: ['save'] });
  if (open.length > 0) draft.ask({ cause: 'absent', outings: outingsOf(open), answers: ['move'] });
  // An assumed departure follows the last entry by itself.
  for (const { absence, inside } of open.filter((clash) => !clash.absence.assumed))
    rewriteExemption(draft, absence, absenceWithout(absence, spanOf(inside)));
}

/** A mistyped year would give a status to all the months between it and the journal. */
function askAboutEarlyDates(draft: Draft, arrivals: readonly Entry[]): void {
  const early = [...groupedByCategory(arrivals)].flatMap(([id, own]) => {
    const begins = journalBegins(requireCategory(draft, id));
    const outings = own.filter(({ date }) => date < begins);
    return outings.length > 0 && monthOf(spanOf(outings).last) < addMonths(monthOf(begins), -1)
      ? [{ begins, outings }]
      : [];
  });
  if (early.length > 0)
    draft.ask({
      cause: 'early',
      outings: early.flatMap(({ outings }) => outings),
      begins: early[0].begins,
      answers: ['save'],
    });
}

function askAboutDryPeriods(draft: Draft, { added, changed, outcome }: Effect): void {
  const isDry = (snapshot: Snapshot, { categoryId, date }: Cell): boolean =>
    hasDay(diaryOf(snapshot, categoryId)(monthOf(date)).dry_period, date);
  const runFrom = ({ categoryId, date }: Cell, step: number): number => {
    let days = 0;
    while (days < DRY_PERIOD_DAYS && isDry(outcome, { categoryId, date: addDays(date, (days + 1) * step) })) days += 1;
    return days;
  };
  const outings = [...added, ...changed.map(({ after }) => after)].filter(
    (entry) =>
      entry.reason === 'dry_period' &&
      !isDry(draft.snapshot, entry) &&
      runFrom(entry, -1) + runFrom(entry, 1) >= DRY_PERIOD_DAYS,
  );
  if (outings.length > 0) draft.ask({ cause: 'longDryPeriod', outings, answers: ['save'] });
}

/** The last step of every save. Gives all that it does. */
export async function followThrough(draft: Draft): Promise<Effect> {
  const effect = await effectOf(draft);
  const doubts = draft.asked.length;
  const moved = effect.changed.filter(({ before, after }) => cellKey(before) !== cellKey(after));
  const arrivals = [...effect.added, ...moved.map(({ after }) => after)];
  askAboutEarlyDates(draft, arrivals);
  askAboutAbsences(draft, arrivals);
  askAboutDryPeriods(draft, effect);
  await askAboutDaysTakenOut(draft, effect);
  return draft.asked.length === doubts ? effect : effectOf(draft);
}
