import { Refusal } from './refusal';

const HOUR = 60 * 60 * 1000;

/** Counts new accounts per address over the last hour, in memory only. Throws past the limit. */
export function createSignUpLimit(perHour: number, now: () => number): (address: string) => void {
  let recent: { address: string; at: number }[] = [];
  return (address) => {
    recent = recent.filter(({ at }) => at > now() - HOUR);
    if (recent.filter((signUp) => signUp.address === address).length >= perHour) throw new Refusal('too_many_accounts');
    recent.push({ address, at: now() });
  };
}

/** Each proxy appends its peer to X-Forwarded-For. Whatever stands further left, the client wrote itself. */
export function clientAddress(peer: string, forwardedFor: string | undefined, proxies: number): string {
  const hops = [...(forwardedFor?.split(',') ?? []), peer];
  return (hops.at(-1 - proxies) ?? peer).trim();
}
