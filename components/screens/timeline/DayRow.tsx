import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { DayMarks } from '@/components/DayMarks';
import { sameValues } from '@/components/sameValues';
import { openDay } from '@/src/actions/openDay';
import { useTranslate } from '@/src/hooks/useTranslate';
import { datesOfMonth, shortDate, type CalendarDate, type Month } from '@/src/rules/calendar';
import type { DayMark } from '@/src/rules/monthStatus';

import { DayCells } from './DayCells';
import { unlessSwiping } from './swipe';

interface Props {
  categoryId: string;
  label: string;
  month: Month;
  marks: DayMark[];
  today: CalendarDate;
  cell: number;
  height: number;
}

function Row({ categoryId, label, month, marks, today, cell, height }: Props): ReactElement {
  const t = useTranslate();
  const dates = datesOfMonth(month);
  const cells = dates.map((date, index) => ({
    name: `${label}, ${shortDate(date)}: ${t(`kind.${marks[index]}`)}`,
    // An entry from a device with a wrong clock must stay within reach.
    disabled: date > today && marks[index] === 'none',
    onPress: unlessSwiping(() => void openDay(categoryId, label, date)),
  }));
  return (
    <View className="justify-center border-t border-rule" style={{ height, width: cell * marks.length }}>
      <DayMarks marks={marks} elapsed={dates.filter((date) => date <= today).length} pitch={cell} size={18} />
      <DayCells cells={cells} />
    </View>
  );
}

export const DayRow = memo(Row, sameValues);
