import { router } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import { currentTranslator } from '@/src/i18n/language';
import { preferences } from '@/src/preferences/preferences';
import { lacksRecords } from '@/src/records/completeness';
import { journal } from '@/src/records/deviceJournal';
import type { Permission } from '@/src/reminders/notifierApi';
import type { ReminderScheduler } from '@/src/reminders/scheduler';
import { onForeground, shownDay } from '@/src/shell/clock';

type State = Permission | 'failed' | null;

/** So that planning does not hold up the screen that shows the save. */
const AFTER_SAVE_MS = 200;

const state = createStore<State>(() => null);

/** What Settings says of the reminders. */
export function useReminderState(): State {
  return useStore(state);
}

export async function replanReminders(reminders: ReminderScheduler, askFirst = false): Promise<void> {
  const t = currentTranslator();
  try {
    if (askFirst) await reminders.notifier.requestPermission(t('reminder.switch'));
    await reminders.replan(preferences.getState(), t);
    state.setState(await reminders.notifier.permission(), true);
  } catch (error) {
    console.error(error);
    state.setState('failed', true);
  }
}

const areWanted = (): boolean =>
  preferences.getState().notifyEnabled && journal.snapshot.head.categories.some(({ deleted }) => !deleted);

/** Plans again on every change, start and foreground. A phone asks for permission when the first category is saved. */
function followChanges(reminders: ReminderScheduler): () => void {
  let wanted = areWanted();
  const replan = (turnedOn = false): void => {
    const askFirst = turnedOn || (reminders.notifier.reach === 'timed' && areWanted() && !wanted);
    wanted = areWanted();
    void replanReminders(reminders, askFirst);
  };
  let timer: ReturnType<typeof setTimeout>;
  const replanSoon = (): void => {
    clearTimeout(timer);
    timer = setTimeout(replan, AFTER_SAVE_MS);
  };
  replan();
  const stops = [
    () => clearTimeout(timer),
    journal.store.subscribe(
      (now, before) =>
        (now.head !== before.head || now.tallies !== before.tallies || lacksRecords(now) !== lacksRecords(before)) &&
        replanSoon(),
    ),
    preferences.subscribe((now, before) => replan(now.notifyEnabled && !before.notifyEnabled)),
    shownDay.subscribe(() => replan()),
    onForeground(replan),
    reminders.notifier.onOpened(() => router.navigate('/')),
  ];
  return () => stops.forEach((stop) => stop());
}

export function useReminderPlanning(reminders: ReminderScheduler | null): void {
  useEffect(() => (reminders ? followChanges(reminders) : undefined), [reminders]);
}
