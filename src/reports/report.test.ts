import { expect, test } from 'vitest';

import { translator } from '@/src/i18n/translate';
import { rosterOf } from '@/src/records/roster';
import { snapshotWith } from '@/src/testing/farmView';
import { COWS, entry, everyDay, exemption, FARM, MEADOW, stay, stayedIn } from '@/src/testing/fixtures';

import { reportOn } from './report';
import { reportHtml } from './reportHtml';

const t = translator('en');
const TODAY = '2027-07-20';

function reportOf(records, period = { span: 'recent' }) {
  const snapshot = snapshotWith(records);
  return reportOn(t, snapshot, rosterOf(snapshot, '', TODAY).categories, period, TODAY);
}
const lettersOf = ({ months }) => months.map(({ letters }) => letters.join('').trimEnd());
const NEW = { ...COWS, createdAt: '2027-07-10T06:00:00.000Z', tethered: true };

test('days before the journal begins are blank, as are days to come, and the rest say what they are', () => {
  const [cows] = reportOf({
    categories: [NEW],
    entries: everyDay('2027-07-10', '2027-07-12'),
    stayedIn: [stayedIn('2027-07-13')],
    exemptions: [exemption('order', '2027-07-15', '2027-07-16')],
    stays: [stay('2027-07-19', '2027-07-18')],
  }).categories;
  expect(lettersOf(cows)).toEqual([...Array(12).fill(''), '         PPP··XX··??']);
  expect(cows.facts).toMatch(/Kept tethered · Journal kept since 10.07.2027$/);
});

test('a permanent yard’s days are blank', () => {
  expect(
    lettersOf(reportOf({ categories: [{ ...COWS, minimums: { 2016: 'permanent_yard' } }] }).categories[0]).join(''),
  ).toBe('');
});

test('it begins with how many months are Met, and which are not', () => {
  const entries = [...everyDay('2027-05-01', '2027-06-20'), ...everyDay('2027-07-01', TODAY)];
  expect(reportOf({ entries }, { span: 'summer', year: 2027 }).result).toEqual([
    '1 of 3 months are Met.',
    'Dairy cows: June 2027 (Missed), July 2027 (On track)',
  ]);
});

test('tethered cows with no minimum have the season’s total', () => {
  const report = reportOf({
    categories: [{ ...NEW, minimums: { 2027: 'none' } }],
    entries: everyDay('2027-07-10', '2027-07-12'),
  });
  expect(reportHtml(t, report)).toContain('3 of 60 days this summer');
});

test('a direction mark in a user’s text cannot reach past it', () => {
  const text = 'a\u2069\u202eb';
  const html = reportHtml(
    t,
    reportOf({
      farm: { ...FARM, name: text, number: text },
      categories: [{ ...COWS, name: text }],
      locations: [{ ...MEADOW, name: text }],
      exemptions: [{ ...exemption('order', '2027-07-15', '2027-07-16'), note: text }],
      entries: [entry(TODAY, { note: `${text}\n${text}` })],
    }),
  );
  expect(html).toContain('\u202e');
  expect(html.replaceAll('\u2068a\u202eb\u2069', '')).not.toMatch(/[\u202e\u2069]/);
});
