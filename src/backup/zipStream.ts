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
 * Runs a stream in slices. JSZip steps by `setImmediate`, which lets no frame through on a phone, and it may pack
 * for long without giving a chunk. So the clock is read between its steps. What `onChunk` throws ends it.
 */
export async function drain(
  stream: JSZip.JSZipStreamHelper<Uint8Array>,
  onChunk: (chunk: Uint8Array, share: number) => void,
): Promise<void> {
  const arrived: [Uint8Array, number][] = [];
  const outcome: { ended?: boolean; error?: Error } = {};
  stream
    .on('data', (chunk, { percent }) => arrived.push([chunk, percent / 100]))
    .on('error', (error) => (outcome.error = error))
    .on('end', () => (outcome.ended = true));
  for (;;) {
    const isOver = startSlice();
    stream.resume();
    try {
      do {
        await new Promise((stepped) => setImmediate(stepped));
        for (const [chunk, share] of arrived.splice(0)) onChunk(chunk, share);
        if (outcome.error) throw outcome.error;
        if (outcome.ended) return;
      } while (!isOver());
    } finally {
      stream.pause();
    }
    await pause();
  }
}
