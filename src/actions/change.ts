import { router } from 'expo-router';

import { reportFailedWrite } from '@/src/feedback/failures';
import { ask, type Answer } from '@/src/feedback/questions';
import { showToast } from '@/src/feedback/toasts';
import { doubtWording } from '@/src/i18n/doubts';
import { effectSummary, forecastText } from '@/src/i18n/effects';
import { currentTranslator } from '@/src/i18n/language';
import { joinFacts } from '@/src/i18n/phrases';
import { undoChange } from '@/src/records/commands/undo';
import { journal } from '@/src/records/deviceJournal';
import type { Effect } from '@/src/records/effect';
import type { Command } from '@/src/records/journal';
import { Objection, type AnswerTo, type Doubt } from '@/src/records/objection';
import { save, type AskUser, type Choices, type Saved } from '@/src/records/saving';
import { MOST_DAYS_UNASKED } from '@/src/rules/herd/stays';
import type { Stay } from '@/src/rules/records';
import { host } from '@/src/shell/host';

import { currentRoster } from './current';
import { askForLastDay } from './lastDay';

/** An answer that saves nothing of the command, and leads somewhere else. */
function detourFor(doubt: Doubt, choices: Choices): { label: string; take: () => unknown } | null {
  const t = currentTranslator();
  const endedEarlier = (stays: Stay[]): ReturnType<typeof detourFor> => ({
    label: t('doubt.endedEarlier'),
    take: () => offerToEndStays(stays),
  });
  if (doubt.cause === 'away') return { label: t('doubt.openAbsence'), take: () => openAbsence(doubt.absence.id) };
  if (doubt.cause === 'longStay') return endedEarlier(doubt.waiting.map(({ stay }) => stay));
  if (doubt.cause !== 'elsewhere') return null;
  const confirmed = choices
    .flatMap(({ effect }) => effect.added)
    .filter(({ stayId }) => doubt.stays.some(({ id }) => id === stayId));
  return confirmed.length > MOST_DAYS_UNASKED ? endedEarlier(doubt.stays) : null;
}

const askUser: AskUser = async (doubt, choices) => {
  const t = currentTranslator();
  const { title, message, labels } = doubtWording(t, currentRoster(), doubt);
  const detour = detourFor(doubt, choices);
  const answers = choices.map(({ answer, effect }, index): Answer<AnswerTo> => ({
    value: answer,
    label: labels[answer],
    outcome: forecastText(t, effect),
    look: index === 0 ? 'primary' : 'outline',
  }));
  const answer = await ask<AnswerTo | 'detour'>({
    title,
    message,
    answers: detour ? [...answers, { value: 'detour', label: detour.label, look: 'outline' }] : answers,
  });
  if (answer !== 'detour') return answer;
  await detour?.take();
  return null;
};

/** Above every tab, so that Back leads to the form or notice that it was opened from. */
export const openAbsence = (id: string): void => router.push({ pathname: '/absence', params: { id } });

/** Saves a command and asks the user what it wants to know. Null if nothing was saved. */
export async function attempt<T>(command: Command<T>): Promise<Saved<T> | null> {
  try {
    return await save(journal, command, askUser);
  } catch (error) {
    const t = currentTranslator();
    const why = error instanceof Objection ? error.why : null;
    if (why?.cause === 'limit') router.push(`/paywall?reached=${why.list}`);
    else if (why?.cause === 'gone')
      await ask({ title: t('failure.notSaved'), message: t(`failure.gone.${why.table}`) });
    else throw error;
    return null;
  }
}

interface ToastWords {
  /** Comes before the counts. */
  lead?: (effect: Effect) => string;
  /** Takes their place if all that happened was to one entry. */
  ifSingle?: string;
}

/** A tick, and a toast with what a save did and one Undo for all of it. */
export function announce({ effect, undo }: Saved<unknown>, { lead, ifSingle }: ToastWords = {}): void {
  if (!effect.writes) return;
  const { added, changed, removed, stayedIn, skipped } = effect;
  const single = added.length + changed.length + removed.length === 1 && stayedIn + skipped.unconfirmed === 0;
  const t = currentTranslator();
  host.tick();
  showToast((single && ifSingle) || joinFacts(lead?.(effect), effectSummary(t, effect)) || t('effect.saved'), () =>
    journal.run(undoChange(undo)).catch(reportFailedWrite),
  );
}

/** Saves and announces. False if the user's input is still to be dealt with. */
export async function change(command: Command<unknown>, words?: ToastWords): Promise<boolean> {
  const saved = await attempt(command);
  if (!saved) return false;
  const { writes, skipped } = saved.effect;
  const inVain = !writes && skipped.logged + skipped.exempt > 0;
  if (inVain) void ask({ title: currentTranslator()('entry.nothingNew') });
  announce(saved, words);
  return !inVain;
}

export async function offerToEndStays(stays: readonly Stay[]): Promise<void> {
  const command = await askForLastDay(stays);
  if (command) await change(command, { lead: () => currentTranslator()('stay.ended') });
}
