import type { ListName } from '@/src/records/format/tables';

import type { BackupTable } from './backupFormat';

export type RecordList = 'farm' | ListName<BackupTable>;

export type RefusalCause =
  | { cause: 'tooLarge' | 'tooMany' | 'damaged' | 'foreign' | 'spreadsheet' | 'encoding' | 'several' }
  | { cause: 'version'; version: string }
  /** `position` counts from 1, and `name` is the record's name or date, if it has one. */
  | { cause: 'invalid' | 'dangling' | 'repeated'; list: RecordList; position: number; name: string; field: string };

/** The file cannot be imported, and nothing was changed. */
export class BackupRefused extends Error {
  constructor(readonly why: RefusalCause) {
    super(JSON.stringify(why));
  }
}

export function refuse(why: RefusalCause): never {
  throw new BackupRefused(why);
}
