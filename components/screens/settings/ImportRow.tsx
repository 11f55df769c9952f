import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { DialogFrame } from '@/components/DialogFrame';
import { Group } from '@/components/Group';
import { SwitchRow } from '@/components/SwitchRow';
import { ValueRow } from '@/components/ValueRow';
import { pickBackup } from '@/src/actions/backup';
import type { FarmRecords } from '@/src/backup/backupFormat';
import { importBackup, previewImport, type ImportCounts } from '@/src/backup/mergeBackup';
import { reportFailedFile } from '@/src/feedback/failures';
import { showToast } from '@/src/feedback/toasts';
import { useAction } from '@/src/hooks/useAction';
import { useProgress } from '@/src/hooks/useProgress';
import { useTranslate } from '@/src/hooks/useTranslate';
import { groupedNumber } from '@/src/i18n/phrases';
import { journal } from '@/src/records/deviceJournal';

import { TaskRow } from './TaskRow';

interface Checked {
  file: FarmRecords;
  counts: ImportCounts;
}

function ImportDialog({
  file,
  counts,
  onClose,
}: Checked & { onClose: (bringBack: boolean | null) => void }): ReactElement {
  const t = useTranslate();
  const [bringBack, setBringBack] = useState(false);
  return (
    <DialogFrame title={t('backup.import')} onClose={() => onClose(null)}>
      <AppText tone="secondary">{t('backup.preview', { farm: file.farm.name })}</AppText>
      <Group>
        <ValueRow label={t('backup.added')} value={groupedNumber(counts.added)} />
        <ValueRow label={t('backup.updated')} value={groupedNumber(counts.updated)} />
        {counts.deletedHere > 0 && (
          <SwitchRow
            label={t('backup.bringBack', { count: counts.deletedHere })}
            value={bringBack}
            onChange={setBringBack}
          />
        )}
      </Group>
      <Button label={t('backup.confirm')} onPress={() => onClose(bringBack)} />
      <Button look="outline" label={t('common.cancel')} onPress={() => onClose(null)} />
    </DialogFrame>
  );
}

export function ImportRow(): ReactElement {
  const t = useTranslate();
  const [share, track] = useProgress();
  const [checked, setChecked] = useState<Checked | null>(null);

  const pick = useAction(() =>
    track(async (onProgress) => {
      const file = await pickBackup(onProgress);
      if (file) setChecked({ file, counts: await journal.run(previewImport(file)) });
    }).catch(reportFailedFile),
  );
  const close = useAction(async (bringBack: boolean | null) => {
    setChecked(null);
    if (!checked || bringBack === null) return;
    await track(async (onProgress) => {
      onProgress('busy');
      showToast(t('backup.imported', { count: await journal.run(importBackup(checked.file, bringBack)) }));
    });
  });

  return (
    <>
      <TaskRow
        icon="tray-arrow-down"
        title={t('backup.import')}
        detail={t('backup.importAbout')}
        share={share}
        onPress={pick}
      />
      {checked && <ImportDialog {...checked} onClose={close} />}
    </>
  );
}
