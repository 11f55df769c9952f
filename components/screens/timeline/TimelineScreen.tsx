import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { Box } from '@/components/base/Box';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { DayMarks } from '@/components/DayMarks';
import { Screen } from '@/components/Screen';
import { LAYOUT } from '@/constants/theme';
import { select, showMonth, stopSelecting, timelineView } from '@/src/actions/timeline';
import { useBackStep } from '@/src/hooks/useBackStep';
import { useFarm, useRoster } from '@/src/hooks/useRecords';
import { useLowerThan } from '@/src/hooks/useScreenHeight';
import { useTimeline } from '@/src/hooks/useTimeline';
import { useToday } from '@/src/hooks/useToday';
import { useTranslate } from '@/src/hooks/useTranslate';
import { markText, seasonText } from '@/src/i18n/phrases';
import { entriesOfCategory, figuresIn } from '@/src/records/figures';
import type { Snapshot } from '@/src/records/snapshot';
import { addMonths, type CalendarDate, type Month } from '@/src/rules/calendar';
import { NOTHING_SELECTED, selectedDays } from '@/src/rules/forms/selection';
import { hasMinimum, type DayMark } from '@/src/rules/law/monthStatus';
import { hostState } from '@/src/shell/hostApi';

import { CategoryFilter } from './CategoryFilter';
import type { MonthRow } from './cells';
import { MonthCalendar, MonthRemarks } from './MonthCalendar';
import { DayHeadings, MonthGrid } from './MonthGrid';
import { MonthHeader, MonthPicker } from './MonthHeader';
import { monthSwipe } from './swipe';
import { SelectionBar } from '../selection/SelectionBar';

const LEGEND: DayMark[] = [
  'pasture',
  'exercise_yard',
  'both',
  'heavy_rain',
  'exempt',
  'not_on_farm',
  'unconfirmed',
  'stayed_in',
  'paper',
  'none',
];
const NO_DAYS: ReadonlySet<CalendarDate> = new Set();

function Legend(): ReactElement {
  const t = useTranslate();
  return (
    <Box className="flex-row flex-wrap gap-x-4 gap-y-1">
      {LEGEND.map((mark) => (
        <Box key={mark} className="max-w-full flex-row items-center gap-1.5">
          <DayMarks marks={[mark]} elapsed={1} pitch={14} size={14} />
          <AppText size="small" tone="secondary" className="shrink">
            {mark === 'heavy_rain' ? t('timeline.substitute') : markText(t, mark)}
          </AppText>
        </Box>
      ))}
    </Box>
  );
}

function useGridWidth(): number {
  const { left, right } = useSafeAreaInsets();
  const widest = useStore(hostState, ({ printing }) => (printing ? LAYOUT.formWidth : LAYOUT.wideWidth));
  return Math.min(useWindowDimensions().width - left - right, widest) - 2 * LAYOUT.pagePadding;
}

export function TimelineScreen(): ReactElement {
  const t = useTranslate();
  const today = useToday();
  const { region } = useFarm();
  const { categories } = useRoster();
  const width = useGridWidth();
  const { wanted, shown, categoryId } = useTimeline();
  const selection = useStore(timelineView, (view) => view.selection);
  useBackStep(selection !== null, stopSelecting);
  const days = selection && selectedDays(selection);
  const month = shown?.month ?? wanted;

  const entriesOf = ({ category }: MonthRow): ReturnType<typeof entriesOfCategory> =>
    shown ? entriesOfCategory(shown.snapshot, category.id, month) : [];
  const rowsIn = (snapshot: Snapshot): MonthRow[] =>
    categories.map((category) => ({
      category,
      figures: figuresIn(snapshot, category, month, today),
      selected: days && (days.get(category.id) ?? NO_DAYS),
    }));
  const rows = (shown ? rowsIn(shown.snapshot) : []).filter(
    (row) =>
      !row.category.archived || row.category.id === categoryId || hasMinimum(row.figures) || entriesOf(row).length > 0,
  );
  const chosen = rows.find(({ category }) => category.id === categoryId);
  const turn = (by: number): void => showMonth(addMonths(timelineView.getState().month ?? wanted, by));

  const cramped = useLowerThan(selection ? LAYOUT.smallPhone : LAYOUT.sideways);
  const [picking, setPicking] = useState(false);
  const closePicker = (picked: Month | null): void => {
    setPicking(false);
    if (picked) showMonth(picked);
  };
  const monthHeader = <MonthHeader month={month} onTurn={turn} onChoose={() => setPicking(true)} />;
  const controls = (
    <>
      {!cramped && monthHeader}
      {rows.length > 0 && (
        <CategoryFilter categories={rows.map(({ category }) => category)} chosen={chosen?.category.id ?? null} />
      )}
    </>
  );

  return (
    <GestureHandlerRootView>
      <Screen
        wide
        flush={!chosen && rows.length > 0}
        title={t('tab.timeline')}
        tight={cramped}
        context={seasonText(t, region, month) || ' '}
        // Where height is short, the month takes the title's place and the filter follows the days.
        titleControl={cramped && monthHeader}
        aside={
          rows.length > 0 && (
            <Chip
              label={t(selection ? 'common.done' : 'select.start')}
              onPress={() => (selection ? stopSelecting() : select(NOTHING_SELECTED))}
            />
          )
        }
        pinned={
          <>
            {!cramped && controls}
            {!chosen && rows.length > 0 && <DayHeadings month={month} rows={rows} width={width} />}
          </>
        }
        footer={selection && days && <SelectionBar selection={selection} days={days} />}
      >
        <GestureDetector gesture={monthSwipe(turn)} touchAction="pan-y">
          <View collapsable={false}>
            {chosen ? (
              <MonthCalendar row={chosen} width={width} />
            ) : (
              <MonthGrid month={month} rows={rows} width={width} tight={cramped} />
            )}
          </View>
        </GestureDetector>
        {cramped && controls}
        {shown &&
          (chosen ? [chosen] : rows).every(
            (row) => entriesOf(row).length === 0 && row.figures.status !== 'unreadable',
          ) && (
            <AppText size="body" tone="secondary" className="text-center">
              {t('timeline.empty')}
            </AppText>
          )}
        {categories.length === 0 && (
          <Button
            label={t('category.addFirst')}
            onPress={() => router.navigate('/categories/edit', { withAnchor: true })}
          />
        )}
        {chosen && <MonthRemarks row={chosen} entries={entriesOf(chosen)} />}
        {rows.length > 0 && <Legend />}
        {picking && <MonthPicker month={month} onClose={closePicker} />}
      </Screen>
    </GestureHandlerRootView>
  );
}
