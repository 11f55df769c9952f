import { createStore } from 'zustand/vanilla';

import { ask } from '@/src/feedback/questions';
import { currentTranslator } from '@/src/i18n/language';
import { joinPhrases } from '@/src/i18n/phrases';
import type { Table } from '@/src/rules/records';
import { syncClient } from '@/src/sync/deviceSync';

import { explainUndeletedCopy } from './erase';

interface SyncState {
  running: boolean;
  received: number;
  /** Of the last round that ended. It stands until one succeeds. */
  error: unknown;
  pending: ReadonlyMap<Table, number> | null;
}

export const syncState = createStore<SyncState>(() => ({ running: false, received: 0, error: null, pending: null }));

export const countPending = (): Promise<void> =>
  syncClient.pendingByTable().then((pending) => syncState.setState({ pending }), console.warn);

let rounds = 0;

export async function runSync(): Promise<null> {
  rounds += 1;
  syncState.setState({ running: true, received: 0 });
  try {
    await syncClient.sync((received = 0) => {
      syncState.setState({ received, error: null });
      void countPending();
    });
    syncState.setState({ error: null });
    return null;
  } catch (error) {
    syncState.setState({ error });
    throw error;
  } finally {
    rounds -= 1;
    syncState.setState({ running: rounds > 0 });
    await countPending();
  }
}

export const ACCOUNT_STEPS = {
  create: (server: string, _code: string, cancel: AbortSignal) => syncClient.createAccount(server, cancel),
  join: (server: string, code: string, cancel: AbortSignal) => syncClient.join(server, code, cancel),
  move: (server: string, _code: string, cancel: AbortSignal) => syncClient.moveTo(server, cancel),
};

export const uploadAgain = (): Promise<void> => syncClient.uploadAgain();

export const keepRecordsHere = (): Promise<void> => syncClient.turnOff();

export async function offerToTurnOffSync(): Promise<void> {
  const t = currentTranslator();
  const count = await syncClient.pending();
  const answer = await ask<'off' | 'delete'>({
    title: t('sync.turnOff'),
    message: joinPhrases(t('sync.turnOffAbout'), count > 0 && t('sync.turnOffPending', { count })),
    answers: [
      { value: 'off', label: t('sync.turnOff') },
      { value: 'delete', label: t('sync.turnOffAndDelete'), look: 'danger' },
    ],
  });
  if (answer === 'delete') {
    const answers = [{ value: 'delete', label: t('erase.copy'), look: 'danger' as const }];
    if (!(await ask({ title: t('erase.copy'), message: t('erase.copyAbout'), answers }))) return;
    try {
      await syncClient.deleteSyncedCopy();
    } catch (error) {
      return void ask(explainUndeletedCopy(error, await syncClient.vault.read()));
    }
  }
  if (answer) await syncClient.turnOff();
}
