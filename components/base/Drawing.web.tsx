import type { ReactElement } from 'react';

import type { DrawingProps } from './props';

export function Drawing({ width, height, box, shapes }: DrawingProps): ReactElement {
  return (
    <svg
      aria-hidden
      width={width}
      height={height}
      viewBox={`0 0 ${box.join(' ')}`}
      preserveAspectRatio="none"
      className="shrink-0"
    >
      {shapes.map((shape, index) => !!shape.d && <path key={index} fill="none" {...shape} />)}
    </svg>
  );
}
