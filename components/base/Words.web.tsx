import type { ReactElement } from 'react';

import type { WordsProps } from './props';
import { useRoom } from './room';

export function Words({
  heading,
  role,
  'aria-live': live,
  className = '',
  grows,
  style,
  children,
}: WordsProps): ReactElement {
  'use no memo';
  const Tag = heading ? (`h${heading}` as const) : 'div';
  return (
    <Tag role={role} aria-live={live} className={`words ${className}`} style={useRoom(grows, style)}>
      {children}
    </Tag>
  );
}
