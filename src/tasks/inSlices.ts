const SLICE_MS = 25;

/** Lets the screen and the network have their turn. */
export const pause = (): Promise<void> => new Promise((resume) => setTimeout(resume, 0));

/** Gives a check of whether the work since has held the thread for long enough. */
export function startSlice(): () => boolean {
  const end = performance.now() + SLICE_MS;
  return () => performance.now() >= end;
}

interface Slicing {
  /** Told how many are done at each pause. */
  onPause?: (done: number) => void;
  /** How many items to convert between two looks at the clock. */
  step?: number;
}

/** Maps a list without freezing the screen. Work that fits in one slice never waits. */
export async function inSlices<Item, Result>(
  items: readonly Item[],
  convert: (item: Item, index: number) => Result,
  { onPause, step = 50 }: Slicing = {},
): Promise<Result[]> {
  const results: Result[] = [];
  const workOneSlice = (): boolean => {
    const isOver = startSlice();
    for (let at = results.length; at < items.length; at += 1) {
      results.push(convert(items[at], at));
      if (results.length % step === 0 && isOver()) return true;
    }
    return false;
  };
  while (workOneSlice()) {
    onPause?.(results.length);
    await pause();
  }
  return results;
}

/** Cuts a list or bytes into pieces of at most this length. */
export const piecesOf = <List extends { length: number; slice(from: number, to: number): List }>(
  list: List,
  length: number,
): List[] =>
  Array.from({ length: Math.ceil(list.length / length) }, (_, at) => list.slice(at * length, (at + 1) * length));
