import type { ReactElement, ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Box } from '@/components/base/Box';
import { Button } from '@/components/Button';
import { DialogFrame } from '@/components/DialogFrame';
import { ForecastLine, type ForecastProps } from '@/components/ForecastLine';
import { change } from '@/src/actions/change';
import { extentText } from '@/src/actions/manyDays';
import { useAction } from '@/src/hooks/useAction';
import { useTranslate } from '@/src/hooks/useTranslate';
import type { Command } from '@/src/records/journal';
import type { Cell } from '@/src/rules/records';

export interface DaysDialogProps {
  onClose: (saved: boolean) => void;
}

interface Props extends DaysDialogProps, ForecastProps {
  title: string;
  cells: readonly Cell[];
  /** In the place of a plain save of the command. Gives whether it was saved. */
  save?: (command: Command<unknown>) => Promise<boolean>;
  children: ReactNode;
}

export function DaysDialog({ title, cells, save = change, onClose, children, ...forecast }: Props): ReactElement {
  const t = useTranslate();
  const { command } = forecast;
  const finish = useAction(async () => command && (await save(command)) && onClose(true));
  const footer = (
    <>
      <ForecastLine {...forecast} />
      <Box className="flex-row flex-wrap gap-2">
        <Box className="max-w-full grow">
          <Button look="outline" label={t('common.cancel')} onPress={() => onClose(false)} />
        </Box>
        <Box className="max-w-full grow">
          <Button label={t('common.save')} disabled={!command} onPress={finish} />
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
