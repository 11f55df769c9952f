import escapeHtml from 'escape-html';

import { joinFacts } from '@/src/i18n/phrases';
import type { Translate } from '@/src/i18n/translate';
import { hasMinimum } from '@/src/rules/law/monthStatus';

import type { CategoryReport, Report } from './report';

// WebKit repeats no table head and counts no pages. So the journal is made of blocks that are lower than a page,
// never break, and each name farm and category.

const STYLE = `
@page { size: A4; margin: 15mm; @bottom-right { content: counter(page) " / " counter(pages); font: 8pt sans-serif } }
body { margin: 0; font: 8pt/1.3 Helvetica, Arial, sans-serif; color: #000; background: #fff; overflow-wrap: anywhere }
h1 { margin: 0 0 1mm; font-size: 15pt }
h2 { margin: 0; padding: 4mm 0 1mm; font-size: 10pt }
h2 span { font-size: 8pt; font-weight: normal }
p { margin: 0; padding: 0.2mm 0; white-space: pre-wrap }
header p { padding: 0.5mm 0 }
section { display: inline-block; width: 100%; vertical-align: top; break-inside: avoid; page-break-inside: avoid }
table { width: 100%; margin-bottom: 1mm; border-collapse: collapse; table-layout: fixed }
.grid th, .grid td { padding: 0.3mm 0; border: 0.15mm solid #777; font-size: 7pt; text-align: center }
.grid th { font-size: 6pt }
.grid .words { padding: 0.3mm 0.7mm; text-align: left }
.grid .warning { font-weight: bold }
.lines td { padding: 0.5mm 3mm 0 0; border-top: 0.15mm solid #777; vertical-align: top }
.lines p { padding-left: 3mm; text-indent: -3mm }`;

const DAYS = Array.from({ length: 31 }, (_, index) => index + 1);
const LETTERS_PER_LINE = 56;
const LINES_PER_BLOCK = 44;
const SPARE_LINES = 8;

/** All text passes through here, so a name or note can never become markup. */
const tag = (name: string, text: string | number, kind = ''): string =>
  `<${name}${kind && ` class="${kind}"`}>${escapeHtml(String(text))}</${name}>`;

const block = (title: string, about: string, body: string): string =>
  `<section><h2>${escapeHtml(title)} ${tag('span', about)}</h2>${body}</section>`;

const heightOf = (text: string): number =>
  text.split('\n').reduce((sum, line) => sum + Math.max(1, Math.ceil(line.length / LETTERS_PER_LINE)), 0);

const totalHeight = (lines: readonly string[]): number => lines.reduce((sum, line) => sum + heightOf(line), 0);

/** Cuts a list into runs that are each at most so many lines high. */
function stacked(items: readonly string[], most: number): string[][] {
  const stacks: string[][] = [];
  let height = Infinity;
  for (const item of items) {
    const own = heightOf(item);
    if (height + own > most) {
      stacks.push([]);
      height = 0;
    }
    stacks[stacks.length - 1].push(item);
    height += own;
  }
  return stacks;
}

/** Blocks of about one size, so that no line is left over for a block of its own. */
function blocksOf(lines: readonly string[]): string[][] {
  const height = totalHeight(lines);
  return stacked(lines, height / Math.ceil(height / LINES_PER_BLOCK) + SPARE_LINES);
}

function twoColumns(lines: readonly string[]): string {
  const [left = []] = stacked(lines, Math.ceil(totalHeight(lines) / 2));
  const column = (some: readonly string[]): string => `<td>${some.map((line) => tag('p', line)).join('')}</td>`;
  return `<table class="lines"><tr>${column(left)}${column(lines.slice(left.length))}</tr></table>`;
}

function grid(t: Translate, { months }: CategoryReport): string {
  const widths = [13.5, ...DAYS.map(() => 1.9), 5.6, 7.5, 14.5];
  const head = [
    tag('th', t('common.month'), 'words'),
    ...[...DAYS, t('report.days'), t('report.required')].map((text) => tag('th', text)),
    tag('th', t('report.status'), 'words'),
  ];
  const rows = months.map(({ title, letters, figures, total }) => [
    tag('td', title, 'words'),
    ...DAYS.map((day) => tag('td', letters[day - 1] ?? '')),
    tag('td', figures.achieved),
    tag('td', hasMinimum(figures) ? figures.required : '–'),
    tag(
      'td',
      total ?? t(`status.${figures.status}`),
      figures.status === 'missed' || figures.status === 'to_check' ? 'words warning' : 'words',
    ),
  ]);
  return `<table class="grid"><colgroup>${widths.map((percent) => `<col style="width:${percent}%">`).join('')}</colgroup>
${[head, ...rows].map((cells) => `<tr>${cells.join('')}</tr>`).join('\n')}</table>`;
}

function gridBlocks(t: Translate, title: string, category: CategoryReport): string[] {
  const [first, ...more] = blocksOf(category.remarks).map(twoColumns);
  return [
    block(title, category.facts, grid(t, category) + (first ?? '')),
    ...more.map((lines) => block(title, t('exemption.list'), lines)),
  ];
}

function logBlocks(t: Translate, title: string, { log }: CategoryReport): string[] {
  if (log.length === 0) return [block(title, t('report.log'), tag('p', t('timeline.empty')))];
  return [...new Set(log.map(({ year }) => year))].flatMap((year) =>
    blocksOf(log.filter((line) => line.year === year).map(({ text }) => text)).map((lines) =>
      block(title, `${t('report.log')} ${year}`, twoColumns(lines)),
    ),
  );
}

/** The same page for expo-print and for a browser's print dialog. It loads nothing. */
export function reportHtml(t: Translate, { farm, missing, facts, legend, locations, categories }: Report): string {
  const title = `${t('report.heading')}: ${farm}`;
  const head = [facts, t('report.basis'), legend, locations && `${t('location.list')}: ${locations}`].filter(Boolean);
  const blocks = [gridBlocks, logBlocks].flatMap((draw) =>
    categories.flatMap((category) => draw(t, joinFacts(farm, category.name), category)),
  );
  return `<!doctype html><html lang="${t.language}"><head><meta charset="utf-8">${tag('title', title)}<style>${STYLE}</style></head><body>
<header>${tag('h1', title)}${missing && tag('h2', missing)}${head.map((line) => tag('p', line)).join('')}</header>
${blocks.join('\n')}
</body></html>`;
}
