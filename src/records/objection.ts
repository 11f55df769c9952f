import type { LimitedList } from '@/src/rules/limits';
import type { Outing, Stay } from '@/src/rules/records';

/** Why a command does not go through as it is. */
export type Doubt =
  /** The category has an entry of that kind that day. */
  | { cause: 'duplicate'; outings: Outing[] }
  /** The animals were not on the farm that day. */
  | { cause: 'absent'; outings: Outing[] }
  /** The category is on a stay somewhere else. With `replacing`, the outings begin another. */
  | { cause: 'stay'; stays: Stay[]; outings: Outing[]; replacing?: true }
  | { cause: 'limit'; list: LimitedList }
  /** Deleted since the form showed it. */
  | { cause: 'gone'; table: 'category' | 'location' };

/** What the user has said to the doubts so far. */
export interface Answers {
  duplicate?: 'save';
  absent?: 'move';
  stay?: 'day_only' | 'ended';
}

/** Stops a command, and nothing of it is written. With the user's answer it can be run again. */
export class Objection extends Error {
  constructor(readonly doubt: Doubt) {
    super(doubt.cause);
  }
}
