import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { DialogFrame } from '@/components/DialogFrame';
import { TextField } from '@/components/TextField';
import { deleteAllData } from '@/src/actions/erase';
import { useAction } from '@/src/hooks/useAction';
import { useProgress } from '@/src/hooks/useProgress';
import { useFarm, useSnapshot } from '@/src/hooks/useRecords';
import { useTranslate } from '@/src/hooks/useTranslate';
import { joinPhrases } from '@/src/i18n/phrases';
import { sameName } from '@/src/rules/herd/names';

import { TaskRow } from './TaskRow';

function ConfirmByName({ onClose }: { onClose: (confirmed: boolean) => void }): ReactElement {
  const t = useTranslate();
  const { name } = useFarm();
  const synced = useSnapshot(({ local }) => local.link !== null);
  const [typed, setTyped] = useState('');
  const [tried, setTried] = useState(false);
  const matches = sameName(typed, name);
  return (
    <DialogFrame title={t('erase.title')} onClose={() => onClose(false)}>
      <AppText tone="secondary">{joinPhrases(t('erase.warning'), synced && t('erase.synced'))}</AppText>
      <TextField
        label={t('farm.name')}
        hint={t('erase.typeName', { name })}
        error={tried && !matches ? t('erase.wrongName', { name }) : undefined}
        autoCorrect={false}
        value={typed}
        onChange={setTyped}
      />
      <Button look="danger" label={t('erase.title')} onPress={() => (matches ? onClose(true) : setTried(true))} />
      <Button look="outline" label={t('common.cancel')} onPress={() => onClose(false)} />
    </DialogFrame>
  );
}

export function DeleteAllRow(): ReactElement {
  const t = useTranslate();
  const [asking, setAsking] = useState(false);
  const [share, track] = useProgress();
  const erase = useAction(() =>
    track((onProgress) => {
      onProgress('busy');
      return deleteAllData();
    }),
  );
  const close = (confirmed: boolean): void => {
    setAsking(false);
    if (confirmed) erase();
  };
  return (
    <>
      <TaskRow danger icon="trash-can-outline" title={t('erase.title')} share={share} onPress={() => setAsking(true)} />
      {asking && <ConfirmByName onClose={close} />}
    </>
  );
}
