import { currentTranslator } from '@/src/i18n/language';
import { changeStay, confirmStays, deleteStay, type StayFacts } from '@/src/records/commands/stays';
import type { Stay } from '@/src/rules/records';
import { readToday } from '@/src/shell/clock';

import { change } from './change';

export const confirmThroughToday = (waiting: readonly { stay: Stay }[]): Promise<boolean> =>
  change(
    confirmStays(
      waiting.map(({ stay }) => stay.id),
      readToday(),
    ),
  );

export const storeStay = (stay: Stay, facts: StayFacts): Promise<boolean> =>
  change(changeStay(stay, facts), { lead: () => currentTranslator()('stay.saved') });

export const removeStay = (stay: Stay): Promise<boolean> =>
  change(deleteStay(stay), { lead: () => currentTranslator()('stay.deleted') });
