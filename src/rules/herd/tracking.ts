import { monthOf, yearOf, zurichDate, type CalendarDate, type Month } from '../calendar';
import type { Category, Exemption, Stay } from '../records';

export interface TrackedExemption extends Exemption {
  /** Not stored, but derived for a category that was archived without a date. */
  assumed?: true;
}

/** A category with all that the rules need to know of it, apart from a month's entries. */
export interface TrackedCategory extends Category {
  /** The month of its earliest entry. */
  firstMonth: Month | null;
  exemptions: readonly TrackedExemption[];
  stays: readonly Stay[];
}

export const createdOn = (category: Category): CalendarDate => zurichDate(Date.parse(category.createdAt));

/** The month of the category's creation, or of its first entry if a paper journal was copied in. */
export function recordedSince(category: TrackedCategory): Month {
  const created = monthOf(createdOn(category));
  return category.firstMonth !== null && category.firstMonth < created ? category.firstMonth : created;
}

export const firstYearOf = (category: TrackedCategory): number => yearOf(recordedSince(category));
