import { earlier, monthOf, yearOf, zurichDate, type CalendarDate, type Month } from '../calendar';
import type { Category, Exemption, Stay } from '../records';
import { dayBit, type DaySet, type Diary } from './diary';

export interface TrackedExemption extends Exemption {
  /** For an absence that a merge has cut: the record that it is a piece of. */
  pieceOf?: string;
}

export interface TrackedStay extends Stay {
  /** Its records: several if two devices each began it. */
  partIds: string[];
}

/** A category with all that the rules need to know of it, apart from its days. */
export interface TrackedCategory extends Category {
  firstEntry: CalendarDate | null;
  /** Names the last "last month" notice that was put away. */
  dismissed?: string;
  exemptions: readonly TrackedExemption[];
  /** By their first day. */
  stays: readonly TrackedStay[];
}

export interface Herd<C = TrackedCategory> {
  category: C;
  diary: Diary;
}

type Begun = Pick<TrackedCategory, 'createdAt' | 'firstEntry'>;

export const createdOn = ({ createdAt }: Pick<Category, 'createdAt'>): CalendarDate =>
  zurichDate(Date.parse(createdAt));

/** The day of the category's first entry, or of its creation if that is earlier. */
export const journalBegins = (category: Begun): CalendarDate =>
  earlier(createdOn(category), category.firstEntry ?? createdOn(category));

export const firstYearOf = (category: Begun): number => yearOf(journalBegins(category));

export const daysOnPaper = ({ paperBefore }: Category, month: Month): DaySet =>
  paperBefore && monthOf(paperBefore) === month ? dayBit(paperBefore) - 1 : 0;
