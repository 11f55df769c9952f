import { expect, test } from 'vitest';

import { entry, everyDay } from '@/src/testing/fixtures';

import { cellsOf, flip, NOTHING_SELECTED, reachTo, selectedDays, selectedEntries, selectionOfSave } from './selection';

const tapped = (...dates) => dates.reduce((before, date) => reachTo(before, ['cows'], date), NOTHING_SELECTED);
const days = (selection) => cellsOf(selectedDays(selection)).map(({ date }) => date.slice(5));

test.each([
  [['2027-07-02', '2027-06-30'], '2027-06-30', '2027-07-02'],
  [['2027-07-01', '2027-07-10', '2027-07-03'], '2027-07-03', '2027-07-10'],
  [['2027-07-01', '2027-07-10', '2027-07-08'], '2027-07-01', '2027-07-08'],
  [['2025-01-01', '2027-07-01'], '2026-07-01', '2027-07-01'],
])('taps on %j select %s to %s', (taps, first, last) => expect(tapped(...taps).range).toEqual({ first, last }));

test('weekdays thin a range out, and single days go in or out', () => {
  const mondays = { ...tapped('2027-06-27', '2027-07-13'), weekdays: [0] };
  expect(days(mondays)).toEqual(['06-28', '07-05', '07-12']);
  const flipped = flip(flip(mondays, ['cows'], '2027-07-05'), ['cows'], '2027-08-01');
  expect(days(flipped)).toEqual(['06-28', '07-12', '08-01']);
  expect(days(flip(flipped, ['cows'], '2027-07-05'))).toContain('07-05');
});

test('a save’s selection leaves out other entries, also on its days', () => {
  const saved = [entry('2027-06-30'), entry('2027-07-02')];
  const all = [...saved, ...everyDay('2027-06-30', '2027-07-02', { locationId: 'night' })];
  const selection = selectionOfSave(saved);
  expect(days(selection)).toEqual(['06-30', '07-02']);
  expect(selectedEntries(selection, selectedDays(selection), all)).toEqual(saved);
});
