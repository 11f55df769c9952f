import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { CentredPage } from '@/components/CentredPage';
import { DialogHost } from '@/components/DialogFrame';
import { QuestionDialog } from '@/components/QuestionDialog';
import { ThemeFrame } from '@/components/ThemeFrame';
import { useTranslate } from '@/src/hooks/useTranslate';
import { NewerDatabase } from '@/src/records/database/database';
import { host } from '@/src/shell/host';

import { afterPaint } from './later';

const RescueGroup = afterPaint('RescueGroup');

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
        {!(error instanceof NewerDatabase) && <RescueGroup />}
        <AppText selectable tone="hint" className="text-center">
          {String(error)}
        </AppText>
      </CentredPage>
      <QuestionDialog />
      <DialogHost />
    </ThemeFrame>
  );
}
