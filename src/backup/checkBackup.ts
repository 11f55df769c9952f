import type * as z from 'zod/mini';

import { compiled } from '@/src/protocol/compiled';
import { FORMAT } from '@/src/protocol/format';
import { WHOLE_SCHEMAS } from '@/src/records/format/schemas';
import { TABLES } from '@/src/records/format/tables';
import type { Wholes } from '@/src/records/format/wholes';
import { LIMITS } from '@/src/rules/limits';
import { inSlices } from '@/src/tasks/inSlices';

import { BACKUP_TABLES, type BackupTable, type FarmRecords, type Lists } from './backupFormat';
import { refuse, type RecordList } from './refusal';

/** A file without one of these is cut off. Lists that came later may be missing. */
const IN_EVERY_FORMAT: BackupTable[] = ['category', 'location', 'entry'];

const isObject = (value: unknown): value is Record<string, unknown> => typeof value === 'object' && value !== null;

function refuseRecord(
  cause: 'invalid' | 'dangling' | 'repeated',
  list: RecordList,
  index: number,
  record: unknown,
  field: PropertyKey = 'id',
): never {
  const name = isObject(record) ? (record.name ?? record.date ?? record.first) : '';
  return refuse({
    cause,
    list,
    position: index + 1,
    name: typeof name === 'string' ? name.slice(0, LIMITS.nameLength) : '',
    field: String(field),
  });
}

function checkRecord<R>(schema: z.ZodMiniType<R>, list: RecordList, record: unknown, index: number): R {
  const result = schema.safeParse(record);
  return result.success ? result.data : refuseRecord('invalid', list, index, record, result.error.issues[0].path[0]);
}

/** Gives the live records. `liveIds` has those of the lists before, and gets this one's. */
async function checkList(
  table: BackupTable,
  records: unknown[],
  liveIds: Map<BackupTable, Set<string>>,
  onPause: (done: number) => void,
): Promise<Wholes[BackupTable][]> {
  const { list } = TABLES[table];
  const references = (Object.entries(TABLES[table].references) as [keyof Wholes[BackupTable], BackupTable][]).map(
    ([field, parent]) => ({ field, parents: liveIds.get(parent) }),
  );
  const schema = compiled<z.ZodMiniType<Wholes[BackupTable]>>(WHOLE_SCHEMAS[table]);
  const ids = new Set<string>();
  const ownLiveIds = new Set<string>();
  const live: Wholes[BackupTable][] = [];
  const check = (record: unknown, index: number): void => {
    const valid = checkRecord(schema, list, record, index);
    if (ids.has(valid.id)) refuseRecord('repeated', list, index, record);
    ids.add(valid.id);
    if (valid.deleted) return;
    for (const { field, parents } of references)
      if (!parents?.has(valid[field] as string)) refuseRecord('dangling', list, index, record, field);
    ownLiveIds.add(valid.id);
    live.push('mergedInto' in valid ? { ...valid, mergedInto: undefined } : valid);
  };
  await inSlices(records, check, { onPause });
  liveIds.set(table, ownLiveIds);
  return live;
}

/** Checks the whole file. An import never removes anything, so records that the file marks as deleted are left out. */
export async function checkBackup(file: unknown, onProgress: (share: number) => void): Promise<FarmRecords> {
  if (!isObject(file) || !('schemaVersion' in file)) return refuse({ cause: 'foreign' });
  const version = file.schemaVersion;
  if (!Number.isInteger(version) || Number(version) < 1 || Number(version) > FORMAT)
    refuse({ cause: 'version', version: JSON.stringify(version).slice(0, 20) });
  const given = BACKUP_TABLES.map((table) => file[TABLES[table].list] ?? (IN_EVERY_FORMAT.includes(table) ? null : []));
  if (!given.every((list): list is unknown[] => Array.isArray(list))) return refuse({ cause: 'damaged' });
  const size = given.reduce((sum, list) => sum + list.length, 0);
  if (size > LIMITS.backupRecords) refuse({ cause: 'tooMany' });

  const farm = checkRecord(WHOLE_SCHEMAS.farm, 'farm', file.farm, 0);
  const liveIds = new Map<BackupTable, Set<string>>();
  const lists: [string, Wholes[BackupTable][]][] = [];
  for (const [at, table] of BACKUP_TABLES.entries())
    lists.push([TABLES[table].list, await checkList(table, given[at], liveIds, (done) => onProgress(done / size))]);
  return { farm, ...(file.incomplete === true && { incomplete: true }), ...(Object.fromEntries(lists) as Lists) };
}
