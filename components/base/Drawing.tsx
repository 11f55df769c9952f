import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { DrawingProps } from './props';

export function Drawing({ width, height, box, shapes }: DrawingProps): ReactElement {
  return (
    <Svg aria-hidden width={width} height={height} viewBox={`0 0 ${box.join(' ')}`} preserveAspectRatio="none">
      {shapes.map((shape, index) => !!shape.d && <Path key={index} fill="none" {...shape} />)}
    </Svg>
  );
}
