import { labelList, riskText, tetherText } from '@/src/i18n/phrases';
import type { Translate } from '@/src/i18n/translate';
import type { Preferences } from '@/src/preferences/preferences';
import { isIncomplete } from '@/src/records/figures';
import type { Journal } from '@/src/records/journal';
import { rosterOf, type ShownCategory } from '@/src/records/roster';
import { liveEntries } from '@/src/records/snapshot';
import { lastEntryOf, usageOf } from '@/src/records/usage';
import { zurichDate, type CalendarDate, type Month } from '@/src/rules/calendar';
import { monthsPlanned, planReminders, type Reminder } from '@/src/rules/planning/reminderPlan';
import { inTurn } from '@/src/tasks/inTurn';

import type { Notifier } from './notifierApi';

const KEY = 'reminders';

/** A closed app is not told that a reminder has come, so it keeps the plan and looks at the clock. */
interface Memory {
  planned: Pick<Reminder, 'date' | 'at'>[];
  remindedOn: CalendarDate | null;
}

const reminderText = (t: Translate, { date, atRisk, due, tethered }: Reminder<ShownCategory>): string =>
  [
    ...atRisk.map(({ month, categories }) => riskText(t, categories, month, date)),
    due.length > 0 && t('notice.due', { names: labelList(due) }),
    ...tethered.map(({ category, deadline }) => tetherText(t, category.label, deadline, date)),
  ]
    .filter(Boolean)
    .join('\n');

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
      const months = monthsPlanned(zurichDate(now));
      await this.journal.load(months);
      const { snapshot } = this.journal;
      if (!snapshot.head.farm) return;

      const memory = JSON.parse((await storage.getItem(KEY)) ?? 'null') as Memory | null;
      const remindedOn = memory?.planned.filter(({ at }) => at <= now).at(-1)?.date ?? memory?.remindedOn ?? null;
      const { categories } = rosterOf(snapshot, t('herd.recoveredName'));
      const situation = {
        region: snapshot.head.farm.region,
        categories,
        entries: liveEntries(snapshot, months),
        lastEntryOf: (id: string) => lastEntryOf(usageOf(snapshot), id),
        isIncomplete: (month: Month) => isIncomplete(snapshot, month),
        now,
        time: notifyTime,
        remindedOn,
      };
      const plan = notifyEnabled && (await this.notifier.permission()) === 'granted' ? planReminders(situation) : [];

      const warnings = plan.map((reminder) => ({
        id: `at-risk-${reminder.date}`,
        at: reminder.at,
        title: t('reminder.title'),
        body: reminderText(t, reminder),
      }));
      await this.notifier.schedule(warnings, t('reminder.switch'));
      await storage.setItem(
        KEY,
        JSON.stringify({ planned: plan.map(({ date, at }) => ({ date, at })), remindedOn } satisfies Memory),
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
