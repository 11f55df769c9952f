import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { Box } from '@/components/base/Box';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { ManyChoices } from '@/components/Choices';
import { DateField } from '@/components/DateField';
import { DialogFrame } from '@/components/DialogFrame';
import { Pair } from '@/components/Pair';
import { select, timelineView } from '@/src/actions/timeline';
import { useRoster } from '@/src/hooks/useRecords';
import { useToday } from '@/src/hooks/useToday';
import { useTranslate } from '@/src/hooks/useTranslate';
import { weekdayOptions } from '@/src/i18n/dates';
import { daysBetween, isCalendarDate, type DateSpan } from '@/src/rules/calendar';
import { latestExemptDate } from '@/src/rules/forms/exemptionForm';
import type { FieldProblem } from '@/src/rules/forms/formFields';
import type { Selection } from '@/src/rules/forms/selection';
import { LIMITS } from '@/src/rules/limits';

export function PickingFields(): ReactElement {
  const t = useTranslate();
  const current = useStore(timelineView, (view) => view.picking);
  return (
    <Box role="radiogroup" aria-label={t('select.start')} className="max-w-full grow flex-row flex-wrap gap-1.5">
      {(['range', 'single'] as const).map((picking) => (
        <Chip
          key={picking}
          role="radio"
          label={t(`select.${picking}`)}
          selected={picking === current}
          onPress={() => timelineView.setState({ picking })}
        />
      ))}
    </Box>
  );
}

function rangeProblem({ first, last }: DateSpan, latest: string): FieldProblem | null {
  if (!isCalendarDate(first) || !isCalendarDate(last)) return 'dateInvalid';
  if (last < first) return 'lastBeforeFirst';
  if (last > latest) return 'dateTooFar';
  return daysBetween(first, last) >= LIMITS.daysInOneSave ? 'spanTooLong' : null;
}

/** The range by its dates, with its weekdays and categories. */
export function RangeDialog({ selection, onClose }: { selection: Selection; onClose: () => void }): ReactElement {
  const t = useTranslate();
  const today = useToday();
  const { categories } = useRoster();
  const filter = useStore(timelineView, (view) => view.categoryId);
  const [range, setRange] = useState(selection.range ?? { first: today, last: today });
  const [weekdays, setWeekdays] = useState(selection.weekdays);
  const [categoryIds, setCategoryIds] = useState(selection.range || !filter ? selection.categoryIds : [filter]);
  const [tried, setTried] = useState(false);
  const problem = rangeProblem(range, latestExemptDate(today));
  const finish = (): void => {
    if (problem || categoryIds.length === 0) return setTried(true);
    select({ ...selection, range, weekdays, categoryIds });
    onClose();
  };
  return (
    <DialogFrame title={t('select.start')} onClose={onClose}>
      <Pair>
        <DateField
          label={t('entry.firstDay')}
          value={range.first}
          onChange={(first) => setRange({ ...range, first })}
        />
        <DateField
          label={t('entry.lastDay')}
          error={tried && problem ? t(`problem.${problem}`) : undefined}
          value={range.last}
          onChange={(last) => setRange({ ...range, last })}
        />
      </Pair>
      <ManyChoices
        compact
        label={t('entry.weekdays')}
        options={weekdayOptions(t.language)}
        value={weekdays}
        onChange={setWeekdays}
      />
      <ManyChoices
        label={t('category.list')}
        error={tried && categoryIds.length === 0 ? t('problem.categoryMissing') : undefined}
        options={categories.map(({ id, label, colour }) => ({ value: id, label, colour }))}
        value={categoryIds}
        onChange={setCategoryIds}
      />
      <Button label={t('common.done')} onPress={finish} />
      <Button look="outline" label={t('common.cancel')} onPress={onClose} />
    </DialogFrame>
  );
}
