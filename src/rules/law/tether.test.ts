import { expect, test } from 'vitest';

import { COWS, entry, exemption, IN_YARD, stay, tracked } from '@/src/testing/fixtures';

import { tetherDeadline } from './tether';

test.each([
  ['after 10 days in', '2027-01-05', {}, null],
  ['after 11 days in, across the year’s end', '2027-01-06', {}, '2027-01-09'],
  ['when it is too late', '2027-01-12', {}, '2027-01-09'],
  ['outside the programme', '2027-01-06', { minimums: { 2016: 'none' } }, '2027-01-09'],
  ['goats', '2027-01-06', { species: 'goats' }, '2027-01-09'],
  ['not tethered', '2027-01-06', { tethered: false }, null],
  ['after an exempt day', '2027-01-06', { exemptions: [exemption('sickness', '2026-12-28', '2026-12-28')] }, null],
  [
    '11 days after an exempt day',
    '2027-01-09',
    { exemptions: [exemption('order', '2026-12-27', '2026-12-28')] },
    '2027-01-12',
  ],
  ['while exempt', '2027-01-20', { exemptions: [exemption('order', '2027-01-19', '2027-01-30')] }, null],
  ['on a stay', '2027-01-20', { stays: [stay('2026-12-25', '2026-12-25')] }, null],
])('last out on 25 December: %s', (_case, today, changes, deadline) => {
  const category = tracked({ ...COWS, tethered: true }, changes);
  expect(tetherDeadline({ category, entries: [entry('2026-12-25', IN_YARD)], lastEntry: '2026-12-25', today })).toBe(
    deadline,
  );
});

test('a run that began before the months in memory, or with the category, has its day too', () => {
  const category = tracked({ ...COWS, tethered: true, createdAt: '2026-12-01T08:00:00.000Z' });
  const deadline = (lastEntry) => tetherDeadline({ category, entries: [], lastEntry, today: '2027-03-01' });
  expect([deadline('2026-12-20'), deadline(null)]).toEqual(['2027-01-04', '2026-12-15']);
});
