import type { SessionMode } from '@/src/protocol/wire';
import type { SyncLink } from '@/src/records/documents';
import type { Journal } from '@/src/records/journal';
import { inTurn } from '@/src/tasks/inTurn';

import { linkDevice, noteSynced, unlinkDevice } from './linkCommands';
import { pullChanges } from './pull';
import { pendingCount, pushChanges } from './push';
import { safeAddress } from './serverAddress';
import { LinkGone, Session } from './session';
import { problemOf, SyncError, type SyncApi, type SyncProblem } from './syncApi';
import { CODE_BYTES, deriveKeys, readCode, writeCode } from './syncCode';

/** Where the sync code is kept. */
export interface Vault {
  read(): Promise<string | null>;
  write(code: string): Promise<void>;
  clear(): Promise<void>;
}

const ACCOUNT_STATES: Partial<Record<SyncProblem, SyncLink['account']>> = {
  farm_deleted: 'deleted',
  unauthorized: 'missing',
  app_outdated: 'app_outdated',
  server_outdated: 'server_outdated',
};

/** No reply from the server ever erases a record on the device. */
export class SyncClient {
  private readonly queued = inTurn();
  private session: Session | null = null;

  constructor(
    private readonly journal: Journal,
    readonly vault: Vault,
    private readonly connect: (server: string) => SyncApi,
  ) {}

  createAccount(server: string): Promise<void> {
    return this.enter(server, 'create', this.journal.platform.randomBytes(CODE_BYTES));
  }

  async join(server: string, typedCode: string): Promise<void> {
    const code = readCode(typedCode);
    if (!code) throw new SyncError('mistyped_code');
    await this.enter(server, 'join', code);
  }

  /** For a server that has lost the account: sets it up again under the same code. */
  async uploadAgain(): Promise<void> {
    const link = await this.currentLink();
    if (!link) return;
    const session = await this.sessionFor(link);
    await this.trackingAccount(link, () => session.api.session('create', session.keys.secret));
    await this.journal.run(linkDevice(link.server, 'create'));
  }

  /** Keeps the code. A server that does not know the account then shows it as missing. */
  async moveTo(server: string): Promise<void> {
    await this.journal.run(linkDevice(safeAddress(server), 'create'));
  }

  async turnOff(): Promise<void> {
    await this.journal.run(unlinkDevice);
    await this.journal.outbox.clear();
    await this.vault.clear();
  }

  /** Resolves only once the server holds nothing of the farm. */
  async deleteSyncedCopy(): Promise<void> {
    const link = await this.currentLink();
    if (!link || link.account === 'deleted') return;
    const { api, keys } = await this.sessionFor(link);
    try {
      // "create" also where the server has lost the account, so that no other device can upload it again.
      await api.deleteFarm(await api.session('create', keys.secret));
    } catch (error) {
      if (problemOf(error) !== 'farm_deleted') throw error;
    }
  }

  /** Pulls, then pushes. One at a time, across tabs too. */
  sync(onProgress: (received?: number) => void = () => undefined): Promise<void> {
    return this.queued(() =>
      this.journal.platform.tabs.exclude('sync', async () => {
        const link = await this.currentLink();
        if (!link || link.account === 'deleted') return;
        await this.trackingAccount(link, async () => {
          const session = await this.sessionFor(link);
          await pullChanges(session, link, onProgress);
          await pushChanges(session, onProgress);
          await session.run(noteSynced);
        });
      }),
    );
  }

  async pending(): Promise<number> {
    const { snapshot, outbox } = this.journal;
    return snapshot.local.link ? pendingCount(snapshot, await outbox.read()) : 0;
  }

  private async enter(typedServer: string, mode: SessionMode, code: Uint8Array): Promise<void> {
    const server = safeAddress(typedServer);
    await this.connect(server).session(mode, deriveKeys(code).secret);
    // In this order, no crash can leave one account's cursor beside another's code.
    await this.journal.run(unlinkDevice);
    await this.vault.write(writeCode(code));
    await this.journal.run(linkDevice(server, mode));
  }

  private currentLink(): Promise<SyncLink | null> {
    return this.journal.run(({ snapshot }) => snapshot.local.link);
  }

  private async sessionFor(link: SyncLink): Promise<Session> {
    if (this.session?.linkId === link.id) return this.session;
    const code = readCode((await this.vault.read()) ?? '');
    if (!code) throw new SyncError('unauthorized');
    return (this.session = new Session(this.journal, link.id, this.connect(link.server), deriveKeys(code)));
  }

  /** Remembers what a refusal says about the account. */
  private async trackingAccount(link: SyncLink, task: () => Promise<unknown>): Promise<void> {
    try {
      await task();
    } catch (error) {
      if (error instanceof LinkGone) return;
      const problem = problemOf(error);
      const account = problem && ACCOUNT_STATES[problem];
      await this.journal.run((draft) => {
        const latest = draft.snapshot.local.link;
        if (account && latest?.id === link.id && latest.account !== account)
          draft.setLocal({ link: { ...latest, account } });
      });
      throw error;
    }
  }
}
