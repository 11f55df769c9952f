import type { ReactElement, ReactNode } from 'react';

import { AppText } from './AppText';
import { Box } from './base/Box';

export function Section({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <Box className="gap-1.5">
      <AppText heading={2} face="label" tone="secondary" className="uppercase tracking-wide">
        {label}
      </AppText>
      {children}
    </Box>
  );
}
