import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { CentredPage } from '@/components/CentredPage';
import { ThemeFrame } from '@/components/ThemeFrame';
import { useTranslate } from '@/src/hooks/useTranslate';
import { NewerDatabase } from '@/src/records/database/database';
import { host } from '@/src/shell/host';

export function ErrorScreen({ error, retry }: { error: unknown; retry: () => Promise<void> }): ReactElement {
  const t = useTranslate();
  return (
    <ThemeFrame>
      <CentredPage
        icon="alert-outline"
        title={t('failure.title')}
        text={t(error instanceof NewerDatabase ? 'failure.newerRecords' : 'failure.recordsKept')}
      >
        <Button label={t('common.retry')} onPress={() => host.restart(retry)} />
        <AppText selectable tone="hint" className="text-center">
          {String(error)}
        </AppText>
      </CentredPage>
    </ThemeFrame>
  );
}
