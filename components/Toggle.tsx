import type { ReactElement } from 'react';
import { Switch } from 'react-native-paper';

import { usePalette } from '@/src/hooks/usePalette';

import { Box } from './base/Box';
import { Tappable } from './base/Tappable';
import { usePaperLook } from './paperLook';

interface Props {
  name: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Toggle({ name, value, onChange }: Props): ReactElement {
  const { ink, outline, rule } = usePalette();
  return (
    <Box className="relative min-h-target min-w-target items-center justify-center web:z-0">
      <Switch
        aria-label={name}
        value={value}
        onValueChange={onChange}
        theme={usePaperLook()}
        thumbColor={value ? ink : outline}
        trackColor={{ false: rule, true: outline }}
      />
      {/* Widens the target for a thumb. On a phone it lies on top, because the switch itself would take a double tap. */}
      <Tappable silent onPress={() => onChange(!value)} className="absolute inset-0 web:-z-10" />
    </Box>
  );
}
