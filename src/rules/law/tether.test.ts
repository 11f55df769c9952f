import { expect, test } from 'vitest';

import { farmOn } from '@/src/testing/farmView';
import { COWS, entry, everyDay, exemption, FARM, IN_YARD, stay } from '@/src/testing/fixtures';

import { seasonTotal, tetherWarning } from './tether';

const TETHERED = { ...COWS, tethered: true };
const warning = (today, records = {}, cows = {}) => {
  const found = tetherWarning(
    farmOn(today, { categories: [{ ...TETHERED, ...cows }], entries: [entry('2026-11-01')], ...records }).herds[0],
    today,
  );
  return found && `${found.state} ${found.deadline.slice(5)}`;
};
const during = (reason, first, last) => ({ exemptions: [exemption(reason, first, last)] });

test.each([
  ['eleven days after an outing', '2026-11-12', {}, null],
  ['twelve days after', '2026-11-13', {}, 'near 11-16'],
  ['on the last lawful day', '2026-11-16', {}, 'near 11-16'],
  ['months later', '2027-02-01', {}, 'late 11-16'],
  ['after an outing today', '2026-11-14', { entries: [entry('2026-11-14')] }, null],
  ['after a day’s sickness', '2026-11-13', during('sickness', '2026-11-08', '2026-11-08'), 'near 11-16'],
  ['during an order', '2026-11-18', during('order', '2026-11-14', '2026-11-18'), null],
  [
    'after an order that covered the last lawful day',
    '2026-11-19',
    during('order', '2026-11-14', '2026-11-18'),
    'due 11-16',
  ],
  ['after an order that came too late', '2026-11-19', during('order', '2026-11-17', '2026-11-18'), 'late 11-16'],
  [
    'twelve days after they came',
    '2026-11-21',
    { entries: [], ...during('not_on_farm', null, '2026-11-09') },
    'near 11-24',
  ],
  ['on an unconfirmed stay in summer', '2027-07-20', { stays: [stay('2027-06-01', '2027-05-31')] }, null],
  ['on a forgotten stay in winter', '2026-11-20', { stays: [stay('2026-10-01', '2026-11-01')] }, 'unconfirmed 11-16'],
])('tethered cows %s', (_when, today, records, expected) => {
  expect(warning(today, records)).toBe(expected);
});

test.each([{ tethered: false }, { species: 'sheep' }, { archived: true }, { minimums: { 2016: 'permanent_yard' } }])(
  '%j is never warned',
  (cows) => {
    expect(warning('2026-12-01', {}, cows)).toBeNull();
  },
);

test.each([
  [{}, '2027-01', { season: 'winter', achieved: 12, required: 30 }],
  [{ species: 'goats' }, '2026-10', { season: 'summer', achieved: 2, required: 120 }],
  [{ minimums: { 2016: 'standard' } }, '2027-01', null],
  [{ tethered: false }, '2027-01', null],
])('with no minimum, %j has a season’s total in %s, in the mountain area too', (cows, month, total) => {
  const { herds } = farmOn('2027-01-20', {
    farm: { ...FARM, region: 'mountain' },
    categories: [{ ...TETHERED, minimums: { 2016: 'none' }, ...cows }],
    entries: [...everyDay('2026-10-30', '2026-11-10'), ...everyDay('2027-01-19', '2027-01-25', IN_YARD)],
  });
  expect(seasonTotal(herds[0], month, '2027-01-20')).toEqual(total);
});
