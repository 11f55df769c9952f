import { useState, type ReactElement } from 'react';

import { EditorScreen } from '@/components/EditorScreen';
import { TextField } from '@/components/TextField';
import { storeFarm } from '@/src/actions/farm';
import { useCheckedForm } from '@/src/hooks/useCheckedForm';
import { useScreenExit } from '@/src/hooks/useEditorExit';
import { useFormField } from '@/src/hooks/useFormField';
import { useFarm } from '@/src/hooks/useRecords';
import { useTranslate } from '@/src/hooks/useTranslate';
import { farmForm } from '@/src/rules/forms/forms';

import { FarmFields } from './FarmFields';

export function FarmScreen(): ReactElement {
  const t = useTranslate();
  const { name, region, number = '' } = useFarm();
  const [opened] = useState({ name, region, number });
  const form = useCheckedForm(farmForm, opened);
  return (
    <EditorScreen
      title={t('farm.title')}
      form={form}
      exit={useScreenExit()}
      store={(values) => storeFarm(opened, values).then(() => 'farm')}
    >
      <FarmFields form={form} />
      <TextField label={t('farm.number')} hint={t('farm.numberHint')} {...useFormField(form.control, 'number')} />
    </EditorScreen>
  );
}
