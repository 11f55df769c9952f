import { addCategory, archiveCategory, deleteCategory } from '@/src/records/commands/categories';
import { changeEntry, deleteEntry, logOutings } from '@/src/records/commands/entries';
import { addExemptions, changeExemption, deleteExemption } from '@/src/records/commands/exemptions';
import { changeFarm } from '@/src/records/commands/farm';
import { addLocation, deleteLocation } from '@/src/records/commands/locations';
import { purgeDeleted } from '@/src/records/commands/purge';
import { beginStays, confirmStays, endStay } from '@/src/records/commands/stays';
import { undoable, undoChange } from '@/src/records/commands/undo';
import type { Undo } from '@/src/records/draft';
import type { Command, Journal } from '@/src/records/journal';
import { rosterOf } from '@/src/records/roster';
import { addDays, wallClock } from '@/src/rules/calendar';
import { categoryValuesOf } from '@/src/rules/categoryValues';
import { quickOuting } from '@/src/rules/outings';

import { COWS, MEADOW, tracked } from '../fixtures';
import type { Random } from '../random';
import { allEntries } from '../testDevice';

/** Does one thing to the records through the app's own commands. `undos` holds this device's last change. */
export async function actAsFarmer(journal: Journal, random: Random, undos: Undo[]): Promise<unknown> {
  const entries = await allEntries(journal);
  const { categories, locations } = rosterOf(journal.snapshot, 'Recovered');
  const name = `Text ${random.below(1e9)}`;
  const today = wallClock(journal.platform.now()).date;
  const { type, altitudeM, areaAres, note, archived } = MEADOW;
  const newCategory = addCategory({ ...categoryValuesOf(tracked(COWS), 2016), name });
  const newLocation = addLocation({ name, type, altitudeM, areaAres, note, archived });
  if (categories.length === 0) return journal.run(newCategory);
  if (locations.length === 0) return journal.run(newLocation);

  const category = random.pick(categories);
  const date = addDays('2027-05-01', random.below(78));
  const trip = { categoryId: category.id, locationId: random.pick(locations).id, kind: 'pasture' as const };
  const outing = { ...quickOuting(trip, date), note: name };
  const facts = {
    categoryId: category.id,
    first: date,
    last: addDays(date, 3),
    reason: 'sickness' as const,
    note: name,
  };
  const stays = categories.flatMap((one) => one.stays).filter(({ last }) => last === null);
  const exemptions = categories.flatMap((one) => one.exemptions).filter(({ assumed }) => !assumed);
  const withUndo =
    (command: Command<unknown>): Command<unknown> =>
    async (draft) =>
      undos.splice(0, 1, (await undoable(command)(draft)).undo);
  const any = <R>(records: R[], command: (record: R) => Command<unknown>): Command<unknown> =>
    withUndo(records.length > 0 ? command(random.pick(records)) : logOutings([outing]));

  const choices: [weight: number, command: () => Command<unknown>][] = [
    [3, () => newCategory],
    [3, () => newLocation],
    [3, () => deleteCategory(category)],
    [2, () => archiveCategory(category, !category.archived, today)],
    [3, () => deleteLocation(random.pick(locations))],
    [3, () => changeFarm({ name })],
    [12, () => purgeDeleted],
    [12, () => undoChange(undos.pop() ?? [])],
    [18, () => withUndo(logOutings([outing]))],
    [18, () => any(entries, (entry) => changeEntry(entry, outing))],
    [14, () => any(entries, deleteEntry)],
    [4, () => withUndo(addExemptions([facts]))],
    [3, () => any(exemptions, (one) => changeExemption(one, facts))],
    [2, () => any(exemptions, deleteExemption)],
    [2, () => withUndo(beginStays([quickOuting(trip, addDays(today, -2))]))],
    [8, () => any(stays, ({ id }) => confirmStays([id], today))],
    [3, () => any(stays, ({ id, first }) => endStay(id, addDays(first, 3), 'remove'))],
  ];
  const [, command] = random.pick(choices.flatMap((choice) => Array<typeof choice>(choice[0]).fill(choice)));
  return journal.run(command(), {
    duplicate: 'save',
    absent: 'move',
    stay: random.pick(['day_only', 'ended'] as const),
  });
}
