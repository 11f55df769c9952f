import { earlier, monthOf, type CalendarDate } from '@/src/rules/calendar';
import { aliasesOf } from '@/src/rules/herd/merges';
import { compareText } from '@/src/rules/herd/names';
import { assumedDeparture, hasLeft, sharedAbsences, withAssumedDates } from '@/src/rules/herd/presence';
import { joinedStays } from '@/src/rules/herd/stays';
import { journalBegins, type TrackedCategory, type TrackedExemption } from '@/src/rules/herd/tracking';
import { covers, isAbsence } from '@/src/rules/law/exemptions';
import { canBeTethered, schemeIn, turningYears } from '@/src/rules/law/minimums';
import { isLive, NEVER } from '@/src/rules/records';
import type { Category, Exemption, OpenSpan, Records, Scheme, Stay } from '@/src/rules/records';

import type { Head } from './documents';
import { factOf, factsAbout, minimumYear } from './facts';
import { followMerges, mergesOf, survivorOf } from './merges';

/** A category with its facts, exemptions and stays, and those of the categories that were merged into it. */
export interface AssembledCategory extends TrackedCategory {
  /** Its own id and theirs. */
  memberIds: string[];
  /** The member whose minimums hold. */
  leadId: string;
}

/** The dates of a category's first and last entry. The last is known only where a departure may be assumed from it. */
export interface EntryDays {
  first: CalendarDate;
  last?: CalendarDate;
}

const byFirstDay = (one: OpenSpan & { id: string }, other: typeof one): number =>
  compareText(one.first ?? '', other.first ?? '') || compareText(one.id, other.id);

/** The latest merge says whose minimums hold. */
function leadAmong(head: Head, memberIds: readonly string[]): string | undefined {
  const stampOf = (id: string): string => `${factsAbout(head, id).get('categoryMerge')?.updatedAt} ${id}`;
  return [...memberIds]
    .sort((one, other) => compareText(stampOf(other), stampOf(one)))
    .map((id) => factOf(head, 'categoryMerge', id)?.lead)
    .find((lead) => lead && memberIds.includes(lead));
}

function minimumsOf(head: Head, id: string): Category['minimums'] {
  const minimums: Category['minimums'] = {};
  for (const [name, { value }] of factsAbout(head, id)) {
    const year = minimumYear(name);
    if (year) minimums[year] = value as Scheme;
  }
  return turningYears(minimums);
}

function absencesOfMerged(
  head: Head,
  members: readonly Records['category'][],
  absences: readonly Exemption[],
  entryDays: ReadonlyMap<string, EntryDays>,
): TrackedExemption[] {
  // A merge of format 2 has left only the absences that hold for both, so those two are one member.
  const asOne = aliasesOf(
    members.map(({ id }) => {
      const merge = factOf(head, 'categoryMerge', id);
      return { id, mergedInto: merge?.lead ? undefined : merge?.into };
    }),
  );
  return sharedAbsences(
    members.map(({ id, createdAt }) => ({
      id: survivorOf(asOne, id),
      since: monthOf(journalBegins({ createdAt, firstEntry: entryDays.get(id)?.first ?? null })),
    })),
    absences.map((absence) => ({ ...absence, categoryId: survivorOf(asOne, absence.categoryId) })),
  );
}

export function assembleCategory<R extends Records['category'] & { recovered: boolean }>(
  head: Head,
  stored: R,
  entryDays: ReadonlyMap<string, EntryDays>,
  today: CalendarDate,
): R & AssembledCategory {
  const { id, recovered } = stored;
  const merges = mergesOf(head);
  const memberIds = [id, ...[...merges.category].flatMap(([from, into]) => (into === id ? from : []))].sort();
  const members = head.categories.filter(isLive<Records['category']>).filter((one) => memberIds.includes(one.id));
  const isOwn = ({ categoryId }: { categoryId: string }): boolean => memberIds.includes(categoryId);
  const entryDates = (end: keyof EntryDays): CalendarDate[] =>
    memberIds.flatMap((one) => entryDays.get(one)?.[end] ?? []).sort();
  const [firstEntry = null] = entryDates('first');
  const lastEntry = entryDates('last').at(-1) ?? null;

  const recorded = head.exemptions
    .filter(isLive<Exemption>)
    .filter(isOwn)
    .sort(byFirstDay);
  const gone = recovered && !hasLeft(recorded, today) ? withAssumedDates([assumedDeparture(id, NEVER)], lastEntry) : [];
  const dated = [...withAssumedDates(recorded, lastEntry), ...gone];
  const exemptions =
    memberIds.length === 1
      ? dated
      : [
          ...dated.filter((one) => !isAbsence(one)),
          ...absencesOfMerged(head, members, dated.filter(isAbsence), entryDays),
        ].map((one) => ({ ...one, categoryId: id }));
  const stays = head.stays
    .filter(isLive<Records['stay']>)
    .filter(isOwn)
    .map((stay): Stay => ({ ...followMerges('stay', stay, merges), last: null, ...factOf(head, 'end', stay.id) }));

  const leadId = leadAmong(head, memberIds) ?? id;
  const minimums = minimumsOf(head, leadId);
  const paperBefore = factOf(head, 'paperBefore', leadId);
  return {
    ...stored,
    // A recovered category's earlier entries went with the delete, so those months were not missed.
    createdAt: recovered ? `${firstEntry}T12:00:00.000Z` : members.map(({ createdAt }) => createdAt).reduce(earlier),
    minimums,
    countsTowardMinimum: schemeIn(minimums, Infinity) !== 'none',
    tethered: canBeTethered(stored.species) && memberIds.some((one) => factOf(head, 'tethered', one)),
    ...(paperBefore && { paperBefore }),
    archived: hasLeft(exemptions, today),
    firstEntry,
    dismissed: factOf(head, 'dismissed', id),
    exemptions: exemptions.sort(byFirstDay),
    stays: joinedStays(stays.filter((stay) => covers(stay, stay.first)).sort(byFirstDay)),
    memberIds,
    leadId,
  };
}
