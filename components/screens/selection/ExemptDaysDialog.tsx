import { useState, type ReactElement } from 'react';

import { OneChoice } from '@/components/Choices';
import { TextField } from '@/components/TextField';
import { saveExemptions } from '@/src/actions/exemptions';
import { useRoster } from '@/src/hooks/useRecords';
import { useTranslate } from '@/src/hooks/useTranslate';
import { runsOf } from '@/src/rules/calendar';
import { note as noteField } from '@/src/rules/forms/formFields';
import type { Cell } from '@/src/rules/forms/selection';
import { groundFits, groundsOffered } from '@/src/rules/law/exemptions';
import type { Ground } from '@/src/rules/records';

import { DaysDialog, type DaysDialogProps } from './DaysDialog';

/** Each unbroken run of a category's days becomes one exemption. */
export function ExemptDaysDialog({ cells, onClose }: DaysDialogProps & { cells: Cell[] }): ReactElement {
  const t = useTranslate();
  const [reason, setReason] = useState<Ground | null>(null);
  const [typed, setTyped] = useState('');
  const categories = useRoster().categories.filter(({ id }) => cells.some(({ categoryId }) => categoryId === id));
  const runs = categories.flatMap(({ id }) =>
    runsOf(cells.filter(({ categoryId }) => categoryId === id).map(({ date }) => date)).map((span) => ({
      categoryId: id,
      ...span,
    })),
  );
  const species = categories.map((category) => category.species);
  const unfit = reason !== null && species.some((one) => !groundFits(reason, one));
  const note = noteField.safeParse(typed);

  return (
    <DaysDialog
      title={t('select.exemptTitle', { count: cells.length })}
      cells={cells}
      forecast={reason ? t('select.willExempt', { count: runs.length }) : t('problem.groundMissing')}
      save={
        reason && !unfit && note.success
          ? () => saveExemptions(runs.map((run) => ({ ...run, reason, note: note.data })))
          : null
      }
      onClose={onClose}
    >
      <OneChoice
        label={t('report.reason')}
        error={unfit ? t('problem.reasonUnfit') : undefined}
        options={groundsOffered(species).map((value) => ({ value, label: t(`ground.${value}`) }))}
        value={reason}
        onChange={setReason}
      />
      <TextField
        multiline
        label={t('form.note')}
        hint={t('form.optional')}
        error={note.success ? undefined : t('problem.noteTooLong')}
        value={typed}
        onChange={setTyped}
      />
    </DaysDialog>
  );
}
