// What Back closes before it leaves a screen: the front dialog, or else the screen's own innermost state.

export type BackLayer = 'dialog' | 'screen';

const steps: Record<BackLayer, (() => void)[]> = { dialog: [], screen: [] };

/** Gives the way to take it off again. */
export function addBackStep(layer: BackLayer, close: () => void): () => void {
  steps[layer].push(close);
  return () => void (steps[layer] = steps[layer].filter((step) => step !== close));
}

/** False if nothing is open, and Back is the navigator's. */
export function stepBack(): boolean {
  const close = steps.dialog.at(-1) ?? steps.screen.at(-1);
  close?.();
  return close !== undefined;
}
