import { addDays, datesFrom, datesOfMonth, monthOf, monthsFrom, weekdayOf } from '@/src/rules/calendar';
import type { CalendarDate, DateSpan } from '@/src/rules/calendar';
import { covers } from '@/src/rules/law/exemptions';
import { seasonOf } from '@/src/rules/law/minimums';
import type { Leg } from '@/src/rules/planning/places';
import type { Category, Reason, Region } from '@/src/rules/records';

import { category, IN_YARD, location, YARD } from '../fixtures';
import { seededRandom } from '../random';

// Five lawful farms, each with the true diary of a year and the evenings on which its farmer opens the app.

export const YEAR = datesFrom('2027-01-01', '2027-12-31');

export interface TrueHerd {
  category: Category;
  /** Nothing for a day indoors. */
  diary: ReadonlyMap<CalendarDate, Leg[]>;
  alp?: DateSpan;
  sick?: DateSpan;
}

export interface TrueFarm {
  region: Region;
  herds: TrueHerd[];
  visits: ReadonlySet<CalendarDate>;
}

const PADDOCKS = ['north', 'east', 'south', 'west'];
export const LAND = [YARD, ...[...PADDOCKS, 'alp'].map((id) => location(id, id))];

const at = (locationId: string): Leg[] => [{ locationId, kind: 'pasture', reason: null }];
const inYard = (reason: Reason | null = null): Leg[] => [{ ...IN_YARD, reason }];
const span = (first: string, last: string): DateSpan => ({ first: `2027-${first}`, last: `2027-${last}` });

function herd(
  id: string,
  day: (date: CalendarDate, index: number) => Leg[],
  facts: Partial<Category> = {},
  { alp, sick }: Pick<TrueHerd, 'alp' | 'sick'> = {},
): TrueHerd {
  const trueDay = (date: CalendarDate, index: number): Leg[] =>
    alp && covers(alp, date) ? at('alp') : sick && covers(sick, date) ? [] : day(date, index);
  return {
    category: category(id, id, { createdAt: '2027-01-01T05:00:00.000Z', ...facts }),
    diary: new Map(YEAR.map((date, index) => [date, trueDay(date, index)])),
    alp,
    sick,
  };
}

export function fiveFarms(seed: number): Record<string, TrueFarm> {
  const random = seededRandom(seed);
  const rain = new Set(
    YEAR.flatMap((date) => (random.chance(0.04) ? datesFrom(date, addDays(date, random.below(3))) : [])),
  );
  const grazing = (date: CalendarDate, place: string): Leg[] => (rain.has(date) ? inYard('heavy_rain') : at(place));
  const isSummer = (date: CalendarDate, region: Region = 'valley'): boolean =>
    seasonOf(region, monthOf(date)) === 'summer';
  /** These days of each month, and others at random up to a count. */
  const winterDays = (count: () => number, fixed: (date: CalendarDate) => boolean = () => false): Set<CalendarDate> =>
    new Set(
      monthsFrom('2027-01', '2027-12').flatMap((month) => {
        const days = new Set(datesOfMonth(month).filter(fixed));
        for (const wanted = count(); days.size < wanted;) days.add(random.pick(datesOfMonth(month)));
        return [...days];
      }),
    );
  const yardOn = (days: Set<CalendarDate>, date: CalendarDate): Leg[] => (days.has(date) ? inYard() : []);
  const mostEvenings = (busy?: DateSpan): Set<CalendarDate> =>
    new Set(YEAR.filter((date) => !random.chance(0.06) && !(busy && covers(busy, date))));

  const thriceAWeek = winterDays(
    () => 13,
    (date) => [0, 2, 4].includes(weekdayOf(date)),
  );
  const irregular = winterDays(() => 13 + random.below(4));
  const mountainDay =
    (place: string) =>
    (date: CalendarDate): Leg[] =>
      isSummer(date, 'mountain') ? grazing(date, place) : yardOn(thriceAWeek, date);
  const irregularDay =
    (place: string) =>
    (date: CalendarDate): Leg[] =>
      isSummer(date) ? grazing(date, place) : yardOn(irregular, date);
  const rotating =
    (days: number, ahead: number) =>
    (date: CalendarDate, index: number): Leg[] =>
      isSummer(date) ? grazing(date, PADDOCKS[(Math.floor(index / days) + ahead) % PADDOCKS.length]) : inYard();

  return {
    'mountain tie-stall dairy': {
      region: 'mountain',
      herds: [
        herd('cows', mountainDay('north'), { tethered: true }, { alp: span('06-20', '09-05') }),
        herd('heifers', mountainDay('east'), { tethered: true }, { alp: span('06-10', '09-20') }),
        herd('goats', mountainDay('south'), { species: 'goats', tethered: true }, { sick: span('07-05', '07-11') }),
      ],
      visits: mostEvenings(span('07-20', '08-08')),
    },
    'valley dairy that rotates paddocks': {
      region: 'valley',
      herds: [
        herd('cows', rotating(5, 0)),
        herd('dry', rotating(10, 1)),
        herd('heifers', rotating(20, 2)),
        herd('calves', rotating(365, 3)),
      ],
      visits: mostEvenings(span('06-21', '07-11')),
    },
    'suckler farm that opens the app weekly': {
      region: 'valley',
      herds: [herd('cows', rotating(21, 0)), herd('calves', rotating(21, 0))],
      visits: new Set(YEAR.filter((date, index) => index === 0 || weekdayOf(date) === seed % 7)),
    },
    'farm with irregular winter days': {
      region: 'valley',
      herds: [herd('cows', irregularDay('north')), herd('sheep', irregularDay('west'), { species: 'sheep' })],
      visits: mostEvenings(),
    },
    'farm with pigs and hens': {
      region: 'valley',
      herds: [
        herd('pigs', () => inYard(), { species: 'pigs', minimums: { 2027: 'daily' } }),
        herd(
          'hens',
          () => at('north'),
          { species: 'poultry', minimums: { 2027: 'daily_pasture' } },
          { sick: span('03-01', '03-10') },
        ),
      ],
      visits: mostEvenings(),
    },
  };
}
