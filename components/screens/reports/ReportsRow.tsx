import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ListRow';
import { usePremium } from '@/src/hooks/useRecords';
import { useTranslate } from '@/src/hooks/useTranslate';

export function ReportsRow({ ruled }: { ruled?: boolean }): ReactElement {
  const t = useTranslate();
  const premium = usePremium();
  const open = (): void => (premium ? router.navigate('/reports', { withAnchor: true }) : router.push('/paywall'));
  return (
    <ListRow
      icon="file-document-outline"
      title={t('report.title')}
      detail={t('report.about')}
      ruled={ruled}
      onPress={open}
    />
  );
}
