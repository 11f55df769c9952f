import { useState, type ReactElement } from 'react';

import { ActionTile } from '@/components/ActionTile';
import { AppText } from '@/components/AppText';
import { Box } from '@/components/base/Box';
import { Bounded } from '@/components/Bounded';
import { Chip } from '@/components/Chip';
import { offerToDeleteEntries } from '@/src/actions/manyDays';
import { stopSelecting } from '@/src/actions/timeline';
import { useAction } from '@/src/hooks/useAction';
import { useEntries, useSnapshot } from '@/src/hooks/useRecords';
import { useToday } from '@/src/hooks/useToday';
import { useTranslate } from '@/src/hooks/useTranslate';
import { joinFacts } from '@/src/i18n/phrases';
import { isStayedIn } from '@/src/records/commands/entryRecords';
import { monthsOf } from '@/src/rules/calendar';
import { cellsOf, selectedEntries, type SelectedDays, type Selection } from '@/src/rules/forms/selection';
import { earliestDate } from '@/src/rules/limits';
import type { Cell, Entry } from '@/src/rules/records';

import { ChangeDaysDialog } from './ChangeDaysDialog';
import { ExemptDaysDialog } from './ExemptDaysDialog';
import { LogDaysDialog } from './LogDaysDialog';
import { PickingFields, RangeDialog } from './RangeDialog';

/** Each dialog keeps what was counted when it opened, whatever sync brings meanwhile. */
type Step = { step: 'range' } | { step: 'log' | 'exempt'; cells: Cell[] } | { step: 'change'; entries: Entry[] };

export function SelectionBar({ selection, days }: { selection: Selection; days: SelectedDays }): ReactElement {
  const t = useTranslate();
  const today = useToday();
  const cells = cellsOf(days);
  const all = useEntries(monthsOf(cells));
  const entries = all ? selectedEntries(selection, days, all) : [];
  const earliest = earliestDate(today);
  const past = cells.filter(({ date }) => date <= today && date >= earliest);
  const [open, setOpen] = useState<Step | null>(null);
  const close = (saved: boolean): void => (saved ? stopSelecting() : setOpen(null));
  const snapshot = useSnapshot((whole) => whole);
  const stayedIn = cells.filter((cell) => isStayedIn(snapshot, cell));
  const remove = useAction(async () => close(await offerToDeleteEntries(entries, stayedIn)));

  return (
    <Bounded>
      <Box className="flex-row flex-wrap items-center gap-1.5">
        <Box grows={19} className="flex-row flex-wrap items-center gap-1.5">
          <PickingFields />
          <Chip label={t('select.more')} onPress={() => setOpen({ step: 'range' })} />
        </Box>
        <AppText role="status" size="small" face="label" grows={8}>
          {cells.length === 0
            ? t('select.how')
            : joinFacts(
                t('common.days', { count: cells.length }),
                all && t('select.entries', { count: entries.length }),
              )}
        </AppText>
        <Box grows={18} className="flex-row flex-wrap gap-1.5">
          <ActionTile
            label={t('select.log')}
            disabled={past.length === 0}
            onPress={() => setOpen({ step: 'log', cells: past })}
          />
          <ActionTile
            label={t('select.change')}
            disabled={entries.length === 0}
            onPress={() => setOpen({ step: 'change', entries })}
          />
          <ActionTile
            label={t('select.exempt')}
            disabled={cells.length === 0}
            onPress={() => setOpen({ step: 'exempt', cells })}
          />
          <ActionTile label={t('common.delete')} disabled={entries.length + stayedIn.length === 0} onPress={remove} />
        </Box>
      </Box>
      {open?.step === 'range' && <RangeDialog selection={selection} onClose={() => setOpen(null)} />}
      {open?.step === 'log' && <LogDaysDialog cells={open.cells} onClose={close} />}
      {open?.step === 'change' && <ChangeDaysDialog seen={open.entries} onClose={close} />}
      {open?.step === 'exempt' && <ExemptDaysDialog cells={open.cells} onClose={close} />}
    </Bounded>
  );
}
