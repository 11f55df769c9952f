import { earlier } from '@/src/rules/calendar';
import { changedFields } from '@/src/rules/forms/changes';
import { absencesOfMerged, namesakesAmong, sharedByMerged, type Herd } from '@/src/rules/herd/namesakes';
import { isAbsence } from '@/src/rules/law/exemptions';
import { LIMITS } from '@/src/rules/limits';
import type { OpenSpan } from '@/src/rules/records';

import type { Draft } from '../draft';
import type { Command } from '../journal';
import { Objection } from '../objection';
import { plainCategory, plainLocation, type ShownCategory } from '../roster';
import { findLocation, requireCategory } from './guards';

// All are follow-ups: two devices that merge at once write the same, and no edit made elsewhere is undone.

async function herdOf(draft: Draft, category: ShownCategory): Promise<ShownCategory & Herd> {
  const entries = category.firstMonth ? await draft.entriesIn([category.firstMonth]) : [];
  const dates = entries.filter(({ categoryId }) => categoryId === category.id).map(({ date }) => date);
  return { ...category, firstEntry: dates.length > 0 ? dates.reduce(earlier) : null };
}

function keepSharedAbsences(draft: Draft, from: ShownCategory, into: ShownCategory): void {
  const spanKey = ({ first, last }: OpenSpan): string => `${first ?? ''}/${last ?? ''}`;
  const wanted = new Map(absencesOfMerged(from, into).map((span) => [spanKey(span), span]));
  const recorded = [...from.exemptions, ...into.exemptions].filter((one) => isAbsence(one) && !one.assumed);
  for (const absence of recorded.sort((one, other) => (one.id < other.id ? -1 : 1)))
    if (!wanted.delete(spanKey(absence))) draft.followUp('exemption', { ...absence, deleted: true });
  for (const [key, span] of wanted) {
    const id = `both/${key}/${earlier(from.id, into.id)}`.slice(0, LIMITS.idLength);
    const absence = { id, categoryId: into.id, ...span, reason: 'not_on_farm' as const, note: null };
    draft.followUp('exemption', { ...absence, createdAt: draft.now, deleted: false });
  }
}

/** Its entries, exemptions and stays follow, also those that have not arrived yet. */
export const mergeCategory =
  (fromId: string, intoId: string): Command<void> =>
  async (draft) => {
    const [from, into] = [fromId, intoId].map((id) => requireCategory(draft, id));
    if (from.id === into.id) return;
    const shared = sharedByMerged(await herdOf(draft, from), await herdOf(draft, into));
    keepSharedAbsences(draft, from, into);
    // Both get it, because another device may merge them the other way round.
    const headCount = into.headCount ?? from.headCount;
    if (Object.keys(changedFields(into, { ...into, ...shared, headCount })).length > 0)
      draft.followUp('category', { ...plainCategory(into), ...shared, headCount });
    draft.followUp('category', {
      ...plainCategory(from),
      ...shared,
      name: from.name || into.name,
      mergedInto: into.id,
    });
  };

export const mergeLocation =
  (fromId: string, intoId: string): Command<void> =>
  (draft) => {
    const [from, into] = [fromId, intoId].map((id) => findLocation(draft, id));
    if (!from || !into) throw new Objection({ cause: 'gone', table: 'location' });
    if (from.id === into.id) return;
    const kept = plainLocation(into);
    const filled = {
      ...kept,
      areaAres: into.areaAres ?? from.areaAres,
      note: into.note ?? from.note,
      archived: into.archived && from.archived,
    };
    if (Object.keys(changedFields(kept, filled)).length > 0) draft.followUp('location', filled);
    draft.followUp('location', { ...plainLocation(from), name: from.name || into.name, mergedInto: into.id });
  };

/** Merges each category and location that has come by sync or import with its namesakes. */
export const mergeArrivals: Command<void> = async (draft) => {
  const { arrived = [] } = draft.local;
  if (arrived.length === 0) return;
  const { categories, locations } = draft.roster;
  const lists = [
    [namesakesAmong(categories.filter(({ recovered }) => !recovered)), mergeCategory],
    [namesakesAmong(locations.filter(({ recovered }) => !recovered)), mergeLocation],
  ] as const;
  for (const [groups, merge] of lists) {
    for (const group of groups) {
      const [oldest, ...others] = group.map(({ id }) => id);
      if (group.some(({ id }) => arrived.includes(id))) for (const id of others) await merge(id, oldest)(draft);
    }
  }
  draft.setLocal({ arrived: [] });
};
