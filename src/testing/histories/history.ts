import assert from 'node:assert/strict';

import type { Backup } from '@/src/backup/backupFormat';
import { checkBackup } from '@/src/backup/checkBackup';
import { importBackup, settleImport } from '@/src/backup/mergeBackup';
import { takeVersion } from '@/src/records/commands/arrivals';
import { undoChange } from '@/src/records/commands/undo';
import type { Undo } from '@/src/records/draft';
import type { Effect } from '@/src/records/effect';
import { Journal } from '@/src/records/journal';
import { forecastOf, save } from '@/src/records/saving';
import { liveRecordsOf } from '@/src/records/snapshot';
import { isDeleted, type Row } from '@/src/rules/records';
import type { SyncApi } from '@/src/sync/syncApi';
import { SyncClient } from '@/src/sync/syncClient';

import { category, COWS, everyDay, farmWith, HEIFERS, location, MEADOW, YARD } from '../fixtures';
import { MemoryServer } from '../memoryServer';
import { seededRandom, type Random } from '../random';
import { rowsOn } from '../simulation/judge';
import { allRows, journalWith, memoryVault, testPlatform } from '../testDevice';
import { drawSaying } from './deeds';
import { checkScope, checkTold, checkUndone, checkVerdicts, checkWritten, decidingFacts, exportOf } from './promises';
import type { Replies } from './sayings';

const STEPS = 24;
const ADDRESS = 'http://localhost';
const HOUR = 3_600_000;

const START = farmWith({
  categories: [COWS, HEIFERS, category('goats', 'Goats', { createdAt: '2027-06-12T06:00:00.000Z' })],
  locations: [MEADOW, YARD, location('alp', 'Alp', { type: 'alpine_pasture' })],
  entries: everyDay('2027-06-25', '2027-06-30'),
});

interface Phone {
  journal: Journal;
  client: SyncClient;
  /** Its last save, with the records before and after it. */
  last?: { undo: Undo; before: Map<string, Row>; after: Map<string, Row> };
}

class History {
  readonly steps: string[] = [];
  private now = Date.parse('2027-07-01T08:00:00Z');
  private readonly phones: Phone[] = [];
  private readonly backups: Backup[] = [];
  /** The last thing that anyone said of each deciding fact. */
  private readonly facts = new Map<string, unknown>();
  /** Categories that were merged or deleted, whose facts are no longer their own. */
  private readonly mingled = new Set<string>();
  private readonly removedByHand = new Set<string>();

  constructor(private readonly random: Random) {}

  async run(): Promise<void> {
    const { random, phones } = this;
    const server = new MemoryServer();
    for (let count = 1 + random.below(3); count > 0; count -= 1) await this.addPhone(server);
    for (let step = 0; step < STEPS; step += 1) {
      const phone = random.pick(phones);
      this.now += random.pick([1000, 1000, HOUR, 24 * HOUR, 96 * HOUR]);
      this.steps.push(`device ${phones.indexOf(phone)}:`);
      const roll = random.below(100);
      if (roll < 68) await this.byHand(phone, () => this.say(phone));
      else if (roll < 78) await this.byHand(phone, () => this.undo(phone));
      else if (roll < 94) await this.sync(phone);
      else await this.exchangeBackup(phone);
      checkVerdicts(phone.journal, await exportOf(phone.journal));
    }
    await this.converge();
  }

  private newJournal(): Journal {
    return new Journal(testPlatform({ now: () => this.now, randomBytes: this.random.bytes }));
  }

  private async addPhone(server: SyncApi): Promise<void> {
    const [first] = this.phones;
    const journal = first ? this.newJournal() : await journalWith(START, { platform: this.newJournal().platform });
    const client = new SyncClient(journal, memoryVault(), () => server);
    await (first ? client.join(ADDRESS, (await first.client.vault.read()) ?? '') : client.createAccount(ADDRESS));
    await client.sync();
    this.phones.push({ journal, client });
  }

  /** Notes what a user's step says of facts and entries, for the checks on sync. */
  private async byHand({ journal }: Phone, step: () => Promise<unknown>): Promise<void> {
    const before = decidingFacts(await exportOf(journal));
    await step();
    for (const [name, value] of decidingFacts(await exportOf(journal)))
      if (before.get(name) !== value) this.facts.set(name, value);
    for (const { record } of await allRows(journal)) if (isDeleted(record)) this.removedByHand.add(record.id);
  }

  private async say(phone: Phone): Promise<void> {
    const { journal } = phone;
    const saying = await drawSaying(journal, this.random);
    if (!saying) return;
    this.steps.push(saying.name);
    const [before, rows] = [await exportOf(journal), await rowsOn(journal)];
    const hidden = [...journal.snapshot.tallies.keys()]
      .flatMap((month) => liveRecordsOf(journal.snapshot, 'stayedIn', month))
      .filter(({ categoryId }) => before.categories.some(({ id }) => id === categoryId));
    const forecast = await forecastOf(journal, saying.command);
    const replies: Replies = {};
    let told: Effect = forecast;
    const saved = await save(journal, saying.command, async ({ cause }, choices) => {
      if (this.random.chance(0.1)) return null;
      const { answer, effect } = this.random.pick(choices);
      this.steps.push(`(${cause}: ${answer})`);
      [replies[cause], told] = [answer, effect];
      return answer;
    });
    if (!saved) return assert.deepEqual(await rowsOn(journal), rows, 'a cancelled question wrote something');

    const after = await exportOf(journal);
    assert.equal(forecast.asks, Object.keys(replies).length > 0, 'the line above Save was wrong about a question');
    checkWritten(saying, replies, before, after, hidden);
    checkScope(saying, replies, before, after);
    // These have no toast with counts, and no Undo.
    if (/^merge|a category$/.test(saying.name)) return saying.categoryIds.forEach((id) => this.mingled.add(id));
    checkTold([told, saved.effect], before, after);
    phone.last = { undo: saved.undo, before: rows, after: await rowsOn(journal) };
  }

  private async undo(phone: Phone): Promise<void> {
    const { journal, last } = phone;
    if (!last) return;
    this.steps.push('undo');
    const before = await rowsOn(journal);
    await journal.run(undoChange(last.undo));
    checkUndone(last, before, await rowsOn(journal));
    phone.last = undefined;
  }

  private async sync({ journal, client }: Phone): Promise<void> {
    this.steps.push('sync');
    await client.sync();
    for (const { table, record } of await allRows(journal))
      assert(table !== 'entry' || !record.deleted || this.removedByHand.has(record.id), 'a sync removed an entry');
  }

  private async exchangeBackup(phone: Phone): Promise<void> {
    const { journal } = phone;
    const before = await exportOf(journal);
    const file = this.backups.length > 0 && JSON.parse(JSON.stringify(this.random.pick(this.backups)));
    this.backups.push(before);
    if (!file) return;
    this.steps.push('import');
    const records = await checkBackup(file, () => undefined);
    const deleted = async (): Promise<number> =>
      (await allRows(journal)).filter(({ table, record }) => table === 'entry' && record.deleted).length;
    const deletedBefore = await deleted();
    await journal.run(importBackup(records));
    await journal.run(settleImport);
    assert((await deleted()) <= deletedBefore, 'an import removed an entry');
    assert.equal(await journal.run(importBackup(records)), 0, 'a second import changed something');
  }

  /** The same records give the same journal and verdicts, in whatever order they arrive. */
  private async converge(): Promise<void> {
    const { phones, random } = this;
    for (let round = 0; round < 3; round += 1) for (const phone of phones) await this.sync(phone);
    const final = await exportOf(phones[0].journal);
    const late = this.newJournal();
    const rows = (await allRows(phones[0].journal))
      .map((row) => ({ row, at: random.below(1e6) }))
      .sort((one, other) => one.at - other.at);
    await late.run((draft) => rows.forEach(({ row }) => takeVersion(draft, row, true)));
    for (const journal of [late, ...phones.map((phone) => phone.journal)])
      assert.deepEqual(await exportOf(journal), final, 'the devices differ');
    checkVerdicts(late, final);
    await checkBackup(JSON.parse(JSON.stringify(final)), () => undefined);
    for (const [name, value] of decidingFacts(final))
      if (!this.mingled.has(name.split(' ')[0]))
        assert.equal(value, this.facts.get(name) ?? value, `${name} was taken back`);
  }
}

/** One to three devices live through one seed's commands, Undo and imports. Throws where a promise is broken. */
export async function liveHistory(seed: number): Promise<void> {
  const history = new History(seededRandom(seed));
  await history.run().catch((error: unknown) => {
    throw new Error(`${(error as Error).message.split('\n')[0]}, after ${history.steps.slice(-4).join(' ')}`, {
      cause: error,
    });
  });
}
