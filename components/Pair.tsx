import type { ReactElement, ReactNode } from 'react';

import { Box } from './base/Box';

/** Two short fields side by side, or one above the other where they do not fit. */
export function Pair({ children }: { children: [ReactNode, ReactNode] }): ReactElement {
  return (
    <Box className="flex-row flex-wrap gap-x-2 gap-y-3">
      <Box grows={9.5}>{children[0]}</Box>
      <Box grows={9.5}>{children[1]}</Box>
    </Box>
  );
}
