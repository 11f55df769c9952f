import { router } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import { currentTranslator } from '@/src/i18n/language';
import { preferences } from '@/src/preferences/preferences';
import { journal } from '@/src/records/deviceJournal';
import type { Permission } from '@/src/reminders/notifierApi';
import type { ReminderScheduler } from '@/src/reminders/scheduler';
import { onForeground, shownDay } from '@/src/shell/clock';

type State = Permission | 'failed' | null;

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

/** Plans again on every change, start and foreground. Asks for permission when there is first something to warn of. */
function followChanges(reminders: ReminderScheduler): () => void {
  let wanted = areWanted();
  const replan = (turnedOn = false): void => {
    const askFirst = turnedOn || (areWanted() && !wanted);
    wanted = areWanted();
    void replanReminders(reminders, askFirst);
  };
  replan();
  const stops = [
    journal.store.subscribe((now, before) => (now.head !== before.head || now.tallies !== before.tallies) && replan()),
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
