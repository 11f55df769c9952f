import type { Translate } from '@/src/i18n/translate';
import type { SyncLink } from '@/src/records/documents';
import { daysBetween, shortDate, zurichDate, type CalendarDate } from '@/src/rules/calendar';

const PATIENT_DAYS = 3;

/** Why the Dashboard may not show the whole farm, if it may not. */
export function syncTrouble(t: Translate, link: SyncLink, today: CalendarDate): string | null {
  if (link.account === 'deleted' && link.deleting) return t('notice.deletedHere');
  if (link.account !== 'available') return t(`notice.account.${link.account}`);

  const since = link.lastSyncAt ?? link.linkedAt;
  const date = since && zurichDate(Date.parse(since));
  return date && daysBetween(date, today) > PATIENT_DAYS ? t('notice.stale', { date: shortDate(date) }) : null;
}
