import { describe, expect, test } from 'vitest';

import { addCategory, archiveCategory, deleteCategory } from '@/src/records/commands/categories';
import { saveDays } from '@/src/records/commands/day';
import { changeEntry, logSpan } from '@/src/records/commands/entries';
import { changeExemption } from '@/src/records/commands/exemptions';
import { changeFarm } from '@/src/records/commands/farm';
import { changeLocation } from '@/src/records/commands/locations';
import { membersOf } from '@/src/records/commands/members';
import { mergeCategory } from '@/src/records/commands/merge';
import { purgeDeleted } from '@/src/records/commands/purge';
import { changeStay, endStays } from '@/src/records/commands/stays';
import { rowKey } from '@/src/records/documents';
import { farmOf } from '@/src/records/facts';
import { categoryValuesOf } from '@/src/rules/forms/categoryValues';
import { outingOf } from '@/src/rules/herd/outings';
import { twoPhones } from '@/src/testing/farmhand';
import {
  category,
  COWS,
  entry,
  everyDay,
  exemption,
  FARM,
  farmWith,
  HEIFERS,
  stay,
  stayedIn,
  tracked,
} from '@/src/testing/fixtures';
import { exportOf } from '@/src/testing/histories/promises';
import { MemoryServer } from '@/src/testing/memoryServer';
import { rowsOn } from '@/src/testing/simulation/judge';
import { devicesOn, EMPTY } from '@/src/testing/syncedDevices';
import { allRows } from '@/src/testing/testDevice';

const TODAY = '2027-07-20';
const DAY = 86_400_000;
const MILKERS = category('milkers', 'Milkers');
const WITH_DUPLICATE = { categories: [COWS, MILKERS], entries: everyDay('2027-07-01', '2027-07-14') };
const remove = async (phone, id) =>
  phone.journal.run(deleteCategory(phone.category(id), await phone.journal.run(membersOf(id))));
const countHeads = (phone) => phone.edit({ headCount: 12 });

describe('a later edit on another device does not take back', () => {
  test.each([
    ['leaving', { archived: true }, { archived: true }],
    [
      'a year’s minimum',
      { scheme: 'pasture_contribution' },
      { minimums: { 2016: 'standard', 2027: 'pasture_contribution' } },
    ],
    ['tethering', { tethered: true }, { tethered: true }],
  ])('%s', async (_fact, changes, expected) => {
    const { a, b, both } = await twoPhones();
    await a.edit(changes);
    await countHeads(b);
    await both();
    for (const phone of [a, b]) expect(phone.category()).toMatchObject({ ...expected, headCount: 12 });
  });

  test('this year’s minimum, by mending last year’s', async () => {
    const { a, b, both } = await twoPhones();
    await a.edit({ scheme: 'pasture_contribution' });
    await b.edit({ pastMinimums: { 2026: 'none' } });
    await both();
    expect(b.category().minimums).toEqual({ 2016: 'standard', 2026: 'none', 2027: 'pasture_contribution' });
  });

  test('the farm’s area, or a stay’s end', async () => {
    const { a, b, both } = await twoPhones({ stays: [stay('2027-07-18', '2027-07-17')] });
    await a.say(changeFarm({ region: 'mountain' }));
    await a.say(endStays([a.category().stays[0].id], '2027-07-19'));
    await b.say(changeFarm({ name: 'Renamed' }));
    await b.say(changeStay(b.category().stays[0], { first: '2027-07-17' }));
    await both();
    expect([farmOf(a.journal.snapshot.head), a.stays()]).toMatchObject([
      { name: 'Renamed', region: 'mountain' },
      ['07-17..07-19 meadow'],
    ]);
  });

  test('nor does an Undo take back what was changed since', async () => {
    const { a, b, both } = await twoPhones();
    const saved = await a.say(logSpan(everyDay('2027-07-01', '2027-07-03').map(outingOf)));
    await both();
    const [first] = await b.entries();
    await b.say(changeEntry(first, { ...outingOf(first), note: 'Seen by the vet' }));
    await both();
    await a.undo(saved);
    await both();
    expect(await b.entries()).toMatchObject([{ date: '2027-07-01', note: 'Seen by the vet' }]);
  });
});

describe.each([
  [MILKERS.id, COWS.id],
  [COWS.id, MILKERS.id],
])('with %s merged into %s on one device', (from, into) => {
  test('archiving the duplicate on another does not send the cows away, but archiving the merged herd does', async () => {
    const { a, b, both } = await twoPhones(WITH_DUPLICATE);
    await a.say(mergeCategory(from, into));
    await b.say(archiveCategory(b.category(MILKERS.id), true, '2027-07-14'));
    await both();
    expect([b.verdict('2027-07'), b.category().archived]).toEqual(['14/26 at_risk', false]);
    await b.say(archiveCategory(b.category(), true, '2027-07-14'));
    await both();
    expect([a.verdict('2027-07'), a.category().archived]).toEqual(['14/12 met', true]);
  });

  test('deleting the duplicate on another leaves one herd, also after the purge', async () => {
    const { a, b, both } = await twoPhones({
      categories: [COWS, MILKERS],
      entries: everyDay('2027-06-01', '2027-06-14'),
    });
    await a.say(logSpan(everyDay('2027-06-15', '2027-06-30', { categoryId: MILKERS.id }).map(outingOf)));
    await a.say(mergeCategory(from, into));
    await remove(b, MILKERS.id);
    await both();
    b.clock.now += 31 * DAY;
    await b.journal.run(purgeDeleted);
    await both();
    for (const phone of [a, b])
      expect([phone.roster().categories.map(({ archived }) => archived), phone.verdict('2027-06')]).toEqual([
        [false],
        '30/26 met',
      ]);
  });
});

test('a category that is archived after another device has deleted it comes back whole', async () => {
  const { a, b, both } = await twoPhones(WITH_DUPLICATE);
  await remove(a, COWS.id);
  await b.say(archiveCategory(b.category(), true, TODAY));
  await both();
  expect([await a.runs(), a.category().archived, a.category().recovered]).toEqual([
    ['07-01..07-14 meadow'],
    true,
    false,
  ]);
});

test.each([
  ['adds', (phone) => phone.say(addCategory({ ...categoryValuesOf(tracked(COWS), 2016), name: 'Young stock' })), 3],
  ['renames', (phone) => phone.edit({ name: 'Young stock' }), 2],
])('a category that was renamed is not merged with a namesake that another device %s', async (_how, onOther, herds) => {
  const { a, b, both } = await twoPhones();
  await a.edit({ name: 'Young stock' }, HEIFERS.id);
  await onOther(b);
  await both();
  const third = await devicesOn('http://localhost').device(EMPTY, a.api);
  await third.client.join('http://localhost', await a.client.vault.read());
  await third.client.sync();
  expect([a, b, third].map(({ roster }) => roster().categories.length)).toEqual([herds, herds, herds]);
});

test('fields and facts of a later release pass through sync and every edit', async () => {
  const { a, b, both } = await twoPhones({
    entries: [entry('2027-07-01')],
    exemptions: [exemption('order', '2027-07-02', '2027-07-03')],
    stays: [stay('2027-07-18', '2027-07-17')],
    stayedIn: [stayedIn('2027-07-04')],
  });
  const unknown = { earTags: ['CH 120'], grazer: null };
  const rows = (await allRows(a.journal)).filter(({ record }) => !record.deleted && !record.id.startsWith('uploading'));
  await a.journal.run((draft) => {
    for (const { table, record } of rows) draft.edit(table, { ...record, ...unknown });
    draft.edit('fact', { id: 'breed/cows', value: { name: 'Eringer' }, deleted: false, ...unknown });
  });
  await both();
  const [[first], { exemptions, stays }] = [await b.entries(), b.category()];
  await b.edit({ headCount: 3 });
  await b.say(changeFarm({ name: 'Renamed', region: 'mountain' }));
  await b.say(changeLocation(b.roster().locations[0], { altitudeM: 1 }));
  await b.say(changeEntry(first, { ...outingOf(first), note: 'Snow' }));
  await b.say(changeExemption(exemptions[0], { note: 'Hooves' }));
  await b.say(changeStay(stays[0], { first: '2027-07-17' }));
  await both();
  const after = await rowsOn(a.journal);
  for (const key of [...rows.map(rowKey), 'fact:breed/cows']) expect(after.get(key).record, key).toMatchObject(unknown);
});

test.each([
  ['', '12/3'],
  ['45/6', '45/6'],
])('a device with a farm number joins a farm whose number is "%s"', async (number, expected) => {
  const { phone, both } = await devicesOn('http://localhost').pair(
    farmWith({ farm: { ...FARM, number } }),
    { ...EMPTY, farm: { ...EMPTY.farm, number: '12/3' } },
    new MemoryServer(),
  );
  await both();
  expect(farmOf(phone.journal.snapshot.head)).toMatchObject({ number: expected, region: 'valley' });
});

test('a category that outlived the one it was merged into keeps its name when another is merged into it', async () => {
  const { a, b, both } = await twoPhones({ categories: [COWS, HEIFERS, category('goats', 'Goats')] });
  await a.say(mergeCategory('heifers', 'goats'));
  await b.say(deleteCategory(b.category('goats'), []));
  await both();
  await a.say(mergeCategory('cows', 'heifers'));
  await both();
  expect([a, b].map((phone) => phone.roster().categories.map(({ name }) => name))).toEqual([['Heifers'], ['Heifers']]);
});

test('"stayed in" for a category that another device deleted is not exported, so the export imports', async () => {
  const { a, b, both } = await twoPhones({ categories: [COWS, HEIFERS] });
  await a.say(
    saveDays({ days: [COWS, HEIFERS].map(({ id }) => ({ categoryId: id, date: '2027-07-19', says: 'stayed_in' })) }),
  );
  await b.say(deleteCategory(b.category('heifers'), []));
  await both();
  expect((await exportOf(a.journal)).stayedIn).toMatchObject([{ categoryId: 'cows' }]);
});
