import { Gesture, type PanGesture } from 'react-native-gesture-handler';

const STARTS_AT = 12;
const TURNS_AT = 48;

let swiping = false;

/** A mouse drag ends with a click on whatever it began on. */
export const unlessSwiping = (press: () => void) => (): void => (swiping ? undefined : press());

/** A sideways drag that turns the month, in the directions allowed. */
export function monthSwipe(
  onTurn: (by: number) => void,
  { back, forward } = { back: true, forward: true },
): PanGesture {
  return Gesture.Pan()
    .runOnJS(true)
    .enabled(back || forward)
    .activeOffsetX([forward ? -STARTS_AT : -Number.MAX_SAFE_INTEGER, back ? STARTS_AT : Number.MAX_SAFE_INTEGER])
    .failOffsetX([forward ? -Number.MAX_SAFE_INTEGER : -STARTS_AT, back ? Number.MAX_SAFE_INTEGER : STARTS_AT])
    .failOffsetY([-2 * STARTS_AT, 2 * STARTS_AT])
    .onStart(() => (swiping = true))
    .onFinalize(() => setTimeout(() => (swiping = false), 0))
    .onEnd(({ translationX }, completed) => {
      if (completed && back && translationX > TURNS_AT) onTurn(-1);
      if (completed && forward && translationX < -TURNS_AT) onTurn(1);
    });
}
