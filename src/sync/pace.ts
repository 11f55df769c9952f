import { WIRE_LIMITS } from '@/src/protocol/wire';

const FIRST_SIZE = 200;
const SMALLEST_SIZE = 5;
const CALL_MS = 10_000;

/** Sizes calls so that each takes about ten seconds: a weak signal then loses little when it breaks off. */
export class Pace {
  size = FIRST_SIZE;

  constructor(private readonly now: () => number) {}

  async timed<Reply>(call: () => Promise<Reply>, recordsMoved: (reply: Reply) => number): Promise<Reply> {
    const start = this.now();
    const reply = await call().catch((error: unknown) => {
      this.resize(this.size / 4);
      throw error;
    });
    const fitting = (recordsMoved(reply) * CALL_MS) / Math.max(1, this.now() - start);
    // A few records say nothing against the line: their call is all latency.
    if (fitting > this.size || recordsMoved(reply) >= this.size / 2) this.resize(fitting);
    return reply;
  }

  private resize(size: number): void {
    this.size = Math.max(SMALLEST_SIZE, Math.min(WIRE_LIMITS.recordsPerCall, Math.round(size)));
  }
}
