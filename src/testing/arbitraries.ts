import fc from 'fast-check';

import { addDays, type CalendarDate } from '@/src/rules/calendar';
import type { TrackedCategory } from '@/src/rules/herd/tracking';
import { GROUNDS, KINDS, REASONS, SCHEMES, SPECIES, type Entry } from '@/src/rules/records';

import { COWS, entry, exemption, HEIFERS, MEADOW, tracked, YARD } from './fixtures';

export const anyDay: fc.Arbitrary<CalendarDate> = fc
  .integer({ min: 0, max: 1100 })
  .map((offset) => addDays('2026-01-01', offset));

/** Entries of the cows and heifers from 45 days before a day to 5 after it. */
function entriesAround(day: CalendarDate): fc.Arbitrary<Entry[]> {
  const one = fc.record({
    offset: fc.integer({ min: -45, max: 5 }),
    categoryId: fc.constantFrom(COWS.id, COWS.id, HEIFERS.id),
    locationId: fc.constantFrom(MEADOW.id, YARD.id),
    kind: fc.constantFrom(...KINDS, 'pasture'),
    reason: fc.constantFrom(null, null, ...REASONS),
  });
  return fc
    .array(one, { maxLength: 250, size: 'max' })
    .map((all) => all.map(({ offset, ...rest }, index) => entry(addDays(day, offset), { ...rest, id: `e${index}` })));
}

export const dayWithEntries: fc.Arbitrary<{ today: CalendarDate; entries: Entry[] }> = anyDay.chain((today) =>
  entriesAround(today).map((entries) => ({ today, entries })),
);

/** The cows as any species on any minimum, with exemptions that may overlap. */
function categoryAround(day: CalendarDate): fc.Arbitrary<TrackedCategory> {
  const anyExemption = fc
    .tuple(fc.constantFrom(...GROUNDS), fc.integer({ min: -45, max: 30 }), fc.nat(20))
    .map(([ground, offset, length]) => exemption(ground, addDays(day, offset), addDays(day, offset + length)));
  return fc
    .tuple(fc.constantFrom(...SPECIES), fc.constantFrom(...SCHEMES), fc.array(anyExemption, { maxLength: 3 }))
    .map(([species, scheme, exemptions]) => tracked({ ...COWS, species, minimums: { 2016: scheme } }, { exemptions }));
}

export const dayWithHerd: fc.Arbitrary<{ today: CalendarDate; entries: Entry[]; category: TrackedCategory }> =
  dayWithEntries.chain((day) => categoryAround(day.today).map((category) => ({ ...day, category })));
