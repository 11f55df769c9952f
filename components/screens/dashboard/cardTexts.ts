import type { Translate } from '@/src/i18n/translate';
import { dayNumber, type CalendarDate } from '@/src/rules/calendar';
import type { MonthStatus } from '@/src/rules/monthStatus';
import type { NextStep } from '@/src/rules/nextStep';

export function stepText(t: Translate, step: NextStep, { openToday }: MonthStatus): string {
  if (step.advice === 'daily') return step.lacking > 0 ? t('card.lacking', { count: step.lacking }) : '';
  if (step.advice === 'short') return t(openToday ? 'card.atMost' : 'card.atMostWithToday', { count: step.possible });
  const needed = t('card.needed', { count: step.needed });
  return step.spare === 0 ? t('card.noneToSpare', { needed }) : t('card.toSpare', { needed, count: step.spare });
}

/** What today has, and whether it needs nothing more. */
export function todayState(
  t: Translate,
  figures: MonthStatus,
  today: CalendarDate,
): { text: string; settled: boolean } {
  const mark = figures.marks[dayNumber(today) - 1];
  const open = (text: string): ReturnType<typeof todayState> => ({ text, settled: false });
  const settled = (text: string): ReturnType<typeof todayState> => ({ text, settled: true });
  switch (mark) {
    case 'none':
      return figures.scheme === 'permanent_yard' ? settled(t('card.exemptToday')) : open(t('card.notOutToday'));
    case 'unconfirmed':
      return open(t('card.unconfirmedToday'));
    case 'exempt':
    case 'not_on_farm':
      return settled(t('card.exemptToday'));
    case 'heavy_rain':
    case 'dry_period':
      return settled(t('card.substituteToday'));
    default:
      return figures.openToday ? open(t('card.yardOnlyToday')) : settled(t('card.outToday'));
  }
}
