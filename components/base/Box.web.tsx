import type { ReactElement } from 'react';

import type { BoxProps } from './props';
import { useRoom } from './room';

export function Box({ className = '', grows, style, ...props }: BoxProps): ReactElement {
  'use no memo';
  return <div className={`box ${className}`} style={useRoom(grows, style)} {...props} />;
}
