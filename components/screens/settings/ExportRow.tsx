import type { ReactElement } from 'react';

import { exportAllData, reportFailedExport } from '@/src/hooks/dataActions';
import { useAction } from '@/src/hooks/useAction';
import { useProgress } from '@/src/hooks/useProgress';
import { useTranslate } from '@/src/hooks/useTranslate';

import { TaskRow } from './TaskRow';

export function ExportRow(): ReactElement {
  const t = useTranslate();
  const [share, track] = useProgress();
  const run = useAction(() => track(exportAllData).catch(reportFailedExport));
  return (
    <TaskRow
      icon="tray-arrow-up"
      title={t('backup.export')}
      detail={t('backup.exportAbout')}
      share={share}
      onPress={run}
    />
  );
}
