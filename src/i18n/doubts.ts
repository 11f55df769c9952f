import type { AnswerTo, Doubt, StayChange } from '@/src/records/objection';
import type { Roster } from '@/src/records/roster';
import { addDays, earlier, shortDate, spanOf } from '@/src/rules/calendar';
import { DRY_PERIOD_DAYS } from '@/src/rules/herd/outings';
import type { Cell, Stay } from '@/src/rules/records';

import { joinPhrases, labelList, spanText } from './phrases';
import type { Translate } from './translate';

interface Wording<C extends Doubt['cause'] = Doubt['cause']> {
  title: string;
  message: string;
  labels: Record<AnswerTo<C>, string>;
}

type Worders = { [C in Doubt['cause']]: (doubt: Doubt<C>) => Wording<C> };

function followLabel(t: Translate, changes: readonly StayChange[]): string {
  const labels = new Set(
    changes.map(({ deleted, first, last }) => {
      if (first) return t('doubt.beginOn', { date: shortDate(first) });
      if (last) return t('doubt.endOn', { date: shortDate(last) });
      return t(deleted ? 'doubt.deleteStay' : 'doubt.moveStay');
    }),
  );
  return labels.size === 1 ? [...labels][0] : t('doubt.changeStays');
}

/** A command's doubt as a question. */
export function doubtWording(t: Translate, { categories, locations }: Roster, asked: Doubt): Wording {
  const names = (records: readonly { categoryId: string }[]): string =>
    labelList(categories.filter(({ id }) => records.some(({ categoryId }) => categoryId === id)));
  const places = (records: readonly { locationId: string }[]): string =>
    labelList(locations.filter(({ id }) => records.some(({ locationId }) => locationId === id)));
  const extent = (cells: readonly Cell[]): { names: string; days: string; count: number } => ({
    names: names(cells),
    days: spanText(t, spanOf(cells)),
    count: cells.length,
  });
  const onStay = (stays: readonly Stay[]): string =>
    t('stay.elsewhereTitle', { names: names(stays), location: places(stays) });
  const anyway = { save: t('entry.saveAnyway') };
  const removeOrKeep = { remove: t('stay.remove'), keep: t('stay.keep') };

  const worders: Worders = {
    duplicate: ({ outings }) => ({
      title: t('entry.duplicateTitle'),
      message: t(`entry.duplicate.${outings[0].kind}`, { names: names(outings), date: shortDate(outings[0].date) }),
      labels: anyway,
    }),
    absent: ({ outings }) => ({
      title: t('status.not_on_farm'),
      message: t('exemption.moveAbout', extent(outings)),
      labels: { move: t('exemption.move') },
    }),
    away: ({ outings, absence }) => ({
      title: t('status.not_on_farm'),
      message: t('doubt.away', { names: names(outings), days: spanText(t, absence) }),
      labels: anyway,
    }),
    early: ({ outings, begins }) => ({
      title: t('doubt.earlyTitle'),
      message: t('doubt.early', { ...extent(outings), date: shortDate(begins) }),
      labels: anyway,
    }),
    longDryPeriod: () => ({
      title: t('exemption.longTitle'),
      message: t('exemption.long', { reason: t('reason.dry_period'), days: DRY_PERIOD_DAYS }),
      labels: anyway,
    }),
    exempted: ({ outings, absence }) => ({
      title: t('doubt.exemptedTitle'),
      message: joinPhrases(t('doubt.entries', extent(outings)), t(absence ? 'doubt.keptAway' : 'doubt.keptExempt')),
      labels: removeOrKeep,
    }),
    departed: ({ outings }) => ({
      title: t('doubt.departedTitle'),
      message: t('doubt.entries', extent(outings)),
      labels: { later_day: t('doubt.laterDay', { date: shortDate(spanOf(outings).last) }), remove: t('stay.remove') },
    }),
    retyped: ({ outings }) => ({
      title: t('doubt.retypeTitle'),
      message: joinPhrases(t('doubt.entries', extent(outings)), t(`doubt.savedAs.${outings[0].kind}`)),
      labels: { retype: t('doubt.retype'), keep: t('doubt.keepType') },
    }),
    otherKind: ({ outings }) => ({
      title: t('doubt.retypeTitle'),
      message: joinPhrases(t('doubt.entries', extent(outings)), t(`doubt.savedAs.${outings[0].kind}`)),
      labels: { retype: t('doubt.retype'), leave: t('doubt.leave') },
    }),
    elsewhere: ({ stays, outings }) => ({
      title: onStay(stays),
      message: t('stay.elsewhere', { date: shortDate(addDays(spanOf(outings).first, -1)) }),
      labels: {
        day_only: t(outings.every(({ date }) => date === outings[0].date) ? 'stay.dayOnly' : 'stay.daysOnly'),
        as_well: t('doubt.asWell'),
        ended: t('stay.hasEnded'),
      },
    }),
    longStay: ({ waiting }) => ({
      title: t('doubt.longStay', { date: shortDate(waiting.map(({ days }) => days[0]).reduce(earlier)) }),
      message: waiting
        .map(
          ({ stay, days }) => `${names([stay])} → ${t('stay.days', { location: places([stay]), count: days.length })}`,
        )
        .join('\n'),
      labels: { confirm: t('doubt.confirm') },
    }),
    takenOut: ({ stays, cells, changes, answers }) => ({
      title: onStay(stays),
      message: t('doubt.takenOut', extent(cells)),
      labels: {
        stayed_in: t('notice.stayedIn'),
        follow: followLabel(t, changes),
        offer: t(answers.includes('stayed_in') ? 'doubt.offerAgain' : 'doubt.keepStay'),
      },
    }),
    pastEnd: ({ outings, last }) => ({
      title: t('stay.pastTitle'),
      message: t('stay.past', { name: names(outings), count: outings.length, date: shortDate(last) }),
      labels: removeOrKeep,
    }),
    stayChanged: ({ outings, stays }) => ({
      title: outings.length > 0 ? t('doubt.alongTitle') : onStay(stays),
      message: joinPhrases(
        outings.length > 0 && t('doubt.entries', extent(outings)),
        ...stays.map((stay) => t('doubt.overlap', { location: places([stay]), days: spanText(t, stay) })),
      ),
      labels: { along: t('doubt.along'), alone: t(outings.length > 0 ? 'doubt.leave' : 'entry.saveAnyway') },
    }),
  };
  return (worders[asked.cause] as (doubt: Doubt) => Wording)(asked);
}
