import escapeHtml from 'escape-html';

import { monthTitle } from '@/src/i18n/dates';
import { categoryFacts, groupedNumber, joinFacts, loweredText, periodTitle, timesText } from '@/src/i18n/phrases';
import type { Translate } from '@/src/i18n/translate';
import { byId, type ShownLocation } from '@/src/records/roster';
import { shortDate, type CalendarDate } from '@/src/rules/calendar';
import { hasMinimum } from '@/src/rules/monthStatus';
import { byDateAndTime } from '@/src/rules/outings';
import type { Period } from '@/src/rules/periods';
import type { Farm } from '@/src/rules/records';

import type { CategoryReport } from './report';

export interface Printout {
  farm: Pick<Farm, 'name' | 'region'>;
  period: Period;
  today: CalendarDate;
  reports: CategoryReport[];
  locations: readonly ShownLocation[];
}

const STYLE = `
@page { size: A4; margin: 15mm; @bottom-right { content: counter(page) " / " counter(pages); font: 8pt sans-serif } }
body { margin: 0; font: 9pt/1.35 Helvetica, Arial, sans-serif; color: #000; background: #fff; overflow-wrap: anywhere }
h1 { margin: 0 0 2mm; font-size: 17pt }
h2 { margin: 7mm 0 0; font-size: 13pt; break-after: avoid }
p { margin: 1mm 0 }
table { width: 100%; margin-top: 4mm; border-collapse: collapse; table-layout: fixed }
tr, .months { break-inside: avoid; page-break-inside: avoid }
th, td { padding: 0.9mm 2mm 0.9mm 0; border-bottom: 0.2mm solid #999; text-align: left; vertical-align: top }
th { border-bottom-color: #000; font-size: 8pt }
th[colspan] { border: 0; font-size: 10.5pt }`;

/** All text passes through here, so a name or note can never become markup. */
const tag = (name: string, text: string | number): string => `<${name}>${escapeHtml(String(text))}</${name}>`;

/** The title is part of the head, so that it stands on every page that the table reaches. */
function table(
  kind: string,
  title: string,
  columns: [heading: string, percent: number][],
  rows: (string | number)[][],
): string {
  return `<table class="${kind}"><colgroup>${columns.map(([, percent]) => `<col style="width:${percent}%">`).join('')}</colgroup>
<thead><tr><th colspan="${columns.length}">${escapeHtml(title)}</th></tr><tr>${columns.map(([heading]) => tag('th', heading)).join('')}</tr></thead>
<tbody>${rows.map((cells) => `<tr>${cells.map((cell) => tag('td', cell)).join('')}</tr>`).join('\n')}</tbody></table>`;
}

function monthTable(t: Translate, { category, months }: CategoryReport): string {
  return table(
    'months',
    joinFacts(category.label, categoryFacts(t, category)),
    [
      [t('common.month'), 17],
      [t('report.days'), 8],
      [t('report.required'), 10],
      [t('report.status'), 17],
      [t('report.reason'), 48],
    ],
    months.map((figures) => [
      monthTitle(t.language, figures.month),
      figures.achieved,
      hasMinimum(figures) ? figures.required : '–',
      t(`status.${figures.status}`),
      loweredText(t, figures),
    ]),
  );
}

function logTable(t: Translate, { category, entries }: CategoryReport, { farm, locations }: Printout): string {
  if (entries.length === 0) return tag('p', `${category.label}: ${t('timeline.empty')}`);
  const locationOf = byId(locations);
  return table(
    'log',
    joinFacts(category.label, farm.name),
    [
      [t('entry.date'), 11],
      [t('entry.location'), 18],
      [t('report.altitude'), 9],
      [t('entry.kind'), 14],
      [t('report.times'), 12],
      [t('report.reason'), 13],
      [t('form.note'), 23],
    ],
    [...entries].sort(byDateAndTime).map((entry) => {
      const location = locationOf.get(entry.locationId);
      const altitude = location ? `${groupedNumber(location.altitudeM)} m` : '';
      return [
        shortDate(entry.date),
        location?.label ?? '',
        altitude,
        t(`kind.${entry.kind}`),
        timesText(entry),
        entry.reason ? t(`reason.${entry.reason}`) : '',
        entry.note ?? '',
      ];
    }),
  );
}

/** The same page for expo-print and for a browser's print dialog. It loads nothing. */
export function reportHtml(t: Translate, printout: Printout): string {
  const { farm, period, today, reports } = printout;
  const title = `${t('report.heading')}: ${farm.name}`;
  return `<!doctype html><html lang="${t.language}"><head><meta charset="utf-8">${tag('title', title)}<style>${STYLE}</style></head><body>
${tag('h1', title)}
${tag('p', joinFacts(periodTitle(t, period), t(`region.${farm.region}`), t('report.printed', { date: shortDate(today) })))}
${tag('p', t('report.basis'))}
${tag('h2', t('report.months'))}
${reports.map((report) => monthTable(t, report)).join('\n')}
${tag('h2', t('report.log'))}
${reports.map((report) => logTable(t, report, printout)).join('\n')}
</body></html>`;
}
