import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { openQuestions } from '@/src/feedback/questions';
import { useTranslate } from '@/src/hooks/useTranslate';

import { AfterDoubleTap } from './AfterDoubleTap';
import { AppText } from './AppText';
import { Button } from './Button';
import { DialogFrame } from './DialogFrame';
import { ListRow } from './ListRow';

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
