import { useState } from 'react';

const STEPS = 20;

/** The share of a long task that is done, or null when none runs. Coarse, so that drawing it does not slow the task. */
export function useProgress(): [
  number | null,
  <T>(task: (onProgress: (share: number) => void) => Promise<T>) => Promise<T>,
] {
  const [share, setShare] = useState<number | null>(null);
  return [share, (task) => task((done) => setShare(Math.floor(done * STEPS) / STEPS)).finally(() => setShare(null))];
}
