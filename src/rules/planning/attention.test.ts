import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { dismissNotices } from '@/src/records/commands/categories';
import { logSpan } from '@/src/records/commands/entries';
import { farmViewOf } from '@/src/records/situation';
import { dayWithEntries } from '@/src/testing/arbitraries';
import { twoPhones } from '@/src/testing/farmhand';
import { farmOn } from '@/src/testing/farmView';
import { COWS, entry, everyDay, exemption, IN_YARD, stay, stayedIn } from '@/src/testing/fixtures';

import { addDays, datesFrom, weekdayOf } from '../calendar';
import { concernsOf } from './attention';
import { usualWeekdays } from './usualDays';
import { outingOf } from '../herd/outings';

const since = (date, more = {}) => [{ ...COWS, createdAt: `${date}T06:00:00.000Z`, ...more }];
const onWeekdays = (first, last, weekdays) =>
  everyDay(first, last, IN_YARD).filter(({ date }) => weekdays.includes(weekdayOf(date)));
const monWedFri = (last) => onWeekdays('2027-01-01', last, [0, 2, 4]);
const found = (kind, today, records) => concernsOf(farmOn(today, records), [kind]);
const gaps = (today, records) =>
  found('gap', today, records).map(({ span }) => `${span.first.slice(5)}..${span.last.slice(5)}`);
const open = (today, records) => found('openDay', today, records).map(({ date }) => date.slice(5));
const PIGS = { ...COWS, species: 'pigs', minimums: { 2016: 'daily' } };

describe('usual days', () => {
  const usual = (date, entries, more?) =>
    usualWeekdays('valley', farmOn(date, { entries, ...more }).herds[0], date).join('');

  test.each([
    ['two weeks alike', '2027-02-01', monWedFri('2027-01-31'), '024'],
    ['two weeks that differ, in winter', '2027-02-01', [...monWedFri('2027-01-31'), entry('2027-01-26')], ''],
    ['no habit, in summer', '2027-07-20', [entry('2027-07-10')], '0123456'],
    ['October, in November', '2027-11-01', everyDay('2027-10-01', '2027-10-31'), ''],
    ['last winter', '2027-11-01', monWedFri('2027-04-30'), ''],
  ])('from %s', (_what, date, entries, expected) => expect(usual(date, entries)).toBe(expected));

  test('are all days with a minimum of every day', () => {
    expect(usual('2027-02-01', monWedFri('2027-01-31'), { categories: [PIGS] })).toBe('0123456');
  });
});

describe('the three-day notice', () => {
  test.each([
    ['a forgotten Wednesday', {}, ['01-27']],
    ['an exemption', { exemptions: [exemption('order', '2027-01-27', '2027-01-27')] }, []],
    ['a stay', { stays: [stay('2027-01-26', '2027-01-25')] }, []],
    ['"stayed in"', { stayedIn: [stayedIn('2027-01-27')] }, []],
    ['a permanent yard', { categories: [{ ...COWS, minimums: { 2016: 'permanent_yard' } }] }, []],
  ])('with %s', (_what, more, expected) => {
    expect(open('2027-01-29', { entries: monWedFri('2027-01-25'), ...more })).toEqual(expected);
  });
});

describe('a gap', () => {
  const until = (last, more?) => ({ entries: everyDay('2027-06-01', last), ...more });

  test('takes the three-day notice’s place on the fourth day', () => {
    expect([gaps('2027-06-14', until('2027-06-10')), open('2027-06-14', until('2027-06-10'))]).toEqual([
      [],
      ['06-11', '06-12', '06-13'],
    ]);
    expect([gaps('2027-06-15', until('2027-06-10')), open('2027-06-15', until('2027-06-10'))]).toEqual([
      ['06-11..06-14'],
      [],
    ]);
  });

  test.each([
    ['six empty days with a minimum', COWS, ['2027-01-16', '2027-01-17'], '01-11..01-16'],
    [
      'seven if they are only tethered',
      { ...COWS, tethered: true, minimums: { 2016: 'none' } },
      ['2027-01-17', '2027-01-18'],
      '01-11..01-17',
    ],
  ])('on a farm with irregular days is %s', (_what, category, days, gap) => {
    const records = { categories: [category], entries: [entry('2027-01-10')] };
    expect(days.map((today) => gaps(today, records))).toEqual([[], [gap]]);
  });

  test('is not hidden by logging today, reaches back as far as it goes, and shows until the next month is over', () => {
    const entries = [entry('2027-03-10'), ...everyDay('2027-06-12', '2027-08-01')];
    expect(['2027-06-12', '2027-07-31', '2027-08-01'].map((today) => gaps(today, { entries }))).toEqual([
      ['03-11..06-11'],
      ['03-11..06-11'],
      [],
    ]);
  });

  test('does not show where its month is Met, or no journal is needed', () => {
    const none = { ...COWS, minimums: { 2016: 'none' } };
    expect(gaps('2027-07-01', until('2027-06-26'))).toEqual([]);
    expect(
      [none, { ...none, tethered: true }].map((cows) =>
        gaps('2027-06-20', until('2027-06-10', { categories: [cows] })),
      ),
    ).toEqual([[], ['06-11..06-19']]);
  });

  test('holds only empty days, and no open day of the last three goes unnamed', () => {
    fc.assert(
      fc.property(dayWithEntries, fc.nat(12), ({ today, entries: all }, share) => {
        const entries = all.filter((one, at) => one.categoryId === COWS.id && at % 12 < share / 3);
        const farm = farmOn(today, { entries });
        const logged = new Set(entries.map(({ date }) => date));
        const named = concernsOf(farm, ['gap', 'openDay']).flatMap(({ span, date }) =>
          span ? datesFrom(span.first, span.last) : date,
        );
        const isEmpty = (date) => date < today && !logged.has(date) && [...logged].some((other) => other < date);
        expect(named.every(isEmpty)).toBe(true);
        for (const date of datesFrom(addDays(today, -3), today).filter(isEmpty))
          if (usualWeekdays('valley', farm.herds[0], date).includes(weekdayOf(date))) expect(named).toContain(date);
      }),
    );
  });
});

describe('warnings', () => {
  const outlook = (today, entries) =>
    found('outlook', today, { entries }).map(({ days, required }) => `${days}/${required}`);

  test('the outlook shows from the 1st, takes open days as out, and goes once a day is added', () => {
    expect(outlook('2027-01-04', onWeekdays('2026-12-01', '2027-01-03', [0, 2, 4]))).toEqual([]);
    for (const [today, last] of [
      ['2027-02-01', '2027-01-31'],
      ['2027-02-08', '2027-02-07'],
      ['2027-02-08', '2027-02-08'],
      ['2027-02-08', '2027-02-04'],
    ])
      expect(outlook(today, monWedFri(last))).toEqual(['12/13']);
    expect(outlook('2027-02-09', [...monWedFri('2027-02-08'), entry('2027-02-09')])).toEqual([]);
  });

  test('a Missed month is named through the next, until it is mended or dismissed', async () => {
    const records = {
      categories: since('2027-06-01'),
      entries: [...everyDay('2027-06-01', '2027-06-24'), ...everyDay('2027-07-01', '2027-07-31')],
    };
    expect(
      ['2027-06-30', '2027-07-01', '2027-07-31', '2027-08-01'].map(
        (today) => found('lastMonth', today, records).length,
      ),
    ).toEqual([0, 1, 1, 0]);
    const { a, b, both } = await twoPhones(records);
    const named = () => concernsOf(farmViewOf(b.journal.snapshot, '', '2027-07-20'), ['lastMonth']);
    const mended = await b.say(logSpan(everyDay('2027-06-25', '2027-06-26').map(outingOf)));
    expect(named()).toEqual([]);
    await b.undo(mended);
    await a.say(dismissNotices(named()));
    await both();
    expect(named()).toEqual([]);
  });

  test('the new season is named in the week before, until they have been on pasture', () => {
    const named = (today, more = []) =>
      found('newSeason', today, { entries: [entry('2027-04-20', IN_YARD), ...more] }).length;
    expect([
      named('2027-04-23'),
      named('2027-04-24'),
      named('2027-04-30'),
      named('2027-05-01'),
      named('2027-04-30', [entry('2027-04-30')]),
    ]).toEqual([0, 1, 1, 0, 0]);
  });

  test('a shortened month with no day lost is On track, and At risk once one is', () => {
    const status = (today, first) => {
      const farm = farmOn(today, {
        exemptions: [exemption('not_on_farm', null, '2027-09-17')],
        entries: everyDay(first, addDays(today, -1)),
      });
      return farm.figuresOf(farm.herds[0], '2027-09', today).status;
    };
    expect(new Set(datesFrom('2027-09-18', '2027-09-29').map((today) => status(today, '2027-09-18')))).toEqual(
      new Set(['on_track']),
    );
    expect(status('2027-09-20', '2027-09-19')).toBe('at_risk');
  });

  test('pigs that are At risk lead to the day that they lack', () => {
    const entries = [...everyDay('2027-07-01', '2027-07-17'), entry('2027-07-19')];
    expect(found('atRisk', '2027-07-20', { categories: [PIGS], entries })).toMatchObject([{ date: '2027-07-18' }]);
  });

  test('come in their order: records, a gap, today’s limits, the rest', () => {
    const entries = [
      entry('2027-03-20', IN_YARD),
      ...everyDay('2027-04-01', '2027-04-10', IN_YARD),
      entry('2028-01-01'),
    ];
    const kinds = concernsOf(farmOn('2027-04-25', { categories: [{ ...COWS, tethered: true }], entries })).map(
      ({ kind }) => kind,
    );
    expect(kinds).toEqual(['future', 'gap', 'gap', 'tether', 'atRisk', 'lastMonth', 'newSeason']);
  });
});
