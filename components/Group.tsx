import { Children, type ReactElement, type ReactNode } from 'react';

import { Box } from './base/Box';

/** An outlined box with a rule between its children. */
export function Group({ children }: { children: ReactNode }): ReactElement {
  return (
    <Box className="rounded-group border border-rule px-3">
      {Children.map(Children.toArray(children), (child, index) => (
        <Box className={`py-2 ${index > 0 ? 'border-t border-rule' : ''}`}>{child}</Box>
      ))}
    </Box>
  );
}
