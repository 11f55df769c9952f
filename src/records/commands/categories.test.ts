import { describe, expect, test } from 'vitest';

import { monthsFrom } from '@/src/rules/calendar';
import { categoryValuesOf } from '@/src/rules/forms/categoryValues';
import { outingOf } from '@/src/rules/herd/outings';
import { COWS, entry, everyDay, exemption, farmWith, tracked } from '@/src/testing/fixtures';
import { allEntries, journalWith, rosterOn, saveWith, testPlatform } from '@/src/testing/testDevice';

import { figuresIn } from '../figures';
import { addCategory, archiveCategory, changeCategory } from './categories';
import { logOutings } from './entries';
import { undoChange } from './undo';

const TODAY = '2027-05-20';
const SUMMER = everyDay('2026-05-01', '2026-10-31');
const NEWCOMER = { ...COWS, minimums: { 2026: 'standard' }, createdAt: '2026-05-01T06:00:00.000Z' };

async function setUp(records) {
  const journal = await journalWith(farmWith({ categories: [NEWCOMER], ...records }), {
    platform: testPlatform({ now: () => Date.parse(`${TODAY}T08:00:00Z`) }),
  });
  const shown = () => rosterOn(journal).categories.at(-1);
  const save = (changes, opened = shown()) =>
    journal.run(changeCategory(opened, { ...categoryValuesOf(opened, 2027), ...changes }));
  const statuses = async (first, last = first) => {
    const snapshot = await journal.loadAll();
    return monthsFrom(first, last).map((month) => figuresIn(snapshot, shown(), month, TODAY).status);
  };
  const absences = () =>
    shown().exemptions.map(({ first, last, assumed }) => [first, last, ...(assumed ? ['assumed'] : [])]);
  return { journal, shown, save, statuses, absences };
}

describe('archiving', () => {
  test('keeps six Met months, and restoring leaves the months between not on the farm', async () => {
    const { journal, shown, statuses } = await setUp({ entries: SUMMER });
    const expected = [...Array(6).fill('met'), ...Array(6).fill('not_on_farm')];
    await journal.run(archiveCategory(shown(), true, '2026-10-31'));
    expect(await statuses('2026-05', '2027-04')).toEqual(expected);
    await journal.run(archiveCategory(shown(), false, TODAY));
    expect(await statuses('2026-05', '2027-05')).toEqual([...expected, 'on_track']);
  });

  test('and restoring on the same day leave no trace', async () => {
    const { save, absences } = await setUp({});
    await save({ archived: true });
    expect(absences()).toEqual([['2027-05-21', null]]);
    await save({ archived: false });
    expect(absences()).toEqual([]);
  });

  test('without a date assumes a departure after the last entry, which restoring makes a record', async () => {
    const { journal, shown, statuses, absences } = await setUp({
      categories: [{ ...NEWCOMER, archived: true }],
      entries: SUMMER,
    });
    expect([absences(), await statuses('2026-10', '2026-11')]).toEqual([
      [['2026-11-01', null, 'assumed']],
      ['met', 'not_on_farm'],
    ]);
    await journal.run(archiveCategory(shown(), false, '2027-05-10'));
    expect(absences()).toEqual([['2026-11-01', '2027-05-09']]);
  });

  test('without a date or an entry assumes that it never was on the farm', async () => {
    const { statuses } = await setUp({ categories: [{ ...NEWCOMER, archived: true }] });
    expect(new Set(await statuses('2026-01', '2027-05'))).toEqual(new Set(['not_on_farm']));
  });
});

describe('the minimum', () => {
  test('switched off a year later leaves the year before as it was', async () => {
    const { save, statuses, shown } = await setUp({ entries: SUMMER });
    await save({ countsTowardMinimum: false });
    expect([await statuses('2026-10'), await statuses('2027-01'), shown().countsTowardMinimum]).toEqual([
      ['met'],
      ['outside_programme'],
      false,
    ]);
  });

  test('switched on a year later gives hens every day, and the year before none', async () => {
    const { save, shown } = await setUp({
      categories: [{ ...NEWCOMER, species: 'poultry', minimums: { 2026: 'none' }, countsTowardMinimum: false }],
    });
    await save({ countsTowardMinimum: true });
    expect(shown()).toMatchObject({ minimums: { 2026: 'none', 2027: 'daily' }, countsTowardMinimum: true });
  });

  test('of a year that was only copied in from paper stays, and can be mended', async () => {
    const fresh = { ...COWS, minimums: { 2027: 'standard' }, createdAt: '2027-05-01T06:00:00.000Z' };
    const { save, shown } = await setUp({ categories: [fresh], entries: [entry('2025-12-01'), entry('2027-05-01')] });
    await save({ scheme: 'pasture_contribution' });
    expect(shown().minimums).toEqual({ 2025: 'standard', 2027: 'pasture_contribution' });
    await save({ pastMinimums: { 2025: 'none', 2026: 'standard' } });
    expect(shown().minimums).toEqual({ 2025: 'none', 2026: 'standard', 2027: 'pasture_contribution' });
  });
});

test('a form writes only what its user changed', async () => {
  const { save, shown } = await setUp({});
  const opened = shown();
  await save({ headCount: 30, scheme: 'pasture_contribution', tethered: true });
  await save({ name: 'Cows' }, opened);
  expect(shown()).toMatchObject({
    name: 'Cows',
    headCount: 30,
    tethered: true,
    minimums: { 2027: 'pasture_contribution' },
  });
});

test('an entry before the animals came asks first, moves that day, and one Undo takes back both', async () => {
  const { journal, shown, absences } = await setUp({ categories: [] });
  await journal.run(addCategory({ ...categoryValuesOf(tracked(NEWCOMER), 2026), since: '2027-05-18' }));
  const log = logOutings([outingOf(entry('2027-05-10', { categoryId: shown().id }))]);
  await expect(saveWith(journal, log)).rejects.toThrow('absent');
  const { undo } = await saveWith(journal, log, { absent: 'move' });
  expect(absences()).toEqual([[null, '2027-05-09']]);
  await journal.run(undoChange(undo));
  expect([absences(), await allEntries(journal)]).toEqual([[[null, '2027-05-17']], []]);
});

test('an entry during a sickness asks nothing', async () => {
  const { journal } = await setUp({ exemptions: [exemption('sickness', '2027-05-01', '2027-05-15')] });
  expect((await saveWith(journal, logOutings([outingOf(entry('2027-05-10'))]))).effect.added).toHaveLength(1);
});
