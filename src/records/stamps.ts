import { later } from '@/src/rules/calendar';
import type { Follower, Instant, Tombstone } from '@/src/rules/records';

const KEEP_DELETED_MS = 30 * 24 * 60 * 60 * 1000;

/** Edits fall on whole steps. The milliseconds between are for follow-ups and purges, which so never reach a later edit. */
const EDIT_STEP_MS = 10;

/** Loses to every other stamp, those of earlier formats' facts included. */
export const BEFORE_ALL: Instant = '1000-01-01T00:00:00.000Z';

interface Version extends Follower {
  updatedAt: Instant;
  deleted?: boolean;
}

const asInstant = (epochMs: number): Instant => new Date(epochMs).toISOString();

/** The stamp of what a user does at this time. */
export const stampAt = (now: number): Instant => asInstant(now - (now % EDIT_STEP_MS));

/** An edit is always newer than the version it replaces, also on a device whose clock is behind. */
export function editStamp(now: Instant, previous: Version | undefined): Instant {
  if (!previous) return now;
  const nextStep = Math.ceil(Date.parse(previous.updatedAt) / EDIT_STEP_MS + 1) * EDIT_STEP_MS;
  return later(now, asInstant(nextStep));
}

/**
 * For a change that replaces this very version, or none, and must lose to any edit made elsewhere.
 * After a delete it skips a millisecond: another device may give that one to the purge.
 */
export const followUpStamp = (previous: Version | undefined): Instant =>
  previous ? asInstant(Date.parse(previous.updatedAt) + (previous.deleted ? 2 : 1)) : BEFORE_ALL;

export const wasEdited = ({ createdAt, updatedAt }: Version & { createdAt: Instant }): boolean =>
  Date.parse(updatedAt) - Date.parse(createdAt) >= EDIT_STEP_MS;

export const deletedAt = ({ updatedAt, deletedWith }: Version): Instant => deletedWith ?? updatedAt;

export const purgeIsDue = (deleted: Instant, now: number): boolean => Date.parse(deleted) + KEEP_DELETED_MS <= now;

/** Stamped just after the delete, never now, so that it cannot beat a later restore on another device. */
export function tombstoneOf({ id, updatedAt, deletedWith }: Version & { id: string }): Tombstone {
  const stamp = asInstant(Date.parse(updatedAt) + 1);
  return { id, updatedAt: stamp, deleted: true, purged: true, ...(deletedWith && { deletedWith }) };
}
