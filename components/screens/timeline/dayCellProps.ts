export interface DayCellProps {
  name: string;
  disabled: boolean;
  onPress: () => void;
}
