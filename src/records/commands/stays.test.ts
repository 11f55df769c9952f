import { describe, expect, test } from 'vitest';

import { effectSummary, forecastText } from '@/src/i18n/effects';
import { translator } from '@/src/i18n/translate';
import { addDays } from '@/src/rules/calendar';
import { outingOf } from '@/src/rules/herd/outings';
import { stayOn } from '@/src/rules/herd/stays';
import { concernsOf } from '@/src/rules/planning/attention';
import { phoneWith, twoPhones } from '@/src/testing/farmhand';
import { COWS, entry, everyDay, exemption, HEIFERS, IN_YARD, stay, stayedIn } from '@/src/testing/fixtures';

import { save } from '../saving';
import { farmViewOf } from '../situation';
import { usageOf } from '../usage';
import { saveDays } from './day';
import { changeEntry, deleteEntry, logOutings, logSpan } from './entries';
import { changeExemption } from './exemptions';
import { deleteEntries, deleteFutureEntries, mendEntries } from './manyEntries';
import { mergeCategory } from './merge';
import { beginStays, changeStay, confirmStays, deleteStay, endStays } from './stays';

const TODAY = '2027-07-20';
const DAY = 86_400_000;
const RUNNING = stay('2027-07-10', '2027-07-09');
const out = (date, changes?) => outingOf(entry(date, changes));
const confirm = (through = TODAY) => confirmStays([RUNNING.id], through);
const SURE = { longStay: 'confirm' };
const counts = ({ added, removed }) => [added.length, removed.length];

async function begun(first, records?) {
  const phone = await phoneWith(records);
  await phone.say(beginStays([out(first)]));
  return { ...phone, own: () => phone.category().stays[0] };
}

describe('a stay offers days', () => {
  test('through today, and confirming does not change it', async () => {
    const phone = await begun('2027-07-18');
    const { stays, facts } = phone.journal.snapshot.head;
    phone.clock.now += 2 * DAY;
    expect([await phone.runs(), phone.offered()]).toEqual([['07-18..07-20 meadow'], ['07-21..07-22']]);
    await phone.say(confirmStays([phone.own().id], '2027-07-30'));
    expect(await phone.runs()).toEqual(['07-18..07-22 meadow']);
    expect(phone.journal.snapshot.head).toMatchObject({ stays, facts });
  });

  test('that have no entry, exemption or "stayed in", and again after Undo', async () => {
    const phone = await phoneWith({
      stays: [RUNNING],
      entries: [entry('2027-07-15', IN_YARD)],
      exemptions: [exemption('order', '2027-07-17', '2027-07-19')],
      stayedIn: [stayedIn('2027-07-11')],
    });
    const offers = ['07-10', '07-12..07-14', '07-16', '07-20'];
    const saved = await phone.say(confirm());
    expect(await phone.runs()).toEqual([...offers.map((run) => `${run} meadow`), '07-15 yard']);
    await phone.undo(saved);
    expect([await phone.runs(), phone.offered()]).toEqual([['07-15 yard'], offers]);
  });

  test('that a shortened sickness has left', async () => {
    const sick = exemption('sickness', '2027-07-05', '2027-07-11');
    const phone = await begun('2027-07-01', { exemptions: [sick] });
    await phone.say(
      changeExemption(sick, {
        categoryId: COWS.id,
        first: sick.first,
        last: '2027-07-07',
        reason: 'sickness',
        note: null,
      }),
    );
    expect(phone.offered()).toEqual(['07-08..07-11']);
  });

  test('unless a later stay holds them', async () => {
    const phone = await phoneWith({
      stays: [RUNNING, stay('2027-07-13', '2027-07-12', { locationId: 'alp', last: '2027-07-15' })],
    });
    await phone.say(
      confirmStays(
        phone.category().stays.map(({ id }) => id),
        TODAY,
      ),
      SURE,
    );
    expect(await phone.runs()).toEqual(['07-10..07-12 meadow', '07-16..07-20 meadow', '07-13..07-15 alp']);
    expect(stayOn(phone.category(), '2027-07-14').locationId).toBe('alp');
  });

  test('no further back than ten years', async () => {
    const phone = await phoneWith({ stays: [{ ...RUNNING, first: '1990-01-01', confirmedThrough: '1989-12-31' }] });
    await phone.say(confirm(), SURE);
    expect((await phone.entries())[0].date).toBe('2017-07-20');
  });

  test.each([
    ['by itself', confirm],
    ['with the day', (through) => saveDays({ days: [], confirm: { stayIds: [RUNNING.id], through } })],
  ])('and confirming more than seven %s asks', async (_way, command) => {
    const phone = await phoneWith({ stays: [RUNNING] });
    await expect(phone.say(command('2027-07-17'))).rejects.toThrow('longStay');
    expect((await phone.say(command('2027-07-16'))).effect.added).toHaveLength(7);
  });
});

describe('taking days out of a stay', () => {
  test.each([
    ['stayed_in', [2, 4], ['07-10.. meadow'], []],
    ['offer', [2, 4], ['07-10.. meadow'], ['07-12..07-13']],
    ['follow', [0, 3], ['07-13.. meadow'], []],
    ['follow', [8, 11], ['07-10..07-17 meadow'], []],
    ['follow', [0, 11], [], []],
  ])('asks, and "%s" for the entries %j is followed', async (takenOut, range, stays, offered) => {
    const phone = await begun('2027-07-10');
    const command = deleteEntries((await phone.entries()).slice(...range));
    await expect(phone.say(command)).rejects.toThrow('takenOut');
    await phone.say(command, { takenOut });
    expect([phone.stays(), phone.offered()]).toEqual([stays, offered]);
  });

  test.each([
    [{ categoryId: HEIFERS.id }, [], ['07-10.. meadow']],
    [{ locationId: 'alp' }, ['07-10.. alp'], []],
  ])('by moving all to %j takes it along', async (mend, ofCows, ofHeifers) => {
    const phone = await begun('2027-07-10');
    await phone.say(mendEntries(await phone.entries(), mend), { takenOut: 'follow' });
    expect([phone.stays(), phone.stays(HEIFERS.id)]).toEqual([ofCows, ofHeifers]);
  });

  test('by unticking its row asks too, and confirms no earlier day', async () => {
    const phone = await phoneWith({ stays: [RUNNING] });
    await phone.say(saveDays({ days: [], unticked: [{ ...RUNNING, date: TODAY }] }), { takenOut: 'follow' });
    expect([phone.stays(), await phone.runs()]).toEqual([['07-10..07-19 meadow'], []]);
  });

  test('leaves the heifers their entries, whatever then happens to the cows’ stay', async () => {
    const phone = await begun('2027-07-10');
    await phone.say(mendEntries(await phone.entries(), { categoryId: HEIFERS.id }), { takenOut: 'offer' });
    await phone.say(logOutings([out('2027-07-15', IN_YARD)]), { elsewhere: 'day_only' });
    await phone.say(endStays([phone.own().id], '2027-07-10'));
    expect(await phone.runs(HEIFERS.id)).toEqual(['07-10..07-20 meadow']);
  });

  test.each([
    ['2027-07-01', 20],
    ['2027-07-02', 19],
  ])('lets it be begun again from %s', async (first, saved) => {
    const phone = await begun('2027-07-02');
    await phone.say(endStays([phone.own().id], TODAY));
    await phone.say(deleteEntries(await phone.entries()), { takenOut: 'offer' });
    expect((await phone.say(beginStays([out(first)]), { elsewhere: 'ended' })).effect.added).toHaveLength(saved);
    expect([phone.verdict('2027-07'), phone.stays()]).toEqual([`${saved}/26 on_track`, [`${first.slice(5)}.. meadow`]]);
  });
});

describe('another place during a stay', () => {
  test.each([
    ['day_only', ['07-10..07-17 meadow', '07-19..07-20 meadow'], null, [1, 1]],
    ['as_well', ['07-10..07-20 meadow'], null, [1, 0]],
    ['ended', ['07-10..07-17 meadow'], '2027-07-17', [1, 3]],
  ])('asks with the counts, and "%s" is followed', async (elsewhere, runs, last, said) => {
    const phone = await begun('2027-07-10');
    const { asked, effect } = await phone.say(logOutings([out('2027-07-18', IN_YARD)]), { elsewhere });
    expect([counts(asked[0].choices.find(({ answer }) => answer === elsewhere).effect), counts(effect)]).toEqual([
      said,
      said,
    ]);
    expect([await phone.runs(), phone.own().last]).toEqual([[...runs, '07-18 yard'], last]);
  });

  test.each([logOutings, beginStays])('says once that it writes 80 entries, before and after', async (command) => {
    const phone = await phoneWith({ stays: [stay('2027-05-01', '2027-05-01')], entries: [entry('2027-05-01')] });
    const { asked, effect } = await phone.say(command([out(TODAY, { locationId: 'alp' })]), { elsewhere: 'ended' });
    const t = translator('en');
    expect([asked.length, forecastText(t, asked[0].choices.at(-1).effect), effectSummary(t, effect)]).toEqual([
      1,
      'Saves 80 entries.',
      '80 entries saved',
    ]);
  });

  test('is asked again if a sync changes the count while the question is open', async () => {
    const phone = await phoneWith({ stays: [RUNNING] });
    const removals = [];
    await save(phone.journal, logOutings([out('2027-07-11', IN_YARD)]), async (_doubt, choices) => {
      if (removals.push(choices.at(-1).effect.removed.length) === 1) await phone.say(confirm(), SURE);
      return 'ended';
    });
    expect(removals).toEqual([0, 10]);
  });
});

describe('ending, changing and deleting a stay', () => {
  const pointedOut = ({ journal }) =>
    concernsOf(farmViewOf(journal.snapshot, '', TODAY), ['overshot', 'future']).map(({ kind }) => kind);

  test.each([
    ['remove', '07-10..07-15 meadow'],
    ['keep', '07-10..07-20 meadow'],
  ])('may %s what was confirmed after its last day', async (pastEnd, run) => {
    const phone = await begun('2027-07-10');
    await phone.say(endStays([phone.own().id], '2027-07-15'), { pastEnd });
    expect([await phone.runs(), pointedOut(phone)]).toEqual([[run], []]);
  });

  test('an end on the wrong day can be taken back at any time', async () => {
    const phone = await begun('2027-07-10');
    await phone.say(endStays([phone.own().id], '2027-07-15'), { pastEnd: 'remove' });
    await phone.say(changeStay(phone.own(), { last: null }));
    expect([phone.stays(), phone.offered()]).toEqual([['07-10.. meadow'], ['07-16..07-20']]);
  });

  test.each([
    [{ first: '2027-07-12', locationId: 'alp' }, 'along', ['07-12..07-20 alp']],
    [{ first: '2027-07-12', locationId: 'alp' }, 'alone', ['07-10..07-20 meadow']],
    [{ categoryId: HEIFERS.id }, 'along', []],
    [null, 'along', []],
    [null, 'alone', ['07-10..07-20 meadow']],
  ])('the change %j takes its entries %s, with one Undo', async (facts, stayChanged, runs) => {
    const phone = await begun('2027-07-10');
    const saved = await phone.say(facts ? changeStay(phone.own(), facts) : deleteStay(phone.own()), { stayChanged });
    expect(await phone.runs()).toEqual(runs);
    await phone.undo(saved);
    expect([await phone.runs(), phone.stays()]).toEqual([['07-10..07-20 meadow'], ['07-10.. meadow']]);
  });

  test('works at the free tier’s limit, where its days stay unconfirmed', async () => {
    const phone = await phoneWith(
      { stays: [RUNNING], entries: everyDay(addDays('2027-07-18', -149), '2027-07-18') },
      false,
    );
    expect((await phone.say(endStays([RUNNING.id], TODAY))).effect.skipped.unconfirmed).toBe(2);
    expect([phone.stays(), phone.offered()]).toEqual([['07-10..07-20 meadow'], ['07-19..07-20']]);
    await expect(phone.say(confirm())).rejects.toThrow('limit');
  });

  test('works on one that a wrong clock began a year ahead', async () => {
    const phone = await phoneWith();
    phone.clock.now += 366 * DAY;
    await phone.say(beginStays([out('2028-07-18')]));
    phone.clock.now -= 366 * DAY;
    await phone.say(endStays([phone.category().stays[0].id], TODAY), { pastEnd: 'remove' });
    expect([phone.stays(), await phone.runs()]).toEqual([[], []]);
  });

  test.each([
    [endStays([RUNNING.id], TODAY), '07-10..07-20 meadow'],
    [deleteFutureEntries, '07-10..07-21 meadow'],
  ])('what a wrong clock confirmed raises a notice, and can all be removed', async (command, run) => {
    const phone = await phoneWith({ stays: [RUNNING] });
    phone.clock.now += 366 * DAY;
    await phone.say(confirm('2028-07-20'), SURE);
    phone.clock.now -= 366 * DAY;
    expect(pointedOut(phone)).toEqual(['future']);
    await phone.say(command, { pastEnd: 'remove' });
    expect([await phone.runs(), pointedOut(phone)]).toEqual([[run], []]);
  });

  test('an end beats a confirmation elsewhere, whose days past it are pointed out, and whose Undo leaves it ended', async () => {
    const { a, b, both } = await twoPhones({ stays: [RUNNING] });
    await a.say(endStays([RUNNING.id], '2027-07-15'));
    const confirmed = await b.say(confirm(), SURE);
    await both();
    expect([await a.runs(), pointedOut(a)]).toEqual([['07-10..07-20 meadow'], ['overshot']]);
    await b.undo(confirmed);
    await both();
    expect([a.stays(), await a.runs(), pointedOut(a)]).toEqual([['07-10..07-15 meadow'], ['07-10..07-15 meadow'], []]);
  });
});

describe('two devices apart', () => {
  test('that begin the same stay have one entry a day, and one end', async () => {
    const { a, b, both } = await twoPhones();
    await a.say(beginStays([out('2027-07-10')]));
    await b.say(beginStays([out('2027-07-12', { note: 'Wolf seen' })]));
    await b.say(endStays([b.category().stays[0].id], TODAY));
    await both();
    expect([await a.runs(), a.stays(), usageOf(a.journal.snapshot).entries]).toEqual([
      ['07-10..07-20 meadow'],
      ['07-10..07-20 meadow'],
      11,
    ]);
    const [, , , moved, deleted] = await a.entries();
    expect(moved.note).toBe('Wolf seen');
    await a.say(changeEntry(moved, { ...outingOf(moved), locationId: 'alp' }));
    await a.say(deleteEntry(deleted), { takenOut: 'stayed_in' });
    await both();
    expect([await b.runs(), b.offered()]).toEqual([['07-10..07-12 meadow', '07-15..07-20 meadow', '07-13 alp'], []]);
  });

  test('as have two categories on one stay that are merged', async () => {
    const phone = await phoneWith();
    await phone.say(beginStays([out('2027-07-10'), out('2027-07-10', { categoryId: HEIFERS.id })]));
    await phone.say(mergeCategory(HEIFERS.id, COWS.id));
    await phone.say(endStays([phone.category().stays[0].id], '2027-07-15'), { pastEnd: 'remove' });
    expect([await phone.runs(), phone.stays(), usageOf(phone.journal.snapshot).entries]).toEqual([
      ['07-10..07-15 meadow'],
      ['07-10..07-15 meadow'],
      6,
    ]);
  });

  test('keep the days that one confirmed, when the other logs the yard for them and takes that back', async () => {
    const { a, b, both } = await twoPhones({ stays: [RUNNING] });
    await a.say(confirm(), SURE);
    await b.undo(await b.say(logSpan(everyDay('2027-07-10', TODAY, IN_YARD).map(outingOf)), { elsewhere: 'day_only' }));
    await both();
    expect(await b.runs()).toEqual(['07-10..07-20 meadow']);
  });
});

test('"End stay" does not lengthen one that has ended into the next', async () => {
  const ended = stay('2027-07-01', '2027-06-30', { last: '2027-07-05' });
  const phone = await phoneWith({ stays: [ended, RUNNING] });
  await phone.say(endStays([ended.id], '2027-07-12'));
  expect([phone.stays(), await phone.runs()]).toEqual([
    ['07-01..07-05 meadow', '07-10.. meadow'],
    ['07-01..07-05 meadow'],
  ]);
});

test('an earlier end removes no day of a later stay at the same place', async () => {
  const phone = await phoneWith({ stays: [stay('2027-07-01', '2027-06-30', { last: '2027-07-05' }), RUNNING] });
  const ids = phone.category().stays.map(({ id }) => id);
  await phone.say(confirmStays(ids, TODAY), SURE);
  await phone.say(endStays([ids[0]], '2027-07-03'), { pastEnd: 'remove' });
  expect(await phone.runs()).toEqual(['07-01..07-03 meadow', '07-10..07-20 meadow']);
});
