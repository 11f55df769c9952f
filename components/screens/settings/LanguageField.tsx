import type { ReactElement } from 'react';

import { OneChoice } from '@/components/Choices';
import { usePreference } from '@/src/hooks/usePreference';
import { useTranslate } from '@/src/hooks/useTranslate';
import { LANGUAGE_NAMES } from '@/src/i18n/translate';
import { LANGUAGES } from '@/src/rules/records';

export function LanguageField(): ReactElement {
  const t = useTranslate();
  const [, choose] = usePreference('language');
  return (
    <OneChoice
      label={t('settings.language')}
      options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
      value={t.language}
      onChange={choose}
    />
  );
}
