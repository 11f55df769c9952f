import { useEffect } from 'react';

import { currentFarm } from '@/src/actions/current';
import { inspectMonths, tidyUp } from '@/src/actions/upkeep';
import { useEntitlementCheck } from '@/src/hooks/useBilling';
import { catchUpMonths } from '@/src/hooks/useCatchUp';
import { useBadgeCount } from '@/src/hooks/useFigures';
import { useSnapshot } from '@/src/hooks/useRecords';
import { useReminderPlanning } from '@/src/hooks/useReminders';
import { useBackgroundSync } from '@/src/hooks/useSync';
import { useToday } from '@/src/hooks/useToday';
import { journal } from '@/src/records/deviceJournal';
import { sheetMonths } from '@/src/records/situation';
import { reminders } from '@/src/reminders/deviceReminders';
import { host } from '@/src/shell/host';
import { followConnection } from '@/src/shell/queries';

/** The last yard day may be months ago, and the day sheet and Catch up would open empty until it is read. */
function readAhead(): void {
  const farm = currentFarm();
  journal.load([...sheetMonths(farm, farm.today), ...catchUpMonths(farm, null)]).catch(console.warn);
}

/** What runs behind the screens while the app is open. */
export function Chores(): null {
  const today = useToday();
  const hasFarm = useSnapshot(({ head }) => head.farm !== null);
  useEffect(() => followConnection(), []);
  useEffect(() => host.prepareOfflineStart(), []);
  useEffect(() => (hasFarm ? host.protectRecords() : undefined), [hasFarm]);
  useEffect(() => void tidyUp(), [today]);
  useEffect(() => readAhead(), [today]);
  useEffect(() => inspectMonths(), []);
  const badge = useBadgeCount();
  useEffect(() => host.showBadge(badge), [badge]);
  useBackgroundSync();
  useEntitlementCheck();
  useReminderPlanning(reminders);
  return null;
}
