import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from './AppText';
import { Toggle } from './Toggle';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ label, hint, value, onChange }: Props): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        className="min-h-target flex-1 justify-center"
      >
        <AppText size="body">{label}</AppText>
        {!!hint && <AppText tone="hint">{hint}</AppText>}
      </Pressable>
      <Toggle name={label} value={value} onChange={onChange} />
    </View>
  );
}
