import Papa from 'papaparse';

import { byId } from '@/src/records/roster';

import type { FarmRecords } from './backupFormat';

// Papa's own pattern misses a formula that has a second line.
const FORMULA = /^[=+\-@\t\r]/;

/** Opens by double click in a Swiss Excel. */
function sheet<R>(rows: R[], fields: (keyof R & string)[]): string {
  return `\uFEFF${Papa.unparse({ fields, data: rows }, { delimiter: ';', escapeFormulae: FORMULA }).replace(/\r\n$/, '')}\r\n`;
}

/** The records for people to read, by file name. */
export function spreadsheetsOf({ categories, locations, entries }: FarmRecords): Record<string, string> {
  const categoryOf = byId(categories);
  const locationOf = byId(locations);
  return {
    'entries.csv': sheet(
      entries.map((entry) => ({
        ...entry,
        category: categoryOf.get(entry.categoryId)?.name,
        location: locationOf.get(entry.locationId)?.name,
      })),
      [
        'date',
        'category',
        'location',
        'kind',
        'reason',
        'start',
        'end',
        'note',
        'source',
        'id',
        'categoryId',
        'locationId',
        'createdAt',
        'updatedAt',
      ],
    ),
    'categories.csv': sheet(
      categories.map((category) => ({
        ...category,
        minimums: Object.entries(category.minimums)
          .map(([year, scheme]) => `${year}: ${scheme}`)
          .join(', '),
      })),
      [
        'name',
        'species',
        'headCount',
        'countsTowardMinimum',
        'minimums',
        'colour',
        'archived',
        'id',
        'createdAt',
        'updatedAt',
      ],
    ),
    'locations.csv': sheet(locations, ['name', 'type', 'altitudeM', 'areaAres', 'note', 'archived', 'id', 'updatedAt']),
  };
}
