import type { ReactElement, ReactNode } from 'react';

import { AppText } from './AppText';
import { Box } from './base/Box';
import { Icon } from './Icon';

interface Props {
  text: string;
  problem?: boolean;
  /** Links or chips below the sentence. */
  children?: ReactNode;
}

export function Notice({ text, problem = false, children }: Props): ReactElement {
  return (
    <Box className={`flex-row gap-2 rounded-tile px-3 py-2.5 ${problem ? 'bg-alarm' : 'bg-fill'}`}>
      <Icon name={problem ? 'alert-outline' : 'information-outline'} tone={problem ? 'danger' : 'ink'} />
      <Box className="flex-1">
        <AppText role={problem ? 'alert' : undefined}>{text}</AppText>
        {!!children && <Box className="flex-row flex-wrap gap-x-4">{children}</Box>}
      </Box>
    </Box>
  );
}
