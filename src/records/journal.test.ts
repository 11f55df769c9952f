import Sqlite from 'better-sqlite3';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { addDays } from '@/src/rules/calendar';
import { outingOf, quickOuting } from '@/src/rules/herd/outings';
import { COWS, entry, everyDay, exemption, farmWith, HEIFERS, IN_YARD, MEADOW } from '@/src/testing/fixtures';
import { generatedFarm } from '@/src/testing/generatedFarm';
import { allEntries, allRows, journalWith, rosterOn, saveWith, testPlatform } from '@/src/testing/testDevice';

import { takeVersion } from './commands/arrivals';
import { addCategory, changeCategory, deleteCategory } from './commands/categories';
import { changeEntry, deleteEntry, logOutings, logSpan } from './commands/entries';
import { deleteLocation } from './commands/locations';
import { membersOf } from './commands/members';
import { purgeDeleted } from './commands/purge';
import { undoChange } from './commands/undo';
import { Journal } from './journal';
import { usageOf } from './usage';

const DAY = 86_400_000;
const outing = (date, categoryId = COWS.id) =>
  quickOuting({ categoryId, locationId: MEADOW.id, kind: 'pasture' }, date);
const log = async (journal, ...dates) =>
  (await saveWith(journal, logOutings(dates.map((date) => outing(date))))).effect.added.length;
const deleteWhole = (shown) => async (draft) => deleteCategory(shown, await membersOf(shown.id)(draft))(draft);
const datesOf = async (journal) => (await allEntries(journal)).map(({ date }) => date).sort();
const roster = (journal) => rosterOn(journal);
const GOATS = {
  name: 'Goats',
  species: 'goats',
  headCount: null,
  countsTowardMinimum: true,
  scheme: 'standard',
  colour: '#112233',
  archived: false,
  pastMinimums: {},
  tethered: false,
  since: null,
  movedOn: null,
};

async function setUp(records = {}, premium = true) {
  const clock = { now: Date.parse('2027-07-20T08:00:00Z') };
  const sqlite = new Sqlite(':memory:');
  const platform = testPlatform({ now: () => clock.now }, sqlite);
  return {
    clock,
    sqlite,
    journal: await journalWith(farmWith(records), { premium, platform }),
    restart: () => new Journal(platform),
  };
}

describe('saving', () => {
  test('a duplicate is reported, saved or skipped as asked', async () => {
    const { journal } = await setUp({ entries: [entry('2027-07-20')] });
    const both = [outing('2027-07-19'), outing('2027-07-20')];
    await expect(journal.run(logOutings(both))).rejects.toMatchObject({
      why: { cause: 'duplicate', outings: [both[1]] },
    });
    expect(await datesOf(journal)).toEqual(['2027-07-20']);
    await journal.run(logSpan(both));
    expect(await datesOf(journal)).toEqual(['2027-07-19', '2027-07-20']);
    await journal.run(logOutings([both[1]]), { duplicate: 'save' });
    expect(await datesOf(journal)).toHaveLength(3);
  });

  test('when storage is full nothing is saved or shown, and the next save works', async () => {
    const { journal, sqlite, restart } = await setUp();
    sqlite.pragma(`max_page_count = ${sqlite.pragma('page_count', { simple: true }) + 4}`);
    await expect(log(journal, ...everyDay('2027-01-01', '2027-07-20').map(({ date }) => date))).rejects.toThrow(
      'disk is full',
    );
    expect([usageOf(journal.snapshot).entries, await datesOf(journal), await datesOf(restart())]).toEqual([0, [], []]);
    await log(journal, '2027-07-20');
    expect(await datesOf(restart())).toEqual(['2027-07-20']);
  });

  test('a damaged month is not overwritten', async () => {
    const { sqlite, restart } = await setUp({ entries: [entry('2027-07-01')] });
    sqlite.exec("UPDATE documents SET body = '[{\"id\":' WHERE key = 'entries/2027-07'");
    await log(restart(), '2027-07-20');
    expect(sqlite.prepare("SELECT body FROM documents WHERE key = 'entries/2027-07'").pluck().get()).toBe('[{"id":');
    expect(await datesOf(restart())).toEqual(['2027-07-20']);
  });

  test('moving an entry onto a day that has one asks first', async () => {
    const entries = everyDay('2027-07-01', '2027-07-02');
    const { journal } = await setUp({ entries });
    await expect(journal.run(changeEntry(entries[0], outing('2027-07-02')))).rejects.toThrow('duplicate');
    expect(await allEntries(journal)).toEqual(entries);
  });

  test('a span gives its reason to yard days that have none, and skips exempt days', async () => {
    const exemptions = [exemption('order', '2027-07-04', '2027-07-04')];
    const { journal } = await setUp({ entries: everyDay('2027-07-01', '2027-07-02', IN_YARD), exemptions });
    const span = everyDay('2027-07-02', '2027-07-05', { ...IN_YARD, reason: 'heavy_rain' }).map(outingOf);
    const { added, changed } = (await saveWith(journal, logSpan(span))).effect;
    expect(added.length + changed.length).toBe(3);
    expect((await allEntries(journal)).map(({ date, reason }) => `${date.slice(8)} ${reason}`).sort()).toEqual([
      ...['01 null', '02 heavy_rain', '03 heavy_rain', '05 heavy_rain'],
    ]);
  });

  test('nothing is saved on a location that was deleted while the form was open', async () => {
    const { journal } = await setUp();
    await journal.run(deleteLocation(roster(journal).locations[0]));
    await expect(log(journal, '2027-07-20')).rejects.toMatchObject({ why: { cause: 'gone', table: 'location' } });
  });

  test('an edit is newer than what it replaces, even on a clock that has gone back', async () => {
    const old = entry('2027-07-01', { updatedAt: '2030-01-01T00:00:00.000Z' });
    const { restart } = await setUp({ entries: [old] });
    await restart().run(changeEntry(old, outing('2027-06-30')));
    expect(await allEntries(restart())).toMatchObject([
      { id: old.id, date: '2027-06-30', source: 'manual', updatedAt: '2030-01-01T00:00:00.010Z' },
    ]);
  });

  test('a form left open cannot write into an erased device', async () => {
    const { journal, restart } = await setUp();
    await restart().erase();
    await expect(log(journal, '2027-07-20')).rejects.toThrow('erased');
    expect(await allRows(journal)).toEqual([]);
  });
});

describe('the free tier', () => {
  test('a save that would pass 150 entries saves nothing, but undo and edit go on', async () => {
    const entries = everyDay('2027-01-01', addDays('2027-01-01', 148));
    const { journal } = await setUp({ entries }, false);
    await expect(log(journal, '2027-07-19', '2027-07-20')).rejects.toThrow('limit');
    const { undo } = await saveWith(journal, deleteEntry(entries[0]));
    expect(await log(journal, '2027-07-19', '2027-07-20')).toBe(2);
    await journal.run(undoChange(undo));
    expect((await saveWith(journal, changeEntry(entries[1], outing('2027-07-01')))).effect.changed).toHaveLength(1);
    expect(await allEntries(journal)).toHaveLength(151);
  });

  test('archived categories count toward the two, deleted ones do not', async () => {
    const { journal } = await setUp({ categories: [COWS, { ...HEIFERS, archived: true }] }, false);
    await expect(journal.run(addCategory(GOATS))).rejects.toThrow('limit');
    await journal.run(deleteWhole(roster(journal).categories[1]));
    await journal.run(addCategory(GOATS));
    expect(roster(journal).categories.map(({ name }) => name)).toEqual(['Dairy cows', 'Goats']);
  });
});

describe('deleting', () => {
  const entries = [
    entry('2019-05-01', { note: 'private' }),
    entry('2027-07-01'),
    entry('2027-07-01', { categoryId: HEIFERS.id }),
  ];

  test("a category takes its entries of all years, and no other's", async () => {
    const { journal, restart } = await setUp({ categories: [COWS, HEIFERS], entries });
    await restart().run(deleteWhole(roster(journal).categories[0]));
    expect(await allEntries(journal)).toEqual([entries[2]]);
  });

  test('a location in use stays', async () => {
    const { journal } = await setUp({ entries: [entries[0]] });
    const [meadow, yard] = roster(journal).locations;
    expect([await journal.run(deleteLocation(meadow)), await journal.run(deleteLocation(yard))]).toEqual([
      'in_use',
      'deleted',
    ]);
  });

  test('after 30 days only id, stamp and mark are left, stamped just after the delete', async () => {
    const { journal, restart, clock, sqlite } = await setUp({ entries: [entries[0]] });
    const stored = () => sqlite.prepare('SELECT group_concat(body) FROM documents').pluck().get();
    await journal.run(deleteWhole(roster(journal).categories[0]));
    clock.now += 30 * DAY - 1;
    await restart().run(purgeDeleted);
    expect(stored()).toMatch(/private/);
    clock.now += DAY;
    await restart().run(purgeDeleted);
    expect(stored()).not.toMatch(/private|Dairy cows/);
    const tombstone = { updatedAt: '2027-07-20T08:00:00.001Z', deleted: true, purged: true };
    expect((await allRows(journal)).filter(({ record }) => record.deleted).map(({ record }) => record)).toEqual([
      { id: COWS.id, ...tombstone },
      {
        id: entries[0].id,
        ...tombstone,
        updatedAt: '2019-05-01T05:00:00.002Z',
        deletedWith: '2027-07-20T08:00:00.000Z',
      },
    ]);
  });

  test('a deleted category that gets entries from elsewhere shows as archived, and can be kept', async () => {
    const { journal, clock } = await setUp();
    await journal.run(deleteWhole(roster(journal).categories[0]));
    await journal.run((draft) => takeVersion(draft, { table: 'entry', record: entries[1] }, true));
    expect(roster(journal).categories).toMatchObject([{ label: 'Dairy cows', archived: true, recovered: true }]);
    clock.now += 31 * DAY;
    await journal.run(purgeDeleted);
    expect(roster(journal).categories).toMatchObject([{ label: 'Recovered', archived: true }]);
    await journal.run(changeCategory(roster(journal).categories[0], GOATS));
    expect(roster(journal).categories).toMatchObject([
      { id: COWS.id, label: 'Goats', archived: false, recovered: false },
    ]);
  });
});

test('ten years of six categories are all there after a restart, and a start reads only what it asks for', async () => {
  const records = generatedFarm({ seed: 1, entries: 21_900, categories: 6, today: '2027-07-20' });
  const journal = (await setUp(records)).restart();
  await journal.load(['2027-07']);
  expect([[...journal.snapshot.buckets.keys()], usageOf(journal.snapshot).entries]).toEqual([['2027-07'], 21_900]);
  expect(new Map((await allEntries(journal)).map((e) => [e.id, e]))).toEqual(
    new Map(records.entries.map((e) => [e.id, e])),
  );
});

test('two tabs that save, move, delete and undo in turn end with what a plain list would hold', async () => {
  const step = fc.record({
    tab: fc.nat(1),
    verb: fc.constantFrom('log', 'log', 'move', 'delete'),
    which: fc.nat(),
    day: fc.nat(100),
    undo: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 30, size: 'max' }), async (steps) => {
      const { journal, restart } = await setUp();
      const tabs = [journal, restart()];
      const list = new Map();
      for (const { tab, verb, which, day, undo } of steps) {
        const date = addDays('2027-04-01', day);
        const target = [...list.values()][which % list.size];
        const command =
          verb === 'log' || !target
            ? logOutings([outing(date)])
            : verb === 'move'
              ? changeEntry(target, outing(date))
              : deleteEntry(target);
        const result = await saveWith(tabs[tab], command, { duplicate: 'save' });
        if (undo) await tabs[1 - tab].run(undoChange(result.undo));
        else if (verb === 'delete' && target) list.delete(target.id);
        else for (const { after: row } of result.undo) list.set(row.record.id, { ...row.record, date, deleted: false });
      }
      for (const tab of [...tabs, restart()]) {
        expect((await allEntries(tab)).map(({ id, date }) => id + date).sort()).toEqual(
          [...list.values()].map(({ id, date }) => id + date).sort(),
        );
        expect(usageOf(tab.snapshot).entries).toBe(list.size);
      }
    }),
  );
});

test('tabs without a common lock overwrite nothing of each other', async () => {
  const { openIndexedDatabase } = await import('./database/indexedDatabase');
  await import('fake-indexeddb/auto');
  const platform = testPlatform({ openDatabase: () => openIndexedDatabase('shared') });
  const tabs = [await journalWith(farmWith(), { platform }), new Journal(platform)];
  const dates = everyDay('2027-07-01', '2027-07-20').map(({ date }) => date);
  await Promise.all(dates.map((date, index) => log(tabs[index % 2], date)));
  expect(await datesOf(tabs[0])).toEqual(dates);
});
