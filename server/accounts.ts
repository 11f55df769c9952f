import { createHash } from 'node:crypto';

import type { SessionMode } from '@/src/protocol/wire';

import type { Connection } from './databases';
import { Refusal } from './refusal';
import { wipeFarm } from './wiper';

export interface Accounts {
  /** Gives the token. `beforeCreate` may refuse a new account by throwing. */
  signIn(mode: SessionMode, secret: string, beforeCreate: () => void): string;
  farmOf(token: string): number;
  /** Resolves once nothing of the farm is left on the disk. */
  remove(token: string): Promise<void>;
  /** Wipes deleted farms that a crash or a restored backup has left. */
  wipeDeleted(): Promise<void>;
}

const sha256 = (text: string): string => createHash('sha256').update(text).digest('hex');

/** The token follows from the secret, so one hash is all there is to keep of an account, and it outlives a restore. */
export function createAccounts(farms: Connection, deleted: Connection): Accounts {
  const findFarm = farms.prepare<[string], number>('SELECT id FROM farms WHERE token_hash = ?').pluck();
  const findDeleted = deleted.prepare<[string]>('SELECT 1 FROM deleted WHERE token_hash = ?');
  const wiping = new Set<string>();

  function lookUp(token: string): number | undefined {
    const hash = sha256(token);
    // A farm counts as deleted only once it is gone.
    if (wiping.has(hash)) throw new Refusal('server_error');
    if (findDeleted.get(hash)) throw new Refusal('farm_deleted');
    return findFarm.get(hash);
  }

  async function wipe(hash: string): Promise<boolean> {
    const farm = findFarm.get(hash);
    if (farm === undefined) return true;
    wiping.add(hash);
    const gone = await wipeFarm(farms, farm);
    wiping.delete(hash);
    return gone;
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
    async remove(token) {
      deleted.prepare('INSERT OR IGNORE INTO deleted VALUES (?)').run(sha256(token));
      if (!(await wipe(sha256(token)))) throw new Refusal('server_error');
    },
    async wipeDeleted() {
      await Promise.all(deleted.prepare<[], string>('SELECT token_hash FROM deleted').pluck().all().map(wipe));
    },
  };
}
