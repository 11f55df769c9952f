import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { CentredPage } from '@/components/CentredPage';
import { useSnapshot } from '@/src/hooks/useRecords';
import { useTranslate } from '@/src/hooks/useTranslate';

export function NotFoundScreen(): ReactElement {
  const t = useTranslate();
  const hasFarm = useSnapshot(({ head }) => head.farm !== null);
  return (
    <CentredPage icon="map-marker-outline" title={t('notFound.title')} text={t('notFound.text')}>
      <Button label={t('common.continue')} onPress={() => router.replace(hasFarm ? '/' : '/onboarding')} />
    </CentredPage>
  );
}
