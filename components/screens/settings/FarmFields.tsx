import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { OneChoice } from '@/components/Choices';
import { TextField } from '@/components/TextField';
import { useFormField } from '@/src/hooks/useFormField';
import { useFarm } from '@/src/hooks/useRecords';
import { useTranslate } from '@/src/hooks/useTranslate';
import { farmForm } from '@/src/rules/forms';
import { REGIONS, type Farm } from '@/src/rules/records';

type FarmForm = UseFormReturn<Pick<Farm, 'name' | 'region'>>;

export function useFarmForm(): FarmForm {
  const { name, region } = useFarm();
  return useForm({ defaultValues: { name, region }, resolver: standardSchemaResolver(farmForm) });
}

export function FarmFields({ form, onSubmit }: { form: FarmForm; onSubmit?: () => void }): ReactElement {
  const t = useTranslate();
  const name = useFormField(form.control, 'name');
  const region = useFormField(form.control, 'region');
  return (
    <>
      <TextField label={t('farm.name')} autoCapitalize="words" onSubmitEditing={() => onSubmit?.()} {...name} />
      <OneChoice
        label={t('farm.region')}
        hint={t(`farm.regionHint.${region.value}`)}
        options={REGIONS.map((value) => ({ value, label: t(`region.${value}`) }))}
        {...region}
      />
    </>
  );
}
