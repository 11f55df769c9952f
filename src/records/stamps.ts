import type { Follower, Instant, Tombstone } from '@/src/rules/records';

const KEEP_DELETED_MS = 30 * 24 * 60 * 60 * 1000;

/** Edits fall on whole steps. The milliseconds between are for follow-ups and purges, which so never reach a later edit. */
const EDIT_STEP_MS = 10;

interface Version extends Follower {
  updatedAt: Instant;
  deleted?: boolean;
}

const asInstant = (epochMs: number): Instant => new Date(epochMs).toISOString();

/** The stamp of what a user does at this time. */
export const stampAt = (now: number): Instant => asInstant(now - (now % EDIT_STEP_MS));

const wholeStepFrom = (epochMs: number): number => Math.ceil(epochMs / EDIT_STEP_MS) * EDIT_STEP_MS;

/** An edit is always newer than the version it replaces, also on a device whose clock is behind. */
export const editStamp = (now: number, previous: Version | undefined, step = EDIT_STEP_MS): Instant =>
  asInstant(previous ? Math.max(now, wholeStepFrom(Date.parse(previous.updatedAt) + step)) : now);

/**
 * For a change that replaces this very version and must lose to any edit made elsewhere.
 * After a delete it skips a millisecond: another device may give that one to the purge.
 */
export const followUpStamp = ({ updatedAt, deleted }: Version, steps = 1): Instant =>
  asInstant(Date.parse(updatedAt) + steps + (deleted ? 1 : 0));

export const wasEdited = ({ createdAt, updatedAt }: Version & { createdAt: Instant }): boolean =>
  Date.parse(updatedAt) - Date.parse(createdAt) >= EDIT_STEP_MS;

export const deletedAt = ({ updatedAt, deletedWith }: Version): Instant => deletedWith ?? updatedAt;

export const purgeIsDue = (deleted: Instant, now: number): boolean => Date.parse(deleted) + KEEP_DELETED_MS <= now;

/** Stamped just after the delete, never now, so that it cannot beat a later restore on another device. */
export function tombstoneOf({ id, updatedAt, deletedWith }: Version & { id: string }): Tombstone {
  const stamp = asInstant(Date.parse(updatedAt) + 1);
  return { id, updatedAt: stamp, deleted: true, purged: true, ...(deletedWith && { deletedWith }) };
}
