import { useWindowDimensions } from 'react-native';

/** Whether the screen is lower than so many points, at the size of normal text. */
export function useLowerThan(points: number): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < points;
}
