import { yearOf, type Month } from '@/src/rules/calendar';
import type { CategoryValues } from '@/src/rules/forms';
import { exceedsFreeTier } from '@/src/rules/limits';
import { enrol } from '@/src/rules/minimums';
import { isLive, type Category } from '@/src/rules/records';

import type { Draft } from '../draft';
import type { Command } from '../journal';
import { plainCategory, type ShownCategory } from '../roster';
import { hasPremium } from '../snapshot';
import { requireFarm } from './farm';

/** Another tab or device may have changed the category since the screen showed it. */
const latest = (draft: Draft, shown: ShownCategory): Category =>
  draft.snapshot.head.categories.filter((stored) => isLive<Category>(stored)).find(({ id }) => id === shown.id) ??
  plainCategory(shown);

function fieldsOf(
  draft: Draft,
  { scheme, ...values }: CategoryValues,
  minimums: Category['minimums'],
  firstMonth: Month | null,
): Omit<Category, 'id' | 'createdAt' | 'updatedAt'> {
  const year = yearOf(draft.today);
  return {
    ...values,
    minimums: scheme ? enrol(minimums, year, scheme, firstMonth ? yearOf(firstMonth) : year) : minimums,
    deleted: false,
  };
}

export const addCategory =
  (values: CategoryValues): Command<{ outcome: 'saved'; id: string } | { outcome: 'limit' }> =>
  (draft) => {
    requireFarm(draft);
    const existing = draft.snapshot.head.categories.filter(({ deleted }) => !deleted).length;
    if (exceedsFreeTier('categories', existing, 1, hasPremium(draft.snapshot))) return { outcome: 'limit' };
    const id = draft.freshId();
    draft.edit('category', { id, ...fieldsOf(draft, values, {}, null), createdAt: draft.now });
    return { outcome: 'saved', id };
  };

export const changeCategory =
  (shown: ShownCategory, values: CategoryValues): Command<{ outcome: 'saved'; id: string }> =>
  (draft) => {
    requireFarm(draft);
    const category = latest(draft, shown);
    draft.edit('category', { ...category, ...fieldsOf(draft, values, category.minimums, shown.firstMonth) });
    return { outcome: 'saved', id: category.id };
  };

export const archiveCategory =
  (shown: ShownCategory, archived: boolean): Command<void> =>
  (draft) =>
    draft.edit('category', { ...latest(draft, shown), archived });

/** Its entries go with it. */
export const deleteCategory =
  (shown: ShownCategory): Command<void> =>
  async (draft) => {
    const months = [...draft.snapshot.tallies]
      .filter(([, { categories }]) => categories.some(([id]) => id === shown.id))
      .map(([month]) => month);
    for (const entry of await draft.entriesIn(months)) {
      if (entry.categoryId === shown.id) draft.edit('entry', { ...entry, deleted: true });
    }
    draft.edit('category', { ...latest(draft, shown), deleted: true });
  };
