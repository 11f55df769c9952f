const SLICE_MS = 20;
const BETWEEN_LOOKS = 100;

/** Lets the screen and the network have their turn. */
export const pause = (): Promise<void> => new Promise((resume) => setTimeout(resume, 0));

/** Maps a long list without freezing the screen, and tells how far it is at each pause. */
export async function inSlices<Item, Result>(
  items: readonly Item[],
  convert: (item: Item, index: number) => Result,
  onPause?: (done: number) => void,
): Promise<Result[]> {
  const results: Result[] = [];
  let since = performance.now();
  for (const item of items) {
    results.push(convert(item, results.length));
    if (results.length % BETWEEN_LOOKS > 0 || performance.now() - since < SLICE_MS) continue;
    onPause?.(results.length);
    await pause();
    since = performance.now();
  }
  return results;
}
