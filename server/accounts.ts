import { createHash } from 'node:crypto';

import type { SessionMode } from '@/src/protocol/wire';

import type { Connection } from './databases';
import { Refusal } from './refusal';

export interface Accounts {
  /** Gives the token. `beforeCreate` may refuse a new account by throwing. */
  signIn(mode: SessionMode, secret: string, beforeCreate: () => void): string;
  farmOf(token: string): number;
  remove(token: string): void;
  /** Wipes deleted farms that a crash or a restored backup has left. */
  wipeDeleted(): void;
}

const sha256 = (text: string): string => createHash('sha256').update(text).digest('hex');

/** The token follows from the secret, so one hash is all there is to keep of an account, and it outlives a restore. */
export function createAccounts(farms: Connection, deleted: Connection): Accounts {
  const findFarm = farms.prepare<[string], number>('SELECT id FROM farms WHERE token_hash = ?').pluck();
  const findDeleted = deleted.prepare<[string]>('SELECT 1 FROM deleted WHERE token_hash = ?');

  function lookUp(token: string): number | undefined {
    const hash = sha256(token);
    if (findDeleted.get(hash)) throw new Refusal('farm_deleted');
    return findFarm.get(hash);
  }

  function wipe(hash: string): void {
    const farm = findFarm.get(hash);
    if (farm === undefined) return;
    farms.transaction(() => {
      farms.prepare('DELETE FROM records WHERE farm = ?').run(farm);
      farms.prepare('DELETE FROM farms WHERE id = ?').run(farm);
    })();
    // The write-ahead log would still hold the old pages.
    farms.pragma('wal_checkpoint(TRUNCATE)');
  }

  return {
    signIn(mode, secret, beforeCreate) {
      const token = sha256(`token:${secret.toLowerCase()}`);
      if (lookUp(token) !== undefined) return token;
      if (mode === 'join') throw new Refusal('unauthorized');
      beforeCreate();
      farms.prepare('INSERT INTO farms (token_hash) VALUES (?)').run(sha256(token));
      return token;
    },
    farmOf(token) {
      const farm = lookUp(token);
      if (farm === undefined) throw new Refusal('unauthorized');
      return farm;
    },
    remove(token) {
      deleted.prepare('INSERT OR IGNORE INTO deleted VALUES (?)').run(sha256(token));
      wipe(sha256(token));
    },
    wipeDeleted: () => deleted.prepare<[], string>('SELECT token_hash FROM deleted').pluck().all().forEach(wipe),
  };
}
