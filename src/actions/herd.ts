import { router } from 'expo-router';

import { ask, type Answer } from '@/src/feedback/questions';
import { currentTranslator } from '@/src/i18n/language';
import { addCategory, archiveCategory, changeCategory, deleteCategory } from '@/src/records/commands/categories';
import { deleteLocation, saveLocation } from '@/src/records/commands/locations';
import { journal } from '@/src/records/deviceJournal';
import { plainLocation, type ShownCategory, type ShownLocation } from '@/src/records/roster';
import { usageOf } from '@/src/records/usage';
import type { CategoryValues } from '@/src/rules/forms';

/** Gives the id, or null if the free tier's limit opened the Paywall. */
export async function storeCategory(values: CategoryValues, existing?: ShownCategory): Promise<string | null> {
  const result = await (existing ? journal.run(changeCategory(existing, values)) : journal.run(addCategory(values)));
  if (result.outcome === 'saved') return result.id;
  router.push('/paywall?reached=categories');
  return null;
}

function archiveOffer({ archived }: { archived: boolean }): Answer<'archive'>[] {
  return archived ? [] : [{ value: 'archive', label: currentTranslator()('herd.archiveInstead') }];
}

/** True if it was deleted or archived. */
export async function offerToDeleteCategory(category: ShownCategory): Promise<boolean> {
  const t = currentTranslator();
  const count = usageOf(journal.snapshot.tallies).byCategory.get(category.id)?.entries ?? 0;
  const answer = await ask<'archive' | 'delete'>({
    title: t('herd.deleteTitle', { name: category.label }),
    message: count > 0 ? t('category.deleteEntries', { count }) : t('herd.noEntries'),
    answers: [...archiveOffer(category), { value: 'delete', label: t('common.delete'), look: 'danger' }],
  });
  if (answer) await journal.run(answer === 'archive' ? archiveCategory(category, true) : deleteCategory(category));
  return answer !== null;
}

/** True if it was deleted or archived. */
export async function offerToDeleteLocation(location: ShownLocation): Promise<boolean> {
  const t = currentTranslator();
  const uses = (): number => usageOf(journal.snapshot.tallies).byLocation.get(location.id) ?? 0;
  if (uses() === 0) {
    const title = t('herd.deleteTitle', { name: location.label });
    if (
      !(await ask({
        title,
        message: t('herd.noEntries'),
        answers: [{ value: 'delete', label: t('common.delete'), look: 'danger' }],
      }))
    )
      return false;
    if ((await journal.run(deleteLocation(location))) === 'deleted') return true;
  }
  const answer = await ask({
    title: location.label,
    message: t('location.inUse', { count: uses() }),
    answers: archiveOffer(location),
  });
  if (answer) await journal.run(saveLocation({ ...plainLocation(location), archived: true }, location.id));
  return answer !== null;
}
