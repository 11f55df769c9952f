import type { SyncLink } from '@/src/records/documents';
import type { Draft } from '@/src/records/draft';
import type { Journal } from '@/src/records/journal';

import { Pace } from './pace';
import { problemOf, type SyncApi } from './syncApi';
import type { AccountKeys } from './syncCode';

/** Sync was turned off, or moved to another account, while a call was under way. */
export class LinkGone extends Error {}

/** A device's dealings with one account. */
export class Session {
  private token: string | null = null;
  readonly pulls = new Pace(() => this.journal.platform.now());
  readonly pushes = new Pace(() => this.journal.platform.now());

  constructor(
    readonly journal: Journal,
    readonly linkId: string,
    readonly api: SyncApi,
    readonly keys: AccountKeys,
  ) {}

  /** On a 401, joins again once. */
  async call<Reply>(request: (token: string) => Promise<Reply>): Promise<Reply> {
    if (this.token !== null) {
      try {
        return await request(this.token);
      } catch (error) {
        if (problemOf(error) !== 'unauthorized') throw error;
      }
    }
    this.token = await this.api.session('join', this.keys.secret);
    return request(this.token);
  }

  /** Runs a command only while the device still belongs to this account. */
  run<T>(command: (draft: Draft, link: SyncLink) => T | Promise<T>): Promise<T> {
    return this.journal.run((draft) => {
      const { link } = draft.snapshot.local;
      if (link?.id !== this.linkId) throw new LinkGone();
      return command(draft, link);
    });
  }
}
