import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { Box } from '@/components/base/Box';
import { OneChoice } from '@/components/Choices';
import { Field } from '@/components/Field';
import { ListRow } from '@/components/ListRow';
import { SwitchRow } from '@/components/SwitchRow';
import { ask } from '@/src/feedback/questions';
import { useFormField } from '@/src/hooks/useFormField';
import { useToday } from '@/src/hooks/useToday';
import { useTranslate } from '@/src/hooks/useTranslate';
import { joinPhrases, schemeText } from '@/src/i18n/phrases';
import { yearOf } from '@/src/rules/calendar';
import type { CategoryInput, CategoryValues } from '@/src/rules/forms/forms';
import { schemesOffered } from '@/src/rules/law/minimums';
import type { Scheme, Species } from '@/src/rules/records';

interface Props {
  form: UseFormReturn<CategoryInput, unknown, CategoryValues>;
  species: Species;
  existing: boolean;
}

/** This year's minimum, and those of past years. */
export function MinimumFields({ form, species, existing }: Props): ReactElement {
  const t = useTranslate();
  const year = yearOf(useToday());
  const counts = useFormField(form.control, 'countsTowardMinimum');
  const scheme = useFormField(form.control, 'scheme');
  const past = useFormField(form.control, 'pastMinimums');
  const optionsWith = (...more: Scheme[]): { value: Scheme; label: string }[] =>
    [...new Set([...schemesOffered(species), ...more])].map((value) => ({
      value,
      label: schemeText(t, value, species),
    }));
  const options = optionsWith(scheme.value);
  const fromYear = existing && t('category.fromYear', { year });

  const mend = async (pastYear: string): Promise<void> => {
    const chosen = await ask({
      title: t('category.minimumIn', { year: pastYear }),
      answers: optionsWith(past.value[pastYear], 'none').map((option) => ({
        ...option,
        look: option.value === past.value[pastYear] ? 'primary' : 'outline',
      })),
    });
    if (chosen) past.onChange({ ...past.value, [pastYear]: chosen });
  };
  const pastYears = Object.keys(past.value).sort().reverse();

  return (
    <>
      <SwitchRow label={t('category.counts')} hint={joinPhrases(t('category.countsHint'), fromYear)} {...counts} />
      {counts.value && options.length > 1 && (
        <OneChoice
          label={t('category.minimum')}
          hint={
            species === 'cattle' || species === 'pigs' || species === 'poultry' || species === 'other'
              ? t(`category.minimumHint.${species}`)
              : undefined
          }
          options={options}
          {...scheme}
        />
      )}
      {pastYears.length > 0 && (
        <Field label={t('category.pastYears')}>
          <Box>
            {pastYears.map((pastYear) => (
              <ListRow
                key={pastYear}
                title={pastYear}
                detail={schemeText(t, past.value[pastYear], species)}
                onPress={() => void mend(pastYear)}
              />
            ))}
          </Box>
        </Field>
      )}
    </>
  );
}
