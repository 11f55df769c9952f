import { useState, type ReactElement } from 'react';

import { OneChoice } from '@/components/Choices';
import { TextField } from '@/components/TextField';
import { saveExemptions } from '@/src/actions/exemptions';
import { useRoster } from '@/src/hooks/useRecords';
import { useTranslate } from '@/src/hooks/useTranslate';
import { addExemptions } from '@/src/records/commands/exemptions';
import { runsOf } from '@/src/rules/calendar';
import { note as noteField } from '@/src/rules/forms/formFields';
import { groundFits, groundsOffered, needsNote } from '@/src/rules/law/exemptions';
import type { Cell, Ground } from '@/src/rules/records';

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
  const noteProblem = note.success
    ? needsNote(reason) && !note.data && t('problem.noteMissing')
    : t('problem.noteTooLong');
  const all = reason && !unfit && !noteProblem ? runs.map((run) => ({ ...run, reason, note: note.data ?? null })) : [];

  return (
    <DaysDialog
      title={t('select.exemptTitle', { count: cells.length })}
      cells={cells}
      command={all.length > 0 ? addExemptions(all) : null}
      input={all}
      otherwise={reason ? undefined : t('problem.groundMissing')}
      describe={(_t, { exemptions }) => t('select.willExempt', { count: exemptions })}
      save={() => saveExemptions(all)}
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
        hint={needsNote(reason) ? undefined : t('form.optional')}
        error={noteProblem || undefined}
        value={typed}
        onChange={setTyped}
      />
    </DaysDialog>
  );
}
