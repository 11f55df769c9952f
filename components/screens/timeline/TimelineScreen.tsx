import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { DayMarks } from '@/components/DayMarks';
import { Screen } from '@/components/Screen';
import { useMonthFigures, type CategoryMonth } from '@/src/hooks/useMonthFigures';
import { useFarm } from '@/src/hooks/useRecords';
import { useToday } from '@/src/hooks/useToday';
import { useTranslate } from '@/src/hooks/useTranslate';
import { addMonths, isMonth, monthOf, type Month } from '@/src/rules/calendar';
import { seasonOf } from '@/src/rules/minimums';

import { MonthGrid } from './MonthGrid';
import { MonthHeader } from './MonthHeader';

const hasEntries = ({ figures }: CategoryMonth): boolean => figures.marks.some((mark) => mark !== 'none');

function CategoryFilter({ rows, chosen }: { rows: CategoryMonth[]; chosen: string | undefined }): ReactElement {
  const t = useTranslate();
  const choose = (category: string | undefined): void => router.setParams({ category });
  return (
    <ScrollView horizontal className="grow-0">
      <View role="radiogroup" aria-label={t('timeline.filter')} className="flex-row gap-1.5">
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
      </View>
    </ScrollView>
  );
}

function Legend(): ReactElement {
  const t = useTranslate();
  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-1">
      {(['pasture', 'exercise_yard', 'both', 'none'] as const).map((mark) => (
        <View key={mark} className="max-w-full flex-row items-center gap-1.5">
          <DayMarks marks={[mark]} elapsed={1} pitch={16} size={16} />
          <AppText tone="secondary" className="shrink">
            {t(`kind.${mark}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

export function TimelineScreen(): ReactElement {
  const t = useTranslate();
  const today = useToday();
  const { region } = useFarm();
  const params = useLocalSearchParams<{ month?: string; category?: string }>();
  const month = typeof params.month === 'string' && isMonth(params.month) ? params.month : monthOf(today);
  const { shownMonth, all } = useMonthFigures(month);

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
