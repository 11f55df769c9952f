import { monthTitle, plainMonthName } from '@/src/i18n/dates';
import {
  exemptionDays,
  groupedNumber,
  joinFacts,
  loweredText,
  markText,
  periodTitle,
  programmeText,
  schemeText,
  seasonTotalText,
  timesText,
} from '@/src/i18n/phrases';
import type { Translate } from '@/src/i18n/translate';
import { placeText } from '@/src/i18n/trips';
import { lacksRecords } from '@/src/records/completeness';
import { farmOf } from '@/src/records/facts';
import { entriesOfCategory, figuresIn, herdOf } from '@/src/records/figures';
import { byId, rosterOf, type ShownCategory, type ShownLocation } from '@/src/records/roster';
import type { Snapshot } from '@/src/records/snapshot';
import { dateIn, dayNumber, lastDayOf, runsOf, shortDate, yearOf } from '@/src/rules/calendar';
import type { CalendarDate, Month } from '@/src/rules/calendar';
import { daysWithin, hasDay } from '@/src/rules/herd/diary';
import { isolated } from '@/src/rules/herd/names';
import { byDateAndTime } from '@/src/rules/herd/outings';
import { journalBegins } from '@/src/rules/herd/tracking';
import { overlaps } from '@/src/rules/law/exemptions';
import { hasMinimum, type DayMark, type MonthStatus } from '@/src/rules/law/monthStatus';
import { monthsOfPeriod, type Period } from '@/src/rules/law/periods';
import { seasonTotal } from '@/src/rules/law/tether';
import type { Entry } from '@/src/rules/records';

// The journal in words. The preview and the PDF both draw this, so they cannot differ.

export interface CategoryReport {
  id: string;
  name: string;
  facts: string;
  /** One letter for each day. A tethered category with no minimum has its season's total in the place of a status. */
  months: { title: string; letters: string[]; figures: MonthStatus; total: string | null }[];
  /** The exemptions, and what lowered a minimum. */
  remarks: string[];
  log: { year: number; text: string }[];
}

export interface Report {
  farm: string;
  period: string;
  /** How many months are Met, then those that are not. */
  result: string[];
  /** Says so if the device may lack records. */
  missing: string;
  facts: string;
  legend: string;
  locations: string;
  categories: CategoryReport[];
}

/** In the order of the catalogue's `report.letters`. */
const LETTERED: DayMark[] = [
  'pasture',
  'exercise_yard',
  'both',
  'heavy_rain',
  'dry_period',
  'exempt',
  'not_on_farm',
  'unconfirmed',
  'none',
];

/** "1, 3, 5–9" */
const daysText = (dates: CalendarDate[]): string =>
  runsOf(dates)
    .map(({ first, last }) => (first === last ? dayNumber(first) : `${dayNumber(first)}–${dayNumber(last)}`))
    .join(', ');

/** A month's equal entries are one line. */
function logOf(
  t: Translate,
  month: Month,
  entries: readonly Entry[],
  locations: ReadonlyMap<string, ShownLocation>,
): CategoryReport['log'] {
  const groups = new Map<string, Entry[]>();
  for (const entry of [...entries].sort(byDateAndTime)) {
    const key = [
      entry.kind,
      entry.reason,
      entry.start,
      entry.end,
      entry.locationId.length,
      entry.locationId,
      entry.note,
    ].join();
    const group = groups.get(key);
    if (group) group.push(entry);
    else groups.set(key, [entry]);
  }
  return [...groups.values()].map((equal) => ({
    year: yearOf(month),
    text: joinFacts(
      `${daysText(equal.map(({ date }) => date))} ${plainMonthName(t.language, month)}`,
      placeText(t, locations.get(equal[0].locationId), equal[0]),
      timesText(equal[0]),
      equal[0].reason && t(`reason.${equal[0].reason}`),
      equal[0].note && isolated(equal[0].note),
    ),
  }));
}

function remarksOf(t: Translate, category: ShownCategory, months: readonly MonthStatus[]): string[] {
  const span = { first: dateIn(months[0].month, 1), last: lastDayOf(months[months.length - 1].month) };
  return [
    ...new Set(months.map((figures) => programmeText(t, category, figures))),
    ...category.exemptions
      .filter((exemption) => overlaps(exemption, span))
      .map((exemption) =>
        joinFacts(
          `${t(`ground.${exemption.reason}`)}: ${exemptionDays(t, exemption)}`,
          exemption.note && isolated(exemption.note),
        ),
      ),
    ...months.map(
      (figures) => loweredText(t, figures) && `${monthTitle(t.language, figures.month)}: ${loweredText(t, figures)}`,
    ),
  ].filter(Boolean);
}

function resultOf(t: Translate, categories: readonly CategoryReport[]): string[] {
  const judged = ({ months }: CategoryReport): CategoryReport['months'] =>
    months.filter(
      ({ figures }) => hasMinimum(figures) || figures.status === 'to_check' || figures.status === 'unreadable',
    );
  const all = categories.flatMap(judged);
  const others = categories.flatMap((category) => {
    const months = judged(category).filter(({ figures }) => figures.status !== 'met');
    const listed = months.map(({ title, figures }) => `${title} (${t(`status.${figures.status}`)})`);
    return listed.length > 0 ? `${category.name}: ${listed.join(', ')}` : [];
  });
  return [
    t('report.result', { met: all.filter(({ figures }) => figures.status === 'met').length, count: all.length }),
    ...others,
  ];
}

/** A day says "No outing" only where the journal is kept, and known to be whole. */
function lettersOf(
  t: Translate,
  category: ShownCategory,
  { marks, month, scheme, status }: MonthStatus,
  today: CalendarDate,
): string[] {
  const letters = [...t('report.letters')];
  const kept =
    scheme === 'permanent_yard' || status === 'unreadable'
      ? 0
      : daysWithin({ first: journalBegins(category), last: today }, month);
  return marks.map((mark, index) => {
    if (mark === 'paper' || (mark === 'none' && !hasDay(kept, dateIn(month, index + 1)))) return ' ';
    return letters[LETTERED.indexOf(mark === 'stayed_in' ? 'none' : mark)];
  });
}

/** The species, the minimum of each year if they differ, tethering, and the journal's first day. */
function factsOf(t: Translate, category: ShownCategory, months: readonly MonthStatus[]): string {
  const { species } = category;
  const schemes = [...new Map(months.map(({ month, scheme }) => [yearOf(month), schemeText(t, scheme, species)]))];
  const alike = schemes.every(([, text]) => text === schemes[0][1]);
  return joinFacts(
    t(`species.${species}`),
    ...(alike ? [schemes[0][1]] : schemes.map(([year, text]) => `${year}: ${text}`)),
    category.tethered && t('category.tethered'),
    t('report.keptSince', { date: shortDate(journalBegins(category)) }),
    category.paperBefore && t('paper.switch'),
  );
}

/** The period's months must have been read. */
export function reportOn(
  t: Translate,
  snapshot: Snapshot,
  categories: readonly ShownCategory[],
  period: Period,
  today: CalendarDate,
): Report {
  const months = monthsOfPeriod(period, today);
  const { name = '', region = 'valley', number } = farmOf(snapshot.head) ?? {};
  const places = rosterOf(snapshot, t('herd.recoveredName'), today).locations;
  const locations = byId(places);
  const used = new Set(
    categories.flatMap(({ id }) =>
      months.flatMap((month) => entriesOfCategory(snapshot, id, month).map(({ locationId }) => locationId)),
    ),
  );

  const reported = categories.map((category): CategoryReport => {
    const all = months.map((month) => figuresIn(snapshot, category, month, today));
    return {
      id: category.id,
      name: category.label,
      facts: factsOf(t, category, all),
      months: all.map((figures) => {
        const total =
          figures.status === 'outside_programme' ? seasonTotal(herdOf(snapshot, category), figures.month, today) : null;
        return {
          title: monthTitle(t.language, figures.month),
          letters: lettersOf(t, category, figures, today),
          figures,
          total: total && seasonTotalText(t, total),
        };
      }),
      remarks: remarksOf(t, category, all),
      log: months.flatMap((month) => logOf(t, month, entriesOfCategory(snapshot, category.id, month), locations)),
    };
  });

  return {
    farm: isolated(name),
    result: resultOf(t, reported),
    missing: lacksRecords(snapshot) ? t('notice.behind') : '',
    period: periodTitle(t, period, today),
    facts: joinFacts(
      number && `${t('farm.number')} ${isolated(number)}`,
      periodTitle(t, period, today),
      t(`region.${region}`),
      t('report.printed', { date: shortDate(today) }),
    ),
    legend: LETTERED.map((mark, index) => `${t('report.letters')[index]}\u00a0=\u00a0${markText(t, mark)}`).join('; '),
    locations: places
      .filter(({ id }) => used.has(id))
      .map(({ label, type, altitudeM }) => `${label} (${t(`locationType.${type}`)}, ${groupedNumber(altitudeM)} m)`)
      .join('; '),
    categories: reported,
  };
}
