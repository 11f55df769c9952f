import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

const DOUBLE_TAP_MS = 400;

/** For buttons that appear where a thumb has just tapped: the second tap of a double tap must not press them. */
export function AfterDoubleTap({ children }: { children: ReactNode }): ReactElement {
  const [waiting, setWaiting] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setWaiting(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View pointerEvents={waiting ? 'none' : 'auto'} className="gap-2">
      {children}
    </View>
  );
}
