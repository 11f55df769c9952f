import { useState } from 'react';

const STEPS = 20;

/** The share of a long task that is done, or "busy" for a step that cannot tell. */
export type Progress = number | 'busy';

type Track = <T>(task: (onProgress: (progress: Progress) => void) => Promise<T>) => Promise<T>;

/** Null while no task runs. Coarse, so that drawing it does not slow the task. */
export function useProgress(): [Progress | null, Track] {
  const [progress, setProgress] = useState<Progress | null>(null);
  const report = (done: Progress): void => setProgress(done === 'busy' ? done : Math.floor(done * STEPS) / STEPS);
  return [progress, (task) => task(report).finally(() => setProgress(null))];
}
