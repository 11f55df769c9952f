import type { ReactElement } from 'react';

import { ManyChoices, OneChoice } from '@/components/Choices';
import { DateField } from '@/components/DateField';
import { EditorScreen } from '@/components/EditorScreen';
import { Notice } from '@/components/Notice';
import { Pair } from '@/components/Pair';
import { TextField } from '@/components/TextField';
import { removeExemption, saveExemptions } from '@/src/actions/exemptions';
import { useCheckedForm } from '@/src/hooks/useCheckedForm';
import type { EditorExit } from '@/src/hooks/useEditorExit';
import { useFormField } from '@/src/hooks/useFormField';
import { useRoster } from '@/src/hooks/useRecords';
import { useToday } from '@/src/hooks/useToday';
import { useTranslate } from '@/src/hooks/useTranslate';
import type { CalendarDate, DateSpan } from '@/src/rules/calendar';
import { exemptionForm, latestExemptDate } from '@/src/rules/forms/exemptionForm';
import type { ExemptionInput, ExemptionValues } from '@/src/rules/forms/exemptionForm';
import type { TrackedExemption } from '@/src/rules/herd/tracking';
import { groundsOffered, needsNote } from '@/src/rules/law/exemptions';
import { earliestDate } from '@/src/rules/limits';
import { readToday } from '@/src/shell/clock';

/** An exemption to edit, or what is known of a new one. */
export interface ExemptionOpening {
  exemption?: TrackedExemption;
  categoryIds?: string[];
  span?: DateSpan;
}

function openingValues({ exemption, categoryIds = [], span }: ExemptionOpening, today: CalendarDate): ExemptionInput {
  if (!exemption)
    return { categoryIds, reason: null, first: span?.first ?? today, last: span?.last ?? today, note: '' };
  const { categoryId, reason, first, last, note } = exemption;
  return { categoryIds: [categoryId], reason, first: first ?? '', last: last ?? '', note: note ?? '' };
}

export function ExemptionEditor({ exit, ...opening }: ExemptionOpening & { exit: EditorExit }): ReactElement {
  const t = useTranslate();
  const today = useToday();
  const { categories } = useRoster();
  const { exemption } = opening;
  const opened = openingValues(opening, today);
  const form = useCheckedForm(exemptionForm(categories, readToday, exemption), opened);
  const categoryIds = useFormField(form.control, 'categoryIds');
  const reason = useFormField(form.control, 'reason');
  const first = useFormField(form.control, 'first');
  const last = useFormField(form.control, 'last');
  const note = useFormField(form.control, 'note');

  const options = categories
    .filter(({ id, archived }) => !archived || opened.categoryIds.includes(id))
    .map(({ id, label, colour }) => ({ value: id, label, colour }));
  const species = categories.filter(({ id }) => categoryIds.value.includes(id)).map((category) => category.species);
  const grounds = [...new Set([...groundsOffered(species), ...(reason.value ? [reason.value] : [])])];
  const absence = reason.value === 'not_on_farm';
  const days = { min: earliestDate(today), max: latestExemptDate(today), optional: absence };

  const store = async ({ categoryIds: ids, reason: ground, ...rest }: ExemptionValues): Promise<string | null> => {
    const all = ground ? ids.map((categoryId) => ({ categoryId, reason: ground, ...rest })) : [];
    return (await saveExemptions(all, exemption)) ? 'exemption' : null;
  };

  return (
    <EditorScreen
      title={t(exemption ? 'exemption.edit' : 'exemption.new')}
      context={t('exemption.context')}
      form={form}
      exit={exit}
      store={store}
      remove={exemption && !exemption.assumed ? () => removeExemption(exemption) : undefined}
    >
      {exemption?.assumed && <Notice text={t('exemption.assumedAbout')} />}
      {exemption ? (
        <OneChoice
          label={t('entry.category')}
          options={options}
          error={categoryIds.error}
          value={categoryIds.value[0]}
          onChange={(id) => categoryIds.onChange([id])}
        />
      ) : (
        <ManyChoices
          label={t('category.list')}
          hint={t('exemption.wholeCategory')}
          options={options}
          {...categoryIds}
        />
      )}
      <OneChoice
        label={t('report.reason')}
        hint={reason.value ? t(`groundHint.${reason.value}`) : undefined}
        options={grounds.map((value) => ({ value, label: t(`ground.${value}`) }))}
        {...reason}
      />
      <Pair>
        <DateField
          label={t('entry.firstDay')}
          hint={absence ? t('exemption.openStart') : undefined}
          {...days}
          {...first}
        />
        <DateField label={t('entry.lastDay')} hint={absence ? t('exemption.openEnd') : undefined} {...days} {...last} />
      </Pair>
      <TextField
        multiline
        label={t('form.note')}
        hint={needsNote(reason.value) ? undefined : t('form.optional')}
        {...note}
      />
    </EditorScreen>
  );
}
