import { Children, use, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Following, type Pace } from '@/src/hooks/following';
import { useAfterPaint } from '@/src/hooks/useAfterPaint';

import { Box } from './base/Box';

const LOW_TILE = 80;
const TITLE_AND_BARS = 220;
const NARROWEST_TILE = 340;
const MOST_COLUMNS = 3;

/** One column on a phone, more where there is room. Tiles below the first screenful come, and change, a frame later. */
export function TileFlow({ children }: { children: ReactNode }): ReactElement {
  const { width, height, fontScale } = useWindowDimensions();
  const columns = Math.max(1, Math.min(MOST_COLUMNS, Math.floor(width / (NARROWEST_TILE * fontScale))));
  const screenful = columns * Math.ceil((height - TITLE_AND_BARS) / LOW_TILE);
  const shown = useAfterPaint(Infinity, screenful);
  const pace = use(Following);
  const paceBelow = useAfterPaint<Pace>(pace === 'never' ? pace : 'afterPaint', 'afterPaint');
  return (
    <Box className="-mx-page flex-row flex-wrap">
      {Children.map(
        children,
        (tile, index) =>
          index < shown && (
            <Box className="on-demand px-page" style={{ width: `${100 / columns}%` }}>
              <Following value={index < screenful ? pace : paceBelow}>{tile}</Following>
            </Box>
          ),
      )}
    </Box>
  );
}
