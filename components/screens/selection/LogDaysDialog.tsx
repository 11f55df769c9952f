import { useState, type ReactElement } from 'react';

import { OneChoice } from '@/components/Choices';
import { SwitchRow } from '@/components/SwitchRow';
import { change } from '@/src/actions/change';
import { agreesToKind } from '@/src/actions/entries';
import { useFarm, useRoster } from '@/src/hooks/useRecords';
import { useTranslate } from '@/src/hooks/useTranslate';
import { kindOptions, reasonOptions } from '@/src/i18n/trips';
import { logSpan } from '@/src/records/commands/entries';
import { earlier, later } from '@/src/rules/calendar';
import { kindFor } from '@/src/rules/forms/entryForm';
import { countsOn, expandPlan, reasonFits, reasonsOffered } from '@/src/rules/herd/outings';
import type { Cell, Kind, Reason } from '@/src/rules/records';

import { DaysDialog, type DaysDialogProps } from './DaysDialog';

export function LogDaysDialog({ cells, onClose }: DaysDialogProps & { cells: Cell[] }): ReactElement {
  const t = useTranslate();
  const { region } = useFarm();
  const roster = useRoster();
  const [alsoLogged, setAlsoLogged] = useState(false);
  const [locationId, setLocationId] = useState<string | null>(null);
  const [picked, pick] = useState<Kind | null>(null);
  const [reason, setReason] = useState<Reason | null>(null);

  const location = roster.locations.find(({ id }) => id === locationId);
  const dates = cells.map(({ date }) => date);
  const kind = location
    ? (picked ?? kindFor(location, region, { first: dates.reduce(earlier), last: dates.reduce(later) }))
    : null;
  const herds = roster.categories.map((category) => ({
    category,
    dates: cells.filter(({ categoryId }) => categoryId === category.id).map(({ date }) => date),
  }));
  const needing = herds
    .filter((herd) => kind && herd.dates.some((date) => !countsOn(region, herd.category, kind, date)))
    .map(({ category }) => category.species);
  const unfit = reason !== null && needing.some((species) => !reasonFits(reason, species));
  const details = location && kind && { locationId: location.id, kind, reason, start: null, end: null, note: null };
  const outings = details
    ? herds.flatMap((herd) => expandPlan(region, { ...details, categories: [herd.category], dates: herd.dates }))
    : [];

  return (
    <DaysDialog
      title={t('select.logTitle', { count: cells.length })}
      cells={cells}
      command={details && !unfit ? logSpan(outings, alsoLogged) : null}
      input={[details, alsoLogged]}
      otherwise={!location ? t('problem.locationMissing') : !kind ? t('problem.kindMissing') : undefined}
      save={async (command) => !!kind && (await agreesToKind(location, kind)) && change(command)}
      onClose={onClose}
    >
      <OneChoice
        label={t('entry.location')}
        options={roster.locations.filter(({ archived }) => !archived).map(({ id, label }) => ({ value: id, label }))}
        value={locationId}
        onChange={(id) => {
          setLocationId(id);
          pick(null);
        }}
      />
      <OneChoice label={t('entry.kind')} options={kindOptions(t)} value={kind} onChange={pick} />
      {needing.length > 0 && (
        <OneChoice
          label={t('entry.reason')}
          error={unfit ? t('problem.reasonUnfit') : undefined}
          options={reasonOptions(t, reasonsOffered(needing))}
          value={reason}
          onChange={setReason}
        />
      )}
      <SwitchRow label={t('entry.alsoLogged')} value={alsoLogged} onChange={setAlsoLogged} />
    </DaysDialog>
  );
}
