// A naive journal: plain lists, read day by day. It imports nothing, so it shares no mistake with the rules.

export interface SaidOuting {
  id?: string;
  categoryId: string;
  date: string;
  locationId: string;
  kind: string;
  reason: string | null;
  stayId?: string;
}

interface SaidSpan {
  id?: string;
  categoryId: string;
  first: string | null;
  last: string | null;
}

export type SaidStay = SaidSpan & { first: string; locationId: string; kind: string };

export interface SaidCategory {
  id: string;
  species: string;
  minimums: Record<string, string>;
  tethered?: boolean;
  paperBefore?: string;
  archived: boolean;
  createdAt: string;
}

/** It has the shape of an export. */
export interface Said {
  farm: { region: string };
  categories: SaidCategory[];
  entries: SaidOuting[];
  stayedIn: { categoryId: string; date: string }[];
  exemptions: (SaidSpan & { reason: string })[];
  stays: SaidStay[];
}

export const shifted = (date: string, days: number): string =>
  new Date(Date.parse(date) + days * 86_400_000).toISOString().slice(0, 10);

export function everyDate(first: string, last: string): string[] {
  const dates = [];
  for (let date = first; date <= last; date = shifted(date, 1)) dates.push(date);
  return dates;
}

export const within = ({ first, last }: Pick<SaidSpan, 'first' | 'last'>, date: string): boolean =>
  (first ?? date) <= date && date <= (last ?? date);

export const outingsOn = (said: Said, id: string, date: string): SaidOuting[] =>
  said.entries.filter((one) => one.categoryId === id && one.date === date);

export const stayedInOn = (said: Said, id: string, date: string): boolean =>
  outingsOn(said, id, date).length === 0 && said.stayedIn.some((one) => one.categoryId === id && one.date === date);

export const groundsOn = (said: Said, id: string, date: string): string[] =>
  said.exemptions.filter((one) => one.categoryId === id && within(one, date)).map(({ reason }) => reason);

export const holderOf = (said: Said, id: string, date: string): SaidStay | undefined =>
  said.stays
    .filter((one) => one.categoryId === id && within(one, date))
    .sort((one, other) => (one.first + one.id < other.first + other.id ? 1 : -1))[0];

function offererOf(said: Said, id: string, date: string): SaidStay | undefined {
  const answered =
    outingsOn(said, id, date).length > 0 || stayedInOn(said, id, date) || groundsOn(said, id, date).length > 0;
  return answered ? undefined : holderOf(said, id, date);
}

export const offeredBy = (said: Said, stay: SaidStay, through: string): string[] =>
  everyDate(stay.first, through).filter((date) => offererOf(said, stay.categoryId, date) === stay);

export function schemeOf({ minimums }: SaidCategory, year: string): string {
  const years = Object.keys(minimums).sort();
  return minimums[years.findLast((one) => one <= year) ?? years[0]] ?? 'standard';
}

function lawFor(
  said: Said,
  category: SaidCategory,
  month: string,
  days: number,
): { base: number; needsPasture: boolean } {
  const number = Number(month.slice(5));
  const mayToOctober = number >= 5 && number <= 10;
  const summer = said.farm.region === 'mountain' && month >= '2027' ? number >= 6 && number <= 9 : mayToOctober;
  const scheme = schemeOf(category, month.slice(0, 4));
  if (scheme === 'daily') return { base: days, needsPasture: category.species === 'poultry' && mayToOctober };
  if (scheme === 'daily_pasture') return { base: days, needsPasture: true };
  if (scheme === 'none' || scheme === 'permanent_yard') return { base: 0, needsPasture: false };
  return { base: summer ? 26 : scheme === 'standard' ? 13 : 22, needsPasture: summer };
}

function meaningOf(said: Said, category: SaidCategory, date: string, today: string, needsPasture: boolean): string {
  const { id, paperBefore = '' } = category;
  const outings = date <= today ? outingsOn(said, id, date) : [];
  const grounds = groundsOn(said, id, date);
  if (outings.some(({ kind }) => kind === 'pasture' || !needsPasture)) return 'out';
  if (outings.some(({ reason }) => reason)) return 'substitute';
  if (grounds.length > 0) return grounds.includes('not_on_farm') ? 'away' : 'excused';
  if (date >= today) return 'to come';
  const stay = offererOf(said, id, date);
  if (stay && (stay.kind === 'pasture' || !needsPasture)) return 'unconfirmed';
  const onPaper = date < paperBefore && date.slice(0, 7) === paperBefore.slice(0, 7);
  return onPaper && outings.length === 0 && !stayedInOn(said, id, date) ? 'paper' : 'lost';
}

const datesOf = (month: string): string[] => everyDate(`${month}-01`, `${month}-31`);

function plainVerdict(said: Said, category: SaidCategory, month: string, today: string): string {
  const dates = datesOf(month);
  const { base, needsPasture } = lawFor(said, category, month, dates.length);
  const meanings = dates.map((date) => meaningOf(said, category, date, today, needsPasture));
  const count = (...wanted: string[]): number => meanings.filter((meaning) => wanted.includes(meaning)).length;
  const owed = dates.length - count('away', 'excused');
  const required = Math.max(0, Math.ceil((base * owed) / dates.length) - count('substitute'));
  const scheme = schemeOf(category, month.slice(0, 4));
  const own = said.entries.filter(({ categoryId }) => categoryId === category.id);
  const isPast = month < today.slice(0, 7);

  const status = (): string => {
    if (owed === 0) return count('excused') > 0 ? 'exempt' : 'not_on_farm';
    if (isPast && [category.createdAt, ...own.map(({ date }) => date)].every((date) => date.slice(0, 7) > month))
      return 'not_recorded';
    if (scheme === 'none') return 'outside_programme';
    if (scheme === 'permanent_yard') return scheme;
    if (count('out') >= required) return 'met';
    if (isPast && count('out', 'unconfirmed') >= required) return 'to_confirm';
    const fine = count('paper') > 0 ? 'partly_recorded' : 'on_track';
    if (scheme.startsWith('daily')) {
      const lost = dates[meanings.indexOf('lost')];
      return !lost ? fine : lost < shifted(today, -3) ? 'missed' : 'at_risk';
    }
    const needed = required - count('out', 'paper');
    if (needed <= 0 || (owed < dates.length && count('lost') === 0 && count('to come', 'unconfirmed') > needed))
      return fine;
    const left =
      count('unconfirmed') +
      dates.filter((date, at) => date >= today && !['away', 'excused'].includes(meanings[at])).length;
    return needed > left ? 'missed' : needed >= left - 3 ? 'at_risk' : fine;
  };
  return `${count('out')}/${required} ${status()}`;
}

/** "14/26 at_risk", for a month that has begun. */
export function verdictOf(said: Said, category: SaidCategory, month: string, today: string): string {
  const verdict = plainVerdict(said, category, month, today);
  const outings = said.entries.filter(({ categoryId, date }) => categoryId === category.id && date.startsWith(month));
  const exemptions = said.exemptions.filter(
    (one) =>
      one.categoryId !== category.id || one.reason !== 'not_on_farm' || !outings.some(({ date }) => within(one, date)),
  );
  if (exemptions.length === said.exemptions.length) return verdict;
  const without = plainVerdict({ ...said, exemptions }, category, month, today);
  return without.endsWith(' met') ? without : verdict.replace(/ .*/, ' to_check');
}
