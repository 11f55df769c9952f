import { useState, type ReactElement } from 'react';

import { OneChoice, type Option } from '@/components/Choices';
import { change } from '@/src/actions/change';
import { agreesToKind } from '@/src/actions/entries';
import { useRoster } from '@/src/hooks/useRecords';
import { useTranslate } from '@/src/hooks/useTranslate';
import { forecastText } from '@/src/i18n/effects';
import { kindOptions, reasonOptions } from '@/src/i18n/trips';
import { mendEntries } from '@/src/records/commands/manyEntries';
import { byId } from '@/src/records/roster';
import type { Mend } from '@/src/rules/forms/mending';
import { contradicts, reasonFits } from '@/src/rules/herd/outings';
import { REASONS, type Entry } from '@/src/rules/records';

import { DaysDialog, type DaysDialogProps } from './DaysDialog';

export function ChangeDaysDialog({ seen, onClose }: DaysDialogProps & { seen: Entry[] }): ReactElement {
  const t = useTranslate();
  const roster = useRoster();
  const [mend, setMend] = useState<Mend>({});
  const [categories, locations] = [byId(roster.categories), byId(roster.locations)];

  const wanted = seen.map((entry) => ({ ...entry, ...mend }));
  const unfit = wanted.some(
    ({ reason, categoryId }) => reason && !reasonFits(reason, categories.get(categoryId)?.species ?? 'other'),
  );
  const odd = wanted.find(
    ({ locationId, kind }) => mend.kind && contradicts(locations.get(locationId)?.type ?? 'other', kind),
  );

  function field<F extends keyof Mend>(
    name: F,
    label: string,
    options: Option<Mend[F]>[],
    error?: string,
  ): ReactElement {
    const choose = (value: Mend[F]): void => {
      const { [name]: _before, ...rest } = mend;
      setMend(value === undefined ? rest : { ...rest, [name]: value });
    };
    return (
      <OneChoice<Mend[F]>
        label={label}
        error={error}
        options={[{ value: undefined, label: t('select.unchanged') }, ...options]}
        value={mend[name]}
        onChange={choose}
      />
    );
  }
  const offered = (records: readonly { id: string; label: string; archived: boolean }[]): Option<string>[] =>
    [...records]
      .sort((one, other) => Number(one.archived) - Number(other.archived))
      .map(({ id, label }) => ({ value: id, label }));

  return (
    <DaysDialog
      title={t('select.changeTitle', { count: seen.length })}
      cells={seen}
      command={!unfit && Object.keys(mend).length > 0 ? mendEntries(seen, mend) : null}
      input={mend}
      otherwise={t('day.nothing')}
      describe={(_t, effect) => forecastText(t, effect, 'doubles')}
      save={async (command) =>
        (!odd || (await agreesToKind(locations.get(odd.locationId), odd.kind))) && change(command)
      }
      onClose={onClose}
    >
      {field('categoryId', t('entry.category'), offered(roster.categories))}
      {field('locationId', t('entry.location'), offered(roster.locations))}
      {field('kind', t('entry.kind'), kindOptions(t))}
      {field('reason', t('entry.reason'), reasonOptions(t, REASONS), unfit ? t('problem.reasonUnfit') : undefined)}
    </DaysDialog>
  );
}
