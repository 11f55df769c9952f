import type { ReactElement } from 'react';

import { Box } from '@/components/base/Box';
import { Tappable } from '@/components/base/Tappable';

import { useCellsAfterPaint, type DayCellsProps } from './dayCellsProps';

/** The targets that lie over a row's marks. */
export function DayCells(props: DayCellsProps): ReactElement {
  const { cells, onPress } = useCellsAfterPaint(props);
  return (
    <Box className="absolute inset-0 flex-row">
      {cells.map(({ name, disabled, selected }, index) =>
        name ? (
          <Tappable
            key={index}
            label={name}
            on={selected}
            disabled={disabled}
            onPress={() => onPress(index)}
            className={`flex-1 border-ink active:border ${selected ? 'border-b-2 bg-picked' : ''}`}
          />
        ) : (
          <Box key={index} className="flex-1" />
        ),
      )}
    </Box>
  );
}
