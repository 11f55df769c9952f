import Papa from 'papaparse';

import { schemeText } from '@/src/i18n/phrases';
import type { Translate } from '@/src/i18n/translate';
import type { Wholes } from '@/src/records/format/wholes';
import { byId } from '@/src/records/roster';

import type { BackupTable, FarmRecords } from './backupFormat';

// Papa's own pattern misses a formula that has a second line.
const FORMULA = /^[=+\-@\t\r]/;

type Cell = string | number | null | undefined;

export interface Sheet<R> {
  headings: string[];
  cellsOf: (record: R) => Cell[];
}

/** As a Swiss Excel expects them, after a byte order mark. */
export const csvLines = (rows: Cell[][]): string =>
  `${Papa.unparse(rows, { delimiter: ';', escapeFormulae: FORMULA })}\r\n`;

/** How each list reads as a table for people, in their language. */
export function sheetsOf(
  t: Translate,
  { categories, locations }: FarmRecords,
): { [T in BackupTable]: Sheet<Wholes[T]> } {
  const [categoryOf, locationOf] = [byId(categories), byId(locations)];
  const yesOrNo = (value: boolean | undefined): string => t(value ? 'sheet.yes' : 'sheet.no');
  const identity = [t('sheet.id'), t('sheet.created'), t('sheet.changed')];
  const trip = [t('entry.category'), t('entry.location'), t('entry.kind')];
  const span = [t('entry.firstDay'), t('entry.lastDay')];
  const words = {
    pasture: t('kind.pasture'),
    exercise_yard: t('kind.exercise_yard'),
    heavy_rain: t('reason.heavy_rain'),
    dry_period: t('reason.dry_period'),
    manual: t('sheet.source.manual'),
    quick_action: t('sheet.source.quick_action'),
  };
  return {
    entry: {
      headings: [
        t('entry.date'),
        ...trip,
        ...[t('report.reason'), t('entry.start'), t('entry.end'), t('form.note'), t('sheet.source')],
        ...identity,
        ...trip.slice(0, 2).map((heading) => `${heading} (${t('sheet.id')})`),
      ],
      cellsOf: (entry) => [
        entry.date,
        categoryOf.get(entry.categoryId)?.name,
        locationOf.get(entry.locationId)?.name,
        words[entry.kind],
        entry.reason && words[entry.reason],
        entry.start,
        entry.end,
        entry.note,
        words[entry.source],
        entry.id,
        entry.createdAt,
        entry.updatedAt,
        entry.categoryId,
        entry.locationId,
      ],
    },
    category: {
      headings: [
        ...[t('form.name'), t('category.species'), t('category.headCount'), t('category.counts')],
        ...[t('category.minimum'), t('category.tethered'), t('category.colour'), t('status.archived')],
        ...identity,
        t('sheet.paperBefore'),
      ],
      cellsOf: ({ name, species, headCount, countsTowardMinimum, minimums, tethered, colour, archived, ...rest }) => [
        ...[name, t(`species.${species}`), headCount, yesOrNo(countsTowardMinimum)],
        Object.entries(minimums)
          .map(([year, scheme]) => `${year}: ${schemeText(t, scheme, species)}`)
          .join(', '),
        ...[yesOrNo(tethered), colour, yesOrNo(archived), rest.id, rest.createdAt, rest.updatedAt, rest.paperBefore],
      ],
    },
    location: {
      headings: [
        ...[t('form.name'), t('location.type'), t('location.altitude'), t('location.area'), t('form.note')],
        ...[t('status.archived'), t('sheet.id'), t('sheet.changed')],
      ],
      cellsOf: ({ name, type, altitudeM, areaAres, note, archived, id, updatedAt }) => [
        ...[name, t(`locationType.${type}`), altitudeM, areaAres, note],
        ...[yesOrNo(archived), id, updatedAt],
      ],
    },
    exemption: {
      headings: [t('entry.category'), t('report.reason'), ...span, t('form.note'), ...identity],
      cellsOf: ({ categoryId, reason, first, last, note, id, createdAt, updatedAt }) => [
        ...[categoryOf.get(categoryId)?.name, t(`ground.${reason}`), first, last, note],
        ...[id, createdAt, updatedAt],
      ],
    },
    stayedIn: {
      headings: [t('entry.date'), t('entry.category'), ...identity],
      cellsOf: ({ date, categoryId, id, createdAt, updatedAt }) => [
        date,
        categoryOf.get(categoryId)?.name,
        id,
        createdAt,
        updatedAt,
      ],
    },
    stay: {
      headings: [...trip, ...span, t('sheet.confirmedThrough'), ...identity],
      cellsOf: ({ categoryId, locationId, kind, first, last, confirmedThrough, id, createdAt, updatedAt }) => [
        ...[categoryOf.get(categoryId)?.name, locationOf.get(locationId)?.name, words[kind]],
        ...[first, last, confirmedThrough, id, createdAt, updatedAt],
      ],
    },
  };
}
