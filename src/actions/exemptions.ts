import { ask } from '@/src/feedback/questions';
import { currentTranslator } from '@/src/i18n/language';
import { addExemptions, changeExemption, deleteExemption } from '@/src/records/commands/exemptions';
import type { ExemptionFacts } from '@/src/records/commands/exemptions';
import { byId } from '@/src/records/roster';
import type { TrackedExemption } from '@/src/rules/herd/tracking';
import { lawfulDaysExceeded } from '@/src/rules/law/exemptions';

import { change } from './change';
import { currentRoster } from './current';

async function agreesToLength(all: readonly ExemptionFacts[]): Promise<boolean> {
  const categories = byId(currentRoster().categories);
  const most = all
    .map((facts) => lawfulDaysExceeded(facts, categories.get(facts.categoryId)?.species ?? 'other'))
    .find((days) => days !== null);
  if (!most) return true;
  const t = currentTranslator();
  const answer = await ask({
    title: t('exemption.longTitle'),
    message: t('exemption.long', { reason: t(`ground.${all[0].reason}`), days: most }),
    answers: [{ value: 'save', label: t('entry.saveAnyway') }],
  });
  return answer !== null;
}

/** True if it was saved. */
export async function saveExemptions(all: readonly ExemptionFacts[], edited?: TrackedExemption): Promise<boolean> {
  if (!(await agreesToLength(all))) return false;
  return change(edited ? changeExemption(edited, all[0]) : addExemptions(all), {
    lead: ({ exemptions }) => currentTranslator()('exemption.saved', { count: exemptions }),
  });
}

export const removeExemption = (exemption: TrackedExemption): Promise<boolean> =>
  change(deleteExemption(exemption), { lead: () => currentTranslator()('exemption.deleted') });
