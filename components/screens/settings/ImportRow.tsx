import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { DialogFrame } from '@/components/DialogFrame';
import { Group } from '@/components/Group';
import { Notice } from '@/components/Notice';
import { SwitchRow } from '@/components/SwitchRow';
import { ValueRow } from '@/components/ValueRow';
import { pickBackup, takeBackup, type CheckedBackup } from '@/src/actions/backup';
import type { ImportChoices } from '@/src/backup/mergeBackup';
import { reportFailedFile } from '@/src/feedback/failures';
import { useAction } from '@/src/hooks/useAction';
import { useProgress } from '@/src/hooks/useProgress';
import { useTranslate } from '@/src/hooks/useTranslate';
import { groupedNumber } from '@/src/i18n/phrases';

import { TaskRow } from './TaskRow';

function ImportDialog({
  records: { farm },
  preview,
  onClose,
}: CheckedBackup & { onClose: (choices: ImportChoices | null) => void }): ReactElement {
  const t = useTranslate();
  const [bringBack, setBringBack] = useState(false);
  const [takeBack, setTakeBack] = useState(false);
  const [takeRegion, setTakeRegion] = useState(true);
  return (
    <DialogFrame title={t('backup.import')} onClose={() => onClose(null)}>
      <AppText tone="secondary">{t('backup.preview', { farm: farm.name })}</AppText>
      <Group>
        <ValueRow label={t('backup.added')} value={groupedNumber(preview.added)} />
        <ValueRow label={t('backup.updated')} value={groupedNumber(preview.updated)} />
        {preview.otherRegion && (
          <SwitchRow
            label={t('backup.takeRegion', { region: t(`region.${farm.region}`) })}
            hint={t('backup.regionHere', { region: t(`region.${preview.otherRegion}`) })}
            value={takeRegion}
            onChange={setTakeRegion}
          />
        )}
        {preview.changedHere > 0 && (
          <SwitchRow
            label={t('backup.takeBack', { count: preview.changedHere })}
            value={takeBack}
            onChange={setTakeBack}
          />
        )}
        {preview.deletedHere > 0 && (
          <SwitchRow
            label={t('backup.bringBack', { count: preview.deletedHere })}
            value={bringBack}
            onChange={setBringBack}
          />
        )}
      </Group>
      {preview.namesakes.length > 0 && <Notice text={t('backup.merges', { names: preview.namesakes.join(', ') })} />}
      <Button label={t('backup.confirm')} onPress={() => onClose({ bringBack, takeBack, keepRegion: !takeRegion })} />
      <Button look="outline" label={t('common.cancel')} onPress={() => onClose(null)} />
    </DialogFrame>
  );
}

export function ImportRow(): ReactElement {
  const t = useTranslate();
  const [share, track] = useProgress();
  const [checked, setChecked] = useState<CheckedBackup | null>(null);

  const pick = useAction(() => track(pickBackup).then(setChecked, reportFailedFile));
  const close = useAction(async (choices: ImportChoices | null) => {
    setChecked(null);
    if (!checked || !choices) return;
    await track((onProgress) => {
      onProgress('busy');
      return takeBackup(checked.records, choices);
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
