import { readFileSync } from 'node:fs';

import fc from 'fast-check';
import JSZip from 'jszip';
import Papa from 'papaparse';
import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { translator } from '@/src/i18n/translate';
import { deleteEntry } from '@/src/records/commands/entries';
import { hasPremium } from '@/src/records/snapshot';
import { SCHEMES, SPECIES } from '@/src/rules/records';
import { anyDay } from '@/src/testing/arbitraries';
import {
  category,
  COWS,
  entry,
  exemption,
  FARM,
  farmWith,
  IN_YARD,
  location,
  stay,
  stayedIn,
} from '@/src/testing/fixtures';
import { generatedFarm } from '@/src/testing/generatedFarm';
import { allEntries, allRows, journalWith } from '@/src/testing/testDevice';

import { backupOf, inImportableParts } from './backupFormat';
import { checkBackup } from './checkBackup';
import { importBackup, previewImport } from './mergeBackup';
import { packBackup } from './packBackup';
import { unpackBackup } from './unpackBackup';

const quietly = () => undefined;
const bytes = (text) => new TextEncoder().encode(text);
const read = async (file) =>
  checkBackup(await unpackBackup(typeof file === 'string' ? bytes(file) : file, quietly), quietly);
const contentOf = async (journal) =>
  await backupOf(
    await journal.loadAll(),
    { language: 'de', notifyEnabled: true, notifyTime: '07:00' },
    'Recovered',
    Date.now(),
  );
const exported = async (journal, language = 'en') =>
  packBackup(translator(language), await contentOf(journal), quietly);
const newFarm = () =>
  journalWith(farmWith({ farm: { ...FARM, name: 'New' }, categories: [], locations: [] }), { premium: false });

function zipOf(files) {
  const zip = new JSZip();
  for (const [name, content] of Object.entries(files)) zip.file(name, content);
  return zip.generateAsync({ type: 'uint8array', compression: 'DEFLATE', compressionOptions: { level: 1 } });
}

const VERSION_1 = readFileSync('src/backup/fixtures/version-1.json', 'utf8');
const changed = (change) => {
  const file = JSON.parse(VERSION_1);
  change(file);
  return JSON.stringify(file);
};

test('a version 1 backup opens whole, names a new farm, and grants no premium', async () => {
  const journal = await newFarm();
  await journal.run(importBackup(await read(VERSION_1)));
  const { categories, locations, entries } = JSON.parse(VERSION_1);
  expect(await contentOf(journal)).toMatchObject({
    farm: { name: 'Hof Plaun', region: 'mountain' },
    categories: [categories[0], { ...categories[1], minimums: { 2026: 'none' } }],
    locations,
    entries,
  });
  expect(hasPremium(journal.snapshot)).toBe(false);
});

test('export, then import into an empty app, gives equal records', async () => {
  const text = (maxLength) => fc.string({ unit: 'binary', minLength: 1, maxLength: maxLength / 2 });
  const id = fc.oneof(text(64), fc.constantFrom('1', '__proto__', 'farm', 'a:b'));
  const unique = (record, minLength) => fc.uniqueArray(record, { selector: (one) => one.id, minLength, maxLength: 12 });
  const categories = unique(
    fc.record({
      id,
      name: text(60),
      species: fc.constantFrom(...SPECIES),
      archived: fc.boolean(),
      minimums: fc.record({ 2026: fc.constantFrom(...SCHEMES.filter((scheme) => scheme !== 'none')) }),
    }),
    1,
  );
  const locations = unique(
    fc.record({ id, name: text(60), areaAres: fc.option(fc.nat(9999).map((n) => n / 4)), note: fc.option(text(500)) }),
    1,
  );
  const farms = fc.tuple(categories, locations).chain(([herds, places]) =>
    unique(
      fc.record({
        id,
        date: anyDay,
        note: fc.option(text(500)),
        categoryId: fc.constantFrom(...herds.map((c) => c.id)),
        locationId: fc.constantFrom(...places.map((l) => l.id)),
      }),
      0,
    ).map((entries) =>
      farmWith({
        categories: herds.map((c) => category(c.id, c.name, c)),
        locations: places.map((l) => location(l.id, l.name, l)),
        entries: entries.map((e) => entry(e.date, e)),
      }),
    ),
  );
  await fc.assert(
    fc.asyncProperty(farms, async (records) => {
      const target = await newFarm();
      const file = await read(await exported(await journalWith(records)));
      await target.run(importBackup(file));
      const content = await contentOf(target);
      const sorted = (list) => [...list].sort((a, b) => (a.id < b.id ? -1 : 1));
      for (const list of ['categories', 'locations', 'entries'])
        expect(sorted(content[list])).toMatchObject(sorted(records[list]));
      const { revision } = target.snapshot;
      expect([await target.run(importBackup(file, { bringBack: true })), target.snapshot.revision]).toEqual([
        0,
        revision,
      ]);
    }),
    { numRuns: 60 },
  );
});

test('entries of a deleted category go out with it, archived', async () => {
  const journal = await journalWith(farmWith({ entries: [entry('2027-07-01')] }));
  await journal.run((draft) => draft.edit('category', { ...COWS, deleted: true }));
  expect(await read(await exported(journal))).toMatchObject({
    categories: [{ id: COWS.id, archived: true, deleted: false }],
    entries: [{ categoryId: COWS.id }],
  });
});

test('the newer record wins, nothing is removed, and deleted ones return only if asked', async () => {
  const [kept, replaced, deleted, onlyHere, onlyThere] = [1, 2, 3, 4, 5].map((day) => entry(`2026-07-0${day}`));
  const journal = await journalWith(farmWith({ entries: [kept, replaced, deleted, onlyHere] }));
  await journal.run(deleteEntry(deleted));
  const newer = { ...replaced, date: '2026-08-01', updatedAt: '2026-09-01T00:00:00.000Z' };
  const inFile = [
    { ...kept, note: 'older', updatedAt: '2020-01-01T00:00:00.000Z' },
    newer,
    deleted,
    onlyThere,
    { ...onlyHere, deleted: true, updatedAt: newer.updatedAt },
  ];
  const file = await read(
    JSON.stringify({ schemaVersion: 1, ...farmWith({ farm: { ...FARM, name: 'Other' }, entries: inFile }) }),
  );

  expect(await journal.run(previewImport(file))).toMatchObject({ added: 1, updated: 1, deletedHere: 1 });
  await journal.run(importBackup(file));
  expect([await allEntries(journal), journal.snapshot.head.farm.name]).toEqual([
    [kept, onlyHere, onlyThere, newer],
    FARM.name,
  ]);

  const deletedAt = (await allRows(journal)).find(({ record }) => record.id === deleted.id).record.updatedAt;
  await journal.run(importBackup(file, { bringBack: true }));
  expect((await allEntries(journal)).find(({ id }) => id === deleted.id).updatedAt > deletedAt).toBe(true);
});

test('the CSV keeps awkward text in one cell, as text', async () => {
  const notes = ['zwei\nZeilen', '-5 Grad', '=1+1\nzweite Zeile', '@Hans', '\tTab'];
  const records = farmWith({
    categories: [{ ...COWS, name: 'Kühe; "Süd"' }],
    entries: notes.map((note, index) => entry(`2027-07-0${index + 1}`, { note })),
  });
  const zip = await JSZip.loadAsync(await exported(await journalWith(records)));
  expect(Object.keys(zip.files)).toEqual([
    'backup.json',
    'categories.csv',
    'locations.csv',
    'exemptions.csv',
    'stays.csv',
    'entries.csv',
    'stayedIn.csv',
  ]);
  const csv = await zip.file('entries.csv').async('nodebuffer');
  expect(csv.toString().startsWith('\uFEFFDate;Category;Location;')).toBe(true);
  const { data } = Papa.parse(csv.toString(), { header: true, delimiter: ';', newline: '\r\n', skipEmptyLines: true });
  expect(data.map(({ Note }) => Note)).toEqual(['zwei\nZeilen', "'-5 Grad", "'=1+1\nzweite Zeile", "'@Hans", "'\tTab"]);
  expect(data[0]).toMatchObject({ Category: 'Kühe; "Süd"', Location: 'Lower meadow', 'Category (ID)': 'cows' });
});

test('a name that would start a formula stays text in every list that has it', async () => {
  const records = farmWith({
    categories: [{ ...COWS, name: '=1+1' }],
    stays: [stay('2027-07-10', '2027-07-09')],
    stayedIn: [stayedIn('2027-07-01')],
  });
  const zip = await JSZip.loadAsync(await exported(await journalWith(records)));
  for (const list of ['categories', 'stays', 'stayedIn'])
    expect(Papa.parse(await zip.file(`${list}.csv`).async('string'), { delimiter: ';' }).data[1]).toContain("'=1+1");
});

test('the CSV files speak the user’s language', async () => {
  const records = farmWith({
    entries: [entry('2027-07-01', { ...IN_YARD, reason: 'heavy_rain' })],
    exemptions: [exemption('not_on_farm', null, '2027-06-30')],
  });
  const zip = await JSZip.loadAsync(await exported(await journalWith(records), 'fr'));
  const texts = await Promise.all(zip.file(/csv$/).map((file) => file.async('string')));
  expect(texts.at(-2)).toContain('Date;Catégorie;Lieu;Type;Motif;');
  expect(texts.at(-2)).toContain('2027-07-01;Dairy cows;Yard;Aire d’exercice;Fortes précipitations;');
  expect(texts.join().replace(/cows-[\w-]+/g, '')).not.toMatch(/[a-z]_[a-z]|altitudeM|true|false/);
});

describe.each([1, 2, 3])('a file of version %i as people pass it on reads like the original', (version) => {
  const text = readFileSync(`src/backup/fixtures/version-${version}.json`, 'utf8');
  const inLocalTime = (instant) => new Date(Date.parse(instant) + 7_200_000).toISOString().replace('Z', '+02:00');
  test.each([
    [
      'zipped again on a Mac',
      () => zipOf({ '__MACOSX/backup/._backup.json': '\0\u0005', 'backup/backup.json': text, 'backup/.DS_Store': '' }),
    ],
    ['zipped again on Windows', () => zipOf({ 'Sicherung\\Backup.JSON': text, 'other.json': '{}' })],
    ['zipped again as it is', () => zipOf({ 'Anhang/pasture-backup.zip': zipOf({ 'backup.json': text }) })],
    ['renamed inside the zip', () => zipOf({ 'Hof 2027.json': text })],
    ['with a byte order mark and CRLF', () => `\uFEFF${text.replaceAll('\n', '\r\n')}`],
    ['without its null fields', () => JSON.stringify(JSON.parse(text), (_key, value) => value ?? undefined, '\t')],
    ['with instants in local time', () => text.replace(/[\d-]{10}T[\d:.]+Z/g, inLocalTime)],
  ])('%s', async (_how, make) => {
    expect(await read(await make())).toEqual(await read(text));
  });
});

describe('a refused file names its cause', () => {
  test.each([
    [{ cause: 'version', version: '4' }, () => changed((file) => (file.schemaVersion = 4))],
    [
      { cause: 'invalid', list: 'exemptions', field: 'last' },
      () => changed((file) => (file.exemptions = [exemption('order', '2027-07-10', '2027-07-01', 'q3cows')])),
    ],
    [
      { cause: 'invalid', list: 'exemptions', field: 'last' },
      () => changed((file) => (file.exemptions = [exemption('order', '2027-07-10', null, 'q3cows')])),
    ],
    [
      { cause: 'dangling', list: 'exemptions', field: 'categoryId' },
      () => changed((file) => (file.exemptions = [exemption('order', '2027-07-10', '2027-07-11')])),
    ],
    [{ cause: 'damaged' }, () => VERSION_1.slice(0, 700)],
    [{ cause: 'damaged' }, async () => (await zipOf({ 'backup.json': VERSION_1 })).slice(0, 300)],
    [{ cause: 'damaged' }, () => changed((file) => delete file.entries)],
    [
      { cause: 'damaged' },
      async () => {
        const stored = await new JSZip().file('backup.json', VERSION_1).generateAsync({ type: 'nodebuffer' });
        stored.write('9', stored.indexOf('1850'));
        return stored;
      },
    ],
    [{ cause: 'foreign' }, () => ''],
    [{ cause: 'foreign' }, () => '{"name":"something else"}'],
    [{ cause: 'foreign' }, () => new Uint8Array([0xff, 0xd8, 0xff, 0xe0, 0, 16, 74, 70])],
    [{ cause: 'foreign' }, () => zipOf({ 'photo.jpg': 'x' })],
    [{ cause: 'spreadsheet' }, () => '\uFEFFdate;category;location\r\n2027-07-01;Kühe;Matte'],
    [{ cause: 'spreadsheet' }, () => Buffer.from('date,category,location\nKühe', 'latin1')],
    [{ cause: 'spreadsheet' }, () => zipOf({ 'xl/workbook.xml': '<workbook/>' })],
    [{ cause: 'encoding' }, () => Buffer.from(VERSION_1, 'latin1')],
    [{ cause: 'encoding' }, () => Buffer.from(`\uFEFF${VERSION_1}`, 'utf16le')],
    [{ cause: 'several' }, () => zipOf({ 'may.zip': 'x', 'june.zip': 'x' })],
    [{ cause: 'several' }, () => zipOf({ 'a/backup.json': VERSION_1, 'b/backup.json': VERSION_1 })],
    [
      { cause: 'invalid', list: 'entries', position: 2, name: '2027-02-30', field: 'date' },
      () => changed((file) => (file.entries[1].date = '2027-02-30')),
    ],
    [
      { cause: 'invalid', list: 'locations', position: 1, name: 'Alp Grüm', field: 'altitudeM' },
      () => changed((file) => (file.locations[0].altitudeM = 9000)),
    ],
    [
      { cause: 'dangling', list: 'entries', position: 1, field: 'locationId' },
      () => changed((file) => (file.entries[0].locationId = 'gone')),
    ],
    [{ cause: 'repeated', list: 'entries', position: 4 }, () => changed((file) => file.entries.push(file.entries[0]))],
    [{ cause: 'tooMany' }, () => changed((file) => (file.entries = Array(500_001).fill(0)))],
    [{ cause: 'tooLarge' }, () => new Uint8Array(150_000_001)],
  ])('%j (case %#)', async (why, make) => {
    await expect(read(await make())).rejects.toMatchObject({ why });
  });

  test('a zip that unpacks past the limit is refused before its end', async () => {
    let unpacked = 0;
    const bomb = await zipOf({ 'backup.json': new Uint8Array(220_000_000) });
    await expect(unpackBackup(bomb, (share) => (unpacked = share))).rejects.toMatchObject({
      why: { cause: 'tooLarge' },
    });
    expect(unpacked).toBeLessThan(0.8);
  });
});

test('an export that is more than one import takes comes in parts, each of which imports', async () => {
  const source = await journalWith(generatedFarm({ seed: 2, entries: 1000, today: '2027-07-20' }));
  const whole = await backupOf(await source.loadAll(), { language: 'en' }, 'Recovered', 0);
  const limits = { backupRecords: 400, backupBytes: 150_000 };
  const parts = inImportableParts(whole, limits);
  const target = await journalWith(farmWith({ categories: [], locations: [] }));
  for (const part of parts) {
    const text = JSON.stringify(part);
    expect(Buffer.byteLength(text)).toBeLessThanOrEqual(limits.backupBytes);
    await target.run(importBackup(await checkBackup(JSON.parse(text), () => undefined)));
  }
  expect(await allEntries(target)).toHaveLength(1000);
  expect(inImportableParts({ ...whole, entries: Array(200_001).fill(whole.entries[0]) })).toHaveLength(1);
});

test('packing and unpacking let timers through where setImmediate is a microtask, as on a phone', async () => {
  vi.stubGlobal('setImmediate', (task, ...given) => queueMicrotask(() => task(...given)));
  // A clock on which every slice is over at once.
  let ticks = 0;
  vi.spyOn(performance, 'now').mockImplementation(() => (ticks += 100));
  const turns = { now: 0, seen: new Set() };
  const timer = setInterval(() => (turns.now += 1), 0);
  onTestFinished(() => void (clearInterval(timer), vi.unstubAllGlobals(), vi.restoreAllMocks()));

  const source = await journalWith(generatedFarm({ seed: 2, entries: 600, today: '2027-07-20' }));
  const backup = await backupOf(await source.loadAll(), { language: 'en' }, 'Recovered', 0);
  const zip = await packBackup(translator('en'), backup, (share) => share > 0.2 && turns.seen.add(turns.now));
  expect(turns.seen.size).toBeGreaterThan(3);
  expect(await unpackBackup(zip, quietly)).toEqual(backup);
});
