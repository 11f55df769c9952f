import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { AppText } from '@/components/AppText';
import { Box } from '@/components/base/Box';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { DayMarks } from '@/components/DayMarks';
import { Screen } from '@/components/Screen';
import { useFarm, useRoster, useSnapshotWith } from '@/src/hooks/useRecords';
import { useToday } from '@/src/hooks/useToday';
import { useTranslate } from '@/src/hooks/useTranslate';
import { figuresIn } from '@/src/records/figures';
import { addMonths, isMonth, monthOf, type Month } from '@/src/rules/calendar';
import { seasonOf } from '@/src/rules/minimums';

import type { CategoryMonth } from './categoryMonth';
import { MonthGrid } from './MonthGrid';
import { MonthHeader } from './MonthHeader';

const hasEntries = ({ figures }: CategoryMonth): boolean =>
  figures.marks.some((mark) => mark !== 'none' && mark !== 'not_on_farm');

function CategoryFilter({ rows, chosen }: { rows: CategoryMonth[]; chosen: string | undefined }): ReactElement {
  const t = useTranslate();
  const choose = (category: string | undefined): void => router.setParams({ category });
  return (
    <ScrollView horizontal className="grow-0">
      <Box role="radiogroup" aria-label={t('timeline.filter')} className="flex-row gap-1.5">
        <Chip
          role="radio"
          label={t('timeline.all')}
          selected={chosen === undefined}
          onPress={() => choose(undefined)}
        />
        {rows.map(({ category: { id, label, colour } }) => (
          <Chip
            key={id}
            role="radio"
            label={label}
            colour={colour}
            selected={id === chosen}
            onPress={() => choose(id)}
          />
        ))}
      </Box>
    </ScrollView>
  );
}

function Legend(): ReactElement {
  const t = useTranslate();
  return (
    <Box className="flex-row flex-wrap gap-x-4 gap-y-1">
      {(['pasture', 'exercise_yard', 'both', 'none'] as const).map((mark) => (
        <Box key={mark} className="max-w-full flex-row items-center gap-1.5">
          <DayMarks marks={[mark]} elapsed={1} pitch={16} size={16} />
          <AppText tone="secondary" className="shrink">
            {t(`kind.${mark}`)}
          </AppText>
        </Box>
      ))}
    </Box>
  );
}

export function TimelineScreen(): ReactElement {
  const t = useTranslate();
  const today = useToday();
  const { region } = useFarm();
  const params = useLocalSearchParams<{ month?: string; category?: string }>();
  const month = typeof params.month === 'string' && isMonth(params.month) ? params.month : monthOf(today);
  const { categories } = useRoster();
  const snapshot = useSnapshotWith([month]);
  const shownMonth = snapshot && month;
  const all = snapshot
    ? categories.map((category) => ({ category, figures: figuresIn(snapshot, category, month, today) }))
    : [];

  const rows = all.filter((row) => !row.category.archived || hasEntries(row) || row.category.id === params.category);
  const chosen = rows.find(({ category }) => category.id === params.category);
  const shown = chosen ? [chosen] : rows;
  const goTo = (target: Month): void => router.setParams({ month: target });
  const turn = (by: number): void => goTo(addMonths(month, by));

  return (
    <GestureHandlerRootView>
      <Screen wide title={t('tab.timeline')} context={t(`season.${seasonOf(region, month)}`)}>
        <MonthHeader month={shownMonth ?? month} onTurn={turn} onPick={goTo} />
        {rows.length > 1 && <CategoryFilter rows={rows} chosen={chosen?.category.id} />}
        {shownMonth && shown.length > 0 && <MonthGrid month={shownMonth} rows={shown} today={today} onTurn={turn} />}
        {shownMonth && !shown.some(hasEntries) && (
          <AppText size="body" tone="secondary" className="text-center">
            {t('timeline.empty')}
          </AppText>
        )}
        {shownMonth && all.length === 0 && (
          <Button
            label={t('category.addFirst')}
            onPress={() => router.navigate('/categories/edit', { withAnchor: true })}
          />
        )}
        {shown.length > 0 && <Legend />}
      </Screen>
    </GestureHandlerRootView>
  );
}
