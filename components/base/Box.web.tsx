import type { ReactElement } from 'react';

import type { BoxProps } from './props';

export function Box({ className = '', ...props }: BoxProps): ReactElement {
  'use no memo';
  return <div className={`box ${className}`} {...props} />;
}
