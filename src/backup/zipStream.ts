import type JSZip from 'jszip';

import { pause, startSlice } from '@/src/tasks/inSlices';

export function joined(chunks: readonly Uint8Array[]): Uint8Array {
  const whole = new Uint8Array(chunks.reduce((sum, { length }) => sum + length, 0));
  let at = 0;
  for (const chunk of chunks) {
    whole.set(chunk, at);
    at += chunk.length;
  }
  return whole;
}

/**
 * Runs a stream in slices: JSZip yields by `setImmediate`, which lets no frame through on a phone.
 * What `onChunk` throws ends it.
 */
export function drain(
  stream: JSZip.JSZipStreamHelper<Uint8Array>,
  onChunk: (chunk: Uint8Array, share: number) => void,
): Promise<void> {
  return new Promise((resolve, reject) => {
    let isOver = startSlice();
    let failed = false;
    const resume = (): void => {
      isOver = startSlice();
      if (!failed) stream.resume();
    };
    stream.on('data', (chunk, { percent }) => {
      try {
        if (!failed) onChunk(chunk, percent / 100);
      } catch (error) {
        failed = true;
        reject(error as Error);
      }
      if (!failed && !isOver()) return;
      isOver = () => false;
      stream.pause();
      void pause().then(resume);
    });
    stream.on('error', reject).on('end', resolve).resume();
  });
}
