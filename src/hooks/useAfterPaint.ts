import { startTransition, useEffect, useState } from 'react';

/** Follows a value once the frame that it belongs to is on screen, so that lesser work never delays that frame. */
export function useAfterPaint<T>(value: T, initial: T): T {
  const [lagging, setLagging] = useState(initial);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(() => startTransition(() => setLagging(value)), 0);
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [value]);
  return lagging;
}
