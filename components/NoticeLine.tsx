import type { ReactElement, ReactNode } from 'react';

import { AppText } from './AppText';
import { Box } from './base/Box';
import { Tappable } from './base/Tappable';
import { Icon } from './Icon';

interface Props {
  text: string;
  problem?: boolean;
  /** Leads to the remedy. */
  onPress?: () => void;
  /** Links before and after the text, for a line that is not one button. */
  before?: ReactNode;
  children?: ReactNode;
}

/** A notice as low as a thumb allows, for the Dashboard. */
export function NoticeLine({ text, problem = false, onPress, before, children }: Props): ReactElement {
  const box = `min-h-target flex-row flex-wrap content-center items-center gap-x-2 rounded-tile px-2.5 ${problem ? 'bg-alarm' : 'border border-rule'}`;
  const content = (
    <>
      {before ?? (
        <Icon name={problem ? 'alert-outline' : 'information-outline'} size={18} tone={problem ? 'danger' : 'ink'} />
      )}
      <AppText size="small" role={problem && !onPress ? 'alert' : undefined} grows={5} className="py-1">
        {text}
      </AppText>
    </>
  );
  return onPress ? (
    <Tappable onPress={onPress} className={`${box} active:opacity-60`}>
      {content}
      <Icon name="chevron-right" size={18} tone="secondary" />
    </Tappable>
  ) : (
    <Box className={box}>
      {content}
      {children}
    </Box>
  );
}
