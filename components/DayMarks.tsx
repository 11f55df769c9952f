import type { ReactElement } from 'react';

import { usePalette } from '@/src/hooks/usePalette';
import type { DayMark } from '@/src/rules/law/monthStatus';

import { Drawing } from './base/Drawing';

interface Props {
  /** Null leaves a day's place empty. */
  marks: readonly (DayMark | null)[];
  /** How many of the days have come. Later ones are faint. */
  elapsed: number;
  /** The room per day, and the size of a mark. */
  pitch: number;
  size: number;
}

const disc = (x: number, y: number, r: number): string =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;
const square = (x: number, y: number, r: number): string => `M${x - r} ${y - r}h${2 * r}v${2 * r}h${-2 * r}z`;
const triangle = (x: number, y: number, r: number): string => `M${x} ${y - r}l${r} ${2 * r}h${-2 * r}z`;
const cross = (x: number, y: number, r: number): string => `M${x - r} ${y}h${2 * r}M${x} ${y - r}v${2 * r}`;
const roof = (x: number, y: number, r: number): string => `M${x - r} ${y + r / 2}l${r} ${-r}l${r} ${r}`;
const dash = (x: number, y: number, r: number): string => `M${x - r} ${y}h${2 * r}`;

/**
 * A disc is pasture, a frame the yard, and a triangle the yard in the pasture's place. A cross is an exempt day,
 * a dash one not on the farm, a ring an unconfirmed one, a roof "stayed in", two lines a day on paper, and a speck none.
 * One drawing, however many days.
 */
export function DayMarks({ marks, elapsed, pitch, size }: Props): ReactElement {
  const { pasture, yard, outline, secondary } = usePalette();
  const line = Math.max(1.25, size / 7);
  const y = size / 2;
  const inner = y - line / 2;
  const paths = { discs: '', rings: '', frames: '', triangles: '', strokes: '', past: '', coming: '' };
  marks.forEach((mark, index) => {
    const x = (index + 0.5) * pitch;
    if (mark === 'none') paths[index < elapsed ? 'past' : 'coming'] += disc(x, y, Math.min(2, size / 6));
    if (mark === 'pasture' || mark === 'both') paths.discs += disc(x, y, mark === 'both' ? size / 4 : y);
    if (mark === 'exercise_yard' || mark === 'both') paths.frames += square(x, y, inner);
    if (mark === 'heavy_rain' || mark === 'dry_period') paths.triangles += triangle(x, y, y);
    if (mark === 'exempt') paths.strokes += cross(x, y, inner);
    if (mark === 'not_on_farm') paths.strokes += dash(x, y, size / 3);
    if (mark === 'stayed_in') paths.strokes += roof(x, y, inner);
    if (mark === 'paper') paths.strokes += dash(x, y - size / 6, size / 3) + dash(x, y + size / 6, size / 3);
    if (mark === 'unconfirmed') paths.rings += disc(x, y, inner);
  });
  const width = marks.length * pitch;
  return (
    <Drawing
      width={width}
      height={size}
      box={[width, size]}
      shapes={[
        { d: paths.past, fill: outline },
        { d: paths.coming, fill: outline, opacity: 0.3 },
        { d: paths.discs, fill: pasture },
        { d: paths.rings, stroke: pasture, strokeWidth: line * 0.8 },
        { d: paths.frames, stroke: yard, strokeWidth: line },
        { d: paths.triangles, fill: yard },
        { d: paths.strokes, stroke: secondary, strokeWidth: line },
      ]}
    />
  );
}
