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
