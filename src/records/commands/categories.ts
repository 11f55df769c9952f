import { addDays, yearOf, type CalendarDate } from '@/src/rules/calendar';
import { categoryValuesOf, chosenMinimums } from '@/src/rules/forms/categoryValues';
import { changedFields } from '@/src/rules/forms/changes';
import type { CategoryValues } from '@/src/rules/forms/forms';
import { sameName } from '@/src/rules/herd/names';
import { assumedDeparture } from '@/src/rules/herd/presence';
import { firstYearOf, journalBegins } from '@/src/rules/herd/tracking';
import { canBeTethered, neighboursOf } from '@/src/rules/law/minimums';
import { exceedsFreeTier } from '@/src/rules/limits';
import { dismissalOf, type Concern } from '@/src/rules/planning/attention';
import { NEVER, type Category, type Instant, type Records, type Row } from '@/src/rules/records';

import { rowKey } from '../documents';
import type { Draft } from '../draft';
import { factsAbout, minimumName, minimumYear, stated } from '../facts';
import type { Command } from '../journal';
import { mergesOf, survivorOf } from '../merges';
import { Objection } from '../objection';
import type { ShownCategory } from '../roster';
import { hasPremium } from '../snapshot';
import { findCategory, requireCategory, requireFarm } from './guards';
import { followCategory, restoreOutlived } from './members';
import { addAbsence, recordMove } from './moves';

type Fields = Partial<Records['category']>;

/** Gives the record's new stamp. One that has been purged is made again from what the screen showed. */
function writeCategory(draft: Draft, shown: ShownCategory, changes: Fields): Instant {
  const { id, name, species, headCount, colour, createdAt } = shown;
  const stored = draft.stored('category', id) ?? { id, name, species, headCount, colour, createdAt };
  const renamed = changes.name && !sameName(changes.name, stored.name) && { renamed: true };
  draft.editOrStandIn('category', { ...stored, deleted: false, ...changes, ...renamed });
  return draft.stored('category', id)?.updatedAt ?? NEVER;
}

/**
 * Another tab or device may have changed, merged or deleted the category since the screen showed it.
 * Saving one that has been deleted keeps it as it was shown, with all that went with it.
 */
async function keptCategory(draft: Draft, shown: ShownCategory): Promise<ShownCategory> {
  const found = findCategory(draft, shown.id);
  if (found && !found.recovered) return found;
  const id = survivorOf(mergesOf(draft.head).category, shown.id);
  const stamp = writeCategory(draft, { ...shown, id }, {});
  await restoreOutlived(draft);
  if (shown.recovered && stamp !== NEVER && !requireCategory(draft, id).archived)
    draft.edit('exemption', { ...assumedDeparture(id, NEVER), herd: shown.memberIds });
  return requireCategory(draft, id);
}

/** Gives the id. */
export const addCategory =
  (values: CategoryValues): Command<string> =>
  (draft) => {
    const existing = draft.roster.categories.filter(({ recovered }) => !recovered).length;
    if (exceedsFreeTier('categories', existing, 1, hasPremium(draft.snapshot)))
      throw new Objection({ cause: 'limit', list: 'categories' });
    const { name, species, headCount, tethered, colour, since } = values;
    const id = draft.add('category', { name, species, headCount, colour });
    for (const [year, scheme] of Object.entries(chosenMinimums(values, yearOf(draft.today))))
      draft.state(minimumName(year), id, scheme);
    draft.state('tethered', id, tethered && canBeTethered(species));
    if (since) addAbsence(draft, id, { first: null, last: addDays(since, -1) });
    return id;
  };

export const archiveCategory =
  (shown: ShownCategory, archived: boolean, day: CalendarDate): Command<void> =>
  async (draft) =>
    recordMove(draft, await keptCategory(draft, shown), archived, day);

function writeMinimums(draft: Draft, category: ShownCategory, chosen: Category['minimums']): void {
  const { leadId, minimums } = category;
  const thisYear = yearOf(draft.today);
  const known = factsAbout(draft.head, leadId);
  const firstYear = Math.min(firstYearOf(category), ...Object.keys(minimums).map(Number));
  // The farmer has not touched these years, so whatever another device says of them wins.
  for (const [year, scheme] of Object.entries(neighboursOf(minimums, chosen, firstYear, thisYear)))
    if (!known.has(minimumName(year))) draft.followUp('fact', stated(minimumName(year), leadId, scheme));
  for (const [year, scheme] of Object.entries(chosen)) draft.state(minimumName(year), leadId, scheme);
  // Only a wrong clock has named a year to come.
  for (const [name, { id }] of thisYear in chosen ? known : [])
    if (Number(minimumYear(name)) > thisYear) draft.amend('fact', id, { deleted: true });
}

function writeOnPaper(draft: Draft, category: ShownCategory, onPaper: boolean): void {
  draft.state('paperBefore', category.leadId, onPaper ? journalBegins(category) : null);
}

/** The days of its first month before each one's journal begins are on paper. */
export const markOnPaper =
  (categoryIds: readonly string[]): Command<void> =>
  (draft) =>
    categoryIds.forEach((id) => writeOnPaper(draft, requireCategory(draft, id), true));

/** Writes only what the user changed since the form showed the category. Gives the id. */
export const changeCategory =
  (shown: ShownCategory, values: CategoryValues): Command<string> =>
  async (draft) => {
    const category = await keptCategory(draft, shown);
    const year = yearOf(draft.today);
    const opened = categoryValuesOf(shown, year);
    const fieldsOf = ({ name, species, headCount, colour }: CategoryValues): Fields => ({
      name,
      species,
      headCount,
      colour,
    });
    const fields = changedFields(fieldsOf(opened), fieldsOf(values));
    const chosen = changedFields(chosenMinimums(opened, year), chosenMinimums(values, year)) as Category['minimums'];
    const { tethered, onPaper, archived } = changedFields(opened, values);

    if (Object.keys(fields).length > 0) writeCategory(draft, category, fields);
    if (Object.keys(chosen).length > 0) writeMinimums(draft, category, chosen);
    if (tethered !== undefined) for (const id of category.memberIds) draft.state('tethered', id, tethered);
    if (onPaper !== undefined) writeOnPaper(draft, category, onPaper);
    if (archived !== undefined) await recordMove(draft, category, archived, values.movedOn ?? draft.today);
    return category.id;
  };

/** Takes those of its members that are still as the user saw them. Any others keep it, as archived. */
export const deleteCategory =
  (shown: ShownCategory, seen: readonly Row[]): Command<void> =>
  async (draft) => {
    requireFarm(draft);
    const stamps = new Map(seen.map((row) => [rowKey(row), row.record.updatedAt]));
    const rows = await draft.find([...stamps.keys()]);
    const deletedWith = writeCategory(draft, shown, { deleted: true });
    for (const row of rows)
      if (row && stamps.get(rowKey(row)) === row.record.updatedAt)
        followCategory(draft, row, { deleted: true, deletedWith });
  };

export const dismissNotices =
  (concerns: readonly Concern<ShownCategory, 'lastMonth'>[]): Command<void> =>
  (draft) =>
    concerns.forEach(({ category, figures }) => draft.state('dismissed', category.id, dismissalOf(figures)));
