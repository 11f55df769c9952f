import { router } from 'expo-router';

import { reportFailedFile } from '@/src/feedback/failures';
import { ask } from '@/src/feedback/questions';
import { currentTranslator } from '@/src/i18n/language';
import { savePreferences } from '@/src/preferences/preferences';
import { addDays } from '@/src/rules/calendar';
import { readToday } from '@/src/shell/clock';
import { host } from '@/src/shell/host';
import { hostState } from '@/src/shell/hostApi';

import { exportAllData } from './backup';

/** Less than the seven days after which Safari erases. */
const QUIET_DAYS = 3;

export async function applyUpdate(): Promise<void> {
  const t = currentTranslator();
  if (!host.applyUpdate()) await ask({ title: t('notice.update'), message: t('update.formOpen') });
}

export async function offerProtection(): Promise<void> {
  const t = currentTranslator();
  const inBrowser = hostState.getState().evictable === 'browser';
  const answer = await ask<'sync' | 'export' | 'install' | 'later'>({
    title: t(inBrowser ? 'notice.evictable' : 'notice.noBackup'),
    message: t(inBrowser ? 'eviction.about' : 'eviction.aboutPhone'),
    answers: [
      { value: 'sync', label: t('sync.create') },
      { value: 'export', label: t('backup.export'), look: 'outline' },
      ...(inBrowser ? [{ value: 'install', label: t('eviction.install'), look: 'outline' } as const] : []),
      { value: 'later', label: t('eviction.later'), look: 'outline' },
    ],
  });
  const stayQuiet = (): Promise<void> => savePreferences({ evictionQuietUntil: addDays(readToday(), QUIET_DAYS) });
  if (answer === 'sync') router.navigate('/settings');
  if (answer === 'install') await ask({ title: t('eviction.install'), message: t('eviction.howToInstall') });
  if (answer === 'export')
    await exportAllData(() => undefined).then(
      (lacks) => (lacks ? void ask({ title: lacks }) : stayQuiet()),
      reportFailedFile,
    );
  if (answer === 'later') await stayQuiet();
}
