import type { ComponentProps, ReactElement } from 'react';

import type { ProgressLine as OnPhones } from './ProgressLine';

/** The phones' bar measures itself before it draws, which would cost every card a second pass. */
export function ProgressLine({ share, colour }: ComponentProps<typeof OnPhones>): ReactElement {
  const busy = share === 'busy';
  return (
    <div className="h-1 overflow-hidden rounded-full bg-rule">
      <div
        className={`h-full bg-ink ${busy ? 'animate-pulse' : ''}`}
        style={{ width: `${100 * (busy ? 1 : Math.min(1, share))}%`, backgroundColor: colour }}
      />
    </div>
  );
}
