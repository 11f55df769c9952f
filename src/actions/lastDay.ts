import { ask } from '@/src/feedback/questions';
import { currentTranslator } from '@/src/i18n/language';
import { labelList } from '@/src/i18n/phrases';
import { endStays } from '@/src/records/commands/stays';
import type { Command } from '@/src/records/journal';
import { earlier, later, shortDate, type CalendarDate } from '@/src/rules/calendar';
import type { Stay } from '@/src/rules/records';
import { readToday } from '@/src/shell/clock';

import { currentRoster } from './current';

const namesOf = (stays: readonly Stay[]): string =>
  labelList(currentRoster().categories.filter(({ id }) => stays.some(({ categoryId }) => categoryId === id)));

async function askWhichEnded(stays: readonly Stay[]): Promise<readonly Stay[]> {
  if (stays.length === 1) return stays;
  const groups = [stays, ...stays.map((stay) => [stay])];
  const chosen = await ask({
    title: currentTranslator()('stay.which'),
    answers: groups.map((group, index) => ({
      value: String(index),
      label: namesOf(group),
      look: index ? 'outline' : 'primary',
    })),
  });
  return chosen ? groups[Number(chosen)] : [];
}

/** Asks which of these stays ended and when. Gives the command that ends them, or null if the user cancels. */
export async function askForLastDay(among: readonly Stay[]): Promise<Command<void> | null> {
  const stays = await askWhichEnded(among);
  if (stays.length === 0) return null;
  const t = currentTranslator();
  const today = readToday();
  const first = stays.map((stay) => stay.first).reduce(later);
  const commandFor = (date: CalendarDate): Command<void> =>
    endStays(
      stays.map(({ id }) => id),
      date,
    );
  const last = await ask({
    title: t('stay.endTitle', { name: namesOf(stays) }),
    message: t('stay.endAbout', { date: shortDate(first) }),
    date: {
      label: t('entry.lastDay'),
      confirm: t('stay.end'),
      initial: earlier(today, stays.map((stay) => stay.last ?? today).reduce(later)),
      // A wrong clock may have put its first day ahead.
      min: earlier(first, today),
      tooEarly: t('problem.lastBeforeFirst'),
      commandFor,
    },
  });
  return last ? commandFor(last) : null;
}
