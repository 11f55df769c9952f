import type { Month } from '@/src/rules/calendar';

import { unfinishedUploads } from '../completeness';
import { factOf, THE_FARM } from '../facts';
import type { Command } from '../journal';
import { restoreOutlived } from './members';
import { mergeArrivals } from './merge';

/** Draws the conclusions from records that came from elsewhere, once all of them are here. It can be run at any time. */
export const settleRecords: Command<void> = async (draft) => {
  const { link } = draft.local;
  if (link?.behind || unfinishedUploads(draft.head.facts, draft.local.deviceId).length > 0) return;
  await restoreOutlived(draft);
  mergeArrivals(draft, 'oldest');
  if (!link?.ownNumber) return;
  if (!factOf(draft.head, 'number', THE_FARM)) draft.state('number', THE_FARM, link.ownNumber);
  draft.setLocal({ link: { ...link, ownNumber: undefined } });
};

export const forgetReturned: Command<void> = (draft) => draft.setLocal({ returned: [] });

/** The user has given up what is still missing, or has logged it again. */
export const acceptLoss =
  (months: readonly Month[]): Command<void> =>
  (draft) =>
    months.forEach((month) => draft.noteFound(month, Infinity));

/** The user takes what is here as the whole farm. */
export const acceptAsWhole: Command<void> = (draft) => {
  const { link, deviceId } = draft.local;
  for (const mark of unfinishedUploads(draft.head.facts, deviceId)) draft.followUp('fact', { ...mark, value: false });
  draft.setLocal({ partial: false, link: link && { ...link, behind: false } });
};
