import { router } from 'expo-router';

import { reportFailedWrite } from '@/src/feedback/failures';
import { ask } from '@/src/feedback/questions';
import { showToast } from '@/src/feedback/toasts';
import { currentTranslator } from '@/src/i18n/language';
import { labelList, spanText } from '@/src/i18n/phrases';
import { undoable, undoChange } from '@/src/records/commands/undo';
import { journal } from '@/src/records/deviceJournal';
import type { Command } from '@/src/records/journal';
import { Objection, type Answers, type Doubt } from '@/src/records/objection';
import { rosterOf, type Roster } from '@/src/records/roster';
import { addDays, shortDate } from '@/src/rules/calendar';
import type { Outing } from '@/src/rules/records';
import { host } from '@/src/shell/host';

export const currentRoster = (): Roster => rosterOf(journal.snapshot, currentTranslator()('herd.recoveredName'));

const namesOf = (records: readonly { categoryId: string }[]): string =>
  labelList(currentRoster().categories.filter(({ id }) => records.some(({ categoryId }) => categoryId === id)));

function daysOf(outings: readonly Outing[]): { first: string; last: string } {
  const dates = outings.map(({ date }) => date).sort();
  return { first: dates[0], last: dates[dates.length - 1] };
}

/** Null if the user cancels, or the doubt has no answer. */
async function settle(doubt: Doubt): Promise<Answers | null> {
  const t = currentTranslator();
  switch (doubt.cause) {
    case 'duplicate': {
      const [{ kind, date }] = doubt.outings;
      const duplicate = await ask({
        title: t('entry.duplicateTitle'),
        message: t(`entry.duplicate.${kind}`, { names: namesOf(doubt.outings), date: shortDate(date) }),
        answers: [{ value: 'save', label: t('entry.saveAnyway') }],
      });
      return duplicate && { duplicate };
    }
    case 'absent': {
      const absent = await ask({
        title: t('status.not_on_farm'),
        message: t('exemption.moveAbout', { names: namesOf(doubt.outings), days: spanText(t, daysOf(doubt.outings)) }),
        answers: [{ value: 'move', label: t('exemption.move') }],
      });
      return absent && { absent };
    }
    case 'stay': {
      const { first, last } = daysOf(doubt.outings);
      const places = currentRoster().locations.filter(({ id }) => doubt.stays.some((one) => one.locationId === id));
      const dayOnly = { value: 'day_only' as const, label: t(first === last ? 'stay.dayOnly' : 'stay.daysOnly') };
      const stay = await ask({
        title: t('stay.elsewhereTitle', { names: namesOf(doubt.stays), location: labelList(places) }),
        message: t('stay.elsewhere', { date: shortDate(addDays(first, -1)) }),
        answers: [...(doubt.replacing ? [] : [dayOnly]), { value: 'ended' as const, label: t('stay.hasEnded') }],
      });
      return stay && { stay };
    }
    case 'limit':
      router.push(`/paywall?reached=${doubt.list}`);
      return null;
    case 'gone':
      await ask({ title: t('failure.notSaved'), message: t(`failure.gone.${doubt.table}`) });
      return null;
  }
}

/** Runs a command and asks the user what it wants to know. Null if nothing was saved. */
export async function attempt<T>(command: Command<T>, answers: Answers = {}): Promise<T | null> {
  try {
    return await journal.run(command, answers);
  } catch (error) {
    if (!(error instanceof Objection)) throw error;
    const answer = await settle(error.doubt);
    return answer && attempt(command, { ...answers, ...answer });
  }
}

/** The same, with a tick and one Undo for all that it wrote. True if it was saved. */
export async function change<T>(command: Command<T>, describe: (result: T) => string): Promise<boolean> {
  const done = await attempt(undoable(command));
  if (done && done.undo.length > 0) {
    host.tick();
    showToast(describe(done.result), () => void journal.run(undoChange(done.undo)).catch(reportFailedWrite));
  }
  return done !== null;
}
