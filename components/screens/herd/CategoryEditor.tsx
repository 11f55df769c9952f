import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { OneChoice } from '@/components/Choices';
import { EditorScreen } from '@/components/EditorScreen';
import { SwitchRow } from '@/components/SwitchRow';
import { TextField } from '@/components/TextField';
import { CATEGORY_COLOURS } from '@/constants/theme';
import { offerToDeleteCategory, storeCategory } from '@/src/actions/herd';
import type { EditorExit } from '@/src/hooks/useEditorExit';
import { useFormField } from '@/src/hooks/useFormField';
import { useRoster } from '@/src/hooks/useRecords';
import { useToday } from '@/src/hooks/useToday';
import { useTranslate } from '@/src/hooks/useTranslate';
import { joinPhrases } from '@/src/i18n/phrases';
import type { ShownCategory } from '@/src/records/roster';
import { yearOf } from '@/src/rules/calendar';
import { categoryForm, type CategoryInput, type CategoryValues } from '@/src/rules/forms';
import { schemeIn, schemesOffered } from '@/src/rules/minimums';
import { namesTaken } from '@/src/rules/names';
import { SCHEMES, SPECIES, type Category, type Species } from '@/src/rules/records';

import { ColourField } from './ColourField';

const PRESETS = Object.values(CATEGORY_COLOURS);

function openingValues(category: Category | undefined, others: readonly Category[], year: number): CategoryInput {
  if (category) {
    const { name, species, headCount, countsTowardMinimum, minimums, colour, archived } = category;
    return {
      name,
      species,
      headCount: String(headCount ?? ''),
      countsTowardMinimum,
      scheme: schemeIn(minimums, year),
      colour,
      archived,
    };
  }
  const colour =
    PRESETS.find((preset) => others.every((other) => other.colour !== preset)) ??
    PRESETS[others.length % PRESETS.length];
  return {
    name: '',
    species: 'cattle',
    headCount: '',
    countsTowardMinimum: true,
    scheme: 'standard',
    colour,
    archived: false,
  };
}

export function CategoryEditor({ category, exit }: { category?: ShownCategory; exit: EditorExit }): ReactElement {
  const t = useTranslate();
  const year = yearOf(useToday());
  const { categories } = useRoster();
  const form = useForm<CategoryInput, unknown, CategoryValues>({
    defaultValues: openingValues(category, categories, year),
    resolver: standardSchemaResolver(categoryForm(namesTaken(categories, category))),
  });
  const name = useFormField(form.control, 'name');
  const species = useFormField(form.control, 'species');
  const headCount = useFormField(form.control, 'headCount');
  const counts = useFormField(form.control, 'countsTowardMinimum');
  const scheme = useFormField(form.control, 'scheme');
  const colour = useFormField(form.control, 'colour');
  const archived = useFormField(form.control, 'archived');

  const offered = SCHEMES.filter((value) => value === scheme.value || schemesOffered(species.value).includes(value));
  const chooseSpecies = (chosen: Species): void => {
    if (chosen === species.value) return;
    species.onChange(chosen);
    // Pigs and poultry owe every day, so for them nothing is preselected.
    scheme.onChange(schemesOffered(chosen).includes('daily') ? null : 'standard');
  };

  return (
    <EditorScreen
      title={t(category ? 'category.edit' : 'category.new')}
      context={category?.label}
      form={form}
      exit={exit}
      store={(values) => storeCategory(values, category)}
      remove={category && (() => offerToDeleteCategory(category))}
    >
      <TextField label={t('form.name')} placeholder={t('category.example')} {...name} />
      <OneChoice
        label={t('category.species')}
        options={SPECIES.map((value) => ({ value, label: t(`species.${value}`) }))}
        {...species}
        onChange={chooseSpecies}
      />
      <TextField label={t('category.headCount')} hint={t('form.optional')} inputMode="numeric" {...headCount} />
      <SwitchRow label={t('category.counts')} hint={t('category.countsHint')} {...counts} />
      {counts.value && offered.length > 1 && (
        <OneChoice
          label={t('category.minimum')}
          hint={joinPhrases(
            t(offered.includes('daily') ? 'category.dailyHint' : 'category.contributionHint'),
            category && t('category.fromYear', { year }),
          )}
          options={offered.map((value) => ({ value, label: t(`scheme.${value}`) }))}
          {...scheme}
        />
      )}
      <ColourField {...colour} />
      {category && <SwitchRow label={t('status.archived')} hint={t('category.archivedHint')} {...archived} />}
    </EditorScreen>
  );
}
