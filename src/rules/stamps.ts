import type { Instant, Tombstone } from './records';

const KEEP_DELETED_MS = 30 * 24 * 60 * 60 * 1000;

interface Version {
  updatedAt: Instant;
  deleted?: boolean;
}

const asInstant = (epochMs: number): Instant => new Date(epochMs).toISOString();

/**
 * An edit is always newer than the version it replaces, also on a device whose clock is behind.
 * One that brings back a deleted record skips a millisecond: another device may give that one to the purge.
 */
export function editStamp(now: number, previous: Version | undefined): Instant {
  return asInstant(previous ? Math.max(now, Date.parse(previous.updatedAt) + (previous.deleted ? 2 : 1)) : now);
}

export const purgeIsDue = (deletedAt: Instant, now: number): boolean => Date.parse(deletedAt) + KEEP_DELETED_MS <= now;

/** Stamped just after the delete, never now, so that it cannot beat a later restore on another device. */
export function tombstoneOf({ id, updatedAt }: Version & { id: string }): Tombstone {
  return { id, updatedAt: asInstant(Date.parse(updatedAt) + 1), deleted: true, purged: true };
}
