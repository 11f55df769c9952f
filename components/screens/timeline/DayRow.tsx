import type { ReactElement } from 'react';

import { Box } from '@/components/base/Box';
import { DayMarks } from '@/components/DayMarks';
import { openDay } from '@/src/actions/openDay';
import { useTranslate } from '@/src/hooks/useTranslate';
import { markText } from '@/src/i18n/phrases';
import type { ShownCategory } from '@/src/records/roster';
import { datesOfMonth, shortDate, type CalendarDate, type Month } from '@/src/rules/calendar';
import type { DayMark } from '@/src/rules/monthStatus';

import { DayCells } from './DayCells';
import { unlessSwiping } from './swipe';

interface Props {
  category: ShownCategory;
  month: Month;
  marks: DayMark[];
  today: CalendarDate;
  cell: number;
  height: number;
}

export function DayRow({ category, month, marks, today, cell, height }: Props): ReactElement {
  const t = useTranslate();
  const dates = datesOfMonth(month);
  const cells = dates.map((date, index) => ({
    name: `${category.label}, ${shortDate(date)}: ${markText(t, marks[index])}`,
    // An entry from a device with a wrong clock must stay within reach.
    disabled: date > today && marks[index] === 'none',
    onPress: unlessSwiping(() => void openDay(category, date)),
  }));
  return (
    <Box className="justify-center border-t border-rule" style={{ height, width: cell * marks.length }}>
      <DayMarks marks={marks} elapsed={dates.filter((date) => date <= today).length} pitch={cell} size={18} />
      <DayCells cells={cells} />
    </Box>
  );
}
