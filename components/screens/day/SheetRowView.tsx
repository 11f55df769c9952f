import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Box } from '@/components/base/Box';
import { Tappable } from '@/components/base/Tappable';
import { Icon } from '@/components/Icon';
import type { SheetRow } from '@/src/hooks/useDaySheet';
import { useFarm, useRoster } from '@/src/hooks/useRecords';
import { useTranslate } from '@/src/hooks/useTranslate';
import { joinFacts } from '@/src/i18n/phrases';
import { effectText, legText, placeText } from '@/src/i18n/trips';
import { byId } from '@/src/records/roster';
import type { CalendarDate } from '@/src/rules/calendar';
import { countsOn } from '@/src/rules/herd/outings';
import { legKey, type Leg } from '@/src/rules/planning/dayPlan';

import { LegDialog } from './LegDialog';

interface Props {
  row: SheetRow;
  date: CalendarDate;
  onChoose: (choice: { ticked: boolean; legs?: Leg[] }) => void;
}

const ROW = 'min-h-[56px] flex-row flex-wrap content-center items-center gap-x-2 border-t border-rule py-1';

export function SheetRowView({ row, date, onChoose }: Props): ReactElement {
  const t = useTranslate();
  const { region } = useFarm();
  const locations = byId(useRoster().locations);
  const [changing, setChanging] = useState<number | null>(null);
  const { category, ticked, legs } = row;

  if (row.state === 'logged' || row.state === 'exempt') {
    const says =
      row.state === 'exempt'
        ? joinFacts(row.exemption.reason !== 'not_on_farm' && t('status.exempt'), t(`ground.${row.exemption.reason}`))
        : joinFacts(
            t('day.logged'),
            row.entries.map((entry) => legText(t, locations.get(entry.locationId), entry)).join(', '),
          );
    return (
      <Box className={ROW}>
        <Icon name={row.state === 'logged' ? 'check' : 'minus'} size={26} tone="secondary" />
        <Box className="flex-1">
          <AppText size="body" face="label" tone="secondary">
            {category.label}
          </AppText>
          <AppText size="small" tone="secondary">
            {says}
          </AppText>
        </Box>
      </Box>
    );
  }

  const counts = legs.some(({ kind }) => countsOn(region, category, kind, date));
  const effects = [...new Set(legs.map((leg) => effectText(t, leg, counts)))];
  const note = joinFacts(
    row.state === 'stay' && t('stay.at', { location: locations.get(row.stay.locationId)?.label ?? '' }),
    row.earlierDays > 0 && t('stay.alsoEarlier', { count: row.earlierDays }),
    ...(ticked ? effects : []),
  );
  const places = legs.map((leg) => placeText(t, locations.get(leg.locationId), leg));
  const replace = (leg: Leg | null): void => {
    const next = [...legs.slice(0, changing ?? 0), ...(leg ? [leg] : []), ...legs.slice((changing ?? 0) + 1)];
    onChoose({ ticked: true, legs: [...new Map(next.map((one) => [legKey(one), one])).values()] });
    setChanging(null);
  };

  return (
    <Box className={ROW}>
      <Tappable
        role="checkbox"
        on={ticked}
        summary={`${category.label}: ${joinFacts(places.join(', ') || t('day.noPlace'), note)}`}
        onPress={() => (legs.length > 0 ? onChoose({ ticked: !ticked }) : setChanging(0))}
        className="min-h-target shrink grow basis-[9rem] flex-row items-center gap-2 active:opacity-60"
      >
        <Icon name={ticked ? 'checkbox-marked' : 'checkbox-blank-outline'} size={26} tone={ticked ? 'ink' : 'hint'} />
        <Box className="flex-1">
          <AppText size="body" face="label" tone={ticked ? 'ink' : 'secondary'}>
            {category.label}
          </AppText>
          {!!note && (
            <AppText size="small" tone="secondary">
              {note}
            </AppText>
          )}
        </Box>
      </Tappable>
      <Box className="ml-auto max-w-full items-end gap-1">
        {(places.length > 0 ? places : [t('day.noPlace')]).map((place, index) => (
          <Tappable
            key={index}
            summary={t('day.changePlace', { place, name: category.label })}
            onPress={() => setChanging(index)}
            className="min-h-target max-w-full flex-row items-center gap-0.5 rounded-dialog bg-fill pl-3 pr-2 active:opacity-60"
          >
            <AppText tone={ticked ? 'ink' : 'secondary'} className="shrink">
              {place}
            </AppText>
            <Icon name="chevron-down" size={18} tone="secondary" />
          </Tappable>
        ))}
      </Box>
      {changing !== null && (
        <LegDialog
          category={category}
          date={date}
          leg={legs.at(changing)}
          removable={legs.length > 1}
          onPick={replace}
          onClose={() => setChanging(null)}
        />
      )}
    </Box>
  );
}
