import { buf as crc32 } from 'crc-32';
import JSZip from 'jszip';

import { LIMITS } from '@/src/rules/limits';
import { inSlices, pause, piecesOf } from '@/src/tasks/inSlices';

import { BACKUP_NAME } from './backupFormat';
import { BackupRefused, refuse } from './refusal';
import { drain, joined } from './zipStream';

// Both are missing from JSZip's types. Its own checksum test would unpack every file whole, whatever its size.
type ZipEntry = JSZip.JSZipObject & {
  _data: { crc32?: number };
  internalStream(type: 'uint8array'): JSZip.JSZipStreamHelper<Uint8Array>;
};

type OnProgress = (share: number) => void;

const BYTES_PER_PIECE = 65_536;
const ZIP_START = [0x50, 0x4b];
const OLD_EXCEL_START = [0xd0, 0xcf, 0x11, 0xe0];
const MAC_LITTER = /(^|\/)(__MACOSX\/|\._)/;
const SPREADSHEET_PART = /^(xl\/workbook\.\w+|content\.xml|Index\/Document\.iwa)$|\.(csv|xlsx?|ods)$/i;
const TABLE_HEADING = /^[^{[<\n]*[;,\t][^\n]*[;,\t]|^sep=/;

const startsWith = (bytes: Uint8Array, start: number[]): boolean => start.every((byte, index) => bytes[index] === byte);

/** With `orZip` also the exported zip, if that was zipped once more as it is. */
function findBackup(zip: JSZip, orZip: boolean): ZipEntry {
  const files = Object.values(zip.files).filter(({ dir, name }) => !dir && !MAC_LITTER.test(name));
  const json = files.filter(({ name }) => /\.json$/i.test(name));
  const named = json.filter(({ name }) => name.toLowerCase().split(/[/\\]/).pop() === BACKUP_NAME);
  const zips = files.filter(({ name }) => orZip && /\.zip$/i.test(name));
  const found = [named, json, zips].find((some) => some.length > 0) ?? [];
  if (found.length === 0)
    refuse({ cause: files.some(({ name }) => SPREADSHEET_PART.test(name)) ? 'spreadsheet' : 'foreign' });
  return found.length === 1 ? (found[0] as ZipEntry) : refuse({ cause: found === json ? 'foreign' : 'several' });
}

/** Counts as it unpacks, because the size that a zip states may be a lie. */
async function unpack(entry: ZipEntry, onProgress: OnProgress): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  let [size, checksum] = [0, 0];
  await drain(entry.internalStream('uint8array'), (chunk, share) => {
    size += chunk.length;
    if (size > LIMITS.backupBytes) refuse({ cause: 'tooLarge' });
    checksum = crc32(chunk, checksum);
    chunks.push(chunk);
    onProgress(share / 2);
  }).catch((error: unknown) => (error instanceof BackupRefused ? refuse(error.why) : refuse({ cause: 'damaged' })));
  return checksum === entry._data.crc32 ? joined(chunks) : refuse({ cause: 'damaged' });
}

async function textOf(bytes: Uint8Array, onProgress: OnProgress): Promise<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const pieces = piecesOf(bytes, BYTES_PER_PIECE);
  const onPause = (done: number): void => onProgress((1 + done / pieces.length) / 2);
  const texts = await inSlices(pieces, (piece) => decoder.decode(piece, { stream: true }), { onPause, step: 1 });
  const text = texts.join('') + decoder.decode();
  if (pieces.length > 1) await pause();
  return text;
}

async function parse(bytes: Uint8Array, onProgress: OnProgress): Promise<unknown> {
  if (startsWith(bytes, OLD_EXCEL_START)) refuse({ cause: 'spreadsheet' });
  try {
    return JSON.parse(await textOf(bytes, onProgress));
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
export async function unpackBackup(bytes: Uint8Array, onProgress: OnProgress): Promise<unknown> {
  if (bytes.length > LIMITS.backupBytes) refuse({ cause: 'tooLarge' });
  let content = bytes;
  for (const outermost of [true, false]) {
    if (!startsWith(content, ZIP_START)) break;
    const zip = await JSZip.loadAsync(content).catch(() => refuse({ cause: 'damaged' }));
    content = await unpack(findBackup(zip, outermost), onProgress);
  }
  return parse(content, onProgress);
}
