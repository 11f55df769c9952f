import { useState, type ReactElement } from 'react';

import { OneChoice } from '@/components/Choices';
import { DateField } from '@/components/DateField';
import { EditorScreen } from '@/components/EditorScreen';
import { SwitchRow } from '@/components/SwitchRow';
import { TextField } from '@/components/TextField';
import { CATEGORY_COLOURS } from '@/constants/theme';
import { offerToDeleteCategory, storeCategory } from '@/src/actions/herd';
import { useCheckedForm } from '@/src/hooks/useCheckedForm';
import { inlineExit, type EditorExit } from '@/src/hooks/useEditorExit';
import { useFormField } from '@/src/hooks/useFormField';
import { useRoster } from '@/src/hooks/useRecords';
import { useToday } from '@/src/hooks/useToday';
import { useTranslate } from '@/src/hooks/useTranslate';
import { spanText } from '@/src/i18n/phrases';
import type { ShownCategory } from '@/src/records/roster';
import { addDays, dateIn, dayNumber, monthOf, yearOf } from '@/src/rules/calendar';
import { categoryValuesOf } from '@/src/rules/forms/categoryValues';
import { categoryForm, type CategoryInput } from '@/src/rules/forms/forms';
import { namesTaken } from '@/src/rules/herd/names';
import { journalBegins } from '@/src/rules/herd/tracking';
import { canBeTethered, schemesOffered } from '@/src/rules/law/minimums';
import { earliestDate } from '@/src/rules/limits';
import { SPECIES, type Category, type Scheme, type Species } from '@/src/rules/records';
import { readToday } from '@/src/shell/clock';

import { CategoryPresets } from './CategoryPresets';
import { ColourField } from './ColourField';
import { MergeButton } from './MergeButton';
import { MinimumFields } from './MinimumFields';
import { StayEditor } from './StayEditor';
import { StayList } from './StayList';
import { ExemptionEditor } from '../exemption/ExemptionEditor';
import { ExemptionList } from '../exemption/ExemptionList';

const PRESETS = Object.values(CATEGORY_COLOURS);

function openingValues(category: ShownCategory | undefined, others: readonly Category[], year: number): CategoryInput {
  if (category) return { ...categoryValuesOf(category, year), headCount: String(category.headCount ?? '') };
  const unused = PRESETS.find((preset) => others.every(({ colour }) => colour !== preset));
  return {
    name: '',
    species: 'cattle',
    headCount: '',
    countsTowardMinimum: true,
    scheme: 'standard',
    pastMinimums: {},
    tethered: false,
    onPaper: false,
    colour: unused ?? PRESETS[others.length % PRESETS.length],
    archived: false,
    since: null,
    movedOn: null,
  };
}

export function CategoryEditor({ category, exit }: { category?: ShownCategory; exit: EditorExit }): ReactElement {
  const t = useTranslate();
  const today = useToday();
  const { categories } = useRoster();
  const form = useCheckedForm(
    categoryForm(namesTaken(categories, category), readToday),
    openingValues(category, categories, yearOf(today)),
  );
  const name = useFormField(form.control, 'name');
  const species = useFormField(form.control, 'species');
  const headCount = useFormField(form.control, 'headCount');
  const scheme = useFormField(form.control, 'scheme');
  const tethered = useFormField(form.control, 'tethered');
  const colour = useFormField(form.control, 'colour');
  const archived = useFormField(form.control, 'archived');
  const since = useFormField(form.control, 'since');
  const movedOn = useFormField(form.control, 'movedOn');
  const onPaper = useFormField(form.control, 'onPaper');
  const [cover, setCover] = useState<ReactElement | null>(null);
  const backHere = inlineExit(() => setCover(null));

  // A slip of the thumb onto another species and back must not cost the minimum.
  const [schemeOf, remember] = useState<Partial<Record<Species, Scheme>>>({});
  const chooseSpecies = (chosen: Species): void => {
    if (chosen === species.value) return;
    remember({ ...schemeOf, [species.value]: scheme.value });
    species.onChange(chosen);
    scheme.onChange(schemeOf[chosen] ?? schemesOffered(chosen)[0]);
  };
  const takePreset = (presetName: string, chosen: Species): void => {
    name.onChange(presetName);
    species.onChange(chosen);
    scheme.onChange(schemesOffered(chosen)[0]);
  };
  const begins = category && (category.paperBefore ?? journalBegins(category));
  const pastDays = { min: earliestDate(today), max: today };

  return (
    <EditorScreen
      title={t(category ? 'category.edit' : 'category.new')}
      context={category?.label}
      form={form}
      exit={exit}
      store={(values) => storeCategory(values, category)}
      remove={category && ((saveForm) => offerToDeleteCategory(category, saveForm))}
      cover={cover}
    >
      {!category && <CategoryPresets onPick={takePreset} />}
      <TextField autoFocus={!category} label={t('form.name')} placeholder={t('category.example')} {...name} />
      <OneChoice
        label={t('category.species')}
        options={SPECIES.map((value) => ({ value, label: t(`species.${value}`) }))}
        {...species}
        onChange={chooseSpecies}
      />
      <TextField label={t('category.headCount')} hint={t('form.optional')} inputMode="numeric" {...headCount} />
      {!category && (
        <DateField
          optional
          label={t('category.since')}
          hint={t('category.sinceHint')}
          {...pastDays}
          error={since.error}
          value={since.value ?? ''}
          onChange={(date) => since.onChange(date || null)}
        />
      )}
      <MinimumFields form={form} species={species.value} existing={!!category} />
      {canBeTethered(species.value) && (
        <SwitchRow label={t('category.tethered')} hint={t('category.tetheredHint')} {...tethered} />
      )}
      {category && (
        <ExemptionList
          categoryId={category.id}
          onOpen={(opening) => setCover(<ExemptionEditor {...opening} exit={backHere} />)}
        />
      )}
      {category && (
        <StayList categoryId={category.id} onOpen={(stay) => setCover(<StayEditor stay={stay} exit={backHere} />)} />
      )}
      {!!begins && dayNumber(begins) > 1 && (
        <SwitchRow
          label={t('paper.switch')}
          hint={spanText(t, { first: dateIn(monthOf(begins), 1), last: addDays(begins, -1) })}
          {...onPaper}
        />
      )}
      <ColourField {...colour} />
      {category && <SwitchRow label={t('status.archived')} hint={t('category.archivedHint')} {...archived} />}
      {category && archived.value !== category.archived && (
        <DateField
          label={t(archived.value ? 'move.archiveDay' : 'move.restoreDay')}
          {...pastDays}
          error={movedOn.error}
          value={movedOn.value ?? today}
          onChange={movedOn.onChange}
        />
      )}
      {category && <MergeButton record={category} onMerged={() => exit.onDone(null)} />}
    </EditorScreen>
  );
}
