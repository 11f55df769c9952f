import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { BoxProps } from './props';
import { useRoom } from './room';

export function Box({ grows, style, ...props }: BoxProps): ReactElement {
  return <View accessible={props.role === 'img'} style={useRoom(grows, style)} {...props} />;
}
