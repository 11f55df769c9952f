import fc from 'fast-check';
import { expect, test } from 'vitest';

import { entry } from '@/src/testing/fixtures';

import { seal, unseal } from './sealing';
import { safeAddress } from './serverAddress';
import { deriveKeys, readCode, writeCode } from './syncCode';

const anyCode = fc.uint8Array({ minLength: 16, maxLength: 16 });
const ALPHABET = [...'0123456789ABCDEFGHJKMNPQRSTVWXYZ'];

test('a code reads back in any case and spacing', () => {
  fc.assert(
    fc.property(anyCode, (bytes) => {
      const code = writeCode(bytes);
      expect(code).toMatch(/^(\w{4}-){6}\w{4}$/);
      for (const typed of [
        code,
        ` ${code.toLowerCase().replaceAll('-', ' ')}\n`,
        code.replaceAll('-', '').replaceAll('0', 'o').replaceAll('1', 'l'),
      ])
        expect(readCode(typed)).toEqual(bytes);
    }),
  );
});

test('every wrong, missing or swapped character is caught', () => {
  fc.assert(
    fc.property(anyCode, (bytes) => {
      const code = writeCode(bytes).replaceAll('-', '');
      const typos = [...code].flatMap((character, at) => [
        ...[...ALPHABET, ''].map((other) => code.slice(0, at) + other + code.slice(at + 1)),
        code.slice(0, at) + (code[at + 1] ?? '') + character + code.slice(at + 2),
      ]);
      expect(typos.filter((typo) => typo !== code && readCode(typo))).toEqual([]);
    }),
    { numRuns: 50 },
  );
});

test('a record opens only with its key, id, stamp and delete mark', () => {
  const { recordKey } = deriveKeys(new Uint8Array(16));
  const row = { table: 'entry', record: entry('2027-07-01', { note: 'Kühe 🐄' }) };
  const sealed = seal(row, recordKey, new Uint8Array(24));
  expect(unseal(sealed, recordKey)).toEqual([row]);
  expect(unseal(sealed, deriveKeys(new Uint8Array(16).fill(1)).recordKey)).toBeNull();
  for (const change of [
    { id: 'entry:other' },
    { updatedAt: '2030-01-01T00:00:00.000Z' },
    { deleted: true },
    { payload: 'AAAA' },
    { payload: 'A' },
  ]) {
    expect(unseal({ ...sealed, ...change }, recordKey)).toBeNull();
  }
  expect(
    unseal(seal({ ...row, record: { ...row.record, date: 'soon' } }, recordKey, new Uint8Array(24)), recordKey),
  ).toBeNull();
});

test('a server address is https, or this machine', () => {
  expect([' sync.example.ch/ ', 'https://example.ch/hof/', 'http://127.0.0.1:8080'].map(safeAddress)).toEqual([
    'https://sync.example.ch',
    'https://example.ch/hof',
    'http://127.0.0.1:8080',
  ]);
  for (const address of [
    '',
    'http://example.ch',
    'http://localhost.example.ch',
    'http://localhost@example.ch',
    'ftp://example.ch',
    'not an address',
  ]) {
    expect(() => safeAddress(address), address).toThrow('unsafe_address');
  }
});
