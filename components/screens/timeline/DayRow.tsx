import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { DayMarks } from '@/components/DayMarks';
import { sameValues } from '@/components/sameValues';
import { openDay } from '@/src/hooks/openDay';
import { useTranslate } from '@/src/hooks/useTranslate';
import { dateIn, shortDate, type CalendarDate, type Month } from '@/src/rules/calendar';
import type { DayMark } from '@/src/rules/monthStatus';

import { DayCell } from './DayCell';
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
  const dates = marks.map((_mark, index) => dateIn(month, index + 1));
  return (
    <View className="justify-center border-t border-rule" style={{ height, width: cell * marks.length }}>
      <DayMarks marks={marks} elapsed={dates.filter((date) => date <= today).length} pitch={cell} size={18} />
      <View className="absolute inset-0 flex-row">
        {dates.map((date, index) => (
          <DayCell
            key={index}
            name={`${label}, ${shortDate(date)}: ${t(`kind.${marks[index]}`)}`}
            // An entry from a device with a wrong clock must stay within reach.
            disabled={date > today && marks[index] === 'none'}
            onPress={unlessSwiping(() => void openDay(categoryId, label, date))}
          />
        ))}
      </View>
    </View>
  );
}

export const DayRow = memo(Row, sameValues);
