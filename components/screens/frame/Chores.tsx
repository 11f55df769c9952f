import { useEffect } from 'react';

import { reportFailedWrite } from '@/src/feedback/failures';
import { useEntitlementCheck } from '@/src/hooks/useBilling';
import { useSnapshot } from '@/src/hooks/useRecords';
import { useReminderPlanning } from '@/src/hooks/useReminders';
import { useBackgroundSync } from '@/src/hooks/useSync';
import { useToday } from '@/src/hooks/useToday';
import { purgeDeleted } from '@/src/records/commands/purge';
import { journal } from '@/src/records/deviceJournal';
import { reminders } from '@/src/reminders/deviceReminders';
import { host } from '@/src/shell/host';
import { followConnection } from '@/src/shell/queries';

/** What runs behind the screens while the app is open. */
export function Chores(): null {
  const today = useToday();
  const hasFarm = useSnapshot(({ head }) => head.farm !== null);
  useEffect(() => followConnection(), []);
  useEffect(() => host.prepareOfflineStart(), []);
  useEffect(() => (hasFarm ? host.protectRecords() : undefined), [hasFarm]);
  useEffect(() => void journal.run(purgeDeleted).catch(reportFailedWrite), [today]);
  useBackgroundSync();
  useEntitlementCheck();
  useReminderPlanning(reminders);
  return null;
}
