import { useEffect } from 'react';

import { inspectMonths, tidyUp } from '@/src/actions/upkeep';
import { useEntitlementCheck } from '@/src/hooks/useBilling';
import { useBadgeCount } from '@/src/hooks/useFigures';
import { useSnapshot } from '@/src/hooks/useRecords';
import { useReminderPlanning } from '@/src/hooks/useReminders';
import { useBackgroundSync } from '@/src/hooks/useSync';
import { useToday } from '@/src/hooks/useToday';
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
  useEffect(() => void tidyUp(), [today]);
  useEffect(() => inspectMonths(), []);
  const badge = useBadgeCount();
  useEffect(() => host.showBadge(badge), [badge]);
  useBackgroundSync();
  useEntitlementCheck();
  useReminderPlanning(reminders);
  return null;
}
