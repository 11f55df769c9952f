import { useQuery } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Box } from '@/components/base/Box';
import { Field } from '@/components/Field';
import { LinkButton } from '@/components/LinkButton';
import { showToast } from '@/src/feedback/toasts';
import { useTranslate } from '@/src/hooks/useTranslate';
import { queries } from '@/src/shell/queries';
import { syncClient } from '@/src/sync/deviceSync';

export function SyncCode({ linkId }: { linkId: string }): ReactElement {
  const t = useTranslate();
  const { data: code } = useQuery(
    { queryKey: ['code', linkId], queryFn: () => syncClient.vault.read(), gcTime: 0 },
    queries,
  );
  const copy = async (text: string): Promise<void> =>
    showToast(t((await setStringAsync(text).catch(() => false)) ? 'sync.copied' : 'sync.notCopied'));
  return (
    <Field label={t('sync.code')} hint={t('sync.codeHint')}>
      <AppText selectable size="body" face="title">
        {code ?? '–'}
      </AppText>
      {!!code && (
        <Box className="flex-row">
          <LinkButton label={t('sync.copy')} onPress={() => void copy(code)} />
        </Box>
      )}
    </Field>
  );
}
