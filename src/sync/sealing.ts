import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';

import { compiled } from '@/src/protocol/compiled';
import type { SealedRecord } from '@/src/protocol/wire';
import { rowKey, tableOf } from '@/src/records/documents';
import { SCHEMAS, tombstoneSchema, WHOLE_SCHEMAS } from '@/src/records/format/schemas';
import { isListTable, isTable, rowOf } from '@/src/records/format/tables';
import { isWhole, upgraded } from '@/src/records/format/wholes';
import { isDeleted, type Entry, type Row } from '@/src/rules/records';

export const NONCE_BYTES = 24;
const TAG_BYTES = 16;

const encoder = new TextEncoder();
const decoder = new TextDecoder();

// The engines' own codec: on Hermes a library's takes three to ten times as long.
const toBase64 = (bytes: Uint8Array): string => btoa(Reflect.apply(String.fromCharCode, null, bytes) as string);

function fromBase64(text: string): Uint8Array {
  const letters = atob(text);
  const bytes = new Uint8Array(letters.length);
  for (let at = 0; at < bytes.length; at += 1) bytes[at] = letters.charCodeAt(at);
  return bytes;
}

/** Ties the ciphertext to what the server can see, so that it cannot swap, backdate or delete a record. */
const associatedData = ({ id, updatedAt, deleted }: SealedRecord): Uint8Array =>
  encoder.encode(JSON.stringify([id, updatedAt, deleted]));

/** An entry's schema gives these back. */
const OFTEN_EMPTY = new Set<string>(['reason', 'start', 'end', 'note'] satisfies (keyof Entry)[]);

/** Every byte costs time on a phone, so the content leaves out what is visible anyway, and an entry's empty fields. */
function contentOf({ table, record }: Row): string {
  const content: Record<string, unknown> = {};
  for (const field in record) {
    const value = record[field as keyof typeof record];
    const empty = value === null && table === 'entry' && OFTEN_EMPTY.has(field);
    if (!empty && field !== 'updatedAt' && field !== 'deleted') content[field] = value;
  }
  return JSON.stringify(content);
}

export function seal(row: Row, key: Uint8Array, nonce: Uint8Array): SealedRecord {
  const sealed = { id: rowKey(row), updatedAt: row.record.updatedAt, deleted: isDeleted(row.record), payload: '' };
  const plain = encoder.encode(contentOf(row));
  const payload = new Uint8Array(NONCE_BYTES + plain.length + TAG_BYTES);
  payload.set(nonce);
  xchacha20poly1305(key, nonce, associatedData(sealed)).encrypt(plain, payload.subarray(NONCE_BYTES));
  sealed.payload = toBase64(payload);
  return sealed;
}

/** The record, then the facts that an earlier format had sealed inside it. Null if it does not open or is not valid. */
export function unseal(sealed: SealedRecord, key: Uint8Array): Row[] | null {
  const table = tableOf(sealed.id);
  if (!isTable(table)) return null;
  const { updatedAt, deleted } = sealed;
  let content: object;
  try {
    const payload = fromBase64(sealed.payload);
    const cipher = xchacha20poly1305(key, payload.subarray(0, NONCE_BYTES), associatedData(sealed));
    const plain = JSON.parse(decoder.decode(cipher.decrypt(payload.subarray(NONCE_BYTES)))) as object;
    content = Object.assign(plain, isListTable(table) ? { updatedAt, deleted } : { updatedAt });
  } catch {
    return null;
  }
  const ofRecord = isWhole(table, content) ? WHOLE_SCHEMAS[table] : SCHEMAS[table];
  const record = compiled('purged' in content && isListTable(table) ? tombstoneSchema : ofRecord).safeParse(
    content,
  ).data;
  const row = record && rowOf(table, record);
  return row && rowKey(row) === sealed.id ? upgraded(row) : null;
}
