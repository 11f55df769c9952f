import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { base32crockford } from '@scure/base';

const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const BODY_LENGTH = 26;
// A prime just below 32²: every wrong character and every swap of two changes the remainder.
const CHECK_MODULUS = 1021;

export const CODE_BYTES = 16;

export interface AccountKeys {
  /** Signs in. It says nothing about the record key. */
  secret: string;
  recordKey: Uint8Array;
}

function checkCharacters(body: string): string {
  const remainder = [...body].reduce((sum, character) => (sum * 32 + ALPHABET.indexOf(character)) % CHECK_MODULUS, 0);
  return ALPHABET[Math.floor(remainder / 32)] + ALPHABET[remainder % 32];
}

export function writeCode(random: Uint8Array): string {
  const body = base32crockford.encode(random);
  return (body + checkCharacters(body)).replace(/(.{4})(?!$)/g, '$1-');
}

/** Takes any case and spacing, and O, I and L for 0 and 1. Gives null for a mistyped code. */
export function readCode(typed: string): Uint8Array | null {
  const code = typed
    .toUpperCase()
    .replace(/[\s\u200b\u2010-\u2015-]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  const body = code.slice(0, BODY_LENGTH);
  // The last character holds three bits, and two that are always zero.
  if (!/^[0-9A-HJKMNP-TV-Z]{25}[048CGMRW]$/.test(body) || code.slice(BODY_LENGTH) !== checkCharacters(body))
    return null;
  return base32crockford.decode(body);
}

export function deriveKeys(code: Uint8Array): AccountKeys {
  const derive = (purpose: string): Uint8Array =>
    hkdf(sha256, code, undefined, utf8ToBytes(`pasture-log/1/${purpose}`), 32);
  return { secret: bytesToHex(derive('sign-in')), recordKey: derive('records') };
}
