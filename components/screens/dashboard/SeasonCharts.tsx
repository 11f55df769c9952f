import { memo, type ReactElement } from 'react';
import { Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { sameValues } from '@/components/sameValues';
import { Section } from '@/components/Section';
import { TileFlow } from '@/components/TileFlow';
import { useAfterPaint } from '@/src/hooks/useAfterPaint';
import { usePalette } from '@/src/hooks/usePalette';
import { useEntries, useFarm, useRoster } from '@/src/hooks/useRecords';
import { useToday } from '@/src/hooks/useToday';
import { useTranslate } from '@/src/hooks/useTranslate';
import { monthName, shortMonthName } from '@/src/i18n/dates';
import { periodTitle } from '@/src/i18n/phrases';
import { reportOn } from '@/src/reports/report';
import { monthOf, type Month } from '@/src/rules/calendar';
import { halfYearOf, monthsOfPeriod, periodYears, type Period } from '@/src/rules/periods';
import type { Entry } from '@/src/rules/records';

interface ChartProps {
  label: string;
  colour: string;
  period: Period;
  columns: { month: Month; days: number; required: number; yearBefore: number }[];
}

// In the drawing's own units: a month is 10 wide, and a day 1 high.
const PITCH = 10;
const TOP = 32;

const bar = (x: number, days: number): string => `M${x} ${TOP}v${-days}h3v${days}z`;
const yearBefore = (period: Period): Period => ({ ...period, year: period.year - 1 });

function Chart({ label, colour, period, columns }: ChartProps): ReactElement {
  const t = useTranslate();
  const { ink, outline } = usePalette();
  const path = (draw: (column: ChartProps['columns'][number], x: number) => string): string =>
    columns.map((column, index) => draw(column, index * PITCH)).join('');
  const total = (of: Period, key: 'days' | 'yearBefore'): string =>
    `${periodYears(of)}: ${t('common.days', { count: columns.reduce((sum, column) => sum + column[key], 0) })}`;
  const inWords = columns
    .map((column) => t('chart.month', { ...column, month: monthName(t.language, column.month) }))
    .join('; ');
  return (
    <View className="grow gap-1.5 rounded-group border border-rule p-3">
      <AppText size="body" face="title">
        {label}
      </AppText>
      <View role="img" accessible aria-label={`${label}. ${inWords}`}>
        <Svg
          aria-hidden
          width="100%"
          height={96}
          viewBox={`0 0 ${columns.length * PITCH} ${TOP}`}
          preserveAspectRatio="none"
        >
          <Path d={path(({ days }, x) => bar(x + 1.75, days))} fill={colour} />
          <Path d={path((column, x) => bar(x + 5.25, column.yearBefore))} fill={outline} opacity={0.5} />
          <Path d={path(({ required }, x) => `M${x + 0.75} ${TOP - required}h8.5`)} stroke={ink} strokeWidth={0.5} />
        </Svg>
        <View className="flex-row border-t border-outline pt-1">
          {columns.map((column) => (
            <Text
              key={column.month}
              allowFontScaling={false}
              className="flex-1 text-center font-book text-[12px] leading-[16px] text-secondary"
            >
              {`${shortMonthName(t.language, column.month)}\n${column.days} · ${column.yearBefore}`}
            </Text>
          ))}
        </View>
      </View>
      <AppText tone="secondary">{`${total(period, 'days')} · ${total(yearBefore(period), 'yearBefore')}`}</AppText>
    </View>
  );
}

const SeasonChart = memo(Chart, sameValues);

const monthsCharted = (period: Period): Month[] => [...monthsOfPeriod(yearBefore(period)), ...monthsOfPeriod(period)];

/** The extended Dashboard. It follows a save only after the cards have. */
export function SeasonCharts(): ReactElement | null {
  const period = halfYearOf(monthOf(useToday()));
  const entries = useAfterPaint(useEntries(monthsCharted(period)), null);
  return entries && <Charts period={period} entries={entries} />;
}

function Charts({ period, entries }: { period: Period; entries: readonly Entry[] }): ReactElement | null {
  const t = useTranslate();
  const today = useToday();
  const { region } = useFarm();
  const categories = useRoster().categories.filter(
    ({ archived, countsTowardMinimum }) => !archived && countsTowardMinimum,
  );
  const months = monthsCharted(period);
  if (categories.length === 0) return null;
  return (
    <Section label={periodTitle(t, period)}>
      <AppText tone="secondary">{t('chart.about')}</AppText>
      <TileFlow>
        {reportOn({ region, categories, months, entries, today }).map(
          ({ category: { id, label, colour }, months: figures }) => {
            const before = figures.slice(0, figures.length / 2);
            const columns = figures.slice(before.length).map(({ month, achieved, required }, index) => ({
              month,
              days: achieved,
              required,
              yearBefore: before[index].achieved,
            }));
            return <SeasonChart key={id} label={label} colour={colour} period={period} columns={columns} />;
          },
        )}
      </TileFlow>
    </Section>
  );
}
