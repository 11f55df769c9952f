import assert from 'node:assert/strict';
import { cpSync, rmSync } from 'node:fs';
import path from 'node:path';

import { backUp, restore } from '@/server/backups';
import { openService, type Service } from '@/server/service';
import { importBackup } from '@/src/backup/mergeBackup';
import { lacksRecords } from '@/src/records/completeness';
import type { Undo } from '@/src/records/draft';
import { splitWhole } from '@/src/records/format/wholes';
import { http, httpApi } from '@/src/sync/httpApi';
import { SyncError } from '@/src/sync/syncApi';

import { everyDay, FARM, farmWith } from '../fixtures';
import { seededRandom } from '../random';
import { scratchFolder } from '../serverProcess';
import { carryOut, chooseDeed, type Deed } from './farmer';
import { Judge, rowsOn } from './judge';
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
  private readonly dataDir: string;
  private readonly devices: SimulatedDevice[];
  private readonly judge = new Judge();
  private readonly openForms = new Map<SimulatedDevice, Deed>();
  private copied = false;
  private service!: Service;
  private readonly backups: string[] = [];
  private readonly undos = new Map<SimulatedDevice, Undo[]>();

  constructor(
    private readonly world: World,
    private readonly folder: string,
  ) {
    this.dataDir = path.join(folder, 'data');
    this.devices = [0, 1, 2].map(() => new SimulatedDevice(world));
  }

  async run(): Promise<void> {
    const { world, devices } = this;
    this.startServer();
    await this.setUp();
    world.calm = false;
    devices[2].slow = world.random.chance(0.4);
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
      device.meanwhile = async () => {
        const { random } = this.world;
        if (this.copied && random.chance(0.15)) this.copyFolder('back');
        else await this.edit(random.chance(0.7) ? device : random.pick(this.devices));
      };
      await device.journal.run((draft) => {
        splitWhole('farm', FARM).forEach((row) => draft.put(row));
        draft.put({ table: 'premium', record: { id: 'premium', active: true, updatedAt: FARM.updatedAt } });
      });
    }
    await first.journal.run(importBackup(farmWith({ entries: everyDay('2027-04-29', '2027-05-02') })));
    this.judge.note(null, new Map(), await rowsOn(first.disk));
    await first.client.createAccount(ADDRESS);
    const code = (await first.client.vault.read()) ?? '';
    for (const { client } of this.devices.slice(1)) await client.join(ADDRESS, code);
    for (const { client } of this.devices) await client.sync();
  }

  private async step(device: SimulatedDevice): Promise<void> {
    const { random } = this.world;
    this.world.now += random.pick([0, 1, 10, 60_000, 3_600_000]);
    const roll = random.below(100);
    if (roll < 48) await this.edit(device);
    else if (roll < 86) await this.sync(device);
    else if (roll < 91) device.offline = !device.offline;
    else if (roll < 95) this.world.now += 31 * DAY;
    else if (roll < 96) this.backUpServer();
    else if (roll < 97) await restore(this.dataDir, random.pick(this.backups));
    else this.copyFolder(this.copied && random.chance(0.6) ? 'back' : 'away');
  }

  private async edit(device: SimulatedDevice): Promise<void> {
    const { random } = this.world;
    const open = this.openForms.get(device);
    const deed = open ?? (await chooseDeed(device.disk, random, this.undos.get(device) ?? []));
    this.openForms.delete(device);
    if (!open && random.chance(0.25)) return void this.openForms.set(device, deed);

    const before = await rowsOn(device.disk);
    const crashed = await carryOut(device.journal, random, deed).then(() => false, isCrash);
    this.judge.note(deed, before, await rowsOn(device.disk));
    if (crashed) device.restart();
  }

  /** A slow link stays slow to the end, and must get through within a few tries. */
  private async syncUntilDone(device: SimulatedDevice): Promise<void> {
    for (let tries = 0; tries < 10; tries += 1) if (await this.sync(device)) return;
    assert.fail('a sync never ended');
  }

  private async sync(device: SimulatedDevice): Promise<boolean> {
    try {
      await device.journal.load([]);
      if (device.journal.snapshot.local.link?.account === 'missing') await device.client.uploadAgain();
      await device.client.sync();
      return true;
    } catch (error) {
      if (!(error instanceof SyncError) && isCrash(error)) device.restart();
      return false;
    }
  }

  stopServer(): void {
    this.service.close();
  }

  private startServer(): void {
    this.service = openService({ dataDir: this.dataDir, signUpsPerHour: 1000, proxies: 0, now: () => this.world.now });
    wireUp(this.service);
  }

  /** As a machine's snapshot is taken and put back: no restore command runs. */
  private copyFolder(way: 'away' | 'back'): void {
    const copy = path.join(this.folder, 'copy');
    const [from, to] = way === 'away' ? [this.dataDir, copy] : [copy, this.dataDir];
    this.stopServer();
    rmSync(to, { recursive: true, force: true });
    cpSync(from, to, { recursive: true });
    this.copied = true;
    this.startServer();
  }

  private backUpServer(): void {
    this.backups.push(path.join(this.folder, `backup-${this.backups.length}`));
    backUp(this.dataDir, this.backups[this.backups.length - 1]);
  }

  private async converge(): Promise<void> {
    for (let round = 0; round < 4; round += 1) for (const device of this.devices) await this.syncUntilDone(device);
    const final = await rowsOn(this.devices[0].disk);
    for (const { disk, client } of this.devices) {
      assert.deepEqual(await rowsOn(disk), final, 'the devices differ');
      assert.equal(await client.pending(), 0, 'changes are still pending');
      assert(!lacksRecords(disk.snapshot), 'a download or upload never ended');
    }
    await this.judge.check(this.devices[0].disk);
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
  if (error instanceof Crash || (error as Error).cause instanceof Crash) return true;
  throw error;
}

/** Three devices and the real server live through one seed's faults. Throws if an outing is lost, revived or doubled, or devices differ. */
export async function simulate(seed: number): Promise<void> {
  const folder = scratchFolder();
  const world = {
    random: seededRandom(seed),
    now: Date.parse('2027-07-20T08:00:00Z'),
    calm: true,
    server: httpApi(ADDRESS),
  };
  const simulation = new Simulation(world, folder);
  try {
    await simulation.run();
  } finally {
    simulation.stopServer();
    rmSync(folder, { recursive: true });
  }
}
