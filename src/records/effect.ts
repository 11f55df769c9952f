import { sameFields } from '@/src/rules/forms/changes';
import { cellKey, outingOf } from '@/src/rules/herd/outings';
import { exceedsFreeTier } from '@/src/rules/limits';
import type { Entry, StayedIn } from '@/src/rules/records';

import type { Draft } from './draft';
import { followMerges, mergesOf } from './merges';
import { byId } from './roster';
import { hasPremium, liveEntries, type Snapshot } from './snapshot';
import { usageOf } from './usage';

/** What a change does to the journal as the farmer sees it. It is read off the records, never foretold. */
export interface Effect {
  added: Entry[];
  changed: { before: Entry; after: Entry }[];
  removed: Entry[];
  /** How many days are recorded as stayed in, and how many no longer are. */
  stayedIn: number;
  reopened: number;
  exemptions: number;
  skipped: Draft['skipped'];
  /** Whether any record at all changes. */
  writes: boolean;
  outcome: Snapshot;
}

export async function effectOf(draft: Draft): Promise<Effect> {
  const outcome = await draft.outcome();
  const { snapshot, undo, skipped } = draft;
  const months = [...outcome.buckets.keys()].filter(
    (month) => outcome.buckets.get(month) !== snapshot.buckets.get(month),
  );
  const left = byId(liveEntries(snapshot, months));
  const added: Effect['added'] = [];
  const changed: Effect['changed'] = [];
  for (const after of liveEntries(outcome, months)) {
    const before = left.get(after.id);
    left.delete(after.id);
    if (!before) added.push(after);
    else if (before !== after && !sameFields(outingOf(before), outingOf(after))) changed.push({ before, after });
  }
  const days = undo.flatMap(({ after }) => (after.table === 'stayedIn' ? (after.record as StayedIn) : []));
  const countOf = (some: StayedIn[]): number =>
    new Set(some.map((day) => cellKey(followMerges('stayedIn', day, mergesOf(outcome.head))))).size;
  return {
    added,
    changed,
    removed: [...left.values()],
    stayedIn: countOf(days.filter(({ deleted }) => !deleted)),
    reopened: countOf(days.filter(({ deleted }) => deleted)),
    exemptions: undo.filter(({ after }) => after.table === 'exemption' && !after.record.deleted).length,
    skipped,
    writes: undo.length > 0,
    outcome,
  };
}

/** Whether the free tier has room for what a change adds, and for so many more. */
export const fitsTier = (before: Snapshot, { added, removed }: Effect, more = 0): boolean =>
  !exceedsFreeTier('entries', usageOf(before).entries, added.length - removed.length + more, hasPremium(before));
