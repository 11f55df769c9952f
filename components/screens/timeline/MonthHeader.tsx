import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '@/components/AppText';
import { Tappable } from '@/components/base/Tappable';
import { Button } from '@/components/Button';
import { OneChoice } from '@/components/Choices';
import { DialogFrame } from '@/components/DialogFrame';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { YearField } from '@/components/YearField';
import { useToday } from '@/src/hooks/useToday';
import { useTranslate } from '@/src/hooks/useTranslate';
import { monthName, monthTitle } from '@/src/i18n/dates';
import { monthOf, yearOf, type Month } from '@/src/rules/calendar';
import { monthsOfPeriod } from '@/src/rules/law/periods';

import { monthSwipe, unlessSwiping } from './swipe';

export function MonthPicker({
  month,
  onClose,
}: {
  month: Month;
  onClose: (picked: Month | null) => void;
}): ReactElement {
  const t = useTranslate();
  const today = useToday();
  const [year, setYear] = useState(yearOf(month));
  const months = monthsOfPeriod({ year, span: 'year' }, today).map((value) => ({
    value,
    label: monthName(t.language, value),
  }));
  return (
    <DialogFrame title={t('timeline.choose')} onClose={() => onClose(null)}>
      <YearField latest={yearOf(today)} value={year} onChange={setYear} />
      <OneChoice label={t('common.month')} options={months} value={month} onChange={onClose} />
      <Button label={t('dashboard.thisMonth')} onPress={() => onClose(monthOf(today))} />
      <Button look="outline" label={t('common.cancel')} onPress={() => onClose(null)} />
    </DialogFrame>
  );
}

interface Props {
  month: Month;
  onTurn: (by: number) => void;
  onChoose: () => void;
}

export function MonthHeader({ month, onTurn, onChoose }: Props): ReactElement {
  const t = useTranslate();
  const title = monthTitle(t.language, month);
  return (
    <GestureDetector gesture={monthSwipe(onTurn)} touchAction="pan-y">
      <View collapsable={false} className="flex-row items-center justify-between rounded-tile bg-fill">
        <IconButton
          repeats
          icon="chevron-left"
          label={t('timeline.previous')}
          onPress={unlessSwiping(() => onTurn(-1))}
        />
        <Tappable
          label={`${title}, ${t('timeline.choose')}`}
          onPress={unlessSwiping(onChoose)}
          className="min-h-target shrink flex-row items-center gap-1 px-1 active:opacity-60"
        >
          <AppText size="body" face="title" className="shrink text-center">
            {title}
          </AppText>
          <Icon name="chevron-down" />
        </Tappable>
        <IconButton repeats icon="chevron-right" label={t('timeline.next')} onPress={unlessSwiping(() => onTurn(1))} />
      </View>
    </GestureDetector>
  );
}
