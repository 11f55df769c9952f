import type { ReactElement } from 'react';

import type { DayCellsProps } from './dayCellsProps';

/** The browser's own buttons: a month has hundreds of cells, and as many Pressables make it slow to turn. */
export function DayCells({ cells }: DayCellsProps): ReactElement {
  return (
    <div className="absolute inset-0 flex">
      {cells.map(({ name, disabled, onPress }, index) => (
        <button
          key={index}
          type="button"
          aria-label={name}
          disabled={disabled}
          onClick={onPress}
          className="flex-1 rounded-tile border-ink enabled:active:border"
        />
      ))}
    </div>
  );
}
