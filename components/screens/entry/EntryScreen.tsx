import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, type ComponentProps, type ReactElement } from 'react';

import { DayStepper } from '@/components/DayStepper';
import { goBack, mayDiscard } from '@/src/actions/leave';
import { entriesOn } from '@/src/actions/openDay';
import { select, timelineView } from '@/src/actions/timeline';
import { useScreenExit } from '@/src/hooks/useEditorExit';
import type { EntryFormState } from '@/src/hooks/useEntryForm';
import { useEntryOpening } from '@/src/hooks/useEntryOpening';
import { useMonthsRead } from '@/src/hooks/useRecords';
import { useToday } from '@/src/hooks/useToday';
import { addDays, dateOrNothing, monthOf, type CalendarDate } from '@/src/rules/calendar';
import { selectionOfSave } from '@/src/rules/forms/selection';
import type { Entry } from '@/src/rules/records';

import { EntryEditor } from './EntryEditor';
import { EntryRelatives } from './EntryRelatives';
import { NotFoundScreen } from '../frame/NotFoundScreen';

type Params = Partial<Record<'id' | 'category' | 'date' | 'until' | 'filter', string>>;

function OpenedEditor({
  params: { id, category, date, until },
  ...editor
}: { params: Params } & Omit<ComponentProps<typeof EntryEditor>, 'values'>): ReactElement | null {
  const opening = useEntryOpening(id, {
    categoryIds: category ? [category] : [],
    date: dateOrNothing(date),
    until: dateOrNothing(until),
  });
  if (opening === 'reading') return null;
  return opening === 'gone' ? <NotFoundScreen /> : <EntryEditor {...opening} {...editor} />;
}

/** A Timeline cell's entry, or a prefilled form. Cells are narrow, so it steps to the day before or after. */
export function EntryScreen(): ReactElement {
  const params = useLocalSearchParams<Params>();
  const today = useToday();
  const { isUnsaved, onUnsaved, onDone } = useScreenExit();
  const date = dateOrNothing(params.date) ?? today;
  useMonthsRead([...new Set([-1, 1].map((days) => monthOf(addDays(date, days))))]);

  // After a reload, the Timeline behind this screen knows nothing of where it stood.
  const { filter = null } = params;
  useEffect(() => {
    if (timelineView.getState().month === null && (filter || monthOf(date) !== monthOf(today)))
      timelineView.setState({ month: monthOf(date), categoryId: filter });
  }, [date, filter, today]);

  const mayLeave = async (): Promise<boolean> => !isUnsaved() || mayDiscard();
  const show = async (category: string | undefined, day: CalendarDate, id?: string): Promise<void> => {
    if (await mayLeave()) router.setParams({ category, date: day, id });
  };
  const selectSave = async (saved: Entry[]): Promise<void> => {
    if (!(await mayLeave())) return;
    select(selectionOfSave(saved));
    onDone(null);
  };
  const stepper = ({ form, plan }: EntryFormState, entry?: Entry): ReactElement | null => {
    const category = entry?.categoryId ?? params.category;
    const step = (day: CalendarDate): void => {
      const [there] = entriesOn(category ?? '', day);
      if (!entry && !there && isUnsaved()) form.setValue('first', day);
      else void show(category, day, there?.id);
    };
    return plan.dates.length === 1 ? <DayStepper date={entry?.date ?? plan.span.first} onStep={step} /> : null;
  };

  return (
    <OpenedEditor
      key={`${params.id} ${params.date}`}
      params={params}
      onUnsaved={onUnsaved}
      onDone={() => onDone(null)}
      onBack={goBack}
      aside={stepper}
      lead={(_state, entry) =>
        entry && (
          <EntryRelatives
            entry={entry}
            onOpen={(id) => void show(entry.categoryId, entry.date, id)}
            onSelectSave={(saved) => void selectSave(saved)}
          />
        )
      }
    />
  );
}
