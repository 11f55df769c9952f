import { router } from 'expo-router';

import { ask } from '@/src/feedback/questions';
import { currentTranslator } from '@/src/i18n/language';

export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export async function mayDiscard(): Promise<boolean> {
  const t = currentTranslator();
  const answer = await ask({
    title: t('form.discardTitle'),
    answers: [{ value: 'discard', label: t('form.discard'), look: 'danger' }],
    cancelLabel: t('form.keepEditing'),
  });
  return answer !== null;
}
