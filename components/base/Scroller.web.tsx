import type { ReactElement } from 'react';

import type { ScrollerProps } from './props';

export function Scroller({ className, children }: ScrollerProps): ReactElement {
  'use no memo';
  return (
    <div className="box shrink grow overflow-y-auto overflow-x-hidden">
      <div className={`box ${className}`}>{children}</div>
    </div>
  );
}
