import type { Effect } from '@/src/records/effect';
import { sameFields } from '@/src/rules/forms/changes';
import { outingOf } from '@/src/rules/herd/outings';

import { joinFacts, joinPhrases } from './phrases';
import type { Translate } from './translate';

/** What a save will do: above Save, and under each answer to a question. `doubles` says why it removes entries. */
export function forecastText(t: Translate, effect: Effect, removes: 'entries' | 'doubles' = 'entries'): string {
  const { added, changed, removed, stayedIn, reopened, skipped } = effect;
  const excused = changed.filter(
    ({ before, after }) => !before.reason && sameFields(outingOf(before), { ...outingOf(after), reason: null }),
  ).length;
  const counts = [
    ['entry.willSave', added.length],
    ['select.willChange', changed.length - excused],
    ['entry.willExcuse', excused],
    [removes === 'doubles' ? 'select.willDrop' : 'effect.willRemove', removed.length],
    ['select.dropsNotes', removed.filter(({ note }) => note).length],
    ['effect.willStayIn', stayedIn],
    ['effect.willReopen', reopened],
    ['entry.willSkip', skipped.logged],
    ['entry.willSkipExempt', skipped.exempt],
    ['effect.unconfirmed', skipped.unconfirmed],
  ] as const;
  return joinPhrases(...counts.map(([key, count]) => count > 0 && t(key, { count })));
}

/** What a save has done, for its toast. */
export function effectSummary(t: Translate, { added, changed, removed, stayedIn, reopened, skipped }: Effect): string {
  const counts = [
    ['entry.saved', added.length],
    ['select.changed', changed.length],
    ['select.deleted', removed.length],
    ['effect.stayedIn', stayedIn],
    ['effect.reopened', reopened],
    ['effect.unconfirmed', skipped.unconfirmed],
  ] as const;
  return joinFacts(...counts.map(([key, count]) => count > 0 && t(key, { count })));
}
