import { changedFields } from '@/src/rules/forms/changes';
import type { TrackedExemption } from '@/src/rules/herd/tracking';
import { covers, isAbsence, isDeparture } from '@/src/rules/law/exemptions';
import { isLive, type Entry, type Exemption } from '@/src/rules/records';

import type { Draft } from '../draft';
import type { Command } from '../journal';
import { entriesWithin, removeEntries } from './entryRecords';
import { requireCategory } from './guards';

export type ExemptionFacts = Pick<Exemption, 'categoryId' | 'first' | 'last' | 'reason' | 'note'>;

const factsOf = ({ categoryId, first, last, reason, note }: Exemption): ExemptionFacts => ({
  categoryId,
  first,
  last,
  reason,
  note,
});

/** Says which categories its writer knew to be one herd. */
function ownerOf(draft: Draft, categoryId: string): Pick<Exemption, 'categoryId' | 'herd'> {
  const { id, memberIds } = requireCategory(draft, categoryId);
  return { categoryId: id, ...(memberIds.length > 1 && { herd: memberIds }) };
}

export const addExemption = (draft: Draft, facts: ExemptionFacts): void =>
  void draft.add('exemption', { ...facts, ...ownerOf(draft, facts.categoryId) });

/** Changes or deletes an exemption as it is shown, which may be assumed or only a piece of its record. */
export function rewriteExemption(
  draft: Draft,
  shown: TrackedExemption,
  changes: Partial<ExemptionFacts> | 'delete',
): void {
  const { exemptions, memberIds } = requireCategory(draft, shown.categoryId);
  const facts = { ...factsOf(shown), ...(changes !== 'delete' && changes) };
  const stored = !shown.assumed && draft.stored('exemption', shown.pieceOf ?? shown.id);
  for (const piece of exemptions.filter(({ id, pieceOf }) => pieceOf && pieceOf === shown.pieceOf && id !== shown.id))
    addExemption(draft, factsOf(piece));
  // An assumed departure would show again once the recorded one is gone.
  for (const one of isDeparture(shown) || shown.assumed ? draft.head.exemptions.filter(isLive<Exemption>) : [])
    if (one.assumed && memberIds.includes(one.categoryId)) draft.amend('exemption', one.id, { deleted: true });

  if (changes === 'delete') return stored ? draft.edit('exemption', { ...stored, deleted: true }) : undefined;
  if (stored) draft.edit('exemption', { ...stored, ...facts, ...ownerOf(draft, facts.categoryId), deleted: false });
  else addExemption(draft, facts);
}

/** An outing on an exempt day counts, and one on a day away makes the month "To check". So the farmer says which is right. */
async function askAboutOutings(draft: Draft, all: readonly ExemptionFacts[], before?: ExemptionFacts): Promise<void> {
  const outings: Entry[] = [];
  for (const facts of all) {
    const known = before?.categoryId === facts.categoryId && (isAbsence(before) || !isAbsence(facts)) && before;
    const covered = await entriesWithin(draft, requireCategory(draft, facts.categoryId).id, facts);
    outings.push(...covered.filter(({ date }) => !known || !covers(known, date)));
  }
  if (outings.length === 0) return;
  if (draft.ask({ cause: 'exempted', outings, absence: all.some(isAbsence), answers: ['keep', 'remove'] }) === 'remove')
    removeEntries(draft, outings);
}

export const addExemptions =
  (all: readonly ExemptionFacts[]): Command<void> =>
  async (draft) => {
    await askAboutOutings(draft, all);
    for (const facts of all) addExemption(draft, facts);
  };

const latest = (draft: Draft, shown: TrackedExemption): TrackedExemption =>
  draft.roster.categories.flatMap(({ exemptions }) => exemptions).find(({ id }) => id === shown.id) ?? shown;

/** Saving an assumed departure makes it a recorded one. */
export const changeExemption =
  (shown: TrackedExemption, facts: ExemptionFacts): Command<void> =>
  async (draft) => {
    const { first, last, reason } = facts;
    const changed = changedFields(factsOf(shown), facts);
    if (Object.keys(changed).length === 0 && !shown.assumed) return;
    // These three go together: one end from each device could lie in the wrong order.
    const span = 'first' in changed || 'last' in changed || 'reason' in changed ? { first, last, reason } : {};
    const current = latest(draft, shown);
    await askAboutOutings(draft, [{ ...factsOf(current), ...changed, ...span }], current);
    rewriteExemption(draft, current, { ...changed, ...span });
  };

export const deleteExemption =
  (shown: TrackedExemption): Command<void> =>
  (draft) =>
    rewriteExemption(draft, latest(draft, shown), 'delete');
