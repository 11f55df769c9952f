import type { ReactElement } from 'react';

import type { WordsProps } from './props';

export function Words({ heading, role, className = '', style, children }: WordsProps): ReactElement {
  'use no memo';
  const Tag = heading ? (`h${heading}` as const) : 'div';
  return (
    <Tag role={role} className={`words ${className}`} style={style}>
      {children}
    </Tag>
  );
}
