import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { DialogFrame } from '@/components/DialogFrame';
import { Notice } from '@/components/Notice';
import { TextField } from '@/components/TextField';
import { useSnapshot } from '@/src/hooks/useRecords';
import { useTranslate } from '@/src/hooks/useTranslate';
import type { SessionMode } from '@/src/protocol/wire';
import { queries } from '@/src/shell/queries';
import { syncClient } from '@/src/sync/deviceSync';
import { problemOf } from '@/src/sync/syncApi';
import { defaultServer } from '@/src/sync/syncDevice';

import { syncErrorText } from './syncErrorText';

/** Creates an account on a server, or joins one by its code. */
export function AccountDialog({ mode, onClose }: { mode: SessionMode; onClose: () => void }): ReactElement {
  const t = useTranslate();
  const [server, setServer] = useState(useSnapshot(({ local }) => local.link?.server) ?? defaultServer());
  const [code, setCode] = useState('');
  const { mutate, error, isPending } = useMutation(
    {
      mutationFn: () => (mode === 'create' ? syncClient.createAccount(server) : syncClient.join(server, code)),
      onSuccess: onClose,
    },
    queries,
  );
  const problem = problemOf(error);
  const text = error ? syncErrorText(t, error) : undefined;
  const field = problem === 'unsafe_address' ? 'server' : problem === 'mistyped_code' ? 'code' : null;

  return (
    <DialogFrame title={t(mode === 'create' ? 'sync.create' : 'sync.enter')} onClose={onClose}>
      <AppText tone="secondary">{t(mode === 'create' ? 'sync.createAbout' : 'sync.joinAbout')}</AppText>
      {mode === 'join' && (
        <TextField
          label={t('sync.code')}
          error={field === 'code' ? text : undefined}
          autoCapitalize="characters"
          autoCorrect={false}
          value={code}
          onChange={setCode}
        />
      )}
      <TextField
        label={t('sync.server')}
        error={field === 'server' ? text : undefined}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        value={server}
        onChange={setServer}
      />
      {text && !field && <Notice problem text={text} />}
      <Button
        label={t(mode === 'create' ? 'sync.create' : 'sync.join')}
        disabled={isPending}
        onPress={() => mutate()}
      />
      <Button look="outline" label={t('common.cancel')} onPress={onClose} />
    </DialogFrame>
  );
}
