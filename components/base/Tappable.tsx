import type { ReactElement } from 'react';
import { Pressable, type GestureResponderEvent } from 'react-native';

import { DOUBLE_TAP, type TappableProps } from './props';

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

export function Tappable(props: TappableProps): ReactElement {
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
  return (
    <Pressable
      {...(silent ? { accessible: false } : { role, 'aria-label': label ?? summary, accessibilityHint: hint })}
      {...(role === 'tab' ? { 'aria-selected': on } : { 'aria-checked': on })}
      aria-expanded={expanded}
      onPress={press}
      {...rest}
    />
  );
}
