import type { ShownCategory } from '@/src/records/roster';
import type { MonthStatus } from '@/src/rules/monthStatus';

export interface CategoryMonth {
  category: ShownCategory;
  figures: MonthStatus;
}
