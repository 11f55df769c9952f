import { useMutation } from '@tanstack/react-query';
import { useRef, useState, type ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { DialogFrame } from '@/components/DialogFrame';
import { Notice } from '@/components/Notice';
import { TextField } from '@/components/TextField';
import { ACCOUNT_STEPS } from '@/src/actions/sync';
import { syncErrorText } from '@/src/feedback/syncErrorText';
import { useSnapshot } from '@/src/hooks/useRecords';
import { useTranslate } from '@/src/hooks/useTranslate';
import { joinPhrases } from '@/src/i18n/phrases';
import { queries } from '@/src/shell/queries';
import { defaultServer } from '@/src/sync/accountStore';
import { problemOf } from '@/src/sync/syncApi';

const STEPS = {
  create: { title: 'sync.create', confirm: 'sync.create' },
  join: { title: 'sync.enter', confirm: 'sync.join' },
  move: { title: 'sync.move', confirm: 'common.save' },
} as const;

export type AccountStep = keyof typeof STEPS;

/** Creates an account on a server, joins one by its code, or follows one to a new address. */
export function AccountDialog({ mode, onClose }: { mode: AccountStep; onClose: () => void }): ReactElement {
  const t = useTranslate();
  const [server, setServer] = useState(useSnapshot(({ local }) => local.link?.server) ?? defaultServer());
  const [code, setCode] = useState('');
  const attempt = useRef<AbortController>(null);
  const cancel = (): void => {
    attempt.current?.abort();
    onClose();
  };
  const hasFarm = useSnapshot(({ head }) => head.farm !== null);
  const { mutate, error, isPending } = useMutation(
    {
      mutationFn: () => ACCOUNT_STEPS[mode](server, code, (attempt.current = new AbortController()).signal),
    },
    queries,
  );
  const problem = problemOf(error);
  const text = error ? syncErrorText(t, error) : undefined;
  const field = problem === 'unsafe_address' ? 'server' : problem === 'mistyped_code' ? 'code' : null;

  return (
    <DialogFrame title={t(STEPS[mode].title)} onClose={cancel}>
      <AppText tone="secondary">
        {joinPhrases(t(`sync.${mode}About`), mode === 'join' && hasFarm && t('sync.joinMerges'))}
      </AppText>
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
        label={t(STEPS[mode].confirm)}
        disabled={isPending}
        onPress={() => mutate(undefined, { onSuccess: onClose })}
      />
      <Button look="outline" label={t('common.cancel')} onPress={cancel} />
    </DialogFrame>
  );
}
