import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Box } from './base/Box';
import { Scroller } from './base/Scroller';

const MOST_OF_SCREEN = 0.28;

/** For what stays in view below a screen: with large text or on a low screen it scrolls, and leaves the rest its room. */
export function Bounded({ children }: { children: ReactNode }): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <Box style={{ maxHeight: height * MOST_OF_SCREEN }}>
      <Scroller className="gap-1.5">{children}</Scroller>
    </Box>
  );
}
