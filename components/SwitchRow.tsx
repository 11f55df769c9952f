import type { ReactElement } from 'react';

import { AppText } from './AppText';
import { Box } from './base/Box';
import { Tappable } from './base/Tappable';
import { FieldNote } from './Field';
import { Toggle } from './Toggle';

interface Props {
  label: string;
  hint?: string;
  error?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ label, hint, error, value, onChange }: Props): ReactElement {
  return (
    <Box className="flex-row flex-wrap items-center justify-end gap-x-3">
      <Tappable silent onPress={() => onChange(!value)} grows={9} className="min-h-target justify-center">
        <AppText size="body">{label}</AppText>
        <FieldNote hint={hint} error={error} />
      </Tappable>
      <Toggle name={label} value={value} onChange={onChange} />
    </Box>
  );
}
