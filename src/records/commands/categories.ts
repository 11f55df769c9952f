import { addDays, earlier, yearOf, type CalendarDate } from '@/src/rules/calendar';
import { categoryValuesOf, chosenMinimums } from '@/src/rules/forms/categoryValues';
import { changedFields } from '@/src/rules/forms/changes';
import type { CategoryValues } from '@/src/rules/forms/forms';
import { firstYearOf } from '@/src/rules/herd/tracking';
import { isDeparture } from '@/src/rules/law/exemptions';
import { canBeTethered, enrol, schemeIn } from '@/src/rules/law/minimums';
import { exceedsFreeTier } from '@/src/rules/limits';
import { NEVER, type Category, type Instant, type Row } from '@/src/rules/records';

import { keyOf, rowKey } from '../documents';
import type { Draft } from '../draft';
import type { Command } from '../journal';
import { Objection } from '../objection';
import { plainCategory, type ShownCategory } from '../roster';
import { hasPremium } from '../snapshot';
import { addAbsence } from './exemptions';
import { findCategory, requireFarm } from './guards';
import { followCategory, membersOf, restoreOutlived } from './members';
import { closeStay } from './stays';

/** Another tab or device may have changed, merged or deleted the category since the screen showed it. */
function latestCategory(draft: Draft, shown: ShownCategory): ShownCategory {
  requireFarm(draft);
  const category = findCategory(draft, shown.id) ?? shown;
  return category.name ? category : { ...category, name: shown.name };
}

/** Gives the record's new stamp. */
function writeCategory(draft: Draft, category: ShownCategory, changes: Partial<Category>): Instant {
  const stored = draft.row(keyOf('category', category.id))?.record;
  // A recovered category shows the month of its first entry in place of its creation.
  const createdAt = stored && 'createdAt' in stored ? stored.createdAt : category.createdAt;
  draft.editOrStandIn('category', { ...plainCategory(category), createdAt, ...changes });
  return draft.row(keyOf('category', category.id))?.record.updatedAt ?? NEVER;
}

/** Saving a category that has been deleted keeps it, with all that went with it. */
async function keptCategory(draft: Draft, shown: ShownCategory): Promise<ShownCategory> {
  if (findCategory(draft, shown.id)?.recovered ?? true) {
    writeCategory(draft, latestCategory(draft, shown), {});
    await restoreOutlived(draft);
  }
  return latestCategory(draft, shown);
}

/** Gives the id. */
export const addCategory =
  (values: CategoryValues): Command<string> =>
  (draft) => {
    requireFarm(draft);
    const existing = draft.roster.categories.filter(({ recovered }) => !recovered).length;
    if (exceedsFreeTier('categories', existing, 1, hasPremium(draft.snapshot)))
      throw new Objection({ cause: 'limit', list: 'categories' });
    const { name, species, headCount, countsTowardMinimum, tethered, colour, since } = values;
    const id = draft.freshId();
    draft.edit('category', {
      id,
      name,
      species,
      headCount,
      countsTowardMinimum,
      minimums: chosenMinimums(values, yearOf(draft.today)),
      tethered: tethered && canBeTethered(species),
      colour,
      archived: false,
      createdAt: draft.now,
      deleted: false,
    });
    if (since) addAbsence(draft, id, { first: null, last: addDays(since, -1) });
    return id;
  };

/** `day` is the animals' last one on the farm. No month before it changes. */
function recordDeparture(draft: Draft, category: ShownCategory, day: CalendarDate): void {
  const first = addDays(day, 1);
  const recorded = category.exemptions.filter(isDeparture);
  if (recorded.length === 0) addAbsence(draft, category.id, { first, last: null });
  for (const departure of recorded)
    draft.edit('exemption', { ...departure, first: departure.first && earlier(departure.first, first) });
  for (const stay of category.stays.filter(({ last }) => last === null))
    closeStay(draft, stay, day, stay.confirmedThrough);
}

/** `day` is the one on which they came back. */
function recordReturn(draft: Draft, category: ShownCategory, day: CalendarDate): void {
  const last = addDays(day, -1);
  for (const departure of category.exemptions.filter(isDeparture)) {
    const wereAway = departure.first === null || departure.first <= last;
    if (!departure.assumed) draft.edit('exemption', { ...departure, ...(wereAway ? { last } : { deleted: true }) });
    else if (wereAway) addAbsence(draft, category.id, { first: departure.first, last });
  }
}

function recordMove(draft: Draft, category: ShownCategory, archived: boolean, day: CalendarDate): void {
  if (archived !== category.archived) (archived ? recordDeparture : recordReturn)(draft, category, day);
}

export const archiveCategory =
  (shown: ShownCategory, archived: boolean, day: CalendarDate): Command<void> =>
  async (draft) => {
    const category = await keptCategory(draft, shown);
    writeCategory(draft, category, { archived });
    recordMove(draft, category, archived, day);
  };

/** Writes only what the user changed since the form showed the category. Gives the id. */
export const changeCategory =
  (shown: ShownCategory, values: CategoryValues): Command<string> =>
  async (draft) => {
    const category = await keptCategory(draft, shown);
    const year = yearOf(draft.today);
    const opened = categoryValuesOf(shown, year);
    const { scheme: _s, pastMinimums: _p, since: _d, movedOn: _m, ...fields } = changedFields(opened, values);
    const chosen = changedFields(chosenMinimums(opened, year), chosenMinimums(values, year)) as Category['minimums'];
    if (Object.keys({ ...fields, ...chosen }).length === 0) return category.id;

    const minimums =
      Object.keys(chosen).length > 0
        ? enrol(category.minimums, chosen, firstYearOf(category), year)
        : category.minimums;
    const { species, tethered = false, archived } = { ...category, ...fields };
    writeCategory(draft, category, {
      ...fields,
      minimums,
      countsTowardMinimum: schemeIn(minimums, Infinity) !== 'none',
      tethered: tethered && canBeTethered(species),
    });
    recordMove(draft, category, archived, values.movedOn ?? draft.today);
    return category.id;
  };

/** Takes those of its members that are still as the user saw them. Any others keep it, as archived. */
export const deleteCategory =
  (shown: ShownCategory, seen?: readonly Row[]): Command<void> =>
  async (draft) => {
    const category = latestCategory(draft, shown);
    const stamps = new Map(
      (seen ?? (await membersOf(shown.id)(draft))).map((row) => [rowKey(row), row.record.updatedAt]),
    );
    const members = await membersOf(category.id)(draft);
    // Should it have been merged meanwhile, the other one stays.
    const own = category.id === shown.id ? category : { ...shown, mergedInto: category.id };
    const deletedWith = writeCategory(draft, own, { deleted: true });
    for (const row of members.filter((one) => stamps.get(rowKey(one)) === one.record.updatedAt))
      followCategory(draft, row, { deleted: true, deletedWith });
  };
