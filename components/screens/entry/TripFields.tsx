import type { ReactElement } from 'react';

import { Chip } from '@/components/Chip';
import { ManyChoices, OneChoice } from '@/components/Choices';
import type { EntryFormState } from '@/src/hooks/useEntryForm';
import { useFormField } from '@/src/hooks/useFormField';
import { useRoster } from '@/src/hooks/useRecords';
import { useTranslate } from '@/src/hooks/useTranslate';
import { kindOptions, reasonOptions } from '@/src/i18n/trips';
import type { EntryInput } from '@/src/rules/forms/entryForm';
import { reasonsOffered } from '@/src/rules/herd/outings';

interface Props {
  state: EntryFormState;
  /** An archived category or location is offered only if the form opened with it. */
  opened: EntryInput;
  single: boolean;
  onAdd: (what: 'category' | 'location') => void;
}

/** Who went where, and as what. */
export function TripFields({ state, opened, single, onAdd }: Props): ReactElement {
  const t = useTranslate();
  const roster = useRoster();
  const { control } = state.form;
  const categoryIds = useFormField(control, 'categoryIds');
  const locationId = useFormField(control, 'locationId');
  const kind = useFormField(control, 'kind');
  const reason = useFormField(control, 'reason');

  const offeredIds = [...opened.categoryIds, ...categoryIds.value];
  const categories = roster.categories
    .filter(({ id, archived }) => !archived || offeredIds.includes(id))
    .map(({ id, label, colour }) => ({ value: id, label, colour }));
  const locations = roster.locations
    .filter(({ id, archived }) => !archived || id === opened.locationId || id === locationId.value)
    .map(({ id, label }) => ({ value: id, label }));
  const addCategory = <Chip icon="plus" label={t('category.add')} onPress={() => onAdd('category')} />;
  const chooseLocation = (id: string): void => {
    if (id !== locationId.value) kind.onChange(null);
    locationId.onChange(id);
  };
  const { needingReason } = state.plan;
  const reasons = [
    ...new Set([
      ...reasonsOffered(needingReason.map(({ species }) => species)),
      ...(reason.value ? [reason.value] : []),
    ]),
  ];

  return (
    <>
      {single ? (
        <OneChoice
          label={t('entry.category')}
          options={categories}
          error={categoryIds.error}
          value={categoryIds.value[0]}
          onChange={(id) => categoryIds.onChange([id])}
        />
      ) : (
        <ManyChoices label={t('category.list')} options={categories} extra={addCategory} {...categoryIds} />
      )}
      <OneChoice
        label={t('entry.location')}
        options={locations}
        extra={<Chip icon="plus" label={t('location.add')} onPress={() => onAdd('location')} />}
        {...locationId}
        onChange={chooseLocation}
      />
      <OneChoice label={t('entry.kind')} options={kindOptions(t)} {...kind} value={state.plan.kind} />
      {needingReason.length > 0 && (
        <OneChoice
          label={t('entry.reason')}
          hint={t('entry.reasonHint')}
          options={reasonOptions(t, reasons)}
          {...reason}
        />
      )}
    </>
  );
}
