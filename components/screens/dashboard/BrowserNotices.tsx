import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { NoticeLine } from '@/components/NoticeLine';
import { applyUpdate, offerProtection } from '@/src/actions/browser';
import { useAction } from '@/src/hooks/useAction';
import { usePreference } from '@/src/hooks/usePreference';
import { useSnapshot } from '@/src/hooks/useRecords';
import { useToday } from '@/src/hooks/useToday';
import { useTranslate } from '@/src/hooks/useTranslate';
import { usageOf } from '@/src/records/usage';
import { hostState } from '@/src/shell/hostApi';

/** What only a browser can have to say. */
export function BrowserNotices(): ReactElement {
  const t = useTranslate();
  const today = useToday();
  const { updateReady, evictable } = useStore(hostState);
  const [quietUntil] = usePreference('evictionQuietUntil');
  const onlyCopy = useSnapshot((snapshot) => !snapshot.local.link && usageOf(snapshot).entries > 0);
  const [update, protect] = [useAction(applyUpdate), useAction(offerProtection)];
  return (
    <>
      {updateReady && <NoticeLine text={t('notice.update')} onPress={update} />}
      {evictable && onlyCopy && today >= quietUntil && <NoticeLine text={t('notice.evictable')} onPress={protect} />}
    </>
  );
}
