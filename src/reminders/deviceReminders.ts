import { journal } from '@/src/records/deviceJournal';

import { notifier } from './notifier';
import { ReminderScheduler } from './scheduler';

export const reminders = notifier && new ReminderScheduler(journal, notifier);
