import fc from 'fast-check';
import { expect, test } from 'vitest';

import { addDays } from '@/src/rules/calendar';
import { outingOf } from '@/src/rules/herd/outings';
import { COWS, entry, everyDay, farmWith, HEIFERS, IN_YARD, location, MEADOW, YARD } from '@/src/testing/fixtures';
import { MemoryServer } from '@/src/testing/memoryServer';
import { devicesOn } from '@/src/testing/syncedDevices';
import { allEntries, journalWith, saveWith } from '@/src/testing/testDevice';

import { changeEntry, logOutings } from './entries';
import { deleteEntries, mendEntries } from './manyEntries';
import { undoChange } from './undo';

const NIGHT = location('night', 'Night pasture');
const farm = (entries) => farmWith({ categories: [COWS, HEIFERS], locations: [MEADOW, YARD, NIGHT], entries });
const lines = async (journal) =>
  (await allEntries(journal))
    .map(({ categoryId, date, locationId, reason }) => [categoryId, date.slice(5), locationId, reason].join(' ').trim())
    .sort();

test.each([
  ['deleting', deleteEntries],
  ['changing', (seen) => mendEntries(seen, { locationId: NIGHT.id })],
])('%s reaches no entry that sync brought or changed after the count', async (_name, command) => {
  const { device } = devicesOn('http://localhost');
  const server = new MemoryServer();
  const phone = await device(farm(everyDay('2026-07-01', '2026-07-03')), server);
  const seen = await allEntries(phone.journal);
  await phone.journal.run(logOutings([outingOf(entry('2026-07-02', IN_YARD))]));
  await phone.journal.run(changeEntry(seen[2], { ...outingOf(seen[2]), note: 'Seen by the vet' }));

  const { changed, removed } = (await saveWith(phone.journal, command(seen))).effect;
  expect(changed.length + removed.length).toBe(2);
  expect(await lines(phone.journal)).toEqual(expect.arrayContaining(['cows 07-02 yard', 'cows 07-03 meadow']));
});

test('a new location brings its type, and a reason stays only where it counts', async () => {
  const journal = await journalWith(farm(everyDay('2026-04-30', '2026-05-01')));
  await journal.run(mendEntries(await allEntries(journal), { locationId: YARD.id, reason: 'heavy_rain' }));
  expect(await lines(journal)).toEqual(['cows 04-30 yard', 'cows 05-01 yard heavy_rain']);
  await journal.run(mendEntries(await allEntries(journal), { locationId: MEADOW.id }), { otherKind: 'retype' });
  expect((await allEntries(journal)).map(({ kind, reason }) => [kind, reason])).toEqual(
    Array(2).fill(['pasture', null]),
  );
});

test('a day and a night pasture move together, unless the other category has that day', async () => {
  const cows = [MEADOW, NIGHT].flatMap(({ id }) => everyDay('2026-07-01', '2026-07-02', { locationId: id }));
  const journal = await journalWith(farm([...cows, entry('2026-07-02', { categoryId: HEIFERS.id })]));
  await journal.run(mendEntries(cows, { categoryId: HEIFERS.id }));
  expect(await lines(journal)).toEqual(['heifers 07-01 meadow', 'heifers 07-01 night', 'heifers 07-02 meadow']);
});

test('whatever is changed, no day loses its outing, nothing is doubled, and Undo restores all', async () => {
  const places = [{}, { locationId: NIGHT.id }, IN_YARD];
  const slots = [COWS, HEIFERS].flatMap(({ id }) =>
    [0, 1, 2].flatMap((day) => places.map((place) => entry(addDays('2026-04-29', day), { categoryId: id, ...place }))),
  );
  const mends = fc.record(
    {
      categoryId: fc.constantFrom(COWS.id, HEIFERS.id),
      locationId: fc.constantFrom(MEADOW.id, NIGHT.id, YARD.id),
      reason: fc.constantFrom(null, 'heavy_rain'),
    },
    { requiredKeys: [] },
  );
  const farms = fc.subarray(slots).chain((all) => fc.tuple(fc.constant(all), fc.subarray(all)));
  await fc.assert(
    fc.asyncProperty(farms, mends, async ([all, chosen], mend) => {
      const journal = await journalWith(farm(all));
      const before = await lines(journal);
      const { undo } = await saveWith(journal, mendEntries(chosen, mend), { otherKind: 'retype' });

      const after = await allEntries(journal);
      const places = after.map(({ categoryId, date, locationId }) => [categoryId, date, locationId].join());
      expect(new Set(places).size).toBe(places.length);
      for (const { categoryId, date } of chosen)
        expect(after).toContainEqual(expect.objectContaining({ categoryId: mend.categoryId ?? categoryId, date }));
      expect(after).toEqual(expect.arrayContaining(all.filter((one) => !chosen.includes(one))));
      await journal.run(undoChange(undo));
      expect(await lines(journal)).toEqual(before);
    }),
    { numRuns: 150, seed: 11 },
  );
});
