import { useIsFocused } from '@react-navigation/native';

import { useAfterPaint } from './useAfterPaint';

/** Whether the screen shows. It stays true until the next one is painted, so that leaving draws nothing anew. */
export function useInFront(): boolean {
  const focused = useIsFocused();
  return useAfterPaint(focused, focused) || focused;
}
