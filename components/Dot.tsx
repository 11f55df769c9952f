import type { ReactElement } from 'react';

import { Box } from './base/Box';

/** A category's colour. */
export function Dot({ colour }: { colour: string }): ReactElement {
  return <Box className="h-3 w-3 rounded-full" style={{ backgroundColor: colour }} />;
}
