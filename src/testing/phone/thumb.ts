import { jest } from '@jest/globals';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

// Compiled now: with an empty cache that takes minutes, which must not count against the first test's time.
import '@/components/screens/dashboard/DashboardScreen';
import '@/components/screens/frame/laterParts';
import type { FarmRecords } from '@/src/backup/backupFormat';
import { importBackup } from '@/src/backup/mergeBackup';
import { device } from '@/src/records/device';
import { journal } from '@/src/records/deviceJournal';
import { readToday } from '@/src/shell/clock';

import { farmWith } from '../fixtures';

// Uses the phone's screens by the roles and names of their controls.

/** In the fake time of the router's test library. */
export const PHONE_PATIENCE = { timeout: 10_000 };

export const letTimePass = (ms: number): Promise<void> => act(() => jest.advanceTimersByTimeAsync(ms));

/** Of several, the last: a dialog's comes after its screen's. iOS has no role for a tab. */
export async function findControl(role: string, name: string | RegExp): Promise<ReturnType<typeof screen.getByRole>> {
  const found = await screen.findAllByRole(
    role === 'tab' && Platform.OS === 'ios' ? 'button' : role,
    { name },
    PHONE_PATIENCE,
  );
  return found[found.length - 1];
}

export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  const control = await findControl(role, name);
  await act(async () => fireEvent.press(control));
}

export async function openApp(now: string, records?: Partial<FarmRecords>, premium = true): Promise<void> {
  jest.spyOn(device, 'now').mockReturnValue(Date.parse(now));
  readToday();
  if (records) {
    await journal.run(importBackup(farmWith(records)));
    await journal.run((draft) => draft.edit('premium', { id: 'premium', active: premium }));
  }
  renderRouter('./app');
  await screen.findAllByRole('heading', {}, PHONE_PATIENCE);
  // No thumb is faster than the chores that start behind the first screen.
  await letTimePass(500);
}
