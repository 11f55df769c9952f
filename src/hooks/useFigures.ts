import { weakMapMemoize } from 'reselect';

import { figuresIn } from '@/src/records/figures';
import type { ShownCategory } from '@/src/records/roster';
import { concernsIn, type FarmView } from '@/src/records/situation';
import { monthOf, type Month } from '@/src/rules/calendar';
import type { MonthStatus } from '@/src/rules/law/monthStatus';
import { seasonTotal, type SeasonTotal } from '@/src/rules/law/tether';
import { concernsOf } from '@/src/rules/planning/attention';
import { nextStep, type NextStep } from '@/src/rules/planning/nextStep';
import type { Leg, Misgiving } from '@/src/rules/planning/places';

import { useFarmView, useRoster, useSnapshot } from './useRecords';
import { useToday } from './useToday';
import { usualDayOf } from './useUsualDay';

/** A category's figures keep their identity while other categories are logged. */
export function useFigures(category: ShownCategory, month: Month): MonthStatus {
  const today = useToday();
  return useSnapshot((snapshot) => figuresIn(snapshot, category, month, today));
}

export function useActiveCategories(): ShownCategory[] {
  return useRoster().categories.filter(({ archived }) => !archived);
}

/** How many categories are near a legal limit. */
export function useBadgeCount(): number {
  return useFarmView(
    (farm) =>
      new Set(
        concernsIn(farm).flatMap(({ kind, category }) => (kind === 'atRisk' || kind === 'tether' ? category : [])),
      ).size,
    'afterPaint',
  );
}

/** What a card shows beside its figures. */
export interface CardFacts {
  step: NextStep<null> | null;
  total: SeasonTotal | null;
  /** What the main button will log for it, or why it does not. */
  offer: Leg[] | Misgiving;
}

const factsOf = weakMapMemoize((farm: FarmView, id: string): string => {
  const herd = farm.herds.find(({ category }) => category.id === id);
  const month = monthOf(farm.today);
  const isOwn = ({ category }: { category: ShownCategory }): boolean => category.id === id;
  const [concern] = herd ? concernsOf({ ...farm, herds: [herd] }, ['tether', 'outlook']) : [];
  const { rows, inDoubt } = usualDayOf(farm).repeat;
  return JSON.stringify({
    step: herd ? nextStep(farm.figuresOf(herd, month, farm.today), concern && { ...concern, category: null }) : null,
    total: herd ? seasonTotal(herd, month, farm.today) : null,
    offer: inDoubt.find(isOwn)?.misgiving ?? rows.find(isOwn)?.legs ?? [],
  } satisfies CardFacts);
});

/** They pass as text, so that a save draws only the cards that it changes. */
export function useCardFacts(categoryId: string): CardFacts {
  return JSON.parse(useFarmView((farm) => factsOf(farm, categoryId))) as CardFacts;
}
