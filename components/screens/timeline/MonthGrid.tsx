import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Box } from '@/components/base/Box';
import { Words } from '@/components/base/Words';
import { DayMarks } from '@/components/DayMarks';
import { Dot } from '@/components/Dot';
import { StatusTag } from '@/components/StatusTag';
import { useToday } from '@/src/hooks/useToday';
import { useTranslate } from '@/src/hooks/useTranslate';
import { weekdayNames } from '@/src/i18n/dates';
import { countText, joinFacts, loweredText, programmeText } from '@/src/i18n/phrases';
import { dateIn, datesOfMonth, daysInMonth, shortDate, weekdayOf, type Month } from '@/src/rules/calendar';
import { hasMinimum } from '@/src/rules/law/monthStatus';

import { cellsOfRow, marksBeneath, pressCell, pressHeading, type MonthRow } from './cells';
import { DayCells } from './DayCells';

const SATURDAY = 5;
/** Below this width of a day, two digits do not fit, and the numbers take turns on two lines. */
const ROOMY = 22;

interface Props {
  month: Month;
  rows: MonthRow[];
  width: number;
}

/** Pale columns for the weekends, by which the eye finds a day. */
function Weekends({ month, width }: Omit<Props, 'rows'>): ReactElement[] {
  const days = daysInMonth(month);
  const first = weekdayOf(dateIn(month, 1));
  return [0, 1, 2, 3, 4, 5].map((week) => {
    const saturday = SATURDAY - first + 7 * week;
    const [from, to] = [saturday, saturday + 2].map((index) => (Math.max(0, Math.min(days, index)) * width) / days);
    return <Box key={week} className="absolute bottom-0 top-0 bg-fill" style={{ left: from, width: to - from }} />;
  });
}

/** Of a fixed size, like the cells. Each opens the day sheet. */
export function DayHeadings({ month, rows, width }: Props): ReactElement {
  const t = useTranslate();
  const today = useToday();
  const dates = datesOfMonth(month);
  const pitch = width / dates.length;
  const weekdays = weekdayNames(t.language);
  const first = weekdayOf(dates[0]);
  const selecting = rows.some(({ selected }) => selected);
  const cells = dates.map((date, index) => ({
    name: `${weekdays[(first + index) % 7]} ${shortDate(date)}${selecting ? '' : `: ${t('day.title')}`}`,
    disabled: !selecting && date > today,
  }));
  const categories = rows.map(({ category }) => category);
  return (
    <Box className="relative h-[36px]">
      <Weekends month={month} width={width} />
      <Box aria-hidden className="absolute inset-0">
        {dates.map((date, index) => {
          const roomy = pitch >= ROOMY;
          const room = roomy ? pitch : 18;
          const look =
            date === today ? 'overflow-hidden rounded-tile bg-ink font-title text-page' : 'font-book text-secondary';
          return (
            <Words
              key={index}
              fixed
              className={`absolute text-center leading-[18px] ${roomy ? 'text-[12px]' : 'text-[11px]'} ${roomy || index % 2 === 0 ? 'top-0' : 'bottom-0'} ${look}`}
              style={{ left: (index + 0.5) * pitch - room / 2, width: room }}
            >
              {roomy ? `${weekdays[(first + index) % 7]}\n${index + 1}` : index + 1}
            </Words>
          );
        })}
      </Box>
      <DayCells cells={cells} onPress={(index) => pressHeading(categories, dates[index])} />
    </Box>
  );
}

export function RowTitle({ category, figures }: MonthRow): ReactElement {
  const t = useTranslate();
  const why = joinFacts(loweredText(t, figures), programmeText(t, category, figures));
  return (
    <>
      <Box className="flex-row flex-wrap items-center gap-x-2">
        <Dot colour={category.colour} />
        <AppText face="title" grows={5}>
          {category.label}
        </AppText>
        {(hasMinimum(figures) || figures.achieved > 0) && <AppText face="title">{countText(figures)}</AppText>}
        <StatusTag status={figures.status} />
      </Box>
      {!!why && (
        <AppText size="small" tone="secondary">
          {why}
        </AppText>
      )}
    </>
  );
}

function GridRow({ width, tight, ...row }: MonthRow & { width: number; tight: boolean }): ReactElement {
  const t = useTranslate();
  const today = useToday();
  const { marks, month } = row.figures;
  const pitch = width / marks.length;
  const beneath = marksBeneath(row);
  const elapsed = datesOfMonth(month).filter((date) => date <= today).length;
  return (
    <Box className={`on-demand relative border-t border-rule ${tight ? 'pt-0.5' : 'pt-1.5'}`}>
      <RowTitle {...row} />
      <Box className={`relative justify-center ${tight ? 'h-[28px]' : 'h-[36px]'}`}>
        <DayMarks marks={marks} elapsed={elapsed} pitch={pitch} size={Math.min(18, pitch - 1.75)} />
        {beneath && <DayMarks marks={beneath} elapsed={0} pitch={pitch} size={8} />}
        <DayCells
          cells={cellsOfRow(t, row, today)}
          onPress={(index) => pressCell(row.category, dateIn(month, index + 1))}
        />
      </Box>
    </Box>
  );
}

/** The whole month at any width, with each name above its row. */
export function MonthGrid({ month, rows, width, tight }: Props & { tight: boolean }): ReactElement {
  return (
    // Of its own width, or a scroll bar would shift the targets against the marks.
    <Box className="relative" style={{ width }}>
      <Weekends month={month} width={width} />
      {rows.map((row) => (
        <GridRow key={row.category.id} {...row} width={width} tight={tight} />
      ))}
    </Box>
  );
}
