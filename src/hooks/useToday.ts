import { useStore } from 'zustand';

import type { CalendarDate } from '@/src/rules/calendar';
import { shownDay } from '@/src/shell/clock';

export function useToday(): CalendarDate {
  return useStore(shownDay);
}
