import { addCategory, archiveCategory, changeCategory, deleteCategory } from '@/src/records/commands/categories';
import { saveDays, type DayAnswer } from '@/src/records/commands/day';
import { changeEntry, deleteEntry, logOutings, logSpan } from '@/src/records/commands/entries';
import { isStayedIn } from '@/src/records/commands/entryRecords';
import { addExemptions, changeExemption, deleteExemption } from '@/src/records/commands/exemptions';
import { changeFarm } from '@/src/records/commands/farm';
import { changeLocation } from '@/src/records/commands/locations';
import { deleteEntries, mendEntries } from '@/src/records/commands/manyEntries';
import { membersOf } from '@/src/records/commands/members';
import { mergeCategory, mergeLocation } from '@/src/records/commands/merge';
import { beginStays, changeStay, confirmStays, deleteStay, endStays } from '@/src/records/commands/stays';
import { regionOf } from '@/src/records/facts';
import { entriesOfCell } from '@/src/records/figures';
import type { Command, Journal } from '@/src/records/journal';
import { addDays, datesFrom, earlier, later, yearOf, zurichDate, type CalendarDate } from '@/src/rules/calendar';
import { categoryValuesOf } from '@/src/rules/forms/categoryValues';
import type { CategoryValues } from '@/src/rules/forms/forms';
import { kindAt, outingOf, quickOuting, reasonOn } from '@/src/rules/herd/outings';
import type { TrackedExemption, TrackedStay } from '@/src/rules/herd/tracking';
import { covers } from '@/src/rules/law/exemptions';
import type { Entry, OpenSpan, Outing } from '@/src/rules/records';

import { COWS, tracked } from '../fixtures';
import type { Random } from '../random';
import { allEntries, rosterOn } from '../testDevice';
import { groundsOn, within, type Said, type SaidCategory, type SaidOuting, type SaidStay } from './reference';
import { sayBegun, sayConfirmed, sayEnded, sayMoved, sayOutings, saySpan, sayStayDates, strike } from './sayings';
import type { Replies } from './sayings';

/** One thing that a farmer says, as the app's command and as its meaning for the naive journal. */
export interface Saying {
  name: string;
  command: Command<unknown>;
  /** The categories and days that it names. It may touch other days only after a question, and no other category. */
  categoryIds: string[];
  days: OpenSpan[];
  apply: (said: Said, replies: Replies) => unknown;
}

const ALWAYS = { first: null, last: null };
const day = (date: CalendarDate): OpenSpan => ({ first: date, last: date });

/** Every command, on what the screens of this device show. Null if the one drawn has nothing to work on. */
export async function drawSaying(journal: Journal, random: Random): Promise<Saying | null> {
  const today = zurichDate(journal.platform.now());
  const entries = await allEntries(journal);
  const roster = rosterOn(journal);
  const [categories, locations] = [roster.categories.filter(({ recovered }) => !recovered), roster.locations];
  const region = regionOf(journal.snapshot.head);
  const values = { ...categoryValuesOf(tracked(COWS), 2016), name: `Herd ${random.below(1e6)}` };
  const adding = {
    name: 'add a category',
    command: addCategory(values),
    categoryIds: [],
    days: [],
    apply: () => undefined,
  };
  if (categories.length < 2) return adding;

  const category = random.pick(categories);
  const other = random.pick(categories.filter((one) => one !== category));
  const { id: categoryId } = category;
  const place = random.pick(locations);
  const date = addDays(today, -random.below(random.pick([3, 12, 40])));
  const span = { first: date, last: earlier(today, addDays(date, random.below(12))) };
  const kind = kindAt(place.type, true);
  const rain = random.chance(0.4) ? ('heavy_rain' as const) : null;
  const outingOn = (when: CalendarDate): Outing => ({
    ...quickOuting({ categoryId, locationId: place.id, kind }, when),
    reason: reasonOn(region, category, { kind, reason: rain, date: when }),
  });
  const chosen = entries.filter((one) => one.categoryId === categoryId && covers(span, one.date));
  const ofChosen = (said: Said, some = chosen): SaidOuting[] =>
    said.entries.filter(({ id }) => some.some((one) => one.id === id));
  const [entry, stay, exemption] = [chosen, category.stays, category.exemptions.filter(({ assumed }) => !assumed)].map(
    (list: readonly unknown[]) => (list.length > 0 ? random.pick(list) : undefined),
  ) as [Entry?, TrackedStay?, TrackedExemption?];
  const stayIn = (said: Said): SaidStay => said.stays.filter(({ id }) => id === stay?.id)[0];
  const strikeWithin = (said: Said, days: OpenSpan, spared?: OpenSpan): void =>
    strike(
      said,
      (one) => one.categoryId === categoryId && within(days, one.date) && !(spared && within(spared, one.date)),
    );
  const say = (
    name: string,
    command: Command<unknown>,
    days: OpenSpan[],
    apply: Saying['apply'],
    also: string[] = [],
  ): Saying => ({
    name,
    command,
    days,
    apply,
    categoryIds: [categoryId, ...also],
  });
  const edit = (name: string, changes: Partial<CategoryValues>, apply: (own: SaidCategory) => unknown): Saying =>
    say(name, changeCategory(category, { ...categoryValuesOf(category, yearOf(today)), ...changes }), [], (said) =>
      said.categories.filter(({ id }) => id === categoryId).forEach(apply),
    );

  const logging: (() => Saying | undefined)[] = [
    () =>
      say('log', logOutings([outingOn(date)]), [day(date)], (said, replies) =>
        sayOutings(said, [outingOn(date)], today, replies),
      ),
    () => {
      const [outings, alsoLogged] = [datesFrom(span.first, span.last).map(outingOn), random.chance(0.3)];
      return say('log several days', logSpan(outings, alsoLogged), [span], (said, replies) =>
        saySpan(said, outings, alsoLogged, today, replies),
      );
    },
    () => {
      const there = entriesOfCell(journal.snapshot, { categoryId, date });
      const had = there.length === 0 && isStayedIn(journal.snapshot, { categoryId, date }) ? 'stayed_in' : there;
      const says = random.pick<DayAnswer['says']>([[outingOn(date)], [], 'stayed_in']);
      return say('save a row', saveDays({ days: [{ categoryId, date, says, had }] }), [day(date)], (said) => {
        if (there.length === 0 && groundsOn(said, categoryId, date).length > 0) return;
        strikeWithin(said, day(date));
        if (had === 'stayed_in')
          said.stayedIn = said.stayedIn.filter((one) => one.categoryId !== categoryId || one.date !== date);
        if (says === 'stayed_in') said.stayedIn.push({ categoryId, date });
        else if (says.length > 0) said.entries.push(outingOn(date));
      });
    },
    () =>
      say('begin a stay', beginStays([outingOn(date)]), [{ first: date, last: today }], (said) =>
        sayBegun(said, outingOn(date), today),
      ),
    () =>
      stay && say('confirm', confirmStays([stay.id], today), [stay], (said) => sayConfirmed(said, stayIn(said), today)),
    () => {
      const last = later(stay?.first ?? date, span.last);
      return (
        stay &&
        say('end a stay', endStays([stay.id], last), [{ first: stay.first, last }], (said, replies) =>
          sayEnded(said, stayIn(said), last, today, replies),
        )
      );
    },
  ];

  const mending: (() => Saying | undefined)[] = [
    () =>
      entry &&
      say('delete an entry', deleteEntry(entry), [day(entry.date)], (said) =>
        strike(said, ({ id }) => id === entry.id),
      ),
    () =>
      entry &&
      say('move an entry', changeEntry(entry, { ...outingOf(entry), date: span.last }), [span], (said) =>
        ofChosen(said, [entry]).forEach((one) => (one.date = span.last)),
      ),
    () => say('delete days', deleteEntries(chosen), [span], (said) => strikeWithin(said, span)),
    () =>
      say(
        'move days',
        mendEntries(chosen, { categoryId: other.id }),
        [span],
        (said) => sayMoved(said, ofChosen(said), other.id),
        [other.id],
      ),
    () =>
      say('change the place of days', mendEntries(chosen, { locationId: place.id }), [span], (said, replies) => {
        for (const one of ofChosen(said).filter((own) => own.kind === kind || replies.otherKind === 'retype'))
          Object.assign(one, { locationId: place.id, kind });
      }),
    () => {
      const dates = random.pick([span, { first: date, last: null }, null]);
      const command =
        stay && (dates ? changeStay(stay, { categoryId, locationId: stay.locationId, ...dates }) : deleteStay(stay));
      return (
        command &&
        say('change a stay', command, [], (said, replies) => sayStayDates(said, stayIn(said), dates, replies))
      );
    },
    () => {
      const facts = { categoryId, ...span, reason: random.pick(['sickness', 'not_on_farm'] as const), note: null };
      return say('exempt', addExemptions([facts]), [], (said, replies) => {
        said.exemptions.push(facts);
        if (replies.exempted === 'remove') strikeWithin(said, span);
      });
    },
    () =>
      exemption &&
      say(
        'change an exemption',
        changeExemption(exemption, { categoryId, ...span, reason: exemption.reason, note: null }),
        [],
        (said, replies) => {
          said.exemptions.filter(({ id }) => id === exemption.id).forEach((one) => Object.assign(one, span));
          if (replies.exempted === 'remove') strikeWithin(said, span, exemption);
        },
      ),
    () =>
      exemption &&
      say(
        'delete an exemption',
        deleteExemption(exemption),
        [],
        (said) => (said.exemptions = said.exemptions.filter(({ id }) => id !== exemption.id)),
      ),
  ];

  const scheme = random.pick(['standard', 'pasture_contribution', 'daily'] as const);
  const otherRegion = region === 'valley' ? 'mountain' : 'valley';
  const everyone = roster.categories.map(({ id }) => id);
  const keeping: (() => Saying | Promise<Saying>)[] = [
    () => adding,
    () => edit('count heads', { headCount: random.below(99) }, () => undefined),
    () => edit('choose a minimum', { scheme }, (own) => (own.minimums[yearOf(today)] = scheme)),
    () => edit('tether', { tethered: !category.tethered }, (own) => (own.tethered = !own.tethered)),
    () => edit('say "on paper"', { onPaper: !category.paperBefore }, () => undefined),
    () => say('change the area', changeFarm({ region: otherRegion }), [], (said) => (said.farm.region = otherRegion)),
    () => say('rename the farm', changeFarm({ name: values.name }), [], () => undefined),
    () =>
      say(
        'archive or restore',
        archiveCategory(category, !category.archived, span.last),
        [],
        (said, replies) =>
          replies.departed === 'remove' && strikeWithin(said, { first: addDays(span.last, 1), last: null }),
      ),
    () => {
      const [type, newKind] =
        kind === 'pasture' ? (['exercise_yard', 'exercise_yard'] as const) : (['valley_pasture', 'pasture'] as const);
      const apply: Saying['apply'] = (said, replies) =>
        [...(replies.retyped === 'retype' ? said.entries : []), ...said.stays]
          .filter((one) => one.locationId === place.id)
          .forEach((one) => (one.kind = newKind));
      return say('correct a location', changeLocation(place, { type }), [], apply, everyone);
    },
    () => {
      const apply: Saying['apply'] = (said) =>
        [...said.entries, ...said.stayedIn]
          .filter((one) => one.categoryId === categoryId)
          .forEach((one) => (one.categoryId = other.id));
      return say('merge categories', mergeCategory(categoryId, other.id), [ALWAYS], apply, [other.id]);
    },
    () => {
      const into = random.pick(locations.filter(({ type }) => kindAt(type, true) === kind));
      const apply: Saying['apply'] = (said) =>
        said.entries.filter((one) => one.locationId === place.id).forEach((one) => (one.locationId = into.id));
      return say('merge locations', mergeLocation(place.id, into.id), [ALWAYS], apply, everyone);
    },
    async () =>
      say('delete a category', deleteCategory(category, await journal.run(membersOf(categoryId))), [ALWAYS], (said) => {
        strikeWithin(said, ALWAYS);
        for (const list of ['stayedIn', 'exemptions', 'stays'] as const)
          Object.assign(said, { [list]: said[list].filter((one) => one.categoryId !== categoryId) });
      }),
  ];
  return (
    (await random.pick<() => Saying | Promise<Saying> | undefined>(
      random.pick([logging, logging, mending, mending, keeping]),
    )()) ?? null
  );
}
