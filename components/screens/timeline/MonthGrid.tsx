import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View, type NativeScrollEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LAYOUT } from '@/constants/theme';
import { dayNumber, daysInMonth, monthOf, type CalendarDate, type Month } from '@/src/rules/calendar';

import type { CategoryMonth } from './categoryMonth';
import { DayHeadings, HEADINGS_HEIGHT } from './DayHeadings';
import { DayRow } from './DayRow';
import { RowTitle } from './RowTitle';
import { monthSwipe } from './swipe';

const CELL = { scrolling: 32, narrowest: 24 };
const USUAL_ROW_HEIGHT = 57;
// A browser keeps the directions in which the days can still scroll, and hands the others to the swipe.
const BROWSER_SCROLLS = { start: 'web:touch-pan-right', between: 'web:touch-pan-x', end: 'web:touch-pan-left' };

interface Props {
  month: Month;
  rows: CategoryMonth[];
  today: CalendarDate;
  onTurn: (by: number) => void;
}

function useColumns(days: number): { names: number; visible: number; cell: number; overflow: number } {
  const { left, right } = useSafeAreaInsets();
  const width = Math.min(useWindowDimensions().width - left - right, LAYOUT.wideWidth) - 2 * LAYOUT.pagePadding;
  const names = Math.round(Math.min(200, width * 0.44));
  const visible = width - names;
  const fits = visible / 31 >= CELL.narrowest;
  return {
    names,
    visible,
    cell: fits ? visible / days : CELL.scrolling,
    overflow: fits ? 0 : CELL.scrolling * days - visible,
  };
}

/** Names stay on the left while the days scroll. Each row of days takes its name's height, which wraps. */
export function MonthGrid({ month, rows, today, onTurn }: Props): ReactElement {
  const { names, visible, cell, overflow } = useColumns(daysInMonth(month));
  const [heights, setHeights] = useState<ReadonlyMap<string, number>>(new Map());
  const [edge, setEdge] = useState<'start' | 'end' | null>('start');
  const scroller = useRef<ScrollView>(null);
  const todayIndex = monthOf(today) === month ? dayNumber(today) - 1 : null;

  // Today stands near the right edge, because the days to check lie before it.
  const opensAt = Math.max(0, Math.min(overflow, ((todayIndex ?? 0) + 2) * cell - visible));
  const showOpening = (): void => scroller.current?.scrollTo({ x: opensAt, animated: false });
  useEffect(showOpening, [month, opensAt]);

  const follow = ({ contentOffset: { x } }: NativeScrollEvent): void =>
    setEdge(x <= 1 ? 'start' : x >= overflow - 1 ? 'end' : null);
  const back = overflow === 0 || edge === 'start';
  const forward = overflow === 0 || edge === 'end';
  const scrolling = Gesture.Native();
  const browserPans = `web:touch-pan-y ${overflow === 0 ? '' : BROWSER_SCROLLS[edge ?? 'between']}`;

  return (
    <View className="flex-row">
      <View className="border-r border-rule" style={{ width: names, paddingTop: HEADINGS_HEIGHT }}>
        {rows.map(({ category, figures }) => (
          <View
            key={category.id}
            onLayout={({ nativeEvent: { layout } }) =>
              layout.height > 0 && setHeights((known) => new Map(known).set(category.id, layout.height))
            }
          >
            <RowTitle category={category} figures={figures} />
          </View>
        ))}
      </View>
      <GestureDetector gesture={scrolling} touchAction="auto">
        <ScrollView
          ref={scroller}
          horizontal
          bounces={false}
          scrollEventThrottle={32}
          onContentSizeChange={showOpening}
          onScroll={({ nativeEvent }) => follow(nativeEvent)}
        >
          <GestureDetector
            gesture={monthSwipe(onTurn, { back, forward }).simultaneousWithExternalGesture(scrolling)}
            touchAction="auto"
          >
            <View collapsable={false}>
              <View className={browserPans}>
                {todayIndex !== null && (
                  <View
                    className="absolute bottom-0 top-0 rounded-tile bg-fill"
                    style={{ left: todayIndex * cell, width: cell }}
                  />
                )}
                <DayHeadings month={month} todayIndex={todayIndex} cell={cell} />
                {rows.map(({ category, figures: { marks } }) => (
                  <DayRow
                    key={category.id}
                    category={category}
                    month={month}
                    marks={marks}
                    today={today}
                    cell={cell}
                    height={heights.get(category.id) ?? USUAL_ROW_HEIGHT}
                  />
                ))}
              </View>
            </View>
          </GestureDetector>
        </ScrollView>
      </GestureDetector>
    </View>
  );
}
