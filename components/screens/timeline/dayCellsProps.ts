export interface DayCellsProps {
  cells: { name: string; disabled: boolean; onPress: () => void }[];
}
