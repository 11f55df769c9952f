import type { Marked, PullReply, PushReply, SealedRecord, SessionMode } from '@/src/protocol/wire';

/** The server's calls. */
export interface SyncApi {
  /** Resolves if a sync server answers. It is told nothing. */
  check(): Promise<void>;
  session(mode: SessionMode, secret: string): Promise<string>;
  push(token: string, records: SealedRecord[], mark?: string): Promise<Marked<PushReply>>;
  pull(token: string, since: number, limit?: number, mark?: string): Promise<Marked<PullReply>>;
  deleteFarm(token: string): Promise<void>;
}

export type SyncProblem =
  | 'unreachable'
  | 'server_error'
  /** Something answered, but not a sync server. */
  | 'foreign_reply'
  | 'unauthorized'
  | 'farm_deleted'
  /** The farm holds a later format than this app knows. */
  | 'app_outdated'
  /** The server would let an older app at the farm's records. */
  | 'server_outdated'
  | 'farm_full'
  | 'too_many_accounts'
  /** The device has its link to an account, but not the code. */
  | 'code_lost'
  | 'mistyped_code'
  | 'unsafe_address';

export class SyncError extends Error {
  constructor(readonly problem: SyncProblem) {
    super(problem);
  }
}

/** The server was asked to delete the farm, and it is not known whether it has. */
export class DeleteUnconfirmed extends SyncError {}

export const problemOf = (error: unknown): SyncProblem | null => (error instanceof SyncError ? error.problem : null);
