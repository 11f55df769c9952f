import fc from 'fast-check';

import { addDays, type CalendarDate } from '@/src/rules/calendar';
import { KINDS, REASONS, type Entry } from '@/src/rules/records';

import { COWS, entry, HEIFERS, MEADOW, YARD } from './fixtures';

export const anyDay: fc.Arbitrary<CalendarDate> = fc
  .integer({ min: 0, max: 1100 })
  .map((offset) => addDays('2026-01-01', offset));

/** Entries of the cows and heifers from 45 days before a day to 5 after it, some of them deleted. */
function entriesAround(day: CalendarDate): fc.Arbitrary<Entry[]> {
  const one = fc.record({
    offset: fc.integer({ min: -45, max: 5 }),
    categoryId: fc.constantFrom(COWS.id, COWS.id, HEIFERS.id),
    locationId: fc.constantFrom(MEADOW.id, YARD.id),
    kind: fc.constantFrom(...KINDS, 'pasture'),
    reason: fc.constantFrom(null, ...REASONS),
    deleted: fc.constantFrom(false, false, false, false, true),
  });
  return fc
    .array(one, { maxLength: 250, size: 'max' })
    .map((all) => all.map(({ offset, ...rest }, index) => entry(addDays(day, offset), { ...rest, id: `e${index}` })));
}

export const dayWithEntries: fc.Arbitrary<{ today: CalendarDate; entries: Entry[] }> = anyDay.chain((today) =>
  entriesAround(today).map((entries) => ({ today, entries })),
);
