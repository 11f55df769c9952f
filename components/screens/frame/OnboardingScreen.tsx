import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { CentredPage } from '@/components/CentredPage';
import { useAction } from '@/src/hooks/useAction';
import { useTranslate } from '@/src/hooks/useTranslate';
import { saveFarm } from '@/src/records/commands/farm';
import { journal } from '@/src/records/deviceJournal';

import { FarmFields, useFarmForm } from '../settings/FarmFields';
import { LanguageField } from '../settings/LanguageField';

export function OnboardingScreen(): ReactElement {
  const t = useTranslate();
  const form = useFarmForm();
  const finish = useAction(form.handleSubmit((values) => journal.run(saveFarm(values))));
  return (
    <CentredPage icon="cow" title={t('app.name')} text={t('onboarding.about')}>
      <LanguageField />
      <FarmFields form={form} onSubmit={finish} />
      <Button label={t('common.continue')} onPress={finish} />
    </CentredPage>
  );
}
