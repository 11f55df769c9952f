interface Engines {
  yoga: typeof import('yoga-layout');
  canvas: typeof import('@napi-rs/canvas');
  linebreak: { LineBreaker: new (text: string) => { nextBreak(): { position: number } | null } };
}

/** From ../environment.mjs. */
export const engines = (globalThis as unknown as { outsideSandbox: Engines }).outsideSandbox;
