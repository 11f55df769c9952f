import fc from 'fast-check';
import { afterAll } from 'vitest';

import { removeScratchFolders } from './serverProcess';

fc.configureGlobal({ seed: Number(process.env.SEED ?? 2027) });

// Vitest ends its workers without an exit event.
afterAll(removeScratchFolders);
