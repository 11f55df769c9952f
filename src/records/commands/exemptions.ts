import { changedFields } from '@/src/rules/forms/changes';
import type { TrackedExemption } from '@/src/rules/herd/tracking';
import { absenceWithout, covers, isAbsence } from '@/src/rules/law/exemptions';
import { isLive, type Exemption, type OpenSpan, type Outing } from '@/src/rules/records';

import type { Draft } from '../draft';
import type { Command } from '../journal';
import { requireCategory, requireFarm } from './guards';

export type ExemptionFacts = Pick<Exemption, 'categoryId' | 'first' | 'last' | 'reason' | 'note'>;

export function addExemption(draft: Draft, facts: ExemptionFacts): void {
  const { id: categoryId } = requireCategory(draft, facts.categoryId);
  draft.edit('exemption', { id: draft.freshId(), ...facts, categoryId, createdAt: draft.now, deleted: false });
}

export const addAbsence = (draft: Draft, categoryId: string, span: OpenSpan): void =>
  addExemption(draft, { categoryId, ...span, reason: 'not_on_farm', note: null });

/** Gives how many it added. */
export const addExemptions =
  (all: readonly ExemptionFacts[]): Command<number> =>
  (draft) => {
    requireFarm(draft);
    for (const facts of all) addExemption(draft, facts);
    return all.length;
  };

const factsOf = ({ categoryId, first, last, reason, note }: Exemption): ExemptionFacts => ({
  categoryId,
  first,
  last,
  reason,
  note,
});

const latest = (draft: Draft, shown: Exemption): Exemption =>
  draft.head.exemptions.filter(isLive<Exemption>).find(({ id }) => id === shown.id) ?? shown;

/** Saving an assumed departure makes it a recorded one. */
export const changeExemption =
  (shown: TrackedExemption, facts: ExemptionFacts): Command<number> =>
  (draft) => {
    requireFarm(draft);
    const { first, last, reason } = facts;
    const changes = changedFields(factsOf(shown), facts);
    // These three go together: one end from each device could lie in the wrong order.
    const span = 'first' in changes || 'last' in changes || 'reason' in changes ? { first, last, reason } : {};
    if (shown.assumed) addExemption(draft, facts);
    else if (Object.keys(changes).length > 0)
      draft.edit('exemption', { ...latest(draft, shown), ...changes, ...span, deleted: false });
    return 1;
  };

export const deleteExemption =
  (shown: Exemption): Command<number> =>
  (draft) => {
    requireFarm(draft);
    draft.edit('exemption', { ...latest(draft, shown), deleted: true });
    return 1;
  };

/** Outings on days when the animals were not on the farm move the day they came or left, once the user agrees. */
export function makeRoomFor(draft: Draft, outings: readonly Outing[]): void {
  const clashes = draft.roster.categories.flatMap(({ id, exemptions }) =>
    exemptions.filter(isAbsence).flatMap((absence) => {
      const inside = outings.filter(({ categoryId, date }) => categoryId === id && covers(absence, date));
      return inside.length > 0 ? [{ absence, inside }] : [];
    }),
  );
  if (clashes.length === 0) return;
  draft.ask({ cause: 'absent', outings: clashes.flatMap(({ inside }) => inside) });
  // An assumed departure follows the last entry by itself.
  for (const { absence, inside } of clashes.filter((clash) => !clash.absence.assumed)) {
    const dates = inside.map(({ date }) => date).sort();
    const rest = absenceWithout(absence, { first: dates[0], last: dates[dates.length - 1] });
    draft.edit('exemption', { ...absence, ...(rest ?? { deleted: true }) });
  }
}
