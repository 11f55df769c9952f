import type { ReactElement } from 'react';

import { useTranslate } from '@/src/hooks/useTranslate';

import { AppText } from './AppText';
import { Box } from './base/Box';
import { Field } from './Field';
import { IconButton } from './IconButton';

interface Props {
  value: number;
  latest: number;
  onChange: (year: number) => void;
  /** In place of the bare year, such as "2026/27". */
  text?: string;
}

/** Steps through the latest year and all before it. */
export function YearField({ value, latest, onChange, text = String(value) }: Props): ReactElement {
  const t = useTranslate();
  return (
    <Field label={t('common.year')}>
      <Box className="flex-row items-center justify-between rounded-tile border border-outline">
        <IconButton repeats icon="chevron-left" label={t('common.previousYear')} onPress={() => onChange(value - 1)} />
        <AppText role="status" size="body" face="title">
          {text}
        </AppText>
        <IconButton
          repeats
          icon="chevron-right"
          label={t('common.nextYear')}
          disabled={value >= latest}
          onPress={() => onChange(value + 1)}
        />
      </Box>
    </Field>
  );
}
