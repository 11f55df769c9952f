import type { ReactElement } from 'react';

import { useTranslate } from '@/src/hooks/useTranslate';

import { AppText } from './AppText';
import { Button } from './Button';

/** The field with the error may be scrolled out of view, so a refused save says so here too. */
export function SaveFooter({ invalid, onSave }: { invalid: boolean; onSave: () => void }): ReactElement {
  const t = useTranslate();
  return (
    <>
      {invalid && (
        <AppText tone="danger" className="text-center">
          {t('form.checkFields')}
        </AppText>
      )}
      <Button label={t('common.save')} onPress={onSave} />
    </>
  );
}
