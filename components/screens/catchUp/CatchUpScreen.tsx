import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';

import { ActionTile } from '@/components/ActionTile';
import { AppText } from '@/components/AppText';
import { Box } from '@/components/base/Box';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ForecastLine } from '@/components/ForecastLine';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { change } from '@/src/actions/change';
import { goBack } from '@/src/actions/leave';
import { useAction } from '@/src/hooks/useAction';
import { useAfterPaint } from '@/src/hooks/useAfterPaint';
import { useCatchUp } from '@/src/hooks/useCatchUp';
import { useScreenExit, type SheetExit } from '@/src/hooks/useEditorExit';
import { useToday } from '@/src/hooks/useToday';
import { useTranslate } from '@/src/hooks/useTranslate';
import { monthName } from '@/src/i18n/dates';
import { forecastText } from '@/src/i18n/effects';
import { countText, goingLines, labelList, spanText } from '@/src/i18n/phrases';
import type { Translate } from '@/src/i18n/translate';
import { saveDays } from '@/src/records/commands/day';
import type { Effect } from '@/src/records/effect';
import { figuresIn } from '@/src/records/figures';
import { rosterOf } from '@/src/records/roster';
import { addMonths, daysBetween, monthOf, monthsOf, spanOf, type CalendarDate, type Month } from '@/src/rules/calendar';
import { journalBegins } from '@/src/rules/herd/tracking';
import { DAYS_TO_RECORD } from '@/src/rules/law/monthStatus';
import type { Cell } from '@/src/rules/records';

import { CatchUpDay } from './CatchUpDay';
import { CatchUpPlaces } from './CatchUpPlaces';
import { useNewLocation } from '../day/useNewLocation';

const DAYS_IN_FIRST_FRAME = 6;

/** "June: 30/26 Met", with the categories' names where their results differ. */
function resultLines(t: Translate, { outcome }: Effect, cells: readonly Cell[], today: CalendarDate): string[] {
  const { categories } = rosterOf(outcome, t('herd.recoveredName'), today);
  return monthsOf(cells).map((month) => {
    const ids = new Set(cells.filter(({ date }) => monthOf(date) === month).map(({ categoryId }) => categoryId));
    const results = categories
      .filter(({ id }) => ids.has(id))
      .map((category) => {
        const figures = figuresIn(outcome, category, month, today);
        return { category, to: `${countText(figures)} ${t(`status.${figures.status}`)}` };
      });
    const lines = goingLines(results, ' ');
    return `${monthName(t.language, month)}: ${lines.length === 1 ? results[0].to : lines.join('; ')}`;
  });
}

function CatchUpSheet({ month, onUnsaved, onDone }: SheetExit & { month: Month | null }): ReactElement {
  const t = useTranslate();
  const today = useToday();
  const { days, places, setPlaces, pick, answers } = useCatchUp(month);
  const [unfolded, setUnfolded] = useState<CalendarDate | null>(null);
  const shown = useAfterPaint(days ? Infinity : DAYS_IN_FIRST_FRAME, DAYS_IN_FIRST_FRAME);
  const { form, addLocation } = useNewLocation();
  const cells = (days ?? []).flatMap((day) => day.cells);
  const rest = cells.filter((cell) => !cell.pick);
  const unsaved = rest.length < cells.length || form !== null;
  useEffect(() => onUnsaved(unsaved), [onUnsaved, unsaved]);
  const command = answers.length > 0 ? saveDays({ days: answers }) : null;
  const finish = useAction(async () => command && (await change(command)) && onDone(null));
  if (form) return form;

  const unplaced = new Set(
    cells.filter((cell) => cell.pick && cell.says.length === 0).map(({ herd }) => herd.category),
  );
  const hasOpenDays = cells.some(({ open }) => open);
  const fromPaper = !hasOpenDays && cells.some(({ herd, date }) => date < journalBegins(herd.category));
  return (
    <Screen
      title={t('catchUp.title')}
      context={cells.length > 0 ? spanText(t, spanOf(cells)) : ' '}
      onBack={goBack}
      summary={
        <>
          {unplaced.size > 0 && (
            <AppText role="alert" tone="danger" className="text-center">
              {t('catchUp.unplaced', { names: labelList([...unplaced]) })}
            </AppText>
          )}
          <ForecastLine
            command={command}
            input={answers}
            otherwise={t('day.nothing')}
            describe={(_t, effect) => [forecastText(t, effect), ...resultLines(t, effect, cells, today)].join('\n')}
          />
          {cells.some(({ date }) => daysBetween(date, today) > DAYS_TO_RECORD) && (
            <AppText size="small" tone="hint" className="text-center">
              {t('catchUp.onlyCertain')}
            </AppText>
          )}
        </>
      }
      footer={<Button label={t('common.save')} disabled={!command} onPress={finish} />}
    >
      {days?.length === 0 && <EmptyState icon="calendar-check-outline" text={t('catchUp.none')} />}
      {cells.length > 0 && (
        <>
          <Box className="flex-row flex-wrap gap-1.5">
            {hasOpenDays && (
              <ActionTile
                strong
                label={t('catchUp.asUsual')}
                onPress={() =>
                  pick(
                    rest.filter(({ open }) => open),
                    'out',
                  )
                }
              />
            )}
            {fromPaper && (
              <ActionTile label={t('catchUp.restOut')} disabled={rest.length === 0} onPress={() => pick(rest, 'out')} />
            )}
            <ActionTile
              label={t('catchUp.restIn')}
              disabled={rest.length === 0}
              onPress={() => pick(rest, 'stayed_in')}
            />
          </Box>
          <CatchUpPlaces places={places} setPlaces={setPlaces} addLocation={addLocation} />
          <Section label={t('report.days')}>
            <Box>
              {days?.slice(0, shown).map((day) => (
                <CatchUpDay
                  key={day.date}
                  {...day}
                  places={places}
                  unfolded={day.date === unfolded}
                  onFold={(open) => setUnfolded(open ? day.date : null)}
                  onPick={pick}
                  addLocation={addLocation}
                />
              ))}
            </Box>
          </Section>
        </>
      )}
    </Screen>
  );
}

/** The whole farm's days without an answer: its gaps, and all of a month that a card or notice names. */
export function CatchUpScreen(): ReactElement {
  const thisMonth = monthOf(useToday());
  const asked = useLocalSearchParams<{ month?: string }>().month;
  const month = [addMonths(thisMonth, -1), thisMonth].find((one) => one === asked) ?? null;
  const { onUnsaved, onDone } = useScreenExit();
  return <CatchUpSheet month={month} onUnsaved={onUnsaved} onDone={onDone} />;
}
