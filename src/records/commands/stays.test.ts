import { describe, expect, test } from 'vitest';

import { datesFrom } from '@/src/rules/calendar';
import { outingOf } from '@/src/rules/herd/outings';
import { overshotStays } from '@/src/rules/herd/stays';
import { COWS, entry, everyDay, exemption, farmWith, HEIFERS, IN_YARD, stay } from '@/src/testing/fixtures';
import { MemoryServer } from '@/src/testing/memoryServer';
import { devicesOn, EMPTY } from '@/src/testing/syncedDevices';
import { allEntries } from '@/src/testing/testDevice';

import { logDay } from './day';
import { changeEntry, deleteEntry, logOutings } from './entries';
import { beginStays, confirmStays, endStay } from './stays';
import { undoable, undoChange } from './undo';

const TODAY = '2027-07-20';
const ALP = stay('2027-07-10', '2027-07-09');
const { device, pair } = devicesOn('http://localhost');
const confirm = (through = TODAY) => confirmStays([ALP.id], through);
const days = async ({ journal }) =>
  (await allEntries(journal)).map(({ date, locationId }) => date.slice(8) + (locationId === 'yard' ? 'y' : '')).sort();
const span = (first, last) => datesFrom(`2027-07-${first}`, `2027-07-${last}`).map((date) => date.slice(8));
const stayOf = ({ roster }) => roster().categories[0].stays[0];
const onAlp = (records = {}) => device(farmWith({ stays: [ALP], ...records }), new MemoryServer());

test('a stay is logged from its first day through today, and later days wait to be confirmed', async () => {
  const phone = await device(farmWith(), new MemoryServer());
  expect(await phone.journal.run(beginStays([outingOf(entry('2027-07-18'))]))).toBe(3);
  phone.clock.now += 2 * 86_400_000;
  expect(await days(phone)).toEqual(span(18, 20));
  await phone.journal.run(confirmStays([stayOf(phone).id], '2027-07-30'));
  expect(await days(phone)).toEqual(span(18, 22));
});

test('confirming leaves alone days with an entry, exempt days and days taken out, and Undo makes them unconfirmed again', async () => {
  const phone = await onAlp({
    entries: [entry('2027-07-15', IN_YARD)],
    exemptions: [exemption('order', '2027-07-17', '2027-07-19')],
  });
  await phone.journal.run(confirm('2027-07-12'));
  await phone.journal.run(deleteEntry((await allEntries(phone.journal)).find(({ date }) => date === '2027-07-11')));
  const { undo } = await phone.journal.run(undoable(confirm()));
  const all = ['10', '12', '13', '14', '15y', '16', '20'];
  expect(await days(phone)).toEqual(all);
  await phone.journal.run(undoChange(undo));
  expect([await days(phone), stayOf(phone).confirmedThrough]).toEqual([['10', '12', '15y'], '2027-07-12']);
  await phone.journal.run(confirm());
  expect(await days(phone)).toEqual(all);
});

test.each([
  ['remove', span(10, 15)],
  ['keep', span(10, 18)],
])('ending it may %s what was confirmed after its last day, and points out nothing', async (rest, expected) => {
  const phone = await onAlp();
  await phone.journal.run(confirm('2027-07-18'));
  await phone.journal.run(endStay(ALP.id, '2027-07-15', rest));
  expect([await days(phone), overshotStays([stayOf(phone)], await allEntries(phone.journal), TODAY)]).toEqual([
    expected,
    [],
  ]);
});

test.each([
  ['day_only', [...span(10, 17), '18y', '19', '20'], null],
  ['ended', [...span(10, 17), '18y'], '2027-07-17'],
])('another location during a stay asks, and the answer %s is followed', async (answer, expected, last) => {
  const phone = await onAlp();
  await phone.journal.run(confirm());
  const inYard = logOutings([outingOf(entry('2027-07-18', IN_YARD))]);
  await expect(phone.journal.run(inYard)).rejects.toThrow('stay');
  await phone.journal.run(inYard, { stay: answer });
  expect([await days(phone), stayOf(phone).last]).toEqual([expected, last]);
});

test('a day is all or none at the free tier’s limit, and is never logged twice', async () => {
  const phone = await device(
    farmWith({ categories: [COWS, HEIFERS], entries: everyDay('2027-01-01', '2027-05-29') }),
    new MemoryServer(),
  );
  const outings = [COWS, HEIFERS].map(({ id }) => outingOf(entry(TODAY, { categoryId: id })));
  const save = (some) => phone.journal.run(logDay({ date: TODAY, outings: some, stays: [], left: [] }));
  await expect(save(outings)).rejects.toThrow('limit');
  expect([await save(outings.slice(1)), await save(outings.slice(1)), (await days(phone)).length]).toEqual([1, 0, 150]);
});

describe.each(['phone', 'tablet'])('two devices apart, the %s syncing first', (first) => {
  async function apart(onPhone, onTablet) {
    const devices = await pair(farmWith({ stays: [ALP] }), EMPTY, new MemoryServer());
    await onPhone(devices.phone);
    devices.tablet.clock.now += 3_600_000;
    await onTablet(devices.tablet);
    await devices[first].client.sync();
    await devices.both();
    expect(await allEntries(devices.tablet.journal)).toEqual(
      expect.arrayContaining(await allEntries(devices.phone.journal)),
    );
    expect([await days(devices.tablet), stayOf(devices.tablet)]).toEqual([
      await days(devices.phone),
      stayOf(devices.phone),
    ]);
    return devices.phone;
  }
  const confirming =
    (through?) =>
    ({ journal }) =>
      journal.run(confirm(through));

  test('confirm the same days, and end with one entry a day', async () => {
    const phone = await apart(confirming(), confirming('2027-07-15'));
    expect([await days(phone), stayOf(phone).confirmedThrough]).toEqual([span(10, 20), TODAY]);
  });

  test('a later confirmation brings back no day that was taken out, and undoes no note', async () => {
    const phone = await apart(async ({ journal }) => {
      await journal.run(logDay({ date: '2027-07-13', outings: [], stays: [ALP], left: [ALP] }));
      const [tenth, eleventh] = await allEntries(journal);
      await journal.run(changeEntry(tenth, { ...outingOf(tenth), note: 'Wolf seen' }));
      await journal.run(deleteEntry(eleventh));
    }, confirming());
    expect(await days(phone)).toEqual(['10', '12', ...span(14, 20)]);
    expect((await allEntries(phone.journal)).find(({ date }) => date === '2027-07-10').note).toBe('Wolf seen');
  });

  test('an undone confirmation takes nothing from the other device’s', async () => {
    const phone = await apart(confirming(), async ({ journal }) =>
      journal.run(undoChange((await journal.run(undoable(confirm('2027-07-15')))).undo)),
    );
    expect(await days(phone)).toEqual(span(10, 20));
  });

  test('an end beats a later confirmation, whose days past it are pointed out', async () => {
    const phone = await apart(({ journal }) => journal.run(endStay(ALP.id, '2027-07-15', 'remove')), confirming());
    const pointedOut = async () => overshotStays([stayOf(phone)], await allEntries(phone.journal), TODAY).length;
    expect([stayOf(phone).last, await pointedOut()]).toEqual(['2027-07-15', 1]);
    await phone.journal.run(endStay(ALP.id, '2027-07-15', 'remove'));
    expect([await days(phone), await pointedOut()]).toEqual([span(10, 15), 0]);
  });
});
