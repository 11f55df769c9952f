import { labelList, riskText, tetherText } from '@/src/i18n/phrases';
import type { Translate } from '@/src/i18n/translate';
import type { Preferences } from '@/src/preferences/preferences';
import type { Journal } from '@/src/records/journal';
import type { ShownCategory } from '@/src/records/roster';
import { farmViewOf } from '@/src/records/situation';
import { zurichDate, type CalendarDate, type Month } from '@/src/rules/calendar';
import { ofKind } from '@/src/rules/planning/attention';
import { planReminders, type Reminder } from '@/src/rules/planning/reminderPlan';
import { inTurn } from '@/src/tasks/inTurn';

import { DAYS_REMEMBERED, type Notifier } from './notifierApi';

const KEY = 'reminders';

/** A closed app is not told that a reminder has come, so it keeps the plan and looks at the clock. */
interface Memory {
  planned: Pick<Reminder, 'date' | 'at'>[];
  reminded?: CalendarDate[];
}

function reminderText(t: Translate, { date, concerns }: Reminder<ShownCategory>): string {
  const [atRisk, due] = [ofKind(concerns, 'atRisk'), ofKind(concerns, 'due')];
  const inMonth = (month: Month): ShownCategory[] => atRisk.flatMap((one) => (one.month === month ? one.category : []));
  return [
    ...[...new Set(atRisk.map(({ month }) => month))].map((month) => riskText(t, inMonth(month), month, date)),
    ...(due.length > 0 ? [t('notice.due', { names: labelList(due.map(({ category }) => category)) })] : []),
    ...ofKind(concerns, 'tether').map((warning) => tetherText(t, warning.category.label, warning)),
  ].join('\n');
}

export class ReminderScheduler {
  private readonly queued = inTurn();

  constructor(
    private readonly journal: Journal,
    readonly notifier: Notifier,
  ) {}

  replan(
    { notifyEnabled, notifyTime }: Pick<Preferences, 'notifyEnabled' | 'notifyTime'>,
    t: Translate,
  ): Promise<void> {
    return this.queued(async () => {
      const { storage } = this.journal.platform;
      const now = this.journal.platform.now();

      const { snapshot } = this.journal;
      if (!snapshot.head.farm) return;

      const memory = JSON.parse((await storage.getItem(KEY)) ?? 'null') as Memory | null;
      const come = memory?.planned.filter(({ at }) => at <= now).map(({ date }) => date) ?? [];
      const reminded = [...(memory?.reminded ?? []), ...come].slice(-DAYS_REMEMBERED);
      const timed = this.notifier.reach === 'timed';
      const wanted = notifyEnabled && (await this.notifier.permission()) === 'granted';
      const plan = (
        wanted ? planReminders(farmViewOf(snapshot, t('herd.recoveredName'), zurichDate(now)), notifyTime) : []
      ).filter(({ date, at }) => !timed || (at > now && !reminded.includes(date)));

      const warnings = plan.map((reminder) => ({
        id: `at-risk-${reminder.date}`,
        date: reminder.date,
        at: reminder.at,
        title: t('reminder.title'),
        body: reminderText(t, reminder),
      }));
      await this.notifier.schedule(warnings, t('reminder.switch'));
      if (timed)
        await storage.setItem(
          KEY,
          JSON.stringify({ planned: plan.map(({ date, at }) => ({ date, at })), reminded } satisfies Memory),
        );
    });
  }

  clear(): Promise<void> {
    return this.queued(async () => {
      await this.notifier.clear();
      await this.journal.platform.storage.multiRemove([KEY]);
    });
  }
}
