import assert from 'node:assert/strict';
import { rmSync } from 'node:fs';
import path from 'node:path';

import { backUp, restore } from '@/server/backups';
import { openService, type Service } from '@/server/service';
import { importBackup } from '@/src/backup/mergeBackup';
import type { Undo } from '@/src/records/draft';
import { byId, rosterOf } from '@/src/records/roster';
import { http, httpApi } from '@/src/sync/httpApi';
import { SyncError } from '@/src/sync/syncApi';

import { everyDay, FARM, farmWith } from '../fixtures';
import { seededRandom } from '../random';
import { scratchFolder } from '../serverProcess';
import { allEntries } from '../testDevice';
import { actAsFarmer } from './farmer';
import { History, rowsOn } from './history';
import { Crash, SimulatedDevice, type World } from './simulatedDevice';

const ADDRESS = 'http://localhost';
const STEPS = 70;
const DAY = 86_400_000;

/** The app's HTTP client talks to the server's routes with no socket in between. */
function wireUp(service: Service): void {
  http.defaults.adapter = async (config) => {
    const request = new Request(http.getUri(config), {
      method: config.method,
      headers: config.headers.toJSON(true),
      body: config.data as string,
    });
    const response = await service.fetch(request, { incoming: { socket: {} } });
    return {
      config,
      status: response.status,
      statusText: '',
      headers: Object.fromEntries(response.headers),
      data: await response.text(),
    };
  };
}

class Simulation {
  private readonly devices: SimulatedDevice[];
  private readonly history = new History();
  private readonly backups: string[] = [];
  private readonly undos = new Map<SimulatedDevice, Undo[]>();

  constructor(
    private readonly world: World,
    private readonly dataDir: string,
  ) {
    this.devices = [0, 1, 2].map(() => new SimulatedDevice(world));
  }

  async run(): Promise<void> {
    const { world, devices } = this;
    await this.setUp();
    world.calm = false;
    for (let step = 0; step < STEPS; step += 1) await this.step(world.random.pick(devices));
    world.calm = true;
    for (const device of devices) {
      device.offline = false;
      device.restart();
    }
    await (world.random.chance(0.15) ? this.deleteFarm() : this.converge());
  }

  private async setUp(): Promise<void> {
    const [first] = this.devices;
    // Taken before the account exists: restoring it makes the account go missing.
    this.backUpServer();
    for (const device of this.devices) {
      this.undos.set(device, []);
      device.meanwhile = () => this.edit(this.world.random.chance(0.7) ? device : this.world.random.pick(this.devices));
      await device.journal.run((draft) => {
        draft.put({ table: 'farm', record: FARM });
        draft.put({ table: 'premium', record: { id: 'premium', active: true, updatedAt: FARM.updatedAt } });
      });
    }
    await first.journal.run(importBackup(farmWith({ entries: everyDay('2027-04-29', '2027-05-02') }), false));
    this.history.note(new Map(), await rowsOn(first.disk));
    await first.client.createAccount(ADDRESS);
    const code = (await first.client.vault.read()) ?? '';
    for (const { client } of this.devices.slice(1)) await client.join(ADDRESS, code);
    for (const { client } of this.devices) await client.sync();
  }

  private async step(device: SimulatedDevice): Promise<void> {
    const { random } = this.world;
    this.world.now += random.pick([0, 0, 1, 60_000, 3_600_000]);
    const roll = random.below(100);
    if (roll < 48) await this.edit(device);
    else if (roll < 86) await this.sync(device);
    else if (roll < 91) device.offline = !device.offline;
    else if (roll < 95) this.world.now += 31 * DAY;
    else if (roll < 98) this.backUpServer();
    else await restore(this.dataDir, random.pick(this.backups));
  }

  private async edit(device: SimulatedDevice): Promise<void> {
    const before = await rowsOn(device.disk);
    const crashed = await actAsFarmer(device.journal, this.world.random, this.undos.get(device) ?? []).then(
      () => false,
      isCrash,
    );
    this.history.note(before, await rowsOn(device.disk));
    if (crashed) device.restart();
  }

  private async sync(device: SimulatedDevice): Promise<void> {
    try {
      await device.journal.load([]);
      if (device.journal.snapshot.local.link?.account === 'missing') await device.client.uploadAgain();
      await device.client.sync();
    } catch (error) {
      if (!(error instanceof SyncError) && isCrash(error)) device.restart();
    }
  }

  private backUpServer(): void {
    this.backups.push(path.join(this.dataDir, `backup-${this.backups.length}`));
    backUp(this.dataDir, this.backups[this.backups.length - 1]);
  }

  private async converge(): Promise<void> {
    for (let round = 0; round < 3; round += 1) for (const device of this.devices) await this.sync(device);
    const final = await rowsOn(this.devices[0].disk);
    this.history.check(final);
    for (const { disk, client } of this.devices) {
      assert.deepEqual(await rowsOn(disk), final, 'the devices differ');
      assert.equal(await client.pending(), 0, 'changes are still pending');
      const { categories, locations } = rosterOf(disk.snapshot, 'Recovered');
      for (const { id, categoryId, locationId } of await allEntries(disk)) {
        assert(byId(categories).has(categoryId) && byId(locations).has(locationId), `entry ${id} cannot be seen`);
      }
    }
  }

  private async deleteFarm(): Promise<void> {
    const [first, ...others] = this.devices;
    await first.client.deleteSyncedCopy();
    await restore(this.dataDir, this.world.random.pick(this.backups));
    for (const { disk, client } of others) {
      const before = await rowsOn(disk);
      await assert.rejects(client.sync(), /farm_deleted/);
      await assert.rejects(client.uploadAgain(), /farm_deleted/);
      assert.deepEqual(await rowsOn(disk), before, 'a reply erased local records');
    }
  }
}

function isCrash(error: unknown): true {
  if (error instanceof Crash) return true;
  throw error;
}

/** Three devices and the real server live through one seed's faults. Throws if a record is lost or revived, or devices differ. */
export async function simulate(seed: number): Promise<void> {
  const dataDir = scratchFolder();
  const world = {
    random: seededRandom(seed),
    now: Date.parse('2027-07-20T08:00:00Z'),
    calm: true,
    server: httpApi(ADDRESS),
  };
  const service = openService({ dataDir, signUpsPerHour: 1000, proxies: 0, now: () => world.now });
  wireUp(service);
  try {
    await new Simulation(world, dataDir).run();
  } finally {
    service.close();
    rmSync(dataDir, { recursive: true });
  }
}
