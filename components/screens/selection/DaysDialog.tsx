import type { ReactElement, ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Box } from '@/components/base/Box';
import { Button } from '@/components/Button';
import { DialogFrame } from '@/components/DialogFrame';
import { extentText } from '@/src/actions/manyDays';
import { useAction } from '@/src/hooks/useAction';
import { useTranslate } from '@/src/hooks/useTranslate';
import type { Cell } from '@/src/rules/forms/selection';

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
  const footer = (
    <>
      <AppText role="status" face="label">
        {forecast}
      </AppText>
      <Box className="flex-row flex-wrap gap-2">
        <Box className="max-w-full grow">
          <Button look="outline" label={t('common.cancel')} onPress={() => onClose(false)} />
        </Box>
        <Box className="max-w-full grow">
          <Button label={t('common.save')} disabled={!save} onPress={finish} />
        </Box>
      </Box>
    </>
  );
  return (
    <DialogFrame title={title} footer={footer} onClose={() => onClose(false)}>
      <AppText tone="secondary">{extentText(cells)}</AppText>
      {children}
    </DialogFrame>
  );
}
