import { LIMITS } from '../limits';

const INVISIBLE = /[\u00ad\u034f\u061c\u180e\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const TURNS_A_LINE = /[\u0590-\u08ff\u200f\u202a-\u202e\u2066-\u2069\ufb1d-\ufdff\ufe70-\ufefc]/;

/** Keeps a user's direction marks and right-to-left letters from turning the rest of the line. */
export const isolated = (text: string): string =>
  text.replace(/.+/g, (line) =>
    TURNS_A_LINE.test(line) ? `\u2068${line.replace(/[\u2066-\u2069]/g, '')}\u2069` : line,
  );

/** Upper then lower case folds ß with ss, and both Greek sigmas. Keyboards differ in their apostrophes, quotes and dashes. */
export const nameKey = (name: string): string =>
  name
    .replace(INVISIBLE, '')
    .replace(/[’‘ʼ`´]/g, "'")
    .replace(/[“”„«»]/g, '"')
    .replace(/[\u2010-\u2015]/g, '-')
    .normalize('NFKC')
    .replace(/\s+/g, ' ')
    .trim()
    .toUpperCase()
    .toLowerCase();

export const sameName = (one: string, other: string): boolean => nameKey(one) === nameKey(other);

export const compareText = (one: string, other: string): number => (one < other ? -1 : one > other ? 1 : 0);

const sortKey = (name: string): string =>
  nameKey(name)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/\d+/g, (digits) => digits.padStart(LIMITS.nameLength, '0'));

/** Alphabetical, with Ä beside A and 2 before 10, and the same on every device. */
export const compareNames = (one: string, other: string): number => compareText(sortKey(one), sortKey(other));

/** Sync and import can bring equal names. Given oldest first, each later one is labelled with a number. */
export function withLabels<R extends { name: string }>(records: readonly R[]): (R & { label: string })[] {
  const names = new Set(records.map(({ name }) => nameKey(name)));
  const labels = new Set<string>();
  return records.map((record) => {
    let label = record.name;
    for (let copy = 2; labels.has(nameKey(label)) || (copy > 2 && names.has(nameKey(label))); copy += 1) {
      label = `${record.name} (${copy})`;
    }
    labels.add(nameKey(label));
    return { ...record, label: isolated(record.name) + label.slice(record.name.length) };
  });
}

/** The names that a form must refuse. A record may keep its own, even where sync has brought a second of that name. */
export const namesTaken = (records: readonly { name: string }[], edited?: { name: string }): string[] =>
  records.map(({ name }) => name).filter((name) => !edited || !sameName(name, edited.name));
