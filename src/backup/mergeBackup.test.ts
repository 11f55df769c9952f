import JSZip from 'jszip';
import { expect, test } from 'vitest';

import { translator } from '@/src/i18n/translate';
import { mendEntries } from '@/src/records/commands/manyEntries';
import { changeStay } from '@/src/records/commands/stays';
import { phoneWith, twoPhones } from '@/src/testing/farmhand';
import { COWS, everyDay, farmWith, location, stay, stayedIn, YARD } from '@/src/testing/fixtures';
import { exportOf } from '@/src/testing/histories/promises';

import { checkBackup } from './checkBackup';
import { importBackup, previewImport, settleImport } from './mergeBackup';
import { packBackup } from './packBackup';

const fileOf = async ({ journal }) => checkBackup(JSON.parse(JSON.stringify(await exportOf(journal))), () => undefined);

test('what was changed here since the backup is counted, stays by default, and can be taken back on every device', async () => {
  const { a, b, both } = await twoPhones({
    entries: everyDay('2027-07-01', '2027-07-10'),
    stays: [stay('2027-07-18', '2027-07-17')],
  });
  const file = await fileOf(a);
  expect(await a.journal.run(previewImport(file))).toMatchObject({ added: 0, updated: 0, changedHere: 0 });
  await a.say(mendEntries((await a.entries()).slice(0, 7), { locationId: YARD.id }), { otherKind: 'retype' });
  await a.edit({ scheme: 'pasture_contribution' });
  await a.say(changeStay(a.category().stays[0], { last: '2027-07-19' }));
  await both();

  expect(await a.journal.run(previewImport(file))).toMatchObject({ added: 0, updated: 0, changedHere: 9 });
  expect([
    await a.journal.run(importBackup(file)),
    await a.journal.run(importBackup(file, { takeBack: true })),
  ]).toEqual([0, 9]);
  await both();
  expect([await b.runs(), b.category().minimums, b.stays()]).toEqual([
    ['07-01..07-10 meadow'],
    COWS.minimums,
    ['07-18.. meadow'],
  ]);
});

test('a newer backup brings a fact whose record is unchanged', async () => {
  const [a, b] = [await phoneWith(), await phoneWith()];
  await a.edit({ scheme: 'pasture_contribution' });
  expect(await b.journal.run(importBackup(await fileOf(a)))).toBe(1);
  expect(b.category().minimums).toEqual(a.category().minimums);
});

test.each(['a-first', 'z-last'])('a namesake with the id %s leaves the values here as they are', async (id) => {
  const own = location('mine', 'Alp', { altitudeM: 1850, areaAres: 500, note: 'Key at the hut' });
  const phone = await phoneWith({ locations: [own] });
  await phone.journal.run(importBackup(farmWith({ locations: [location(id, 'Alp', { areaAres: 1, note: 'Other' })] })));
  await phone.journal.run(settleImport);
  expect(phone.roster().locations).toMatchObject([own]);
});

test('the days indoors are in a CSV file, where a formula stays text', async () => {
  const phone = await phoneWith({ categories: [{ ...COWS, name: '=1+1' }], stayedIn: [stayedIn('2027-07-04')] });
  const zip = await JSZip.loadAsync(await packBackup(translator('en'), await exportOf(phone.journal), () => undefined));
  expect(await zip.file('stayedIn.csv').async('string')).toContain(`2027-07-04;"'=1+1"`);
});
