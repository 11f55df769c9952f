import type { ReactElement, ReactNode } from 'react';

import { AppText } from './AppText';
import { Box } from './base/Box';

export function ValueRow({
  label,
  value,
  children,
}: {
  label: string;
  value: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <Box className="flex-row flex-wrap items-center justify-end gap-x-3 gap-y-1">
      <AppText tone="secondary" className="grow">
        {label}
      </AppText>
      <AppText face="title">{value}</AppText>
      {children}
    </Box>
  );
}
