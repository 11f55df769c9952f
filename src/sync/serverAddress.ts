import { SyncError } from './syncApi';

const THIS_MACHINE = ['localhost', '127.0.0.1', '[::1]'];

function parse(address: string): URL | null {
  try {
    return new URL(address.includes('://') ? address : `https://${address}`);
  } catch {
    return null;
  }
}

/** The token travels with every call, so the address must be https, or this machine. */
export function safeAddress(typed: string): string {
  const url = parse(typed.trim());
  const safe = url?.protocol === 'https:' || (url?.protocol === 'http:' && THIS_MACHINE.includes(url.hostname));
  if (!url || !safe || url.username) throw new SyncError('unsafe_address');
  return url.origin + url.pathname.replace(/\/+$/, '');
}
