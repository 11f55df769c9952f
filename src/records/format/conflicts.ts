import { isStayEntry } from '@/src/rules/herd/stays';
import { withProgrammeFlag } from '@/src/rules/law/minimums';
import type { Category, Entry, Farm, Scheme } from '@/src/rules/records';

import { wasEdited } from '../stamps';

// The exceptions to "the newer version wins". Each gives `newer` itself where there is nothing to add.

const FORMAT_1_SCHEMES: Scheme[] = ['standard', 'pasture_contribution', 'daily'];

/** An edit made in format 1 could not see the number, so it does not clear it. */
export const settleFarm = (newer: Farm, older: Farm): Farm =>
  newer.number === undefined && older.number !== undefined ? { ...newer, number: older.number } : newer;

/** An edit by a device that had not heard of a merge does not split the two again. */
export const settleMerge = <R extends { mergedInto?: string }>(newer: R, older: R): R =>
  newer.mergedInto === undefined && older.mergedInto !== undefined ? { ...newer, mergedInto: older.mergedInto } : newer;

export function settleCategory(newer: Category, older: Category): Category {
  const merged = settleMerge(newer, older);
  if (newer.tethered !== undefined || older.tethered === undefined) return merged;
  // The newer one was edited in format 1, which knows neither of these.
  const knewMinimums = Object.values(older.minimums).every((scheme) => FORMAT_1_SCHEMES.includes(scheme));
  const { minimums, countsTowardMinimum } = knewMinimums ? newer : older;
  return withProgrammeFlag({ ...merged, tethered: older.tethered, minimums, countsTowardMinimum });
}

const weightOf = (entry: Entry): number => (wasEdited(entry) ? 2 : entry.deleted ? 0 : 1);

/**
 * Two devices that confirm a stay's day write the same id. What a farmer changed or took out
 * beats a bare confirmation, and that beats one which was undone.
 */
export function settleEntry(newer: Entry, older: Entry): Entry {
  const writtenApart = newer.createdAt !== older.createdAt && isStayEntry(newer);
  return writtenApart && weightOf(older) > weightOf(newer) ? older : newer;
}
