import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { openQuestions, type DateWanted, type OpenQuestion } from '@/src/feedback/questions';
import { useToday } from '@/src/hooks/useToday';
import { useTranslate } from '@/src/hooks/useTranslate';
import { isCalendarDate } from '@/src/rules/calendar';

import { AppText } from './AppText';
import { Button } from './Button';
import { DateField } from './DateField';
import { DialogFrame } from './DialogFrame';
import { ListRow } from './ListRow';

function DateAnswer({ wanted, settle }: { wanted: DateWanted; settle: OpenQuestion['settle'] }): ReactElement {
  const t = useTranslate();
  const today = useToday();
  const { label, confirm, initial, min, tooEarly } = wanted;
  const [date, setDate] = useState(initial);
  const [tried, setTried] = useState(false);
  const outOfRange = date > today ? t('problem.dateInFuture') : date < min ? tooEarly : undefined;
  const problem = isCalendarDate(date) ? outOfRange : t('problem.dateInvalid');
  return (
    <>
      <DateField
        label={label}
        value={date}
        onChange={setDate}
        min={min}
        max={today}
        error={tried ? problem : undefined}
      />
      <Button label={confirm} onPress={() => (problem ? setTried(true) : settle(date))} />
    </>
  );
}

export function QuestionDialog(): ReactElement | null {
  const t = useTranslate();
  const question = useStore(openQuestions, (waiting) => waiting.at(0));
  if (!question) return null;
  const { serial, title, message, answers = [], date, cancelLabel, settle } = question;
  return (
    <DialogFrame key={serial} title={title} onClose={() => settle(null)}>
      {!!message && (
        <AppText size="body" tone="secondary">
          {message}
        </AppText>
      )}
      {date && <DateAnswer wanted={date} settle={settle} />}
      {answers.map(({ value, label, detail, look }) =>
        detail === undefined ? (
          <Button key={value} label={label} look={look} onPress={() => settle(value)} />
        ) : (
          <ListRow key={value} title={label} detail={detail} onPress={() => settle(value)} />
        ),
      )}
      <Button
        look="outline"
        label={cancelLabel ?? t(answers.length > 0 || date ? 'common.cancel' : 'common.close')}
        onPress={() => settle(null)}
      />
    </DialogFrame>
  );
}
