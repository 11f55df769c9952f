import { useAfterPaint } from '@/src/hooks/useAfterPaint';

export interface DayCell {
  /** An empty one is a gap. */
  name: string;
  disabled?: boolean;
  /** Left out unless days are being selected. */
  selected?: boolean;
}

export interface DayCellsProps {
  cells: DayCell[];
  onPress: (index: number) => void;
}

const NONE: DayCell[] = [];

/** The marks are drawn first, and their hundreds of invisible targets a frame later. */
export function useCellsAfterPaint({ cells, onPress }: DayCellsProps): DayCellsProps {
  return {
    cells: useAfterPaint(cells, NONE),
    onPress: (index) => cells[index]?.name && !cells[index].disabled && onPress(index),
  };
}
