import type { Minimum } from '@/src/rules/minimums';
import { isRated, type MonthStatus } from '@/src/rules/monthStatus';
import { periodYears, type Period } from '@/src/rules/periods';
import { REASONS, type Category, type Entry } from '@/src/rules/records';

import type { Translate } from './translate';

// Wording that the Dashboard, the Timeline and the report share.

export const joinFacts = (...facts: (string | false | null | undefined)[]): string => facts.filter(Boolean).join(' · ');

export const joinPhrases = (...phrases: (string | false | null | undefined)[]): string =>
  phrases.filter(Boolean).join(' ');

/** "14/26", or "14" where no minimum applies. */
export const countText = ({ achieved, required, status }: MonthStatus): string =>
  isRated(status) ? `${achieved}/${required}` : String(achieved);

/** "7 yard days for heavy rain" */
export const reasonDaysText = (t: Translate, { reasonDays }: MonthStatus): string =>
  REASONS.filter((reason) => reasonDays[reason] > 0)
    .map((reason) => t(`reasonDays.${reason}`, { count: reasonDays[reason] }))
    .join(', ');

export function minimumText(t: Translate, { scheme, required, pastureOnly }: Minimum): string {
  if (scheme === 'daily') return t('minimum.daily', { days: required });
  return t(pastureOnly ? 'minimum.pasture' : 'minimum.either', { days: required });
}

export const timesText = ({ start, end }: Entry): string => (start || end ? `${start ?? ''}–${end ?? ''}` : '');

/** 1’850, as the Swiss write it. */
export const groupedNumber = (value: number): string =>
  String(value).replace(/^\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, '’'));

export const labelList = (records: readonly { label: string }[]): string =>
  records.map(({ label }) => label).join(', ');

export const categoryFacts = (t: Translate, { species, headCount }: Category): string =>
  joinFacts(t(`species.${species}`), headCount !== null && t('category.animals', { count: headCount }));

export const periodTitle = (t: Translate, period: Period): string =>
  `${t(`season.${period.span}`)} ${periodYears(period)}`;
