import type { ReactElement, ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { DialogFrame } from '@/components/DialogFrame';
import { Notice } from '@/components/Notice';
import { extentText } from '@/src/actions/manyDays';
import { useAction } from '@/src/hooks/useAction';
import { useTranslate } from '@/src/hooks/useTranslate';
import type { Cell } from '@/src/rules/selection';

export interface DaysDialogProps {
  onClose: (saved: boolean) => void;
}

interface Props extends DaysDialogProps {
  title: string;
  cells: readonly Cell[];
  /** What Save will do, with its count, or what is missing for it. */
  forecast: string;
  /** Null while there is nothing to save. Gives whether it was saved. */
  save: (() => Promise<boolean>) | null;
  children: ReactNode;
}

export function DaysDialog({ title, cells, forecast, save, onClose, children }: Props): ReactElement {
  const t = useTranslate();
  const finish = useAction(async () => (await save?.()) && onClose(true));
  return (
    <DialogFrame title={title} onClose={() => onClose(false)}>
      <AppText tone="secondary">{extentText(cells)}</AppText>
      {children}
      <Notice text={forecast} />
      <Button label={t('common.save')} disabled={!save} onPress={finish} />
      <Button look="outline" label={t('common.cancel')} onPress={() => onClose(false)} />
    </DialogFrame>
  );
}
