import JSZip from 'jszip';

import type { Translate } from '@/src/i18n/translate';
import type { ListTable, Records } from '@/src/rules/records';
import { LIST_TABLES, TABLES } from '@/src/rules/tables';

import { BACKUP_NAME, type Backup } from './backupFormat';
import { csvLines, sheetsOf, type Sheet } from './spreadsheets';

export function packBackup(t: Translate, backup: Backup, onProgress: (share: number) => void): Promise<Uint8Array> {
  const zip = new JSZip();
  const sheets = sheetsOf(t, backup);
  const tables = LIST_TABLES.map((table) => {
    const { headings, cellsOf } = sheets[table] as Sheet<Records[ListTable]>;
    const { list } = TABLES[table];
    return [`${list}.csv`, `\uFEFF${csvLines([headings, ...backup[list].map(cellsOf)])}`];
  });
  for (const [name, text] of [[BACKUP_NAME, JSON.stringify(backup)], ...tables]) {
    zip.file(name, new TextEncoder().encode(text));
  }
  // The fastest level: the higher ones take several times as long and save little.
  return zip.generateAsync(
    { type: 'uint8array', compression: 'DEFLATE', compressionOptions: { level: 1 } },
    ({ percent }) => onProgress(percent / 100),
  );
}
