import type { ReactElement } from 'react';

import type { DayCellProps } from './dayCellProps';

/** The browser's own button: a month has hundreds of cells, and as many Pressables make it slow to turn. */
export function DayCell({ name, disabled, onPress }: DayCellProps): ReactElement {
  return (
    <button
      type="button"
      aria-label={name}
      disabled={disabled}
      onClick={onPress}
      className="flex-1 rounded-tile border-ink enabled:active:border"
    />
  );
}
