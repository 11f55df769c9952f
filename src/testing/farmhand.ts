import type { FarmRecords } from '@/src/backup/backupFormat';
import { noteStoreAnswer } from '@/src/billing/billing';
import { changeCategory } from '@/src/records/commands/categories';
import { undoChange } from '@/src/records/commands/undo';
import { figuresIn, herdOf } from '@/src/records/figures';
import type { Command, Journal } from '@/src/records/journal';
import type { Answers } from '@/src/records/objection';
import type { ShownCategory } from '@/src/records/roster';
import type { Saved } from '@/src/records/saving';
import { runsOf, yearOf, zurichDate, type CalendarDate, type Month } from '@/src/rules/calendar';
import { categoryValuesOf } from '@/src/rules/forms/categoryValues';
import type { CategoryValues } from '@/src/rules/forms/forms';
import { byDateAndTime } from '@/src/rules/herd/outings';
import { waitingStays } from '@/src/rules/herd/stays';
import type { Entry, OpenSpan } from '@/src/rules/records';

import { COWS, farmWith, HEIFERS, location, MEADOW, YARD } from './fixtures';
import { MemoryServer } from './memoryServer';
import { devicesOn, EMPTY } from './syncedDevices';
import { allEntries, rosterOn, saveWith, type Conversation } from './testDevice';

interface Farmhand {
  say<T>(command: Command<T>, answers?: Answers): Promise<Conversation<T>>;
  undo(saved: Saved<unknown>): Promise<void>;
  category(id?: string): ShownCategory;
  /** Saves a category's form with these changes. */
  edit(changes: Partial<CategoryValues>, id?: string): Promise<unknown>;
  entries(id?: string): Promise<Entry[]>;
  /** "07-01..07-05 meadow", one for each run of a category's entries at a place. A doubled day shows twice. */
  runs(id?: string): Promise<string[]>;
  /** "07-10.. meadow" */
  stays(id?: string): string[];
  offered(id?: string): string[];
  /** "14/26 at_risk" */
  verdict(month: Month, id?: string): string;
}

const short = ({ first, last }: OpenSpan): string =>
  first === last ? `${first?.slice(5)}` : `${first?.slice(5) ?? ''}..${last?.slice(5) ?? ''}`;

/** Uses a journal as the app does, and reads it in few words. With no id it means the cows. */
export function farmhandOf(journal: Journal): Farmhand {
  const today = (): CalendarDate => zurichDate(journal.platform.now());
  const shown = (id = COWS.id): ShownCategory =>
    rosterOn(journal).categories.filter(({ memberIds }) => memberIds.includes(id))[0];
  const entries = async (id?: string): Promise<Entry[]> =>
    (await allEntries(journal)).filter(({ categoryId }) => categoryId === shown(id).id).sort(byDateAndTime);
  return {
    say: (command, answers) => saveWith(journal, command, answers),
    undo: ({ undo }) => journal.run(undoChange(undo)),
    category: shown,
    edit: (changes, id) =>
      saveWith(journal, changeCategory(shown(id), { ...categoryValuesOf(shown(id), yearOf(today())), ...changes })),
    entries,
    async runs(id) {
      const all = await entries(id);
      return [...new Set(all.map(({ locationId }) => locationId))].flatMap((place) => {
        const dates = all.filter(({ locationId }) => locationId === place).map(({ date }) => date);
        const doubled = dates.filter((date, at) => date === dates[at - 1]);
        return [...runsOf(dates), ...runsOf(doubled)].map((run) => `${short(run)} ${place}`);
      });
    },
    stays: (id) => shown(id).stays.map((stay) => `${short(stay)} ${stay.locationId}`),
    offered: (id) =>
      waitingStays(herdOf(journal.snapshot, shown(id)), today()).flatMap(({ days }) => runsOf(days).map(short)),
    verdict(month, id) {
      const { achieved, required, status } = figuresIn(journal.snapshot, shown(id), month, today());
      return `${achieved}/${required} ${status}`;
    },
  };
}

const { device, pair } = devicesOn('http://localhost');

export type Phone = Farmhand & Awaited<ReturnType<typeof device>>;

const WITH_HEIFERS = {
  categories: [COWS, HEIFERS],
  locations: [MEADOW, YARD, location('alp', 'Alp', { type: 'alpine_pasture' })],
};

/** A phone on 20 July 2027. */
export async function phoneWith(records: Partial<FarmRecords> = {}, premium = true): Promise<Phone> {
  const one = await device(farmWith({ ...WITH_HEIFERS, ...records }), new MemoryServer(), premium);
  return { ...one, ...farmhandOf(one.journal) };
}

/** Two of them on one farm. The clock of the second is an hour ahead, so what it does is later. */
export async function twoPhones(
  records: Partial<FarmRecords> = {},
): Promise<{ a: Phone; b: Phone; both: () => Promise<void> }> {
  const { phone, tablet, both } = await pair(farmWith({ ...WITH_HEIFERS, ...records }), EMPTY, new MemoryServer());
  await phone.journal.run(noteStoreAnswer(true));
  await both();
  tablet.clock.now += 3_600_000;
  return { a: { ...phone, ...farmhandOf(phone.journal) }, b: { ...tablet, ...farmhandOf(tablet.journal) }, both };
}
