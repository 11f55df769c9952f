import type { SessionMode } from '@/src/protocol/wire';
import { settleRecords } from '@/src/records/commands/settle';
import type { SyncLink } from '@/src/records/documents';
import type { Journal } from '@/src/records/journal';
import type { Table } from '@/src/rules/records';
import { inTurn } from '@/src/tasks/inTurn';

import { changeLink, linkDevice, noteSynced, planRefill, unlinkDevice } from './linkCommands';
import { pendingByTable, totalOf } from './pending';
import { pullChanges } from './pull';
import { pushChanges, WentBack } from './push';
import { safeAddress } from './serverAddress';
import { LinkGone, Session } from './session';
import { DeleteUnconfirmed, problemOf, SyncError, type SyncApi, type SyncProblem } from './syncApi';
import { CODE_BYTES, deriveKeys, readCode, writeCode, type AccountKeys } from './syncCode';
import { noteLeft, type Account, type Vault } from './vault';

const ACCOUNT_STATES: Partial<Record<SyncProblem, SyncLink['account']>> = {
  farm_deleted: 'deleted',
  unauthorized: 'missing',
  code_lost: 'code_lost',
  app_outdated: 'app_outdated',
  server_outdated: 'server_outdated',
};

type OnProgress = (received?: number) => void;

function keysOf(code: string | null): AccountKeys {
  const bytes = readCode(code ?? '');
  if (!bytes) throw new SyncError('code_lost');
  return deriveKeys(bytes);
}

/** No reply from the server ever erases a record on the device. */
export class SyncClient {
  private readonly queued = inTurn();
  private waiting: Promise<void> | null = null;
  private session: Session | null = null;

  constructor(
    private readonly journal: Journal,
    readonly vault: Vault,
    private readonly connect: (server: string) => SyncApi,
  ) {}

  /** Once `cancel` has fired, this and the next two change nothing. */
  createAccount(server: string, cancel?: AbortSignal): Promise<void> {
    return this.enter(server, 'create', this.journal.platform.randomBytes(CODE_BYTES), cancel);
  }

  async join(server: string, typedCode: string, cancel?: AbortSignal): Promise<void> {
    const code = readCode(typedCode);
    if (!code) throw new SyncError('mistyped_code');
    await this.enter(server, 'join', code, cancel);
  }

  /** Keeps the code. A server that does not know the account then shows it as missing. */
  async moveTo(typedServer: string, cancel?: AbortSignal): Promise<void> {
    const server = safeAddress(typedServer);
    await this.connect(server).check();
    if (cancel?.aborted) return;
    await this.rememberCopy();
    await this.journal.run(linkDevice(server, 'create'));
    await noteLeft(this.vault, { server, code: (await this.vault.read()) ?? '' }, false);
  }

  /** For a server that has lost the account: sets it up again under the same code. */
  async uploadAgain(): Promise<void> {
    const link = await this.currentLink();
    if (!link) return;
    await this.trackingAccount(link, async () => {
      const { api, keys } = await this.sessionFor(link);
      await api.session('create', keys.secret);
    });
    await this.journal.run(linkDevice(link.server, 'create'));
  }

  /** Remembers the account, so that its copy can still be deleted from here. */
  async turnOff(): Promise<void> {
    await this.leaveAccount();
    await this.journal.outbox.clear();
    await this.vault.clear();
  }

  /** Resolves only once the server holds nothing of the farm. */
  async deleteSyncedCopy(): Promise<void> {
    const link = await this.currentLink();
    if (!link || link.account === 'deleted') return;
    await this.journal.run(changeLink(link, { deleting: true }));
    await this.deleteCopy({ server: link.server, code: (await this.vault.read()) ?? '' });
    await this.journal.run(changeLink(link, { account: 'deleted', deleting: true }));
  }

  async deleteCopy(account: Account): Promise<void> {
    const api = this.connect(account.server);
    const { secret } = keysOf(account.code);
    try {
      // "create" also where the server has lost the account, so that no other device can upload it again.
      await api.deleteFarm(await api.session('create', secret)).catch(async (error: unknown) => {
        // Perhaps only the reply was lost.
        const answer = await api.session('join', secret).then(() => null, problemOf);
        if (answer !== 'farm_deleted') throw answer ? new DeleteUnconfirmed(problemOf(error) ?? answer) : error;
      });
    } catch (error) {
      if (problemOf(error) !== 'farm_deleted') throw error;
    }
    await noteLeft(this.vault, account, false);
  }

  /** Pulls, then pushes. One at a time, across tabs too. Calls that have to wait share one round. */
  sync(onProgress: OnProgress = () => undefined): Promise<void> {
    return (this.waiting ??= this.queued(() => {
      this.waiting = null;
      return this.journal.platform.tabs.exclude('sync', async () => {
        const link = await this.currentLink();
        if (link && link.account !== 'deleted')
          await this.trackingAccount(link, async () => this.exchange(await this.sessionFor(link), onProgress));
      });
    }));
  }

  async pendingByTable(): Promise<Map<Table, number>> {
    const { snapshot, outbox } = this.journal;
    return snapshot.local.link ? pendingByTable(snapshot, await outbox.read()) : new Map();
  }

  async pending(): Promise<number> {
    return totalOf(await this.pendingByTable());
  }

  private async exchange(session: Session, onProgress: OnProgress): Promise<void> {
    for (;;) {
      await pullChanges(session, await session.run((_draft, link) => link), onProgress);
      await session.run(settleRecords);
      try {
        await pushChanges(session, onProgress);
      } catch (error) {
        if (error instanceof WentBack) continue;
        throw error;
      }
      if (!(await session.run(planRefill))) return session.run(noteSynced);
    }
  }

  private async enter(typedServer: string, mode: SessionMode, code: Uint8Array, cancel?: AbortSignal): Promise<void> {
    const server = safeAddress(typedServer);
    await this.connect(server).session(mode, deriveKeys(code).secret);
    if (cancel?.aborted) return;
    // In this order, no crash can leave one account's cursor beside another's code.
    await this.leaveAccount();
    await this.vault.write(writeCode(code));
    await this.journal.run(linkDevice(server, mode));
    await noteLeft(this.vault, { server, code: writeCode(code) }, false);
  }

  private async leaveAccount(): Promise<void> {
    await this.rememberCopy();
    await this.journal.run(unlinkDevice);
  }

  private async rememberCopy(): Promise<void> {
    const [link, code] = [await this.currentLink(), await this.vault.read()];
    if (link && code && link.account !== 'deleted' && link.account !== 'missing')
      await noteLeft(this.vault, { server: link.server, code }, true);
  }

  private currentLink(): Promise<SyncLink | null> {
    return this.journal.run(({ snapshot }) => snapshot.local.link);
  }

  private async sessionFor(link: SyncLink): Promise<Session> {
    if (this.session?.linkId === link.id) return this.session;
    const keys = keysOf(await this.vault.read());
    return (this.session = new Session(this.journal, link.id, this.connect(link.server), keys));
  }

  /** Remembers what a refusal says about the account. */
  private async trackingAccount(link: SyncLink, task: () => Promise<unknown>): Promise<void> {
    try {
      await task();
    } catch (error) {
      if (error instanceof LinkGone) return;
      const problem = problemOf(error);
      const account = problem && ACCOUNT_STATES[problem];
      if (account && account !== link.account) await this.journal.run(changeLink(link, { account }));
      throw error;
    }
  }
}
