import { ask } from '@/src/feedback/questions';
import { showToast } from '@/src/feedback/toasts';
import { currentTranslator } from '@/src/i18n/language';
import { joinFacts } from '@/src/i18n/phrases';
import { mergeCategory, mergeLocation } from '@/src/records/commands/merge';
import { journal } from '@/src/records/deviceJournal';
import type { Roster, ShownCategory, ShownLocation } from '@/src/records/roster';
import { usageOf } from '@/src/records/usage';
import { sameName } from '@/src/rules/herd/names';

import { attempt } from './change';
import { currentRoster } from './current';

type Mergeable = ShownCategory | ShownLocation;

/** The other categories of its species, or the other locations. Namesakes come first. */
export function mergeTargets(record: Mergeable, { categories, locations }: Roster): Mergeable[] {
  const alike = 'species' in record ? categories.filter(({ species }) => species === record.species) : locations;
  const isNamesake = ({ name }: Mergeable): number => Number(sameName(name, record.name));
  return (alike as Mergeable[])
    .filter(({ id, recovered }) => id !== record.id && !recovered && !record.recovered)
    .sort((one, other) => isNamesake(other) - isNamesake(one));
}

/** True if it was merged. */
export async function offerToMerge(record: Mergeable): Promise<boolean> {
  const t = currentTranslator();
  const list = 'species' in record ? 'category' : 'location';
  const { byCategory, byLocation } = usageOf(journal.snapshot);
  const targets = mergeTargets(record, currentRoster());
  const chosen = await ask({
    title: t('merge.into'),
    message: t('merge.which', { name: record.label }),
    answers: targets.map(({ id, label, archived }) => ({
      value: id,
      label,
      detail: joinFacts(
        t('select.entries', { count: (list === 'category' ? byCategory : byLocation).get(id) ?? 0 }),
        archived && t('status.archived'),
      ),
    })),
  });
  const target = targets.find(({ id }) => id === chosen);
  if (!target) return false;
  const names = { from: record.label, into: target.label };
  const answers = [{ value: 'merge', label: t('merge.confirm') }];
  if (!(await ask({ title: t('merge.title', names), message: t(`merge.about.${list}`), answers }))) return false;
  if ((await attempt((list === 'category' ? mergeCategory : mergeLocation)(record.id, target.id))) === null)
    return false;
  showToast(t('merge.done', names));
  return true;
}
