import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Text } from 'react-native';

import type { WordsProps } from './props';
import { useRoom } from './room';

export function Words({ role, heading, fixed = false, grows, style, ...props }: WordsProps): ReactElement {
  // Phones do not speak an alert by its role.
  const spoken = role === 'alert' && typeof props.children === 'string' ? props.children : null;
  useEffect(() => (spoken ? AccessibilityInfo.announceForAccessibility(spoken) : undefined), [spoken]);
  return (
    <Text
      role={heading ? 'heading' : role}
      allowFontScaling={!fixed}
      android_hyphenationFrequency="normal"
      style={useRoom(grows, style)}
      {...props}
    />
  );
}
