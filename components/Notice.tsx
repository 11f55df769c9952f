import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface Props {
  text: string;
  problem?: boolean;
  /** Links or chips below the sentence. */
  children?: ReactNode;
}

export function Notice({ text, problem = false, children }: Props): ReactElement {
  return (
    <View className={`flex-row gap-2 rounded-tile px-3 py-2.5 ${problem ? 'bg-alarm' : 'bg-fill'}`}>
      <Icon name={problem ? 'alert-outline' : 'information-outline'} tone={problem ? 'danger' : 'ink'} />
      <View className="flex-1">
        <AppText role={problem ? 'alert' : undefined}>{text}</AppText>
        {!!children && <View className="flex-row flex-wrap gap-x-4">{children}</View>}
      </View>
    </View>
  );
}
