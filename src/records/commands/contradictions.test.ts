import { describe, expect, test } from 'vitest';

import { forecastText } from '@/src/i18n/effects';
import { translator } from '@/src/i18n/translate';
import { reportOn } from '@/src/reports/report';
import { reportHtml } from '@/src/reports/reportHtml';
import { outingOf } from '@/src/rules/herd/outings';
import { concernsOf } from '@/src/rules/planning/attention';
import { phoneWith, twoPhones } from '@/src/testing/farmhand';
import { COWS, entry, everyDay, exemption, HEIFERS, IN_YARD, MEADOW, stayedIn } from '@/src/testing/fixtures';

import { figuresIn } from '../figures';
import { forecastOf } from '../saving';
import { farmViewOf } from '../situation';
import { archiveCategory } from './categories';
import { saveDays } from './day';
import { changeEntry, logOutings, logSpan } from './entries';
import { addExemptions } from './exemptions';
import { changeLocation } from './locations';
import { mendEntries } from './manyEntries';

const TODAY = '2027-07-20';
const out = (date, changes?) => outingOf(entry(date, changes));
const FORTNIGHT = { entries: everyDay('2027-07-01', '2027-07-14') };
const RAIN = { ...IN_YARD, reason: 'heavy_rain' };
const facts = (reason, first, last) => ({ categoryId: COWS.id, reason, first, last, note: null });

test.each([
  ['leave', '22/24 missed'],
  ['retype', '30/26 met'],
])('another meadow for a month with yard days asks, and "%s" gives %s', async (otherKind, verdict) => {
  const yardDays = [...everyDay('2027-06-23', '2027-06-28', IN_YARD), ...everyDay('2027-06-29', '2027-06-30', RAIN)];
  const phone = await phoneWith({ entries: [...everyDay('2027-06-01', '2027-06-22'), ...yardDays] });
  const { asked } = await phone.say(mendEntries(await phone.entries(), { locationId: 'alp' }), { otherKind });
  expect([asked[0].choices.map(({ effect }) => effect.changed.length), phone.verdict('2027-06')]).toEqual([
    [22, 30],
    verdict,
  ]);
});

test('a mistyped year is asked about, and a paper journal that reaches the first day is not', async () => {
  const phone = await phoneWith({ categories: [{ ...COWS, createdAt: '2027-07-01T06:00:00.000Z' }] });
  await expect(phone.say(logOutings([out('2026-07-19')]))).rejects.toThrow('early');
  await phone.say(logSpan(everyDay('2027-03-01', '2027-06-30').map(outingOf)));
  const [first] = await phone.entries();
  await expect(phone.say(changeEntry(first, out('2026-03-01')))).rejects.toThrow('early');
});

test.each([
  ['keep', '14/26 at_risk'],
  ['remove', '7/21 missed'],
])('a sickness over outings asks, and "%s" gives %s', async (exempted, verdict) => {
  const phone = await phoneWith(FORTNIGHT);
  const { asked } = await phone.say(addExemptions([facts('sickness', '2027-07-05', '2027-07-11')]), { exempted });
  expect([asked[0].doubt.outings.length, phone.verdict('2027-07')]).toEqual([7, verdict]);
});

test.each([
  ['later_day', '14/12 met'],
  ['remove', '10/9 met'],
])('archiving before the last entry asks, and "%s" gives %s', async (departed, verdict) => {
  const phone = await phoneWith(FORTNIGHT);
  const saved = await phone.say(archiveCategory(phone.category(), true, '2027-07-10'), { departed });
  expect([phone.category().archived, phone.verdict('2027-07')]).toEqual([true, verdict]);
  await phone.undo(saved);
  expect([phone.category().archived, phone.verdict('2027-07')]).toEqual([false, '14/26 at_risk']);
});

test('outings that another device logged after the animals left read "To check", also in the report', async () => {
  const { a, b, both } = await twoPhones({ entries: everyDay('2027-07-01', '2027-07-10') });
  await a.say(archiveCategory(a.category(), true, '2027-07-10'));
  await b.say(logSpan(everyDay('2027-07-11', '2027-07-14').map(outingOf)));
  await both();
  const t = translator('en');
  expect(a.verdict('2027-07')).toMatch(/to_check$/);
  expect(concernsOf(farmViewOf(a.journal.snapshot, '', TODAY))[0]).toMatchObject({
    kind: 'toCheck',
    absence: { first: '2027-07-11' },
  });
  expect(
    reportHtml(t, reportOn(t, a.journal.snapshot, [a.category()], { span: 'summer', year: 2027 }, TODAY)),
  ).toContain('To check');
});

test('an outing inside an absence with both ends moves no date, and a month that is Met without it stays Met', async () => {
  const phone = await phoneWith({ exemptions: [exemption('not_on_farm', '2027-05-01', '2027-09-30')] });
  await expect(phone.say(logOutings([out('2027-07-10')]))).rejects.toThrow('away');
  await phone.say(logOutings([out('2027-07-10')]), { away: 'save' });
  await phone.say(logSpan(everyDay('2027-05-01', '2027-05-26').map(outingOf)), { away: 'save' });
  expect(['2027-05', '2027-06', '2027-07'].map((month) => phone.verdict(month))).toEqual([
    '26/26 met',
    '0/0 not_on_farm',
    '1/1 to_check',
  ]);
});

test.each([
  ['retype', '0/26 missed'],
  ['keep', '14/26 at_risk'],
])('a pasture that becomes a yard asks, and "%s" gives %s', async (retyped, verdict) => {
  const phone = await phoneWith(FORTNIGHT);
  const meadow = phone.roster().locations.find(({ id }) => id === MEADOW.id);
  expect((await phone.say(changeLocation(meadow, { type: 'alpine_pasture' }))).asked).toEqual([]);
  const { asked } = await phone.say(changeLocation(meadow, { type: 'exercise_yard' }), { retyped });
  expect([asked.length, phone.verdict('2027-07')]).toEqual([1, verdict]);
});

test('an eleventh day of the dry period is asked about, however it is entered', async () => {
  const DRY = { ...IN_YARD, reason: 'dry_period' };
  const plain = entry('2027-07-09', IN_YARD);
  const phone = await phoneWith({ entries: [plain] });
  await phone.say(logSpan(everyDay('2027-07-10', '2027-07-19', DRY).map(outingOf)));
  for (const command of [
    logOutings([out(TODAY, DRY)]),
    saveDays({ days: [{ categoryId: COWS.id, date: TODAY, says: [DRY] }] }),
    mendEntries([plain], { reason: 'dry_period' }),
  ])
    await expect(phone.say(command)).rejects.toThrow('longDryPeriod');
});

test.each([
  [false, 'Saves 4 entries. Skips 3 days that are logged already.'],
  [true, 'Saves 7 entries.'],
])('a week on pasture over two rain days and a day indoors, with the switch %s: %s', async (alsoLogged, line) => {
  const phone = await phoneWith({
    entries: everyDay('2027-07-03', '2027-07-04', RAIN),
    stayedIn: [stayedIn('2027-07-06')],
  });
  const { revision } = phone.journal.snapshot;
  const forecast = await forecastOf(
    phone.journal,
    logSpan(everyDay('2027-07-01', '2027-07-07').map(outingOf), alsoLogged),
  );
  expect([forecastText(translator('en'), forecast), phone.journal.snapshot.revision]).toEqual([line, revision]);
});

describe('the farm’s days', () => {
  const MEADOW_LEG = { locationId: MEADOW.id, kind: 'pasture', reason: null };
  const row = (says, had?, categoryId = COWS.id) => ({ categoryId, date: TODAY, says, had });
  const mark = (phone) => figuresIn(phone.journal.snapshot, phone.category(), '2027-07', TODAY).marks[19];

  test('are all or none at the free tier’s limit, are never logged twice, and "stayed in" is free', async () => {
    const phone = await phoneWith({ entries: everyDay('2027-01-01', '2027-05-29') }, false);
    const days = [row([MEADOW_LEG]), row([MEADOW_LEG], undefined, HEIFERS.id)];
    await expect(phone.say(saveDays({ days }))).rejects.toThrow('limit');
    for (const added of [1, 0])
      expect((await phone.say(saveDays({ days: days.slice(1) }))).effect.added).toHaveLength(added);
    expect((await phone.say(saveDays({ days: [row('stayed_in')] }))).effect.stayedIn).toBe(1);
  });

  test('keep an entry’s note when its place changes, and leave a row alone that a sync has changed', async () => {
    const had = [entry(TODAY, { note: 'Fence mended' })];
    const phone = await phoneWith({ entries: had });
    await phone.say(saveDays({ days: [row([{ ...MEADOW_LEG, locationId: 'alp' }], had)] }));
    await phone.say(saveDays({ days: [row([], had)] }));
    expect(await phone.entries()).toMatchObject([{ locationId: 'alp', note: 'Fence mended' }]);
  });

  test('"stayed in" is synced, void while the day has an entry, and undone everywhere', async () => {
    const { a, b, both } = await twoPhones();
    const saved = await a.say(saveDays({ days: [row('stayed_in')] }));
    await both();
    const marks = [mark(b)];
    const logged = await b.say(logOutings([out(TODAY)]));
    marks.push(mark(b));
    await b.undo(logged);
    marks.push(mark(b));
    await a.undo(saved);
    await both();
    expect([...marks, mark(b)]).toEqual(['stayed_in', 'pasture', 'stayed_in', 'none']);
  });
});
