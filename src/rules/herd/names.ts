/** Upper then lower case folds ß with ss, and both Greek sigmas. Keyboards differ in their apostrophes, quotes and dashes. */
export const nameKey = (name: string): string =>
  name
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
    .replace(/[\u0300-\u036f]/g, '');

/** Alphabetical, with Ä beside A, and the same on every device. */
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
    return { ...record, label };
  });
}

/** The names that a form must refuse. A record may keep its own, even where sync has brought a second of that name. */
export const namesTaken = (records: readonly { name: string }[], edited?: { name: string }): string[] =>
  records.map(({ name }) => name).filter((name) => !edited || !sameName(name, edited.name));
