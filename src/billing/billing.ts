import type { Command } from '@/src/records/journal';

/** The app store, as far as the app needs it. Each call rejects if the store cannot be reached. */
export interface Billing {
  getPrice(): Promise<string>;
  /** These three give whether the user has premium afterwards. */
  purchase(): Promise<boolean>;
  restore(): Promise<boolean>;
  isPremium(): Promise<boolean>;
}

/** Only a change in this device's own answer is written, so a computer without a purchase cannot clear the phone's. */
export const noteStoreAnswer =
  (active: boolean, askedByUser = false): Command<void> =>
  (draft) => {
    const { head, local } = draft.snapshot;
    // Purchase and Restore also bring back what another device's store has cleared.
    const lostElsewhere = askedByUser && active && head.premium?.active === false;
    if (!head.farm || (local.storeAnswer === active && !lostElsewhere)) return;
    draft.setLocal({ storeAnswer: active });
    draft.edit('premium', { id: 'premium', active });
  };
