import { saveDays, type DayAnswer } from '@/src/records/commands/day';
import { addExemptions } from '@/src/records/commands/exemptions';
import { beginStays, endStays } from '@/src/records/commands/stays';
import type { Command } from '@/src/records/journal';
import { concernsIn, farmViewOf, type FarmView } from '@/src/records/situation';
import { addDays, addMonths, datesFrom, monthOf, monthsFrom } from '@/src/rules/calendar';
import type { CalendarDate, Month } from '@/src/rules/calendar';
import { cellKey, outingOf } from '@/src/rules/herd/outings';
import { waitingStays } from '@/src/rules/herd/stays';
import { DAYS_TO_RECORD } from '@/src/rules/law/monthStatus';
import { ofKind, type ConcernKind } from '@/src/rules/planning/attention';
import { daysToCatchUp } from '@/src/rules/planning/catchUp';
import { dayRows, repeatOf } from '@/src/rules/planning/dayPlan';
import { wantsEarlierDays } from '@/src/rules/planning/nextStep';
import { legKey, type Leg } from '@/src/rules/planning/places';
import type { Cell } from '@/src/rules/records';

import { entry, FARM, farmWith } from '../fixtures';
import { allEntries, journalWith, rosterOn, saveWith, testPlatform } from '../testDevice';
import { LAND, YEAR, type TrueFarm } from './farms';

export interface YearResult {
  /** Evenings on which the main button offered something, and those on which the farmer had to correct it. */
  offers: number;
  wrongOffers: number;
  /** Notices about days on which nothing was forgotten, doubts where a repeat was right, and questions before a save. */
  needlessQuestions: string[];
  /** Mornings with each kind of warning. */
  warnings: Partial<Record<ConcernKind, number>>;
  invented: string[];
  /** Months that end Missed through forgotten days that no notice named. */
  missedUnnamed: string[];
  /** Months that turned Missed, if only until the next visit, and those of them with no warning before. */
  turnedMissed: string[];
  missedUnwarned: string[];
}

const NEW_YEAR = '2028-01-01';
const WARNINGS: ConcernKind[] = ['atRisk', 'tether', 'outlook', 'lastMonth', 'newSeason'];

const wordsOf = (legs: readonly Leg[]): string =>
  legs
    .map((leg) => `${legKey(leg)} ${leg.reason}`)
    .sort()
    .join();

/** The farmer reads what is offered, corrects it by the true diary, and adds an earlier day only where a notice or a card asks for it. */
export async function liveYear({ region, herds, visits }: TrueFarm): Promise<YearResult> {
  let today = YEAR[0];
  const journal = await journalWith(
    farmWith({ farm: { ...FARM, region }, categories: herds.map((herd) => herd.category), locations: LAND }),
    { platform: testPlatform({ now: () => Date.parse(`${today}T17:00Z`) }) },
  );
  const result: YearResult = {
    offers: 0,
    wrongOffers: 0,
    needlessQuestions: [],
    warnings: {},
    invented: [],
    missedUnnamed: [],
    turnedMissed: [],
    missedUnwarned: [],
  };
  const view = (): FarmView => farmViewOf(journal.snapshot, '', today);
  const truthOf = (id: string, date: CalendarDate): Leg[] =>
    herds.find((herd) => herd.category.id === id)?.diary.get(date) ?? [];
  const needless = (what: string): number => result.needlessQuestions.push(`${today} ${what}`);
  const say = async (command: Command<unknown>): Promise<void> =>
    (await saveWith(journal, command, { longStay: 'confirm' })).asked.forEach(({ doubt }) => needless(doubt.cause));

  async function tellOfChanges(since: CalendarDate): Promise<void> {
    const isNews = (date: CalendarDate): boolean => date > since && date <= today;
    for (const {
      category: { id: categoryId },
      alp,
      sick,
    } of herds) {
      if (sick && isNews(sick.first))
        await say(addExemptions([{ categoryId, ...sick, reason: 'sickness', note: null }]));
      if (alp && isNews(alp.first))
        await say(beginStays([outingOf(entry(alp.first, { categoryId, locationId: 'alp' }))]));
      const stays = rosterOn(journal).categories.flatMap((one) => (one.id === categoryId ? one.stays : []));
      if (alp && isNews(addDays(alp.last, 1))) await say(endStays([stays[0].id], alp.last));
    }
  }

  async function answer(notice: string, cells: readonly Cell[]): Promise<void> {
    if (cells.length === 0) return;
    const days = cells.map(({ categoryId, date }): DayAnswer => {
      const legs = truthOf(categoryId, date);
      return { categoryId, date, says: legs.length > 0 ? legs : 'stayed_in' };
    });
    if (days.every(({ says }) => says === 'stayed_in')) needless(notice);
    await say(saveDays({ days }));
  }

  const catchUp = (notice: string, month: Month | null): Promise<void> =>
    answer(notice, [...daysToCatchUp(view(), month).values()].flat());

  async function logToday(): Promise<void> {
    const farm = view();
    const sheet = dayRows(farm, today);
    const { rows, inDoubt } = repeatOf(sheet, today);
    const isTrue = (id: string, legs: readonly Leg[]): boolean => wordsOf(legs) === wordsOf(truthOf(id, today));
    result.offers += Number(rows.length > 0);
    result.wrongOffers += Number(rows.some((row) => !isTrue(row.category.id, row.legs)));
    const open = sheet.filter((row) => row.state === 'open');
    if (open.some((row) => inDoubt.some((one) => one.category === row.category) && isTrue(row.category.id, row.legs)))
      needless('doubt');
    await say(
      saveDays({
        days: open.map((row) => ({ categoryId: row.category.id, date: today, says: truthOf(row.category.id, today) })),
        confirm: {
          stayIds: farm.herds.flatMap((herd) => waitingStays(herd, today)).map((one) => one.stay.id),
          through: today,
        },
      }),
    );
  }

  const warned = new Set<string>();
  const missedNow = (months: Month[]): string[] =>
    view().herds.flatMap((herd) =>
      months
        .filter((month) => view().figuresOf(herd, month, today).status === 'missed')
        .map((month) => `${herd.category.id} ${month}`),
    );

  function noteMorning(): void {
    for (const month of missedNow(monthsFrom('2027-01', monthOf(today))).filter(
      (one) => !result.turnedMissed.includes(one),
    )) {
      result.turnedMissed.push(month);
      if (!warned.has(month)) result.missedUnwarned.push(month);
    }
    const concerns = concernsIn(view());
    for (const one of ofKind(concerns, 'atRisk')) warned.add(`${one.category.id} ${one.month}`);
    for (const kind of WARNINGS.filter((one) => ofKind(concerns, one).length > 0))
      result.warnings[kind] = (result.warnings[kind] ?? 0) + 1;
  }

  let lastVisit = addDays(today, -1);
  for (today of [...YEAR, NEW_YEAR]) {
    await journal.load(monthsFrom('2027-01', monthOf(today)));
    noteMorning();
    if (!visits.has(today) && today !== NEW_YEAR) continue;
    await tellOfChanges(lastVisit);
    await catchUp('gap', null);
    for (const date of datesFrom(addDays(today, -DAYS_TO_RECORD), today))
      await answer(
        'open day',
        ofKind(concernsIn(view()), 'openDay')
          .filter((one) => one.date === date)
          .map((one) => ({ categoryId: one.category.id, date })),
      );
    await logToday();
    const farm = view();
    if (farm.herds.some((herd) => wantsEarlierDays(herd.category, farm.figuresOf(herd, monthOf(today), today), today)))
      await catchUp('earlier days', monthOf(today));
    if (ofKind(concernsIn(farm), 'lastMonth').some(({ unasked }) => unasked))
      await catchUp('last month', addMonths(monthOf(today), -1));
    lastVisit = today;
  }

  const invented = (await allEntries(journal)).filter(
    (one) => wordsOf([one]) !== wordsOf(truthOf(one.categoryId, one.date)),
  );
  today = addDays(today, DAYS_TO_RECORD + 1);
  return { ...result, invented: invented.map(cellKey), missedUnnamed: missedNow(monthsFrom('2027-01', '2027-12')) };
}
