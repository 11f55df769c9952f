import { groupedNumber, joinPhrases } from '@/src/i18n/phrases';
import type { Translate } from '@/src/i18n/translate';
import { LIMITS } from '@/src/rules/limits';

import type { RefusalCause } from './refusal';

const FIELD_NAMES = {
  id: 'sheet.id',
  name: 'form.name',
  note: 'form.note',
  region: 'farm.region',
  number: 'farm.number',
  species: 'category.species',
  headCount: 'category.headCount',
  countsTowardMinimum: 'category.counts',
  minimums: 'category.minimum',
  tethered: 'category.tethered',
  colour: 'category.colour',
  archived: 'status.archived',
  type: 'location.type',
  altitudeM: 'location.altitude',
  areaAres: 'location.area',
  categoryId: 'entry.category',
  locationId: 'entry.location',
  date: 'entry.date',
  kind: 'entry.kind',
  reason: 'report.reason',
  start: 'entry.start',
  end: 'entry.end',
  source: 'sheet.source',
  first: 'entry.firstDay',
  last: 'entry.lastDay',
  confirmedThrough: 'sheet.confirmedThrough',
  offersFrom: 'entry.firstDay',
  paperBefore: 'sheet.paperBefore',
  stamps: 'sheet.changed',
  createdAt: 'sheet.created',
  updatedAt: 'sheet.changed',
  deleted: 'sheet.deleted',
} as const;

const fieldText = (t: Translate, field: string): string =>
  t(FIELD_NAMES[field as keyof typeof FIELD_NAMES] ?? 'sheet.id');

export function refusalText(t: Translate, why: RefusalCause): string {
  if (why.cause === 'version') return t('refusal.version', { version: why.version });
  if ('list' in why) {
    const record = joinPhrases(
      t(`refusal.record.${why.list}`, { position: why.position }),
      why.name && `(${why.name})`,
    );
    return t(`refusal.${why.cause}`, { record, field: fieldText(t, why.field) });
  }
  return t(`refusal.${why.cause}`, {
    megabytes: LIMITS.backupBytes / 1e6,
    records: groupedNumber(LIMITS.backupRecords),
  });
}
