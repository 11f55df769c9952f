import type * as z from 'zod/mini';

import { LIMITS } from '@/src/rules/limits';
import { categorySchema, entrySchema, farmSchema, locationSchema } from '@/src/rules/schemas';
import { inSlices } from '@/src/tasks/inSlices';

import { SCHEMA_VERSION, type FarmRecords } from './backupFormat';
import { refuse, type RecordList } from './refusal';

const isObject = (value: unknown): value is Record<string, unknown> => typeof value === 'object' && value !== null;

function refuseRecord(
  cause: 'invalid' | 'dangling' | 'repeated',
  list: RecordList,
  index: number,
  record: unknown,
  field: PropertyKey = 'id',
): never {
  const name = isObject(record) ? (record.name ?? record.date) : '';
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

function checkList<R extends { id: string }>(
  schema: z.ZodMiniType<R>,
  list: RecordList,
  records: unknown[],
  onPause?: (done: number) => void,
): Promise<R[]> {
  const ids = new Set<string>();
  const check = (record: unknown, index: number): R => {
    const valid = checkRecord(schema, list, record, index);
    if (ids.has(valid.id)) refuseRecord('repeated', list, index, record);
    ids.add(valid.id);
    return valid;
  };
  return inSlices(records, check, onPause);
}

const live = <R extends { deleted: boolean }>(records: R[]): R[] => records.filter(({ deleted }) => !deleted);

/** Checks the whole file. An import never removes anything, so records that the file marks as deleted are left out. */
export async function checkBackup(file: unknown, onProgress: (share: number) => void): Promise<FarmRecords> {
  if (!isObject(file) || !('schemaVersion' in file)) return refuse({ cause: 'foreign' });
  if (file.schemaVersion !== SCHEMA_VERSION)
    refuse({ cause: 'version', version: JSON.stringify(file.schemaVersion).slice(0, 20) });
  const lists = [file.categories, file.locations, file.entries];
  if (!lists.every((list): list is unknown[] => Array.isArray(list))) return refuse({ cause: 'damaged' });
  if (lists.reduce((sum, list) => sum + list.length, 0) > LIMITS.backupRecords) refuse({ cause: 'tooMany' });

  const farm = checkRecord(farmSchema, 'farm', file.farm, 0);
  const categories = live(await checkList(categorySchema, 'categories', lists[0]));
  const locations = live(await checkList(locationSchema, 'locations', lists[1]));
  const entries = await checkList(entrySchema, 'entries', lists[2], (done) => onProgress(done / lists[2].length));

  const categoryIds = new Set(categories.map(({ id }) => id));
  const locationIds = new Set(locations.map(({ id }) => id));
  entries.forEach((entry, index) => {
    const missing = !categoryIds.has(entry.categoryId)
      ? 'categoryId'
      : !locationIds.has(entry.locationId)
        ? 'locationId'
        : null;
    if (missing && !entry.deleted) refuseRecord('dangling', 'entries', index, entry, missing);
  });
  return { farm, categories, locations, entries: live(entries) };
}
