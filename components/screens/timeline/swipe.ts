import { Gesture, type PanGesture } from 'react-native-gesture-handler';

const STARTS_AT = 12;
const TURNS_AT = 48;

let swiping = false;

/** A mouse drag ends with a click on whatever it began on. */
export const isSwiping = (): boolean => swiping;

export const unlessSwiping = (press: () => void) => (): void => (swiping ? undefined : press());

/** A sideways drag that turns the month. */
export function monthSwipe(onTurn: (by: number) => void): PanGesture {
  return Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-STARTS_AT, STARTS_AT])
    .failOffsetY([-2 * STARTS_AT, 2 * STARTS_AT])
    .onStart(() => (swiping = true))
    .onFinalize(() => setTimeout(() => (swiping = false), 0))
    .onEnd(({ translationX }, completed) => {
      if (completed && Math.abs(translationX) > TURNS_AT) onTurn(translationX > 0 ? -1 : 1);
    });
}
