import { describe, expect, test } from 'vitest';

import { importBackup, previewImport } from '@/src/backup/mergeBackup';
import { changeCategory, deleteCategory } from '@/src/records/commands/categories';
import { changeEntry, logOutings } from '@/src/records/commands/entries';
import { mendEntries } from '@/src/records/commands/manyEntries';
import { membersOf } from '@/src/records/commands/members';
import { mergeCategory } from '@/src/records/commands/merge';
import { purgeDeleted } from '@/src/records/commands/purge';
import { settleRecords } from '@/src/records/commands/settle';
import { regionOf } from '@/src/records/facts';
import { figuresIn } from '@/src/records/figures';
import { categoryValuesOf } from '@/src/rules/forms/categoryValues';
import { outingOf } from '@/src/rules/herd/outings';
import {
  category,
  COWS,
  entry,
  everyDay,
  exemption,
  FARM,
  farmWith,
  HEIFERS,
  location,
  MEADOW,
  stay,
} from '@/src/testing/fixtures';
import { MemoryServer } from '@/src/testing/memoryServer';
import { devicesOn, EMPTY } from '@/src/testing/syncedDevices';
import { allEntries } from '@/src/testing/testDevice';

const devices = devicesOn('http://localhost');
const device = (records) => devices.device(records, new MemoryServer(), true);
const pair = (first, second = EMPTY) => devices.pair(first, second, new MemoryServer());
const DAY = 86_400_000;

const TWIN = category('twin', 'dairy  COWS', { createdAt: '2027-01-08T06:00:00.000Z' });
const OF_TWIN = { categoryId: TWIN.id, locationId: 'field' };
const first = farmWith({ locations: [MEADOW], entries: everyDay('2027-01-01', '2027-01-07') });
const second = {
  ...EMPTY,
  categories: [TWIN],
  locations: [location('field', 'Lower meadow', { areaAres: 40 })],
  entries: everyDay('2027-01-08', '2027-01-14', OF_TWIN),
};

async function shown({ journal, roster }, month = '2027-01') {
  const snapshot = await journal.loadAll();
  const { categories, locations } = roster();
  const verdicts = categories.map((one) => {
    const { achieved, required, status } = figuresIn(snapshot, one, month, '2027-07-20');
    return `${one.label} ${achieved}/${required} ${status}`;
  });
  return [...verdicts, ...locations.map(({ label }) => label)];
}
const spans = ({ roster }) => roster().categories[0].exemptions.map(({ first, last }) => [first, last]);

describe('one herd that two devices set up', () => {
  const ONE = ['Dairy cows 14/13 met', 'Lower meadow'];

  test('is one after a join, and what an offline device sends later follows', async () => {
    const { phone, tablet, both } = await pair(first, second);
    await both();
    expect([await shown(phone), await shown(tablet)]).toEqual([ONE, ONE]);
    expect(phone.roster().locations[0].areaAres).toBe(40);

    await tablet.journal.run((draft) => {
      draft.edit('entry', entry('2027-01-20', OF_TWIN));
      draft.edit('exemption', exemption('order', '2027-03-01', '2027-03-02', TWIN.id));
      draft.edit('stay', stay('2027-07-01', '2027-06-30', OF_TWIN));
    });
    await both();
    expect(await shown(phone)).toEqual(['Dairy cows 15/13 met', 'Lower meadow']);
    expect(phone.roster().categories[0]).toMatchObject({
      exemptions: [{ reason: 'order' }],
      stays: [{ categoryId: COWS.id }],
    });
  });

  test('is one after an import, which says so first and takes the area', async () => {
    const tablet = await device({ ...second, farm: { ...EMPTY.farm, region: 'valley' } });
    const file = { ...first, farm: { ...FARM, region: 'mountain' } };
    expect(await tablet.journal.run(previewImport(file))).toMatchObject({
      otherRegion: 'valley',
      namesakes: ['Dairy cows', 'Lower meadow'],
    });
    await tablet.journal.run(importBackup(file));
    await tablet.journal.run(settleRecords);
    expect([await shown(tablet), regionOf(tablet.journal.snapshot.head)]).toEqual([ONE, 'mountain']);
    expect(await tablet.journal.run(previewImport(file))).toMatchObject({ added: 0, otherRegion: null, namesakes: [] });
  });

  test.each([
    ['of another species', { species: 'goats' }],
    ['archived', { archived: true }],
  ])('stays two if one is %s', async (_how, changes) => {
    const { tablet } = await pair(first, { ...second, categories: [{ ...TWIN, ...changes }] });
    expect(tablet.roster().categories).toHaveLength(2);
  });
});

describe('"Merge into"', () => {
  const split = (more = {}) =>
    farmWith({
      categories: [COWS, { ...HEIFERS, minimums: { 2016: 'pasture_contribution' } }],
      entries: [entry('2027-01-09'), entry('2027-01-02', { categoryId: HEIFERS.id })],
      ...more,
    });

  test('on two devices at once, in opposite directions, ends equal', async () => {
    const exemptions = [
      exemption('not_on_farm', '2027-02-01', '2027-02-20'),
      exemption('not_on_farm', '2027-02-11', null, HEIFERS.id),
    ];
    const { phone, tablet, both } = await pair(split({ exemptions }));
    await phone.journal.run(mergeCategory(COWS.id, HEIFERS.id));
    await tablet.journal.run(mergeCategory(HEIFERS.id, COWS.id));
    await both();
    expect(phone.roster()).toEqual(tablet.roster());
    // The minimum is that of the earlier first entry, and they were away only where both were.
    expect((await shown(phone))[0]).toBe('Dairy cows 2/22 missed');
    expect([phone.roster().categories.length, spans(phone)]).toEqual([1, [['2027-02-11', '2027-02-20']]]);
  });

  test('keeps an absence from before the other was recorded', async () => {
    const exemptions = [exemption('not_on_farm', '2026-06-01', '2026-09-30')];
    const phone = await device(farmWith({ categories: [COWS, TWIN], exemptions }));
    await phone.journal.run(mergeCategory(COWS.id, TWIN.id));
    expect((await shown(phone, '2026-07'))[0]).toMatch(/not_on_farm$/);
  });

  test('makes an archived and an active category one that is active and never left', async () => {
    const exemptions = [exemption('not_on_farm', '2027-02-01', null)];
    const phone = await device(split({ categories: [{ ...COWS, archived: true }, HEIFERS], exemptions }));
    await phone.journal.run(mergeCategory(HEIFERS.id, COWS.id));
    expect([phone.roster().categories.map(({ archived }) => archived), spans(phone)]).toEqual([[false], []]);
  });
});

describe('a category that one device deletes', () => {
  const ENTRIES = everyDay('2027-01-01', '2027-01-04');
  const farm = farmWith({
    categories: [COWS, HEIFERS],
    entries: ENTRIES,
    exemptions: [exemption('order', '2027-02-01', '2027-02-02')],
  });
  const remove = async ({ journal, roster }) =>
    journal.run(deleteCategory(roster().categories[0], await journal.run(membersOf(COWS.id))));
  const save = ({ journal }, opened, changes = {}) =>
    journal.run(changeCategory(opened, { ...categoryValuesOf(opened, 2027), ...changes }));

  test('does not take the entries that another moved out of it earlier', async () => {
    const { phone, tablet, both } = await pair(farm);
    await phone.journal.run(mendEntries(ENTRIES.slice(0, 2), { categoryId: HEIFERS.id }));
    tablet.clock.now += DAY;
    await remove(tablet);
    await both();
    for (const one of [phone, tablet]) expect((await shown(one))[0]).toBe('Heifers 2/13 missed');
  });

  test('does not take what came while its question was open', async () => {
    const { phone, tablet, both } = await pair(farm);
    const seen = await tablet.journal.run(membersOf(COWS.id));
    await phone.journal.run(logOutings([outingOf(entry('2027-01-09'))]));
    await both();
    await tablet.journal.run(deleteCategory(tablet.roster().categories[0], seen));
    expect((await allEntries(tablet.journal)).map(({ date }) => date)).toEqual(['2027-01-09']);
  });

  test.each([0, 40])('returns whole, with a notice, if another edits it and syncs after %i days', async (days) => {
    const { phone, tablet, both } = await pair(farm);
    await remove(tablet);
    phone.clock.now += DAY;
    await phone.journal.run(logOutings([outingOf(entry('2027-01-09'))]));
    await save(phone, phone.roster().categories[0], { headCount: 12 });
    tablet.clock.now += days * DAY;
    await tablet.journal.run(purgeDeleted);
    await tablet.client.sync();
    await both();
    for (const one of [phone, tablet]) {
      expect([(await shown(one))[0], spans(one).length]).toEqual(['Dairy cows 5/13 missed', 1]);
      expect(one.journal.snapshot.local.returned).toEqual([COWS.id]);
    }
  });

  test('returns whole when a form that was open is saved, and stays away otherwise', async () => {
    const { phone, tablet, both } = await pair(farm);
    const opened = phone.roster().categories[0];
    await remove(tablet);
    await both();
    expect([await phone.ids(), phone.roster().categories.length]).toEqual([[], 1]);
    await save(phone, opened);
    await both();
    expect(await tablet.ids()).toHaveLength(4);
  });
});

test('an open form saves only what its user changed', async () => {
  const opened = entry('2027-01-01');
  const { phone, tablet, both } = await pair(farmWith({ entries: [opened] }));
  await phone.journal.run(changeEntry(opened, { ...outingOf(opened), date: '2027-01-02' }));
  await both();
  await tablet.journal.run(changeEntry(opened, { ...outingOf(opened), note: 'Snow' }));
  await both();
  expect(await allEntries(phone.journal)).toMatchObject([{ date: '2027-01-02', note: 'Snow' }]);
});
