import type { ReactElement } from 'react';

import { usePalette } from '@/src/hooks/usePalette';

import { Drawing } from './base/Drawing';

const HEAD = 'M8 8h8l-1 8-1.6 2.5L12 23l-1.4-4.5L9 16zM8.5 9 2 10.5l1.5 2.5L9 12zM15.5 9l6.5 1.5-1.5 2.5L15 12z';
const HORNS = 'M10 8C10 4 8 2 4.5 2.5M14 8c0-4 2-6 5.5-5.5';
const EYES = 'M9.6 11h1.4v1.4H9.6zM13 11h1.4v1.4H13z';

/** The icon font has no goat. */
export function GoatIcon({ size }: { size: number }): ReactElement {
  const { ink, fill } = usePalette();
  const shapes = [
    { d: HEAD, fill: ink },
    { d: HORNS, stroke: ink, strokeWidth: 2 },
    { d: EYES, fill },
  ];
  return <Drawing width={size} height={size} box={[24, 24]} shapes={shapes} />;
}
