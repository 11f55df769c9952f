import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { usePalette } from '@/src/hooks/usePalette';

import { usePaperLook } from './paperLook';

interface Props {
  name: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Toggle({ name, value, onChange }: Props): ReactElement {
  const { ink, outline, rule } = usePalette();
  return (
    <View className="min-h-target min-w-target items-center justify-center">
      {/* Widens the target for a thumb. Screen readers and the keyboard use the switch itself. */}
      <Pressable accessible={false} tabIndex={-1} onPress={() => onChange(!value)} className="absolute inset-0" />
      <Switch
        aria-label={name}
        value={value}
        onValueChange={onChange}
        theme={usePaperLook()}
        thumbColor={value ? ink : outline}
        trackColor={{ false: rule, true: outline }}
      />
    </View>
  );
}
