import { addCategory, deleteCategory } from '@/src/records/commands/categories';
import { changeEntry, deleteEntry, logOutings, undoChange, type Undo } from '@/src/records/commands/entries';
import { saveFarm } from '@/src/records/commands/farm';
import { deleteLocation, saveLocation } from '@/src/records/commands/locations';
import { purgeDeleted } from '@/src/records/commands/purge';
import type { Journal } from '@/src/records/journal';
import { rosterOf } from '@/src/records/roster';
import { addDays } from '@/src/rules/calendar';
import { quickOuting } from '@/src/rules/outings';

import { COWS, MEADOW } from '../fixtures';
import type { Random } from '../random';
import { allEntries } from '../testDevice';

/** Does one thing to the records through the app's own commands. `undos` holds this device's last change. */
export async function actAsFarmer(journal: Journal, random: Random, undos: Undo[]): Promise<unknown> {
  const entries = await allEntries(journal);
  const { categories, locations } = rosterOf(journal.snapshot, 'Recovered');
  const name = `Text ${random.below(1e9)}`;
  const roll = random.below(100);

  if (categories.length === 0 || roll < 3)
    return journal.run(
      addCategory({
        name,
        species: 'goats',
        headCount: null,
        countsTowardMinimum: true,
        scheme: 'standard',
        colour: COWS.colour,
        archived: false,
      }),
    );
  if (locations.length === 0 || roll < 6) return journal.run(saveLocation({ ...MEADOW, name }, name));
  if (roll < 9) return journal.run(deleteCategory(random.pick(categories)));
  if (roll < 12) return journal.run(deleteLocation(random.pick(locations)));
  if (roll < 15) return journal.run(saveFarm({ name, region: 'valley' }));
  if (roll < 27) return journal.run(purgeDeleted);
  if (roll < 40) return journal.run(undoChange(undos.pop() ?? []));

  const trip = {
    categoryId: random.pick(categories).id,
    locationId: random.pick(locations).id,
    kind: 'pasture' as const,
  };
  const outing = { ...quickOuting(trip, addDays('2027-05-01', random.below(80))), note: name };
  const adding = entries.length === 0 || roll < 60;
  const result = await journal.run(
    adding
      ? logOutings([outing], 'save')
      : roll < 82
        ? changeEntry(random.pick(entries), outing, 'save')
        : deleteEntry(random.pick(entries)),
  );
  return result.outcome === 'saved' && undos.splice(0, 1, result.undo);
}
