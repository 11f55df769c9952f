import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { OneChoice } from '@/components/Choices';
import { TextField } from '@/components/TextField';
import { useFormField } from '@/src/hooks/useFormField';
import { useTranslate } from '@/src/hooks/useTranslate';
import { joinPhrases } from '@/src/i18n/phrases';
import type { FarmValues } from '@/src/rules/forms/forms';
import { REGIONS } from '@/src/rules/records';

export function FarmFields({
  form,
  onSubmit,
}: {
  form: UseFormReturn<FarmValues>;
  onSubmit?: () => void;
}): ReactElement {
  const t = useTranslate();
  const name = useFormField(form.control, 'name');
  const region = useFormField(form.control, 'region');
  return (
    <>
      <TextField label={t('farm.name')} autoCapitalize="words" onSubmitEditing={() => onSubmit?.()} {...name} />
      <OneChoice
        label={t('farm.region')}
        hint={joinPhrases(t(`farm.regionHint.${region.value}`), t('farm.hillZone'))}
        options={REGIONS.map((value) => ({ value, label: t(`region.${value}`) }))}
        {...region}
      />
    </>
  );
}
