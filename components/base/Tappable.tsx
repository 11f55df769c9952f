import type { ReactElement } from 'react';
import { Platform, Pressable, type GestureResponderEvent } from 'react-native';

import { DOUBLE_TAP, type TappableProps } from './props';
import { useRoom } from './room';

let lastTap: { pageX: number; pageY: number; timestamp: number } | null = null;

/** By the touches' own times, so that it holds while the app is busy with the first. */
function isSecondTap({ pageX, pageY, timestamp }: GestureResponderEvent['nativeEvent'], repeats: boolean): boolean {
  const second =
    lastTap !== null &&
    timestamp - lastTap.timestamp < DOUBLE_TAP.ms &&
    Math.hypot(pageX - lastTap.pageX, pageY - lastTap.pageY) < DOUBLE_TAP.reach;
  if (!second) lastTap = repeats ? null : { pageX, pageY, timestamp };
  return second;
}

/** While it is focusable, Android takes it for clickable, and TalkBack stops on it. */
const UNSPOKEN = { accessible: false, focusable: false, importantForAccessibility: 'no' } as const;

export function Tappable({ grows, style, value, ...props }: TappableProps): ReactElement {
  const {
    role = 'button',
    label,
    summary,
    hint,
    on,
    expanded,
    repeats = false,
    silent = false,
    onPress,
    ...rest
  } = props;
  // A screen reader's tap comes without a touch.
  const press = (event?: GestureResponderEvent): void =>
    event?.nativeEvent?.pageX !== undefined && isSecondTap(event.nativeEvent, repeats) ? undefined : onPress();
  const spoken = {
    // iOS has no trait for a tab.
    role: role === 'tab' && Platform.OS === 'ios' ? 'button' : role,
    'aria-label': label ?? summary,
    'aria-valuetext': value,
    accessibilityHint: hint,
  };
  return (
    <Pressable
      style={useRoom(grows, style)}
      {...(silent ? UNSPOKEN : spoken)}
      {...(role === 'tab' ? { 'aria-selected': on } : { 'aria-checked': on })}
      aria-expanded={expanded}
      onPress={press}
      {...rest}
    />
  );
}
