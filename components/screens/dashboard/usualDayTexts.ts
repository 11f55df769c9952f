import type { UsualDay } from '@/src/hooks/useUsualDay';
import { weekdayTitle } from '@/src/i18n/dates';
import { goingLines } from '@/src/i18n/phrases';
import type { Translate } from '@/src/i18n/translate';
import { legText } from '@/src/i18n/trips';
import { byId, type ShownLocation } from '@/src/records/roster';
import { daysBetween, shortDate, type CalendarDate } from '@/src/rules/calendar';
import { countsOn } from '@/src/rules/herd/outings';
import type { Region } from '@/src/rules/records';

export function usualDayTitle(t: Translate, { repeat }: UsualDay, today: CalendarDate): string {
  if (!repeat.from) return t('stay.confirm');
  const daysAgo = daysBetween(repeat.from, today);
  if (daysAgo === 1) return t('quick.repeat');
  return t('quick.repeatOf', { day: daysAgo < 7 ? weekdayTitle(t.language, repeat.from) : shortDate(repeat.from) });
}

function stayLines(t: Translate, { stays }: Pick<UsualDay, 'stays'>, locations: readonly ShownLocation[]): string[] {
  const places = byId(locations);
  return goingLines(
    stays.map(({ category, stay, days }) => ({
      category,
      to: t('stay.days', { location: places.get(stay.locationId)?.label ?? '', count: days.length }),
    })),
  );
}

interface Setting {
  region: Region;
  locations: readonly ShownLocation[];
  today: CalendarDate;
  /** About how many letters fit a line. */
  room: number;
}

const MOST_LINES = 3;

/** Every group that the button logs, with its place where those fit, and else with the kind. The cards name every place. */
export function usualDayLines(t: Translate, day: UsualDay, { region, locations, today, room }: Setting): string[] {
  const lines = (places: ReadonlyMap<string, ShownLocation>): string[] => [
    ...goingLines(
      day.repeat.rows.flatMap(({ category, legs }) => {
        const counts = legs.some(({ kind }) => countsOn(region, category, kind, today));
        return legs.map((leg) => ({ category, to: legText(t, places.get(leg.locationId), leg, counts) }));
      }),
    ),
    ...stayLines(t, day, locations),
  ];
  const height = (some: string[]): number => some.reduce((sum, line) => sum + Math.ceil(line.length / room), 0);
  const [withPlaces, withKinds] = [lines(byId(locations)), lines(new Map())];
  return height(withPlaces) <= Math.max(MOST_LINES, height(withKinds)) ? withPlaces : withKinds;
}
