import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { useTranslate } from '@/src/hooks/useTranslate';
import { weekdayNames } from '@/src/i18n/dates';
import { dateIn, daysInMonth, weekdayOf, type Month } from '@/src/rules/calendar';

export const HEADINGS_HEIGHT = 40;

const SUNDAY = 6;

/** Of a fixed size, like the cells. Screen readers get each cell's date from the cell. */
export function DayHeadings({
  month,
  todayIndex,
  cell,
}: {
  month: Month;
  todayIndex: number | null;
  cell: number;
}): ReactElement {
  const weekdays = weekdayNames(useTranslate().language);
  const firstWeekday = weekdayOf(dateIn(month, 1));
  return (
    <View aria-hidden className="flex-row" style={{ height: HEADINGS_HEIGHT }}>
      {Array.from({ length: daysInMonth(month) }, (_, index) => {
        const weekday = (firstWeekday + index) % 7;
        const look =
          index === todayIndex
            ? 'overflow-hidden rounded-tile bg-ink font-title text-page'
            : weekday === SUNDAY
              ? 'font-title text-ink'
              : 'font-book text-secondary';
        return (
          <Text
            key={index}
            allowFontScaling={false}
            className={`py-0.5 text-center text-[13px] leading-[18px] ${look}`}
            style={{ width: cell }}
          >
            {`${weekdays[weekday]}\n${index + 1}`}
          </Text>
        );
      })}
    </View>
  );
}
