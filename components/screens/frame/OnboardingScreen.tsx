import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { CentredPage } from '@/components/CentredPage';
import { setUpFarm } from '@/src/actions/farm';
import { useAction } from '@/src/hooks/useAction';
import { useCheckedForm } from '@/src/hooks/useCheckedForm';
import { useTranslate } from '@/src/hooks/useTranslate';
import { farmForm } from '@/src/rules/forms';

import { FarmFields } from '../settings/FarmFields';
import { LanguageField } from '../settings/LanguageField';

export function OnboardingScreen(): ReactElement {
  const t = useTranslate();
  const form = useCheckedForm(farmForm, { name: '', region: 'valley', number: '' });
  const finish = useAction(form.handleSubmit(setUpFarm));
  return (
    <CentredPage icon="cow" title={t('app.name')} text={t('onboarding.about')}>
      <LanguageField />
      <FarmFields form={form} onSubmit={finish} />
      <Button label={t('common.continue')} onPress={finish} />
    </CentredPage>
  );
}
