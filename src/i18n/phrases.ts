import { monthOf, shortDate, type CalendarDate, type Month } from '@/src/rules/calendar';
import type { TrackedExemption } from '@/src/rules/herd/tracking';
import { owesEveryDay, seasonOf } from '@/src/rules/law/minimums';
import { hasMinimum, type DayMark, type MonthStatus } from '@/src/rules/law/monthStatus';
import { monthsOfPeriod, periodYears, type Period } from '@/src/rules/law/periods';
import type { SeasonTotal, TetherWarning } from '@/src/rules/law/tether';
import { REASONS } from '@/src/rules/records';
import type { Category, Entry, OpenSpan, Region, Scheme, Species } from '@/src/rules/records';

import { monthsTitle, monthTitle } from './dates';
import type { Translate } from './translate';

// Wording that the Dashboard, the Timeline and the report share.

export const joinFacts = (...facts: (string | false | null | undefined)[]): string => facts.filter(Boolean).join(' · ');

export const joinPhrases = (...phrases: (string | false | null | undefined)[]): string =>
  phrases.filter(Boolean).join(' ');

/** "14/26", or "14" where no minimum applies. */
export const countText = (figures: MonthStatus): string =>
  hasMinimum(figures) ? `${figures.achieved}/${figures.required}` : String(figures.achieved);

/** "14 of 26 days, At risk" */
export function verdictText(t: Translate, figures: MonthStatus): string {
  const { achieved, required, status } = figures;
  const days = hasMinimum(figures) ? t('card.daysOf', { achieved, required }) : t('common.days', { count: achieved });
  return `${days}, ${t(`status.${status}`)}`;
}

/** Why the minimum is not the law's number: "26 pro rata: 13 of 30 days on the farm, less 2 yard days for heavy rain". */
export function loweredText(t: Translate, figures: MonthStatus): string {
  const { base, required, substituteDays, absentDays, excusedDays, marks } = figures;
  if (!hasMinimum(figures) || required === base) return '';
  const days = marks.length;
  const shares = [
    absentDays > 0 && t('lowered.onFarm', { present: days - absentDays, days }),
    excusedDays > 0 && t('lowered.exempt', { exempt: excusedDays, days }),
  ].filter(Boolean);
  const yardDays = REASONS.filter((reason) => substituteDays[reason] > 0)
    .map((reason) => t(`reasonDays.${reason}`, { count: substituteDays[reason] }))
    .join(', ');
  const less = yardDays && t('lowered.less', { yardDays });
  if (shares.length === 0) return `${base} ${less}`;
  return [t('lowered.proRata', { base, shares: shares.join(', ') }), less].filter(Boolean).join(', ');
}

/** For pigs or poultry that are held to less than the programme asks. */
export const programmeText = (t: Translate, { species }: Category, { scheme }: MonthStatus): string =>
  scheme === 'standard' && owesEveryDay(species) ? t('card.owesEveryDay') : '';

export const seasonText = (t: Translate, region: Region, month: Month): string =>
  seasonOf(region, month) === 'summer' ? t('season.pastureMonth') : '';

export const riskText = (
  t: Translate,
  categories: readonly { label: string }[],
  month: Month,
  today: CalendarDate,
): string => t(month < monthOf(today) ? 'notice.lastMonthAtRisk' : 'notice.atRisk', { names: labelList(categories) });

export const tetherText = (t: Translate, name: string, { deadline, state }: TetherWarning): string =>
  t(`notice.tethered.${state}`, { name, date: shortDate(deadline) });

/** "12 of 30 days this winter" */
export const seasonTotalText = (t: Translate, { season, ...days }: SeasonTotal): string =>
  t(`card.total.${season}`, days);

export function markText(t: Translate, mark: DayMark): string {
  if (mark === 'heavy_rain' || mark === 'dry_period') return `${t('kind.exercise_yard')}, ${t(`reason.${mark}`)}`;
  return t(mark === 'exempt' || mark === 'not_on_farm' ? `status.${mark}` : `kind.${mark}`);
}

export function schemeText(t: Translate, scheme: Scheme, species: Species): string {
  if (scheme === 'none') return t('status.outside_programme');
  const ofPoultry = species === 'poultry' && (scheme === 'daily' || scheme === 'daily_pasture');
  return ofPoultry ? t(`scheme.poultry.${scheme}`) : t(`scheme.${scheme}`);
}

export function spanText(t: Translate, { first, last }: OpenSpan): string {
  if (first && last) return first === last ? shortDate(first) : `${shortDate(first)} – ${shortDate(last)}`;
  if (first) return t('span.from', { date: shortDate(first) });
  return last ? t('span.until', { date: shortDate(last) }) : t('span.always');
}

export const exemptionDays = (t: Translate, exemption: TrackedExemption): string =>
  joinPhrases(spanText(t, exemption), exemption.assumed && `(${t('exemption.assumed')})`);

export const timesText = ({ start, end }: Entry): string => (start || end ? `${start ?? ''}–${end ?? ''}` : '');

/** 1’850, as the Swiss write it. */
export const groupedNumber = (value: number): string =>
  String(value).replace(/^\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, '’'));

export const labelList = (records: readonly { label: string }[]): string =>
  records.map(({ label }) => label).join(', ');

export const categoryFacts = (t: Translate, { species, headCount }: Category): string =>
  joinFacts(t(`species.${species}`), headCount !== null && t('category.animals', { count: headCount }));

export const periodTitle = (t: Translate, period: Period, today: CalendarDate): string =>
  period.span === 'recent'
    ? monthsTitle(t.language, monthsOfPeriod(period, today))
    : `${t(`season.${period.span}`)} ${periodYears(period)}`;

export const monthList = (t: Translate, months: readonly string[]): string =>
  months.map((month) => monthTitle(t.language, month)).join(', ');

/** "Cows, Heifers → Lower meadow", one line for each destination. */
export function goingLines(going: readonly { category: { label: string }; to: string }[], arrow = ' → '): string[] {
  return [...new Set(going.map(({ to }) => to))].map((to) => {
    const categories = new Set(going.filter((one) => one.to === to).map(({ category }) => category));
    return labelList([...categories]) + arrow + to;
  });
}
