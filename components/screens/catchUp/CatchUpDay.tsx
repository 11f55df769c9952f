import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Box } from '@/components/base/Box';
import { Tappable } from '@/components/base/Tappable';
import { Chip } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { DAY_KINDS, type CatchUp, type CatchUpCell } from '@/src/hooks/useCatchUp';
import { useFarm, useRoster } from '@/src/hooks/useRecords';
import { useTranslate } from '@/src/hooks/useTranslate';
import { dayTitle } from '@/src/i18n/dates';
import { goingLines, joinFacts, labelList } from '@/src/i18n/phrases';
import { placeNames } from '@/src/i18n/trips';
import { monthOf, type CalendarDate } from '@/src/rules/calendar';
import { seasonOf } from '@/src/rules/law/minimums';

import { SheetRowView } from '../day/SheetRowView';
import type { AddLocation } from '../day/useNewLocation';

interface Props {
  date: CalendarDate;
  cells: CatchUpCell[];
  /** The places that the screen names for each category. A day names them only where it differs. */
  places: CatchUp['places'];
  unfolded: boolean;
  onFold: (unfolded: boolean) => void;
  onPick: CatchUp['pick'];
  addLocation: AddLocation;
}

/** One tap answers the day for all its groups. Its date opens it for single ones. */
export function CatchUpDay({ date, cells, places, unfolded, onFold, onPick, addLocation }: Props): ReactElement {
  const t = useTranslate();
  const { region } = useFarm();
  const { locations } = useRoster();
  const title = dayTitle(t.language, date);
  const shared = DAY_KINDS.find((kind) => cells.every(({ pick }) => pick === kind));
  const kinds = DAY_KINDS.filter((kind) => kind !== 'rain' || seasonOf(region, monthOf(date)) === 'summer');

  const asNamed = ({ categoryId, says }: CatchUpCell): boolean =>
    says.length === places.find(({ category }) => category.id === categoryId)?.legs.length;
  const picked = cells.filter(({ pick, says }) => pick && says.length > 0);
  const obvious = picked.length === 0 || shared === 'stayed_in' || (shared === 'out' && cells.every(asNamed));
  const detail = obvious
    ? cells.length < places.length && labelList(cells.map(({ herd }) => herd.category))
    : joinFacts(
        ...goingLines(
          picked.map(({ herd, says }) => ({ category: herd.category, to: placeNames(t, locations, says).join(', ') })),
        ),
      );

  return (
    <Box role="group" aria-label={title} className="on-demand border-t border-rule py-1">
      <Box className="flex-row flex-wrap items-center justify-between gap-1">
        <Tappable
          summary={t('catchUp.single', { day: title })}
          expanded={unfolded}
          onPress={() => onFold(!unfolded)}
          className="min-h-target flex-row items-center active:opacity-60"
        >
          <AppText face="label">{title.slice(0, -4)}</AppText>
          <Icon name={unfolded ? 'chevron-down' : 'chevron-right'} size={18} tone="secondary" />
        </Tappable>
        <Box className="max-w-full flex-row flex-wrap gap-1">
          {kinds.map((kind) => (
            <Chip
              key={kind}
              compact="words"
              role="checkbox"
              label={t(`catchUp.${kind}`)}
              summary={`${t(`catchUp.${kind}`)}: ${title}`}
              selected={kind === shared}
              onPress={() => onPick(cells, kind === shared ? undefined : kind)}
            />
          ))}
        </Box>
      </Box>
      {!!detail && !unfolded && (
        <AppText size="small" tone="secondary">
          {detail}
        </AppText>
      )}
      {unfolded && (
        <Box className="pl-4 pt-1">
          {cells.map((cell) => (
            <SheetRowView
              key={cell.categoryId}
              category={cell.herd.category}
              date={date}
              says={cell.says}
              ticked={picked.includes(cell)}
              addLocation={addLocation}
              onTick={(ticked) => onPick([cell], ticked ? 'out' : undefined)}
              onSay={(says) => onPick([cell], says)}
            />
          ))}
        </Box>
      )}
    </Box>
  );
}
