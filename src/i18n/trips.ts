import { contradicts } from '@/src/rules/herd/outings';
import type { Leg } from '@/src/rules/planning/places';
import { KINDS, type Kind, type Location, type Reason } from '@/src/rules/records';

import { joinFacts } from './phrases';
import type { Translate } from './translate';

type Place = Location & { label: string };

/** Names the kind only where the place does not give it away. */
export function placeText(t: Translate, location: Place | undefined, { kind }: Pick<Leg, 'kind'>): string {
  if (!location) return t(`kind.${kind}`);
  const obvious = location.type !== 'other' && !contradicts(location.type, kind);
  return obvious ? location.label : `${location.label} (${t(`kind.${kind}`)})`;
}

/** What a yard day does to the month, if it is not simply counted. */
export const effectText = (t: Translate, { reason }: Leg, counts: boolean): string =>
  reason ? t(`reason.${reason}`) : counts ? '' : t('quick.doesNotCount');

export const legText = (t: Translate, location: Place | undefined, leg: Leg, counts = true): string =>
  joinFacts(placeText(t, location, leg), effectText(t, leg, counts));

export const reasonOptions = (t: Translate, reasons: readonly Reason[]): { value: Reason | null; label: string }[] => [
  { value: null, label: t('reason.none') },
  ...reasons.map((value) => ({ value, label: t(`reason.${value}`) })),
];

export const kindOptions = (t: Translate): { value: Kind; label: string }[] =>
  KINDS.map((value) => ({ value, label: t(`kind.${value}`) }));

export function placeNames(t: Translate, locations: readonly Place[], says: readonly Leg[] | 'stayed_in'): string[] {
  if (says === 'stayed_in') return [t('kind.stayed_in')];
  if (says.length === 0) return [t('day.noPlace')];
  return says.map((leg) =>
    placeText(
      t,
      locations.find(({ id }) => id === leg.locationId),
      leg,
    ),
  );
}
