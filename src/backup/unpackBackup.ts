import { buf as crc32 } from 'crc-32';
import JSZip from 'jszip';

import { LIMITS } from '@/src/rules/limits';

import { BACKUP_NAME } from './backupFormat';
import { refuse } from './refusal';

// Both are missing from JSZip's types. Its own checksum test would unpack every file whole, whatever its size.
type ZipEntry = JSZip.JSZipObject & {
  _data: { crc32?: number };
  internalStream(type: 'uint8array'): JSZip.JSZipStreamHelper<Uint8Array>;
};

const ZIP_START = [0x50, 0x4b];
const OLD_EXCEL_START = [0xd0, 0xcf, 0x11, 0xe0];
const MAC_LITTER = /(^|\/)(__MACOSX\/|\._)/;
const SPREADSHEET_PART = /^(xl\/workbook\.\w+|content\.xml|Index\/Document\.iwa)$|\.(csv|xlsx?|ods)$/i;
const TABLE_HEADING = /^[^{[<\n]*[;,\t][^\n]*[;,\t]|^sep=/;

const startsWith = (bytes: Uint8Array, start: number[]): boolean => start.every((byte, index) => bytes[index] === byte);

function findBackup(zip: JSZip): ZipEntry {
  const files = Object.values(zip.files).filter(({ dir, name }) => !dir && !MAC_LITTER.test(name));
  const json = files.filter(({ name }) => /\.json$/i.test(name));
  const named = json.filter(({ name }) => name.toLowerCase().split(/[/\\]/).pop() === BACKUP_NAME);
  const found = named.length > 0 ? named : json;
  if (found.length === 0)
    refuse({ cause: files.some(({ name }) => SPREADSHEET_PART.test(name)) ? 'spreadsheet' : 'foreign' });
  return found.length === 1 ? (found[0] as ZipEntry) : refuse({ cause: named.length > 1 ? 'several' : 'foreign' });
}

/** Counts as it unpacks, because the size that a zip states may be a lie. */
function unpack(entry: ZipEntry, onProgress: (share: number) => void): Promise<Uint8Array | 'tooLarge' | 'damaged'> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  const stream = entry.internalStream('uint8array');
  return new Promise((resolve) => {
    stream.on('data', (chunk, { percent }) => {
      size += chunk.length;
      if (size > LIMITS.backupBytes) {
        stream.pause();
        return resolve('tooLarge');
      }
      chunks.push(chunk);
      onProgress(percent / 100);
    });
    stream.on('error', () => resolve('damaged'));
    stream.on('end', () => resolve(joined(chunks, size)));
    stream.resume();
  });
}

function joined(chunks: Uint8Array[], size: number): Uint8Array {
  const whole = new Uint8Array(size);
  let at = 0;
  for (const chunk of chunks) {
    whole.set(chunk, at);
    at += chunk.length;
  }
  return whole;
}

function parse(bytes: Uint8Array): unknown {
  if (startsWith(bytes, OLD_EXCEL_START)) refuse({ cause: 'spreadsheet' });
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch (error) {
    // Only to name the cause: how does the file begin?
    const beginning = String.fromCharCode(
      ...bytes.subarray(0, 400).filter((byte) => byte > 0 && byte < 128),
    ).trimStart();
    if (!beginning.startsWith('{')) refuse({ cause: TABLE_HEADING.test(beginning) ? 'spreadsheet' : 'foreign' });
    return refuse({ cause: error instanceof SyntaxError && bytes[1] !== 0 ? 'damaged' : 'encoding' });
  }
}

/** The JSON inside a zip, or the bare JSON, told apart by content. */
export async function unpackBackup(bytes: Uint8Array, onProgress: (share: number) => void): Promise<unknown> {
  if (bytes.length > LIMITS.backupBytes) refuse({ cause: 'tooLarge' });
  if (!startsWith(bytes, ZIP_START)) return parse(bytes);
  const zip = await JSZip.loadAsync(bytes).catch(() => refuse({ cause: 'damaged' }));
  const entry = findBackup(zip);
  const unpacked = await unpack(entry, onProgress);
  if (typeof unpacked === 'string') return refuse({ cause: unpacked });
  return crc32(unpacked) === entry._data.crc32 ? parse(unpacked) : refuse({ cause: 'damaged' });
}
