import type { AxiosRequestConfig } from 'axios';

export const PATIENCE = {
  /** How long a call may move no data. */
  silenceMs: 20_000,
  /** What has left the app may still wait in a buffer, and is given the time that it needs at this speed. */
  slowestBytesPerMs: 3,
};

/** Runs a request that ends when it falls silent, however long it takes while it moves. */
export async function whileMoving<Reply>(
  bytesSent: number,
  request: (options: AxiosRequestConfig) => Promise<Reply>,
): Promise<Reply> {
  const abort = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let over = false;
  const wait = (bytesUnderWay: number) => (): void => {
    clearTimeout(timer);
    if (!over) timer = setTimeout(() => abort.abort(), PATIENCE.silenceMs + bytesUnderWay / PATIENCE.slowestBytesPerMs);
  };
  wait(bytesSent)();
  try {
    return await request({ signal: abort.signal, onUploadProgress: wait(bytesSent), onDownloadProgress: wait(0) });
  } finally {
    over = true;
    clearTimeout(timer);
  }
}
