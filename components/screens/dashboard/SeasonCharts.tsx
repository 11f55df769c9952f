import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Box } from '@/components/base/Box';
import { Drawing } from '@/components/base/Drawing';
import { Words } from '@/components/base/Words';
import { Section } from '@/components/Section';
import { TileFlow } from '@/components/TileFlow';
import { useAfterPaint } from '@/src/hooks/useAfterPaint';
import { usePalette } from '@/src/hooks/usePalette';
import { useSnapshot } from '@/src/hooks/useRecords';
import { useToday } from '@/src/hooks/useToday';
import { useTranslate } from '@/src/hooks/useTranslate';
import { monthName, monthsTitle, shortMonthName } from '@/src/i18n/dates';
import { countText, verdictText } from '@/src/i18n/phrases';
import type { Translate } from '@/src/i18n/translate';
import { figuresIn } from '@/src/records/figures';
import { rosterOf, type ShownCategory } from '@/src/records/roster';
import type { Snapshot } from '@/src/records/snapshot';
import { hasMinimum, type MonthStatus } from '@/src/rules/law/monthStatus';
import { isCharted, seasonChart, type SeasonChart } from '@/src/rules/law/seasonChart';

// In the drawing's own units: a month is 10 wide, and a day 1 high.
const PITCH = 10;
const TOP = 32;
const LEFT = { now: 1.5, before: 5.5 };
const LABEL = 'text-center text-[12px] leading-[16px]';

/** Their bars would pass for a verdict. */
const SPELT_OUT: MonthStatus['status'][] = ['to_check', 'to_confirm', 'partly_recorded'];

const bar = ({ achieved }: MonthStatus, x: number): string => `M${x} ${TOP}v${-achieved}h3v${achieved}z`;
const minimumLine = (figures: MonthStatus, x: number): string =>
  hasMinimum(figures) ? `M${x - 0.4} ${TOP - figures.required}h3.8` : '';

function columnText(t: Translate, { now, before }: SeasonChart['columns'][number]): string {
  const verdict = isCharted(now) ? verdictText(t, now) : t(`status.${now.status}`);
  const yearBefore = isCharted(before) ? `, ${t('chart.yearBefore', { verdict: verdictText(t, before) })}` : '';
  return `${monthName(t.language, now.month)}: ${verdict}${yearBefore}`;
}

function Chart({ category, columns, comparison }: SeasonChart & { category: ShownCategory }): ReactElement {
  const t = useTranslate();
  const { ink, outline } = usePalette();
  const path = (year: keyof typeof LEFT, draw: typeof bar): string =>
    columns
      .map((column, index) => (isCharted(column[year]) ? draw(column[year], index * PITCH + LEFT[year]) : ''))
      .join('');
  const days = (count: number): string => t('common.days', { count });
  return (
    <Box className="grow gap-1.5 border-t border-rule py-3">
      <AppText size="body" face="title">
        {category.label}
      </AppText>
      <Box role="img" aria-label={`${category.label}. ${columns.map((column) => columnText(t, column)).join('; ')}`}>
        <Drawing
          width="100%"
          height={80}
          box={[columns.length * PITCH, TOP]}
          shapes={[
            { d: path('now', bar), fill: category.colour },
            { d: path('before', bar), fill: outline, opacity: 0.5 },
            { d: path('now', minimumLine) + path('before', minimumLine), stroke: ink, strokeWidth: 0.6 },
          ]}
        />
        <Box className="flex-row border-t border-outline pt-1">
          {columns.map(({ now, before }) => (
            <Box key={now.month} className="flex-1">
              <Words fixed className={`${LABEL} font-book text-secondary`}>
                {shortMonthName(t.language, now.month)}
              </Words>
              <Words
                fixed
                className={`${LABEL} font-title ${now.status === 'missed' || now.status === 'at_risk' ? 'text-danger' : 'text-ink'}`}
              >
                {isCharted(now) ? countText(now) : '–'}
              </Words>
              <Words fixed className={`${LABEL} font-book text-hint`}>
                {isCharted(before) ? countText(before) : ''}
              </Words>
            </Box>
          ))}
        </Box>
      </Box>
      {columns.map(
        ({ now: { month, status } }) =>
          SPELT_OUT.includes(status) && (
            <AppText key={month} size="small" face="label">
              {`${monthName(t.language, month)}: ${t(`status.${status}`)}`}
            </AppText>
          ),
      )}
      {comparison && (
        <AppText size="small" tone="secondary">
          {t('chart.comparison', {
            months: comparison.months.map((month) => monthName(t.language, month)).join(', '),
            now: days(comparison.now),
            before: days(comparison.before),
          })}
        </AppText>
      )}
    </Box>
  );
}

function Charts({ snapshot }: { snapshot: Snapshot }): ReactElement | null {
  const t = useTranslate();
  const today = useToday();
  const charts = rosterOf(snapshot, t('herd.recoveredName'), today)
    .categories.map((category) => ({
      category,
      ...seasonChart(today, (month, day) => figuresIn(snapshot, category, month, day)),
    }))
    .filter(({ columns }) => columns.some(({ now }) => hasMinimum(now) || now.status === 'to_check'));
  if (charts.length === 0) return null;
  return (
    <Section
      label={monthsTitle(
        t.language,
        charts[0].columns.map(({ now }) => now.month),
      )}
    >
      <AppText size="small" tone="secondary">
        {t('chart.about')}
      </AppText>
      <TileFlow>
        {charts.map((chart) => (
          <Chart key={chart.category.id} {...chart} />
        ))}
      </TileFlow>
    </Section>
  );
}

/** The extended Dashboard. It follows a save only after the cards have. */
export function SeasonCharts(): ReactElement | null {
  const snapshot = useAfterPaint(
    useSnapshot((whole) => whole),
    null,
  );
  return snapshot && <Charts snapshot={snapshot} />;
}
