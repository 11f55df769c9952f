import { router } from 'expo-router';

import { journal } from '@/src/records/deviceJournal';
import { hasPremium } from '@/src/records/snapshot';

/** In the tab that it is opened from, so that Back leads there. */
export const openReports = (tab: '(home)' | '(settings)'): void =>
  router.push(hasPremium(journal.snapshot) ? `/(tabs)/${tab}/reports` : '/paywall');
