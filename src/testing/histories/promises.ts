import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';

import { backupOf, type Backup } from '@/src/backup/backupFormat';
import type { Effect } from '@/src/records/effect';
import { figuresIn } from '@/src/records/figures';
import type { Journal } from '@/src/records/journal';
import { usageOf } from '@/src/records/usage';
import { addDays, monthOf, zurichDate } from '@/src/rules/calendar';
import { cellKey } from '@/src/rules/herd/outings';
import { isDeleted, type Row } from '@/src/rules/records';

import { rosterOn } from '../testDevice';
import type { Saying } from './deeds';
import { schemeOf, shifted, stayedInOn, verdictOf, within } from './reference';
import type { Said, SaidOuting, SaidStay } from './reference';
import { emptiedStayDays, type Replies } from './sayings';

// The journal's five promises, as checks on what a device exports, says and stores.

export const exportOf = async (journal: Journal): Promise<Backup> =>
  backupOf(
    await journal.loadAll(),
    { language: 'en', notifyEnabled: false, notifyTime: '07:00' },
    'Recovered',
    journal.platform.now(),
  );

const lineOf = ({ categoryId, date, locationId, kind }: SaidOuting): string =>
  [categoryId, date, locationId, kind].join(' ');

const distinct = (lines: string[]): string[] => [...new Set(lines)].sort();

/** Entries are the only truth, twins are one, and each month has the verdict that follows from what was said. */
export function checkVerdicts(journal: Journal, said: Said): void {
  const today = zurichDate(journal.platform.now());
  const confirmed = said.entries.filter(({ stayId }) => stayId).map((one) => lineOf(one) + one.reason);
  assert.equal(distinct(confirmed).length, confirmed.length, 'a confirmed day shows twice');
  assert.equal(usageOf(journal.snapshot).entries, said.entries.length, 'entries are miscounted');
  const months = distinct([today, addDays(today, -31), ...said.entries.map(({ date }) => date)].map(monthOf)).filter(
    (month) => month <= today,
  );
  for (const shown of rosterOn(journal).categories) {
    // An export does not hold a departure that is only assumed.
    if (shown.exemptions.some(({ assumed }) => assumed)) continue;
    const [category] = said.categories.filter(({ id }) => id === shown.id);
    const left = said.exemptions.some(
      (one) => one.categoryId === shown.id && !one.last && within(one, shifted(today, 1)),
    );
    assert.equal(shown.archived, left, 'being archived and having left disagree');
    for (const month of months) {
      const { achieved, required, status } = figuresIn(journal.snapshot, shown, month, today);
      assert.equal(
        `${achieved}/${required} ${status}`,
        verdictOf(said, category, month, today),
        `the verdict of ${month} is wrong`,
      );
    }
  }
}

/** What decides a verdict and is no list, by name. */
export const decidingFacts = ({ farm, categories }: Said): Map<string, unknown> =>
  new Map<string, unknown>([
    ['farm area', farm.region],
    ...categories.flatMap(
      (one) =>
        [
          [`${one.id} minimum`, schemeOf(one, '2027')],
          [`${one.id} tethered`, !!one.tethered],
        ] as const,
    ),
  ]);

const spansOf = (records: (Said['exemptions'][number] | SaidStay)[]): string[] =>
  records
    .map((one) => [one.categoryId, one.first, one.last, 'reason' in one ? one.reason : one.locationId].join(' '))
    .sort();

const daysInOf = (said: Said): string[] =>
  distinct(said.stayedIn.filter((one) => stayedInOn(said, one.categoryId, one.date)).map(cellKey));

/** The journal holds what was said, and nothing else. `hidden` are the "stayed in" that an entry makes void. */
export function checkWritten(
  saying: Saying,
  replies: Replies,
  before: Said,
  after: Said,
  hidden: Said['stayedIn'],
): void {
  const expected = structuredClone({ ...before, stayedIn: hidden });
  saying.apply(expected, replies);
  if (replies.takenOut === 'stayed_in')
    expected.stayedIn.push(...emptiedStayDays({ ...before, exemptions: after.exemptions }, after));
  const merges = saying.name.startsWith('merge');
  // A move drops an entry whose type the day has already, so places and types are checked apart.
  const places = (said: Said): string[] => distinct(said.entries.map((one) => lineOf({ ...one, kind: '' })));
  assert.deepEqual(places(after), places(expected), 'the outings are not those that were said');
  const wanted = new Set(expected.entries.map(lineOf));
  assert(
    after.entries.every((one) => wanted.has(lineOf(one))),
    'an outing has another type than was said',
  );
  assert(
    after.entries.length <= Math.max(expected.entries.length, before.entries.length),
    'an outing was written twice',
  );
  assert.deepEqual(daysInOf(after), daysInOf(expected), 'the days indoors are not those that were said');
  if (merges) return;

  const facts = decidingFacts(after);
  for (const [name, value] of decidingFacts(expected))
    assert.equal(facts.get(name) ?? value, value, `${name} is not as was said`);
  const overlapsNow = replies.stayChanged && after.stays.length !== expected.stays.length;
  if (replies.takenOut !== 'follow' && !overlapsNow && saying.name !== 'archive or restore')
    assert.deepEqual(spansOf(after.stays), spansOf(expected.stays), 'the stays are not as was said');
  const excuses = (said: Said): string[] => spansOf(said.exemptions.filter(({ reason }) => reason !== 'not_on_farm'));
  assert.deepEqual(excuses(after), excuses(expected), 'the exemptions are not as was said');
}

function differenceOf(before: Said, after: Said): Record<'added' | 'changed' | 'removed' | 'touched', SaidOuting[]> {
  const [old, now] = [before, after].map(
    ({ entries }) => new Map(entries.map((one) => [one.id, lineOf(one) + one.reason])),
  );
  const differs = ({ id }: SaidOuting): boolean => old.get(id) !== now.get(id);
  return {
    added: after.entries.filter(({ id }) => !old.has(id)),
    changed: after.entries.filter((one) => old.has(one.id) && differs(one)),
    removed: before.entries.filter(({ id }) => !now.has(id)),
    touched: [...before.entries, ...after.entries].filter(differs),
  };
}

/** What the app said before and after a save is what it stored. */
export function checkTold(
  told: readonly Pick<Effect, 'added' | 'changed' | 'removed'>[],
  before: Said,
  after: Said,
): void {
  const counts = ({ added, changed, removed }: Record<'added' | 'changed' | 'removed', unknown[]>): number[] => [
    added.length,
    changed.length,
    removed.length,
  ];
  for (const effect of told)
    assert.deepEqual(counts(effect), counts(differenceOf(before, after)), 'the app said one thing and stored another');
}

/** A save stays within what it names, or asks first. */
export function checkScope({ categoryIds, days, name }: Saying, replies: Replies, before: Said, after: Said): void {
  const { touched, added } = differenceOf(before, after);
  const asked = Object.keys(replies);
  assert(
    touched.every(({ categoryId }) => categoryIds.includes(categoryId)),
    'another category was touched',
  );
  assert(
    asked.length > 0 || touched.every(({ date }) => days.some((span) => within(span, date))),
    'other days were touched unasked',
  );
  assert(name !== 'confirm' || added.length <= 7 || replies.longStay, 'more than a week was confirmed unasked');
  const aboutStays = ['elsewhere', 'longStay', 'takenOut', 'pastEnd', 'stayChanged'];
  assert(asked.filter((cause) => aboutStays.includes(cause)).length <= 1, 'one save asked twice about stays');
}

type Versions = Map<string, Row>;

const contentOf = (row: Row | undefined): unknown =>
  !row || isDeleted(row.record) ? null : { ...row.record, updatedAt: '' };

/** Undo puts back each record that is still as the change left it, and leaves the others. */
export function checkUndone(change: { before: Versions; after: Versions }, before: Versions, after: Versions): void {
  for (const [key, row] of after) {
    const asLeft = isDeepStrictEqual(change.after.get(key), before.get(key));
    assert.deepEqual(contentOf(row), contentOf((asLeft ? change.before : before).get(key)), `Undo left ${key} wrong`);
  }
}
