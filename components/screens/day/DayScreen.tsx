import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { ActionTile } from '@/components/ActionTile';
import { AppText } from '@/components/AppText';
import { Box } from '@/components/base/Box';
import { Button } from '@/components/Button';
import { DayStepper } from '@/components/DayStepper';
import { LinkButton } from '@/components/LinkButton';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { goBack } from '@/src/actions/leave';
import { useAction } from '@/src/hooks/useAction';
import { useDaySheet } from '@/src/hooks/useDaySheet';
import { useFarm, useRoster } from '@/src/hooks/useRecords';
import { useToday } from '@/src/hooks/useToday';
import { useTranslate } from '@/src/hooks/useTranslate';
import { dayTitle } from '@/src/i18n/dates';
import { dateOrNothing, monthOf, type CalendarDate } from '@/src/rules/calendar';
import { seasonOf } from '@/src/rules/law/minimums';
import { earliestDate } from '@/src/rules/limits';

import { SheetRowView } from './SheetRowView';

const FILLS = [
  { fill: 'pasture', icon: 'grass' },
  { fill: 'yard', icon: 'fence' },
  { fill: 'rain', icon: 'weather-pouring' },
] as const;

interface Props {
  date: CalendarDate;
  only: string[] | null;
  onStep: (date: CalendarDate) => void;
}

function DaySheet({ date, only, onStep }: Props): ReactElement {
  const t = useTranslate();
  const today = useToday();
  const { region } = useFarm();
  const { locations } = useRoster();
  const { rows, fill, fillWith, choose, count, canSave, save } = useDaySheet(date, only);
  const finish = useAction(async () => (await save()) && goBack());
  const pastureMonth = seasonOf(region, monthOf(date)) === 'summer';
  const day = dayTitle(t.language, date);
  return (
    <Screen
      title={t('day.title')}
      context={date === today ? t('entry.todayIs', { day }) : day}
      onBack={goBack}
      aside={<DayStepper date={date} onStep={onStep} />}
      footer={
        <>
          <AppText tone="secondary" className="text-center">
            {canSave ? t('entry.willSave', { count }) : t('day.nothing')}
          </AppText>
          <Button label={t('common.save')} disabled={!canSave} onPress={finish} />
        </>
      }
    >
      {locations.every(({ archived }) => archived) && (
        <Notice text={t('location.none')}>
          <LinkButton
            label={t('location.add')}
            onPress={() => router.navigate('/locations/edit', { withAnchor: true })}
          />
        </Notice>
      )}
      {rows?.some(({ state }) => state === 'open') && (
        <Box className="flex-row flex-wrap gap-1.5">
          {FILLS.filter((one) => pastureMonth || one.fill !== 'rain').map((one) => (
            <Box key={one.fill} className="max-w-full grow basis-[5.5rem]">
              <ActionTile
                icon={one.icon}
                label={t(`day.fill.${one.fill}`)}
                strong={fill === one.fill}
                onPress={() => fillWith(one.fill)}
              />
            </Box>
          ))}
        </Box>
      )}
      <Box>
        {rows?.map((row) => (
          <SheetRowView
            key={row.category.id}
            row={row}
            date={date}
            onChoose={(choice) => choose(row.category.id, choice)}
          />
        ))}
      </Box>
    </Screen>
  );
}

/** The whole farm for one date. The date stays what it was at midnight. */
export function DayScreen(): ReactElement {
  const params = useLocalSearchParams<{ date?: string; only?: string }>();
  const today = useToday();
  const { categories } = useRoster();
  const [opened] = useState(() => {
    const asked = dateOrNothing(params.date);
    return asked && asked <= today && asked >= earliestDate(today) ? asked : today;
  });
  const [date, setDate] = useState(opened);
  const named = categories.filter(({ id }) => params.only?.split(',').includes(id)).map(({ id }) => id);
  return <DaySheet key={date} date={date} only={date === opened && named.length > 0 ? named : null} onStep={setDate} />;
}
