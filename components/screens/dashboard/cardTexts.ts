import type { Translate } from '@/src/i18n/translate';
import { dayNumber, shortDate, type CalendarDate } from '@/src/rules/calendar';
import type { MonthStatus } from '@/src/rules/law/monthStatus';
import type { NextStep } from '@/src/rules/planning/nextStep';

export function stepText(t: Translate, step: NextStep<unknown>, { openToday }: MonthStatus): string {
  if (step.kind === 'tether') return t(`card.tethered.${step.state}`, { date: shortDate(step.deadline) });
  if (step.kind === 'outlook')
    return t('card.outlook', { days: step.days, required: step.required, count: step.required - step.days });
  if (step.kind === 'daily') return step.lacking > 0 ? t('card.lacking', { count: step.lacking }) : '';
  if (step.kind === 'short') return t(openToday ? 'card.atMost' : 'card.atMostWithToday', { count: step.possible });
  const needed = t('card.needed', { count: step.needed });
  return step.spare === 0 ? t('card.noneToSpare', { needed }) : t('card.toSpare', { needed, count: step.spare });
}

interface TodayState {
  text: string;
  /** Today needs nothing more. */
  settled: boolean;
  /** The ring alone does not say it. */
  notable: boolean;
}

export function todayState(t: Translate, figures: MonthStatus, today: CalendarDate): TodayState {
  const mark = figures.marks[dayNumber(today) - 1];
  const open = (text: string): TodayState => ({ text, settled: false, notable: mark !== 'none' });
  const settled = (text: string): TodayState => ({ text, settled: true, notable: true });
  switch (mark) {
    case 'none':
      return figures.scheme === 'permanent_yard' ? settled(t('card.exemptToday')) : open(t('card.notOutToday'));
    case 'stayed_in':
      return settled(t('card.inToday'));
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
