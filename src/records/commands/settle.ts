import type { Month } from '@/src/rules/calendar';

import type { Command } from '../journal';
import { restoreOutlived } from './members';
import { mergeArrivals } from './merge';

/** Draws the conclusions from records that came from elsewhere, once all of them are here. It can be run at any time. */
export const settleRecords: Command<void> = async (draft) => {
  if (draft.local.link?.behind) return;
  await restoreOutlived(draft);
  await mergeArrivals(draft);
};

export const forgetReturned: Command<void> = (draft) => draft.setLocal({ returned: [] });

/** The user has given up what is still missing, or has logged it again. */
export const acceptLoss =
  (months: readonly Month[]): Command<void> =>
  (draft) =>
    months.forEach((month) => draft.noteFound(month, Infinity));
