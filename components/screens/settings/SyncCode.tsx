import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Box } from '@/components/base/Box';
import { Field } from '@/components/Field';
import { LinkButton } from '@/components/LinkButton';
import { showToast } from '@/src/feedback/toasts';
import { useTranslate } from '@/src/hooks/useTranslate';

export function SyncCode({ code }: { code: string | null }): ReactElement {
  const t = useTranslate();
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
