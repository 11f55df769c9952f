import type { PullReply, PushReply, SealedRecord, SessionMode } from '@/src/protocol/wire';

/** The server's four calls. */
export interface SyncApi {
  session(mode: SessionMode, secret: string): Promise<string>;
  push(token: string, records: SealedRecord[]): Promise<PushReply>;
  pull(token: string, since: number): Promise<PullReply>;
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
  | 'mistyped_code'
  | 'unsafe_address';

export class SyncError extends Error {
  constructor(readonly problem: SyncProblem) {
    super(problem);
  }
}

export const problemOf = (error: unknown): SyncProblem | null => (error instanceof SyncError ? error.problem : null);
