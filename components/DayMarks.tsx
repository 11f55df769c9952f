import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { usePalette } from '@/src/hooks/usePalette';
import type { DayMark } from '@/src/rules/monthStatus';

interface Props {
  marks: readonly DayMark[];
  /** How many of the days have come. Later ones are faint. */
  elapsed: number;
  /** Per day, and the size of a mark. With `stretch` the strip takes its parent's width. */
  pitch: number;
  size: number;
  stretch?: boolean;
}

const disc = (x: number, y: number, r: number): string =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;
const square = (x: number, y: number, r: number): string => `M${x - r} ${y - r}h${2 * r}v${2 * r}h${-2 * r}z`;

/** A disc is pasture, a frame the yard, a disc in a frame both, a speck none. One drawing, however many days. */
export function DayMarks({ marks, elapsed, pitch, size, stretch = false }: Props): ReactElement {
  const { pasture, yard, outline } = usePalette();
  const line = size / 7;
  const middle = size / 2;
  const paths = { discs: '', frames: '', past: '', coming: '' };
  marks.forEach((mark, index) => {
    const x = (index + 0.5) * pitch;
    if (mark === 'none') paths[index < elapsed ? 'past' : 'coming'] += disc(x, middle, Math.min(2, size / 6));
    if (mark === 'pasture' || mark === 'both') paths.discs += disc(x, middle, mark === 'both' ? size / 4 : middle);
    if (mark === 'exercise_yard' || mark === 'both') paths.frames += square(x, middle, middle - line / 2);
  });
  const width = marks.length * pitch;
  return (
    <Svg
      aria-hidden
      width={stretch ? '100%' : width}
      height={stretch ? size * 1.75 : size}
      viewBox={`0 0 ${width} ${size}`}
    >
      {!!paths.past && <Path d={paths.past} fill={outline} />}
      {!!paths.coming && <Path d={paths.coming} fill={outline} opacity={0.3} />}
      {!!paths.discs && <Path d={paths.discs} fill={pasture} />}
      {!!paths.frames && <Path d={paths.frames} fill="none" stroke={yard} strokeWidth={line} />}
    </Svg>
  );
}
