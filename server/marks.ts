import { randomBytes } from 'node:crypto';

import type { Connection } from './databases';

// Each push leaves a random mark, and a device shows the last one that it was given. If the data folder
// has been put back to an earlier state, that mark is not there.

/** A device that has missed more pushes than this sends everything again, needlessly. */
const KEPT = 50_000;

export interface Marks {
  add(farm: number, push: number): void;
  of(farm: number, push: number): string;
  knows(farm: number, mark: string): boolean;
}

const BEFORE_ANY = '0';

export function createMarks(farms: Connection): Marks {
  const store = farms.prepare('REPLACE INTO marks VALUES (?, ?, ?)');
  const find = farms.prepare<[number, number], string>('SELECT mark FROM marks WHERE farm = ? AND slot = ?').pluck();
  const of: Marks['of'] = (farm, push) => find.get(farm, push % KEPT) ?? BEFORE_ANY;
  return {
    add: (farm, push) => void store.run(farm, push % KEPT, `${push}.${randomBytes(6).toString('hex')}`),
    of,
    knows: (farm, mark) => mark === BEFORE_ANY || of(farm, Number.parseInt(mark, 10) || 0) === mark,
  };
}
