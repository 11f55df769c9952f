import { CATEGORY_COLOURS } from '@/constants/theme';
import type { FarmRecords } from '@/src/backup/backupFormat';
import { addDays, daysBetween, monthOf, type CalendarDate } from '@/src/rules/calendar';
import { seasonOf } from '@/src/rules/law/minimums';
import type { Entry } from '@/src/rules/records';

import { category, entry, exemption, FARM, location } from './fixtures';
import { seededRandom } from './random';

const HERDS = [
  'Milchkühe',
  'Rinder',
  'Galtkühe',
  'Kälber',
  'Mutterkühe',
  'Stiere',
  'Schafe',
  'Lämmer',
  'Ziegen',
  'Pferde',
  'Esel',
  'Mastrinder über 160 Tage',
];
const FIELDS = ['Untere Matte', 'Obere Matte', 'Waldweide', 'Bachacker', 'Alp Grüm'];
const NOTES = ['Boden nass', 'Zaun geflickt, Tränke geprüft', 'Tierarzt am Nachmittag'];

interface Request {
  seed: number;
  entries: number;
  /** The entries go back from the day before. */
  today: CalendarDate;
  categories?: number;
  exemptions?: number;
}

/** A plausible farm: most categories go out on most days. Twelve of them reach 40,000 entries in about ten years. */
export function generatedFarm(request: Request): FarmRecords {
  const { seed, entries: count, today, categories: herds = HERDS.length, exemptions: excused = 0 } = request;
  const random = seededRandom(seed);
  const id = (): string => Buffer.from(random.bytes(10)).toString('hex');
  const colours = Object.values(CATEGORY_COLOURS);
  const categories = HERDS.slice(0, herds).map((name, index) =>
    category(id(), name, {
      colour: colours[index % colours.length],
      headCount: 4 + random.below(40),
      createdAt: new Date(Date.UTC(2016, 0, 1 + index)).toISOString(),
    }),
  );
  const fields = FIELDS.map((name) => location(id(), name, { altitudeM: 500 + random.below(1500) }));
  const yard = location(id(), 'Laufhof', { type: 'exercise_yard' });

  const entries: Entry[] = [];
  for (let date = addDays(today, -1); entries.length < count; date = addDays(date, -1)) {
    const summer = seasonOf('valley', monthOf(date)) === 'summer';
    const rain = summer && random.chance(0.06);
    categories.forEach(({ id: categoryId }, index) => {
      if (entries.length === count || random.chance(0.09)) return;
      const place =
        summer && !rain
          ? { locationId: fields[(index + Number(random.chance(0.2))) % fields.length].id }
          : { locationId: yard.id, kind: 'exercise_yard' as const };
      const times = random.chance(0.3) ? { start: '07:30', end: '16:00' } : {};
      entries.push(
        entry(date, {
          id: id(),
          categoryId,
          ...place,
          ...times,
          reason: rain ? 'heavy_rain' : null,
          note: random.chance(0.05) ? random.pick(NOTES) : null,
        }),
      );
    });
  }
  // Spread evenly over the years, the latest in the month before today.
  const days = entries.length > 0 ? daysBetween(entries[entries.length - 1].date, today) : 365;
  const exemptions = Array.from({ length: excused }, (_, index) => {
    const first = addDays(today, -10 - Math.floor((index * days) / excused));
    const ground = random.pick(['sickness', 'order', 'birth'] as const);
    return { ...exemption(ground, first, addDays(first, random.below(8)), categories[index % herds].id), id: id() };
  });
  return { farm: FARM, categories, locations: [...fields, yard], exemptions, stays: [], stayedIn: [], entries };
}
