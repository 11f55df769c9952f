import { sameFields } from '@/src/rules/forms/changes';
import { leaderOf, namesakesAmong } from '@/src/rules/herd/namesakes';

import type { Draft } from '../draft';
import { factOf } from '../facts';
import type { Command } from '../journal';
import { requireCategory, requireLocation } from './guards';

// A merge is one fact. What the other record fills in is a follow-up, so that no edit made elsewhere is undone.

/** Its entries, exemptions and stays follow, also those that have not arrived yet. */
export const mergeCategory =
  (fromId: string, intoId: string): Command<void> =>
  (draft) => {
    const [from, into] = [fromId, intoId].map((id) => requireCategory(draft, id));
    if (from.id === into.id) return;
    const stored = draft.stored('category', into.id);
    if (stored && into.headCount === null && from.headCount !== null)
      draft.followUp('category', { ...stored, headCount: from.headCount });
    const lead = leaderOf(from, into).leadId;
    // It may stand in for one that it was merged into, and that was deleted elsewhere. Now it stands in its own right.
    const isMerged = (id: string): boolean => !!factOf(draft.head, 'categoryMerge', id);
    const replaced = into.memberIds.filter((id) => id !== into.id && !isMerged(id));
    if (isMerged(into.id)) draft.state('categoryMerge', into.id, null);
    for (const id of [...from.memberIds, ...replaced]) draft.state('categoryMerge', id, { into: into.id, lead });
  };

export const mergeLocation =
  (fromId: string, intoId: string): Command<void> =>
  (draft) => {
    const [from, into] = [fromId, intoId].map((id) => requireLocation(draft, id));
    const stored = draft.stored('location', into.id);
    if (from.id === into.id) return;
    const filled = stored && {
      ...stored,
      areaAres: into.areaAres ?? from.areaAres,
      note: into.note ?? from.note,
      archived: into.archived && from.archived,
    };
    if (filled && !sameFields(stored, filled)) draft.followUp('location', filled);
    draft.state('locationMerge', from.id, { into: into.id });
  };

/**
 * Merges each category and location that has come by sync or import with its namesakes. The oldest stands, so that
 * two devices agree. After an import the one that was here does.
 */
export function mergeArrivals(draft: Draft, stands: 'oldest' | 'own'): void {
  const { arrived = [] } = draft.local;
  if (arrived.length === 0) return;
  const { categories, locations } = draft.roster;
  const lists = [
    [namesakesAmong(categories.filter(({ recovered }) => !recovered)), mergeCategory],
    [namesakesAmong(locations.filter(({ recovered }) => !recovered)), mergeLocation],
  ] as const;
  for (const [groups, merge] of lists) {
    for (const ids of groups.map((group) => group.map(({ id }) => id))) {
      const own = ids.filter((id) => !arrived.includes(id));
      const survivor = (stands === 'own' && own[0]) || ids[0];
      if (own.length < ids.length) for (const id of ids) void merge(id, survivor)(draft);
    }
  }
  draft.setLocal({ arrived: [] });
}
