import type { ErrorCode } from '@/src/protocol/wire';

/** Becomes the reply `{ "error": code }`. */
export class Refusal extends Error {
  constructor(readonly code: ErrorCode) {
    super(code);
  }
}
