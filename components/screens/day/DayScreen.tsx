import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';

import { ActionTile } from '@/components/ActionTile';
import { Box } from '@/components/base/Box';
import { Button } from '@/components/Button';
import { DayStepper } from '@/components/DayStepper';
import { ForecastLine } from '@/components/ForecastLine';
import { LinkButton } from '@/components/LinkButton';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { change } from '@/src/actions/change';
import { goBack, mayDiscard } from '@/src/actions/leave';
import { useAction } from '@/src/hooks/useAction';
import { useDaySheet, type SheetRow } from '@/src/hooks/useDaySheet';
import { useScreenExit, type SheetExit } from '@/src/hooks/useEditorExit';
import { useFarm, useRoster } from '@/src/hooks/useRecords';
import { useToday } from '@/src/hooks/useToday';
import { useTranslate } from '@/src/hooks/useTranslate';
import { dayTitle } from '@/src/i18n/dates';
import { joinFacts } from '@/src/i18n/phrases';
import type { Translate } from '@/src/i18n/translate';
import { saveDays } from '@/src/records/commands/day';
import { byId, type ShownLocation } from '@/src/records/roster';
import { dateOrNothing, monthOf, type CalendarDate } from '@/src/rules/calendar';
import { seasonOf } from '@/src/rules/law/minimums';
import { earliestDate } from '@/src/rules/limits';
import type { Location } from '@/src/rules/records';

import { legAt } from './LegDialog';
import { ExemptRow, SheetRowView } from './SheetRowView';
import { useNewLocation } from './useNewLocation';

const FILLS = [
  { fill: 'pasture', icon: 'grass' },
  { fill: 'yard', icon: 'fence' },
  { fill: 'rain', icon: 'weather-pouring' },
] as const;

function noteOf(t: Translate, locations: readonly ShownLocation[], row: SheetRow): string {
  if (row.state === 'open') return row.misgiving && !row.ticked ? t(`misgiving.${row.misgiving}`) : '';
  if (row.state !== 'stay') return t(row.ticked ? 'day.logged' : 'day.takenBack');
  return joinFacts(
    t('stay.at', { location: byId(locations).get(row.stay.locationId)?.label ?? '' }),
    row.ticked && row.earlierDays > 0 && t('stay.alsoEarlier', { count: row.earlierDays }),
  );
}

interface Props extends SheetExit {
  date: CalendarDate;
  only: string[] | null;
  /** The place that a card asked to change. */
  changing: { categoryId?: string; index: number } | null;
  onStep: (date: CalendarDate) => void;
}

function DaySheet({ date, only, changing, onStep, onUnsaved, onDone }: Props): ReactElement {
  const t = useTranslate();
  const today = useToday();
  const { region } = useFarm();
  const { locations } = useRoster();
  const { rows, fill, fillWith, choose, changed, saving } = useDaySheet(date, only);
  const { form, addLocation } = useNewLocation();
  const unsaved = changed || form !== null;
  useEffect(() => onUnsaved(unsaved), [onUnsaved, unsaved]);
  const command = saving && saveDays(saving);
  const finish = useAction(async () => command && (await change(command)) && onDone(null));
  const step = async (next: CalendarDate): Promise<unknown> => (!changed || (await mayDiscard())) && onStep(next);
  if (form) return form;

  const open = (rows ?? []).filter(({ state }) => state === 'open');
  const giveToAll = (place: Location): void =>
    open.forEach((row) => choose(row, { ticked: open.length === 1, says: [legAt(region, row.category, date, place)] }));
  const pastureMonth = seasonOf(region, monthOf(date)) === 'summer';
  const day = dayTitle(t.language, date);
  return (
    <Screen
      title={t('day.title')}
      context={date === today ? t('entry.todayIs', { day }) : day}
      onBack={goBack}
      aside={<DayStepper date={date} onStep={(next) => void step(next)} />}
      footer={
        <>
          <ForecastLine command={command} input={saving} otherwise={t('day.nothing')} />
          <Button label={t('common.save')} disabled={!command} onPress={finish} />
        </>
      }
    >
      {locations.every(({ archived }) => archived) && (
        <Notice text={t('location.none')}>
          <LinkButton label={t('location.add')} onPress={() => addLocation(giveToAll)} />
        </Notice>
      )}
      {open.length > 0 && (
        <Box className="flex-row flex-wrap gap-1.5">
          {FILLS.filter((one) => pastureMonth || one.fill !== 'rain').map((one) => (
            <Box key={one.fill} grows={5.5}>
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
        {rows?.map((row) =>
          row.state === 'exempt' ? (
            <ExemptRow key={row.category.id} category={row.category} exemption={row.exemption} />
          ) : (
            <SheetRowView
              key={row.category.id}
              category={row.category}
              date={date}
              says={row.says}
              ticked={row.ticked}
              note={noteOf(t, locations, row)}
              changingFirst={!row.chosen && changing?.categoryId === row.category.id ? changing.index : undefined}
              addLocation={addLocation}
              onTick={(ticked) => choose(row, { ticked })}
              onSay={(says) => choose(row, { ticked: true, says })}
            />
          ),
        )}
      </Box>
    </Screen>
  );
}

/** The date stays what it was at midnight. */
function SteppedSheet(exit: SheetExit): ReactElement {
  const params = useLocalSearchParams<Partial<Record<'date' | 'only' | 'change' | 'place', string>>>();
  const today = useToday();
  const { categories } = useRoster();
  const [opened] = useState(() => {
    const asked = dateOrNothing(params.date);
    return asked && asked <= today && asked >= earliestDate(today) ? asked : today;
  });
  const [stepped, setStepped] = useState<CalendarDate | null>(null);
  const date = stepped ?? opened;
  const named = categories.filter(({ id }) => params.only?.split(',').includes(id)).map(({ id }) => id);
  return (
    <DaySheet
      key={date}
      date={date}
      only={date === opened && named.length > 0 ? named : null}
      changing={stepped ? null : { categoryId: params.change, index: Number(params.place) || 0 }}
      onStep={setStepped}
      {...exit}
    />
  );
}

/** The whole farm for one date. */
export function DayScreen(): ReactElement {
  const { onUnsaved, onDone } = useScreenExit();
  return <SteppedSheet onUnsaved={onUnsaved} onDone={onDone} />;
}
