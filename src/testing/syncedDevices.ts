import type { FarmRecords } from '@/src/backup/backupFormat';
import type { SyncLink } from '@/src/records/documents';
import type { Journal } from '@/src/records/journal';
import type { Roster } from '@/src/records/roster';
import type { Entry } from '@/src/rules/records';
import { httpApi } from '@/src/sync/httpApi';
import type { SyncApi } from '@/src/sync/syncApi';
import { SyncClient } from '@/src/sync/syncClient';

import { FARM, farmWith } from './fixtures';
import { allEntries, journalWith, memoryStorage, memoryVault, rosterOn, testPlatform } from './testDevice';

export const EMPTY = farmWith({
  farm: { ...FARM, id: 'other', name: 'Tablet', region: 'mountain', updatedAt: '2030-01-01T00:00:00.000Z' },
  categories: [],
  locations: [],
});

interface Device {
  clock: { now: number };
  /** What async-storage holds. */
  items: Map<string, string>;
  journal: Journal;
  /** Its calls can be replaced. */
  api: SyncApi;
  client: SyncClient;
  add(...entries: Entry[]): Promise<void>;
  ids(): Promise<string[]>;
  roster(): Roster;
  account(): SyncLink['account'] | undefined;
}

interface Devices {
  device(records: FarmRecords, target?: SyncApi, premium?: boolean): Promise<Device>;
  /** The first creates the account and the second joins it. `both` syncs until they agree. */
  pair(
    records?: FarmRecords,
    second?: FarmRecords,
    target?: SyncApi,
  ): Promise<{ phone: Device; tablet: Device; both(): Promise<void> }>;
}

/** Phones on 20 July 2027, each with a clock of its own, that sync with the server at this address. */
export function devicesOn(url: string): Devices {
  const device: Devices['device'] = async (records, target = httpApi(url), premium = false) => {
    const clock = { now: Date.parse('2027-07-20T08:00:00Z') };
    const items = new Map<string, string>();
    const platform = testPlatform({ now: () => clock.now, storage: memoryStorage(items) });
    const journal = await journalWith(records, { premium, platform });
    const api = { ...target };
    return {
      clock,
      items,
      journal,
      api,
      client: new SyncClient(journal, memoryVault(), () => api),
      add: (...entries) => journal.run((draft) => entries.forEach((one) => draft.edit('entry', one))),
      ids: async () => (await allEntries(journal)).map(({ id }) => id).sort(),
      roster: () => rosterOn(journal),
      account: () => journal.snapshot.local.link?.account,
    };
  };

  const pair: Devices['pair'] = async (records = farmWith(), second = EMPTY, target = undefined) => {
    const [phone, tablet] = [await device(records, target), await device(second, target)];
    await phone.client.createAccount(url);
    await phone.client.sync();
    await tablet.client.join(url, (await phone.client.vault.read()) ?? '');
    await tablet.client.sync();
    const both = async (): Promise<void> => {
      for (const { client } of [phone, tablet, phone, tablet]) await client.sync();
    };
    return { phone, tablet, both };
  };
  return { device, pair };
}
