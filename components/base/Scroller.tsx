import { useEffect, useRef, type ReactElement, type RefObject } from 'react';
import { Keyboard, Platform, ScrollView, TextInput, type View } from 'react-native';

import type { ScrollerProps } from './props';

const ROOM_FOR_LABEL = 48;

export function Scroller({ className, children }: ScrollerProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  // Android brings a focused field into view by itself. iOS leaves one of several lines under the keyboard.
  useEffect(() => {
    if (Platform.OS !== 'ios') return undefined;
    const reveal = (_x: number, y: number): void => scroller.current?.scrollTo({ y: Math.max(0, y - ROOM_FOR_LABEL) });
    const listener = Keyboard.addListener('keyboardDidShow', () => {
      if (content.current)
        TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, reveal, () => undefined);
    });
    return () => listener.remove();
  }, []);
  return (
    <ScrollView
      ref={scroller}
      innerViewRef={content as RefObject<View>}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName={className}
    >
      {children}
    </ScrollView>
  );
}
