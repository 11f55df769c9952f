import { datesFrom } from '@/src/rules/calendar';
import { category, entry, IN_YARD, location, MEADOW, YARD } from '@/src/testing/fixtures';

const NAMES = {
  cows: 'Dairy cows',
  heifers: 'Heifers',
  dry: 'Dry cows',
  sheep: 'Sheep',
  goats: 'Goats',
  horses: 'Horses',
};

/** Where each goes on a fine day. The cows have a night pasture too. */
export const USUAL = {
  cows: 'meadow night',
  heifers: 'wood',
  dry: 'wood',
  sheep: 'hill',
  goats: 'hill',
  horses: 'meadow',
};

export const fineDay = (date, ids = Object.keys(USUAL)) =>
  ids.flatMap((categoryId) =>
    USUAL[categoryId]
      .split(' ')
      .map((locationId, index) => entry(date, { categoryId, locationId, start: index ? '19:00' : null })),
  );

export const rainDay = (date) =>
  Object.keys(USUAL).map((categoryId) => entry(date, { categoryId, ...IN_YARD, reason: 'heavy_rain' }));

/** Six groups on several pastures, out every day from 1 June 2027 to a last day. */
export const sixGroups = (last, more = []) => ({
  categories: Object.entries(NAMES).map(([id, name], index) =>
    category(id, name, { createdAt: `2027-06-01T0${index}:00:00.000Z`, minimums: { 2027: 'standard' } }),
  ),
  locations: [
    ...[MEADOW, YARD, location('night', 'Night pasture'), location('wood', 'Wood'), location('hill', 'Hill')],
    location('alp', 'Alp', { type: 'alpine_pasture' }),
  ],
  entries: [...datesFrom('2027-06-01', last).flatMap((date) => fineDay(date)), ...more],
});

/** What an export holds for a date, in the shape of `USUAL`. */
export async function loggedOn(farmer, date) {
  const day = {};
  for (const { categoryId, locationId, reason } of (await farmer.exportAll()).entries.filter(
    (one) => one.date === date,
  ))
    day[categoryId] = [...(day[categoryId]?.split(' ') ?? []), locationId + (reason ? `:${reason}` : '')]
      .sort()
      .join(' ');
  return day;
}
