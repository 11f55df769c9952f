import { addCategory, archiveCategory, changeCategory, deleteCategory } from '@/src/records/commands/categories';
import { saveDays } from '@/src/records/commands/day';
import { changeEntry, deleteEntry, logOutings } from '@/src/records/commands/entries';
import { addExemptions, changeExemption, deleteExemption } from '@/src/records/commands/exemptions';
import { changeFarm } from '@/src/records/commands/farm';
import { addLocation, deleteLocation } from '@/src/records/commands/locations';
import { mendEntries } from '@/src/records/commands/manyEntries';
import { membersOf } from '@/src/records/commands/members';
import { mergeCategory, mergeLocation } from '@/src/records/commands/merge';
import { purgeDeleted } from '@/src/records/commands/purge';
import { beginStays, confirmStays, endStays } from '@/src/records/commands/stays';
import { undoChange } from '@/src/records/commands/undo';
import type { Undo } from '@/src/records/draft';
import type { Command, Journal } from '@/src/records/journal';
import { Objection } from '@/src/records/objection';
import { save, type AskUser } from '@/src/records/saving';
import { addDays, zurichDate } from '@/src/rules/calendar';
import { categoryValuesOf } from '@/src/rules/forms/categoryValues';
import { namesTaken } from '@/src/rules/herd/names';
import { outingOf, quickOuting } from '@/src/rules/herd/outings';
import type { Row } from '@/src/rules/records';

import { COWS, MEADOW, tracked } from '../fixtures';
import type { Random } from '../random';
import { allEntries, rosterOn } from '../testDevice';

/** One thing that a user does, made from what the screen shows now. It may be saved later, as an open form is. */
export interface Deed {
  command: Command<unknown>;
  onSaved?: (undo: Undo) => void;
  /** For an edit of an entry: the only fields that it may change. */
  touches?: { id: string; fields: string[] };
  /** For a category's delete: what its dialog counted. */
  saw?: Row[];
}

/** Few, so that two devices come to set up the same. */
const NAMES = ['Calves', 'Heifers', 'Bulls', 'Oxen'];

/** `undos` holds this device's last change. */
export async function chooseDeed(journal: Journal, random: Random, undos: Undo[]): Promise<Deed> {
  const entries = await allEntries(journal);
  const { categories, locations } = rosterOn(journal);
  const text = `Text ${random.below(1e9)}`;
  const freeName = (records: { name: string }[]): string =>
    [random.pick(NAMES)].find((name) => !namesTaken(records).includes(name)) ?? text;
  const today = zurichDate(journal.platform.now());
  const { type, altitudeM, areaAres, note, archived } = MEADOW;
  const newCategory = addCategory({ ...categoryValuesOf(tracked(COWS), 2016), name: freeName(categories) });
  const newLocation = addLocation({ name: freeName(locations), type, altitudeM, areaAres, note, archived });
  if (categories.length === 0) return { command: newCategory };
  if (locations.length === 0) return { command: newLocation };

  const category = random.pick(categories);
  const date = addDays('2027-05-01', random.below(78));
  const trip = { categoryId: category.id, locationId: random.pick(locations).id, kind: 'pasture' as const };
  const outing = { ...quickOuting(trip, date), note: text };
  const facts = {
    categoryId: category.id,
    first: date,
    last: addDays(date, 3),
    reason: 'sickness' as const,
    note: text,
  };
  const stays = categories.flatMap((one) => one.stays).filter(({ last }) => last === null);
  const exemptions = categories.flatMap((one) => one.exemptions).filter(({ assumed }) => !assumed);
  const withUndo = (command: Command<unknown>): Deed => ({
    command,
    onSaved: (undo) => undos.splice(0, 1, undo),
  });
  const any = <R>(records: R[], command: (record: R) => Command<unknown>): Deed =>
    withUndo(records.length > 0 ? command(random.pick(records)) : logOutings([outing]));
  const editEntry = (changes: Partial<typeof outing>): Deed => {
    if (entries.length === 0) return withUndo(logOutings([outing]));
    const entry = random.pick(entries);
    const touches = { id: entry.id, fields: Object.keys(changes) };
    return { ...withUndo(changeEntry(entry, { ...outingOf(entry), ...changes })), touches };
  };
  const merge = (records: { id: string; recovered: boolean }[], command: typeof mergeCategory): Deed => {
    const whole = records.filter(({ recovered }) => !recovered);
    return { command: whole.length > 1 ? command(random.pick(whole).id, random.pick(whole).id) : newCategory };
  };
  const remove = async (): Promise<Deed> => {
    const saw = await journal.run(membersOf(category.id));
    return { command: deleteCategory(category, saw), saw };
  };

  const choices: [weight: number, deed: () => Deed | Promise<Deed>][] = [
    [5, () => ({ command: newCategory })],
    [3, () => ({ command: newLocation })],
    [5, remove],
    [
      4,
      () => ({
        command: changeCategory(category, { ...categoryValuesOf(category, 2027), headCount: random.below(99) }),
      }),
    ],
    [2, () => ({ command: archiveCategory(category, !category.archived, today) })],
    [4, () => merge(categories, mergeCategory)],
    [1, () => merge(locations, mergeLocation)],
    [3, () => ({ command: deleteLocation(random.pick(locations)) })],
    [2, () => ({ command: changeFarm({ name: text }) })],
    [12, () => ({ command: purgeDeleted })],
    [10, () => ({ command: (draft) => undoChange(undos.pop() ?? [])(draft) })],
    [18, () => withUndo(logOutings([outing]))],
    [8, () => editEntry({ note: text })],
    [6, () => editEntry({ date })],
    [5, () => editEntry({ categoryId: category.id })],
    [
      3,
      () =>
        withUndo(
          mendEntries(
            entries.filter(() => random.chance(0.3)),
            { categoryId: category.id },
          ),
        ),
    ],
    [10, () => any(entries, deleteEntry)],
    [4, () => withUndo(addExemptions([facts]))],
    [3, () => any(exemptions, (one) => changeExemption(one, facts))],
    [2, () => any(exemptions, deleteExemption)],
    [2, () => withUndo(beginStays([quickOuting(trip, addDays(today, -2))]))],
    [8, () => any(stays, ({ id }) => confirmStays([id], today))],
    [3, () => any(stays, ({ id, first }) => endStays([id], addDays(first, 3)))],
    [3, () => withUndo(saveDays({ days: [{ categoryId: category.id, date, says: 'stayed_in' }] }))],
  ];
  return random.pick(choices.flatMap((choice) => Array<typeof choice>(choice[0]).fill(choice)))[1]();
}

export async function carryOut(journal: Journal, random: Random, { command, onSaved }: Deed): Promise<void> {
  const anyAnswer: AskUser = async (_doubt, choices) => random.pick(choices).answer;
  const saving = onSaved
    ? save(journal, command, anyAnswer).then((saved) => saved && onSaved(saved.undo))
    : journal.run(command);
  await saving.catch((error: unknown) => {
    // What the form names may be gone by now, and the user is told so.
    if (!(error instanceof Objection)) throw error;
  });
}
