/** Runs a seeded check on `SEEDS` seeds from `FIRST_SEED` on, and gives a line for each that fails. */
export async function failingSeeds(usually: number, check: (seed: number) => Promise<void>): Promise<string[]> {
  const first = Number(process.env.FIRST_SEED ?? 1);
  const failures: string[] = [];
  for (let seed = first; seed < first + Number(process.env.SEEDS ?? usually); seed += 1)
    await check(seed).catch((error: unknown) =>
      failures.push(`seed ${seed}: ${(error as Error).message.split('\n')[0]}`),
    );
  return failures;
}
