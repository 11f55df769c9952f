import { usePreventRemove } from '@react-navigation/native';
import { router, useNavigation } from 'expo-router';
import { useEffect, useRef } from 'react';

import { ask } from '@/src/feedback/questions';
import { currentTranslator } from '@/src/i18n/language';
import { host } from '@/src/shell/host';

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

/** Asks before a form with unsaved input is closed. The returned function leaves without asking. */
export function useLeave(unsaved: boolean): () => void {
  const navigation = useNavigation();
  const finished = useRef(false);
  usePreventRemove(unsaved, ({ data }) => {
    if (finished.current) navigation.dispatch(data.action);
    else void mayDiscard().then((agreed) => agreed && navigation.dispatch(data.action));
  });
  useEffect(() => (unsaved ? host.askBeforeClosing() : undefined), [unsaved]);
  return () => {
    finished.current = true;
    goBack();
  };
}
