import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { openQuestions, type DateWanted, type OpenQuestion } from '@/src/feedback/questions';
import { useToday } from '@/src/hooks/useToday';
import { useTranslate } from '@/src/hooks/useTranslate';
import { isCalendarDate } from '@/src/rules/calendar';

import { AppText } from './AppText';
import { Box } from './base/Box';
import { Button } from './Button';
import { DateField } from './DateField';
import { DialogFrame } from './DialogFrame';
import { ForecastLine } from './ForecastLine';
import { ListRow } from './ListRow';

function DateAnswer({ wanted, settle }: { wanted: DateWanted; settle: OpenQuestion['settle'] }): ReactElement {
  const t = useTranslate();
  const today = useToday();
  const { label, confirm, initial, min, tooEarly, commandFor } = wanted;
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
      {commandFor && <ForecastLine command={problem ? null : commandFor(date)} input={date} />}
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
      {answers.map(({ value, label, detail, outcome, look }) =>
        detail === undefined ? (
          <Box key={value} className="gap-1">
            <Button label={label} hint={outcome} look={look} onPress={() => settle(value)} />
            {!!outcome && (
              <AppText size="small" tone="secondary" className="text-center">
                {outcome}
              </AppText>
            )}
          </Box>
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
