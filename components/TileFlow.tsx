import { Children, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

const NARROWEST_TILE = 340;
const MOST_COLUMNS = 3;

/** One column on a phone, more where there is room. */
export function TileFlow({ children }: { children: ReactNode }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const columns = Math.max(1, Math.min(MOST_COLUMNS, Math.floor(width / (NARROWEST_TILE * fontScale))));
  return (
    <View className="-m-1 flex-row flex-wrap">
      {Children.map(children, (tile) => (
        <View className="p-1" style={{ width: `${100 / columns}%` }}>
          {tile}
        </View>
      ))}
    </View>
  );
}
