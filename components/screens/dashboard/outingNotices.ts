import { router } from 'expo-router';

import { change } from '@/src/actions/change';
import { noteStayedIn } from '@/src/actions/entries';
import { openSheet, reviewContradiction, reviewFutureEntries } from '@/src/actions/mend';
import { confirmThroughToday } from '@/src/actions/stays';
import { openTimeline } from '@/src/actions/timeline';
import { dayTitle, monthName, plainMonthName } from '@/src/i18n/dates';
import { joinFacts, labelList, riskText, spanText, tetherText } from '@/src/i18n/phrases';
import type { Translate } from '@/src/i18n/translate';
import { dismissNotices } from '@/src/records/commands/categories';
import { endStays } from '@/src/records/commands/stays';
import type { ShownCategory } from '@/src/records/roster';
import type { FarmView } from '@/src/records/situation';
import { shortDate, spanOf } from '@/src/rules/calendar';
import { waitingStays } from '@/src/rules/herd/stays';
import { hasMinimum } from '@/src/rules/law/monthStatus';
import { ofKind, type Concern, type ConcernKind } from '@/src/rules/planning/attention';

import type { DashboardNotice } from './Notices';

type Concerns = readonly Concern<ShownCategory>[];

const categoriesOf = (concerns: Concerns): ShownCategory[] => [...new Set(concerns.map(({ category }) => category))];

/** The concerns as notices, in their order. Those that one tap mends together are one. */
export function outingNotices(t: Translate, concerns: Concerns, { herds, today }: FarmView): DashboardNotice[] {
  const active = herds.filter(({ category }) => !category.archived).length;
  const lacking = (some: Concerns): string =>
    categoriesOf(some).length === active && active > 2
      ? t('notice.noEntryAtAll')
      : t('notice.noEntry', { names: labelList(categoriesOf(some)) });

  const notices = new Map<Concern<ShownCategory>, DashboardNotice>();
  function word<K extends ConcernKind>(
    kind: K,
    keyOf: (concern: Concern<ShownCategory, K>) => string,
    noticeOf: (alike: Concern<ShownCategory, K>[]) => DashboardNotice,
  ): void {
    const all = ofKind(concerns, kind);
    for (const key of new Set(all.map(keyOf))) {
      const alike = all.filter((concern) => keyOf(concern) === key);
      notices.set(alike[0] as Concern<ShownCategory>, noticeOf(alike));
    }
  }
  const asOne = (): string => '';

  word('future', asOne, () => ({
    problem: true,
    text: t('notice.future', { date: shortDate(today) }),
    onPress: reviewFutureEntries,
  }));
  word(
    'toCheck',
    ({ absence }) => absence.id,
    ([first]) => ({
      problem: true,
      text: t('notice.toCheck', { name: first.category.label }),
      onPress: () => reviewContradiction(first),
    }),
  );
  word(
    'overshot',
    ({ stay }) => stay.id,
    ([{ category, stay }]) => ({
      problem: true,
      text: t('notice.overshot', { name: category.label }),
      onPress: () => stay.last && change(endStays([stay.id], stay.last)),
    }),
  );
  word('gap', asOne, (gaps) => ({
    problem: true,
    text: joinFacts(
      lacking(gaps),
      spanText(t, spanOf(gaps.flatMap(({ span }) => [{ date: span.first }, { date: span.last }]))),
    ),
    after: { label: t('catchUp.title'), onPress: () => router.push('/catch-up') },
  }));
  word(
    'tether',
    ({ category }) => category.id,
    ([warning]) => ({
      problem: true,
      text: tetherText(t, warning.category.label, warning),
      onPress: () =>
        warning.state === 'unconfirmed'
          ? confirmThroughToday(
              herds
                .filter(({ category }) => category === warning.category)
                .flatMap((herd) => waitingStays(herd, today)),
            )
          : openSheet(today, [warning.category]),
    }),
  );
  word(
    'atRisk',
    ({ month, date }) => month + date,
    (alike) => ({
      problem: true,
      text: riskText(t, categoriesOf(alike), alike[0].month, today),
      onPress: () => openSheet(alike[0].date, alike[0].date < today ? categoriesOf(alike) : undefined),
    }),
  );
  word(
    'openDay',
    ({ date }) => date,
    (alike) => ({
      before: {
        label: dayTitle(t.language, alike[0].date),
        onPress: () => openSheet(alike[0].date, categoriesOf(alike)),
      },
      text: lacking(alike),
      after: {
        label: t('notice.stayedIn'),
        onPress: () => noteStayedIn(alike.map(({ category, date }) => ({ categoryId: category.id, date }))),
      },
    }),
  );
  word(
    'lastMonth',
    ({ figures }) => figures.status,
    (alike) => {
      const { month, status } = alike[0].figures;
      const results = alike.map(({ category: { label: name }, figures }) =>
        hasMinimum(figures)
          ? t('notice.result', { name, achieved: figures.achieved, required: figures.required })
          : name,
      );
      return {
        text: t('notice.lastMonth', {
          month: monthName(t.language, month),
          status: t(`status.${status}`),
          results: results.join('; '),
        }),
        onPress: () => openTimeline(month, alike.length === 1 ? alike[0].category.id : null),
        beside: alike.some(({ unasked }) => unasked) && {
          label: t('notice.emptyDays'),
          onPress: () => router.push({ pathname: '/catch-up', params: { month } }),
        },
        dismiss: () => change(dismissNotices(alike), { lead: () => t('notice.dismissed') }),
      };
    },
  );
  word('newSeason', asOne, (alike) => ({
    text: `${t('notice.newSeason', { month: plainMonthName(t.language, alike[0].month) })}: ${labelList(categoriesOf(alike))}`,
    onPress: () => openSheet(today),
  }));
  return concerns.flatMap((concern) => notices.get(concern) ?? []);
}
