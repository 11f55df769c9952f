import JSZip from 'jszip';

import type { Translate } from '@/src/i18n/translate';
import { TABLES } from '@/src/records/format/tables';
import type { Wholes } from '@/src/records/format/wholes';
import { inSlices, piecesOf } from '@/src/tasks/inSlices';

import { BACKUP_NAME, BACKUP_TABLES, type Backup, type BackupTable } from './backupFormat';
import { csvLines, sheetsOf, type Sheet } from './spreadsheets';
import { drain, joined } from './zipStream';

const ROWS_PER_PIECE = 200;
const SHARE_OF_TABLES = 0.2;

const encoder = new TextEncoder();
const bytesOf = (text: string): Uint8Array => encoder.encode(text);

async function jsonOf({ entries, ...rest }: Backup): Promise<Uint8Array> {
  const pieceOf = (some: Backup['entries'], at: number): Uint8Array =>
    bytesOf((at > 0 ? ',' : '') + JSON.stringify(some).slice(1, -1));
  const pieces = await inSlices(piecesOf(entries, ROWS_PER_PIECE), pieceOf, { step: 1 });
  return joined([bytesOf(`${JSON.stringify(rest).slice(0, -1)},"entries":[`), ...pieces, bytesOf(']}')]);
}

export async function packBackup(
  t: Translate,
  backup: Backup,
  onProgress: (share: number) => void,
): Promise<Uint8Array> {
  const zip = new JSZip().file(BACKUP_NAME, await jsonOf(backup));
  const sheets = sheetsOf(t, backup);
  for (const table of BACKUP_TABLES) {
    const { headings, cellsOf } = sheets[table] as Sheet<Wholes[BackupTable]>;
    const { list } = TABLES[table];
    const pieces = piecesOf<Wholes[BackupTable][]>(backup[list], ROWS_PER_PIECE);
    const onPause = (done: number): void => onProgress((done / pieces.length) * SHARE_OF_TABLES);
    const lines = await inSlices(pieces, (some) => bytesOf(csvLines(some.map(cellsOf))), { onPause, step: 1 });
    zip.file(`${list}.csv`, joined([bytesOf(`\uFEFF${csvLines([headings])}`), ...lines]));
  }

  // The fastest level: the higher ones take several times as long and save little. Only a streamed zip can be paused.
  const stream = zip.generateInternalStream({
    type: 'uint8array',
    compression: 'DEFLATE',
    compressionOptions: { level: 1 },
    streamFiles: true,
  });
  const chunks: Uint8Array[] = [];
  await drain(stream, (chunk, share) => {
    chunks.push(chunk);
    onProgress(SHARE_OF_TABLES + share * (1 - SHARE_OF_TABLES));
  });
  return joined(chunks);
}
