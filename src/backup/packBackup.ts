import JSZip from 'jszip';

import { BACKUP_NAME, type Backup } from './backupFormat';
import { spreadsheetsOf } from './spreadsheets';

export function packBackup(backup: Backup, onProgress: (share: number) => void): Promise<Uint8Array> {
  const zip = new JSZip();
  for (const [name, text] of Object.entries({ [BACKUP_NAME]: JSON.stringify(backup), ...spreadsheetsOf(backup) })) {
    zip.file(name, new TextEncoder().encode(text));
  }
  // The fastest level: the higher ones take several times as long and save little.
  return zip.generateAsync(
    { type: 'uint8array', compression: 'DEFLATE', compressionOptions: { level: 1 } },
    ({ percent }) => onProgress(percent / 100),
  );
}
