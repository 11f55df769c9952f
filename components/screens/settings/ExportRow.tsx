import { useState, type ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import { exportAllData } from '@/src/actions/backup';
import { reportFailedFile } from '@/src/feedback/failures';
import { useAction } from '@/src/hooks/useAction';
import { useProgress } from '@/src/hooks/useProgress';
import { useTranslate } from '@/src/hooks/useTranslate';

import { TaskRow } from './TaskRow';

export function ExportRow({ task = exportAllData }: { task?: typeof exportAllData }): ReactElement {
  const t = useTranslate();
  const [share, track] = useProgress();
  const [lacks, setLacks] = useState('');
  const run = useAction(() => track(task).then(setLacks, reportFailedFile));
  return (
    <>
      <TaskRow
        icon="tray-arrow-up"
        title={t('backup.export')}
        detail={t('backup.exportAbout')}
        share={share}
        onPress={run}
      />
      {!!lacks && <Notice problem text={lacks} />}
    </>
  );
}
