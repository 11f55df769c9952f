import { useRef } from 'react';

import { reportFailedWrite } from '@/src/feedback/failures';

/** For a control that writes: a tap while it runs is ignored, and a failure is shown. */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
): (...args: Args) => void {
  const running = useRef(false);
  return (...args) => {
    if (running.current) return;
    running.current = true;
    void action(...args)
      .catch(reportFailedWrite)
      .finally(() => {
        running.current = false;
      });
  };
}
