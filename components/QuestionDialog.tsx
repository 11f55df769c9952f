import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { openQuestions } from '@/src/feedback/questions';
import { useTranslate } from '@/src/hooks/useTranslate';

import { AppText } from './AppText';
import { Button } from './Button';
import { DialogFrame } from './DialogFrame';
import { ListRow } from './ListRow';

const DOUBLE_TAP_MS = 400;

/** The second tap of a double tap lands where the dialog has just appeared. It must not answer. */
function AfterDoubleTap({ children }: { children: ReactNode }): ReactElement {
  const [waiting, setWaiting] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setWaiting(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View pointerEvents={waiting ? 'none' : 'auto'} className="gap-2">
      {children}
    </View>
  );
}

export function QuestionDialog(): ReactElement | null {
  const t = useTranslate();
  const question = useStore(openQuestions, (waiting) => waiting.at(0));
  if (!question) return null;
  const { title, message, answers = [], cancelLabel, settle } = question;
  return (
    <DialogFrame title={title} onClose={() => settle(null)}>
      {!!message && (
        <AppText size="body" tone="secondary">
          {message}
        </AppText>
      )}
      <AfterDoubleTap key={title}>
        {answers.map(({ value, label, detail, look }) =>
          detail === undefined ? (
            <Button key={value} label={label} look={look} onPress={() => settle(value)} />
          ) : (
            <ListRow key={value} title={label} detail={detail} onPress={() => settle(value)} />
          ),
        )}
        <Button
          look="outline"
          label={cancelLabel ?? t(answers.length > 0 ? 'common.cancel' : 'common.close')}
          onPress={() => settle(null)}
        />
      </AfterDoubleTap>
    </DialogFrame>
  );
}
