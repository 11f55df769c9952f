import type { ReactElement, ReactNode } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';

import { useTranslate } from '@/src/hooks/useTranslate';

import { AppText } from './AppText';
import { Box } from './base/Box';
import { Button } from './Button';

interface Props<Input extends FieldValues, Values> {
  control: Control<Input, unknown, Values>;
  onSave: () => void;
  /** A lesser button beside Save. */
  children?: ReactNode;
}

/** The field with the error may be scrolled out of view, so a refused save says so here too. */
export function SaveFooter<Input extends FieldValues, Values>({
  control,
  onSave,
  children,
}: Props<Input, Values>): ReactElement {
  const t = useTranslate();
  const { errors } = useFormState({ control });
  return (
    <>
      {Object.keys(errors).length > 0 && (
        <AppText tone="danger" className="text-center">
          {t('form.checkFields')}
        </AppText>
      )}
      <Box className="flex-row flex-wrap gap-2">
        {children}
        <Box className="max-w-full grow">
          <Button label={t('common.save')} onPress={onSave} />
        </Box>
      </Box>
    </>
  );
}
