import { startTransition, useEffect, useState } from 'react';

/** Gives the way to call it off. */
export function afterNextPaint(task: () => unknown): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const frame = requestAnimationFrame(() => (timer = setTimeout(task, 0)));
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
}

/** Follows a value once the frame that it belongs to is on screen, so that lesser work never delays that frame. */
export function useAfterPaint<T>(value: T, initial: T): T {
  const [lagging, setLagging] = useState(initial);
  useEffect(() => afterNextPaint(() => startTransition(() => setLagging(value))), [value]);
  return lagging;
}
