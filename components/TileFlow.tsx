import { Children, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { useAfterPaint } from '@/src/hooks/useAfterPaint';

import { Box } from './base/Box';

const LOW_TILE = 90;
const NARROWEST_TILE = 340;
const MOST_COLUMNS = 3;

/** One column on a phone, more where there is room. Tiles below the first screenful come a frame later. */
export function TileFlow({ children }: { children: ReactNode }): ReactElement {
  const { width, height, fontScale } = useWindowDimensions();
  const columns = Math.max(1, Math.min(MOST_COLUMNS, Math.floor(width / (NARROWEST_TILE * fontScale))));
  const inFirstFrame = useAfterPaint(Infinity, columns * Math.ceil(height / LOW_TILE));
  return (
    <Box className="-mx-page flex-row flex-wrap">
      {Children.map(
        children,
        (tile, index) =>
          index < inFirstFrame && (
            <Box className="on-demand px-page" style={{ width: `${100 / columns}%` }}>
              {tile}
            </Box>
          ),
      )}
    </Box>
  );
}
