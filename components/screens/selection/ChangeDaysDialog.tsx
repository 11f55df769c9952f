import { useState, type ReactElement } from 'react';

import { OneChoice, type Option } from '@/components/Choices';
import { agreesToKind } from '@/src/actions/entries';
import { saveMend } from '@/src/actions/manyDays';
import { useFarm, useRoster } from '@/src/hooks/useRecords';
import { useTranslate } from '@/src/hooks/useTranslate';
import { joinPhrases } from '@/src/i18n/phrases';
import { kindOptions, reasonOptions } from '@/src/i18n/trips';
import { byId } from '@/src/records/roster';
import { planMend, type Mend } from '@/src/rules/forms/mending';
import { contradicts, reasonFits } from '@/src/rules/herd/outings';
import { REASONS, type Entry } from '@/src/rules/records';

import { DaysDialog, type DaysDialogProps } from './DaysDialog';

interface Props extends DaysDialogProps {
  seen: Entry[];
  /** All of their months. */
  entries: readonly Entry[];
}

export function ChangeDaysDialog({ seen, entries, onClose }: Props): ReactElement {
  const t = useTranslate();
  const { region } = useFarm();
  const roster = useRoster();
  const [mend, setMend] = useState<Mend>({});
  const { changed, doubles } = planMend(seen, mend, { region, ...roster, entries });
  const [categories, locations] = [byId(roster.categories), byId(roster.locations)];

  const unfit = changed.some(
    ({ outing: { reason, categoryId } }) =>
      reason && !reasonFits(reason, categories.get(categoryId)?.species ?? 'other'),
  );
  const odd = changed.find(
    ({ outing }) => mend.kind && contradicts(locations.get(outing.locationId)?.type ?? 'other', outing.kind),
  )?.outing;
  const save = async (): Promise<boolean> =>
    (!odd || (await agreesToKind(locations.get(odd.locationId), odd.kind))) && saveMend(seen, mend);
  const noted = doubles.filter(({ note }) => note).length;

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
      forecast={joinPhrases(
        t('select.willChange', { count: changed.length }),
        doubles.length > 0 && t('select.willDrop', { count: doubles.length }),
        noted > 0 && t('select.dropsNotes', { count: noted }),
      )}
      save={!unfit && changed.length + doubles.length > 0 ? save : null}
      onClose={onClose}
    >
      {field('categoryId', t('entry.category'), offered(roster.categories))}
      {field('locationId', t('entry.location'), offered(roster.locations))}
      {field('kind', t('entry.kind'), kindOptions(t))}
      {field('reason', t('entry.reason'), reasonOptions(t, REASONS), unfit ? t('problem.reasonUnfit') : undefined)}
    </DaysDialog>
  );
}
