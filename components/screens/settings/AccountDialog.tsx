import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { DialogFrame } from '@/components/DialogFrame';
import { Notice } from '@/components/Notice';
import { TextField } from '@/components/TextField';
import { useSnapshot } from '@/src/hooks/useRecords';
import { useTranslate } from '@/src/hooks/useTranslate';
import { queries } from '@/src/shell/queries';
import { defaultServer } from '@/src/sync/accountStore';
import { syncClient } from '@/src/sync/deviceSync';
import { problemOf } from '@/src/sync/syncApi';

import { syncErrorText } from './syncErrorText';

const STEPS = {
  create: { title: 'sync.create', confirm: 'sync.create', run: (server: string) => syncClient.createAccount(server) },
  join: {
    title: 'sync.enter',
    confirm: 'sync.join',
    run: (server: string, code: string) => syncClient.join(server, code),
  },
  move: { title: 'sync.move', confirm: 'common.save', run: (server: string) => syncClient.moveTo(server) },
} as const;

export type AccountStep = keyof typeof STEPS;

/** Creates an account on a server, joins one by its code, or follows one to a new address. */
export function AccountDialog({ mode, onClose }: { mode: AccountStep; onClose: () => void }): ReactElement {
  const t = useTranslate();
  const [server, setServer] = useState(useSnapshot(({ local }) => local.link?.server) ?? defaultServer());
  const [code, setCode] = useState('');
  const { mutate, error, isPending } = useMutation(
    {
      mutationFn: () => STEPS[mode].run(server, code),
      onSuccess: onClose,
    },
    queries,
  );
  const problem = problemOf(error);
  const text = error ? syncErrorText(t, error) : undefined;
  const field = problem === 'unsafe_address' ? 'server' : problem === 'mistyped_code' ? 'code' : null;

  return (
    <DialogFrame title={t(STEPS[mode].title)} onClose={onClose}>
      <AppText tone="secondary">{t(`sync.${mode}About`)}</AppText>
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
      <Button label={t(STEPS[mode].confirm)} disabled={isPending} onPress={() => mutate()} />
      <Button look="outline" label={t('common.cancel')} onPress={onClose} />
    </DialogFrame>
  );
}
