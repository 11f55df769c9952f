import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { OneChoice } from '@/components/Choices';
import { DialogFrame } from '@/components/DialogFrame';
import { useFarm, useRoster } from '@/src/hooks/useRecords';
import { useTranslate } from '@/src/hooks/useTranslate';
import { reasonOptions } from '@/src/i18n/trips';
import type { ShownCategory } from '@/src/records/roster';
import { monthOf, type CalendarDate } from '@/src/rules/calendar';
import { countsOn, kindAt, reasonOn, reasonsOffered } from '@/src/rules/herd/outings';
import { seasonOf } from '@/src/rules/law/minimums';
import type { Leg } from '@/src/rules/planning/dayPlan';

interface Props {
  category: ShownCategory;
  date: CalendarDate;
  leg: Leg | undefined;
  removable: boolean;
  /** Null removes it. */
  onPick: (leg: Leg | null) => void;
  onClose: () => void;
}

/** Changes where one of a row's outings went. Each choice closes it. */
export function LegDialog({ category, date, leg, removable, onPick, onClose }: Props): ReactElement {
  const t = useTranslate();
  const { region } = useFarm();
  const locations = useRoster().locations.filter(({ id, archived }) => !archived || id === leg?.locationId);
  const moveTo = (locationId: string): void => {
    if (locationId === leg?.locationId) return onPick(leg);
    const type = locations.find(({ id }) => id === locationId)?.type ?? 'other';
    const kind = kindAt(type, seasonOf(region, monthOf(date)) === 'summer');
    onPick({ locationId, kind, reason: reasonOn(region, category, { kind, reason: leg?.reason ?? null, date }) });
  };
  return (
    <DialogFrame title={category.label} onClose={onClose}>
      <OneChoice
        label={t('entry.location')}
        options={locations.map(({ id, label }) => ({ value: id, label }))}
        value={leg?.locationId ?? null}
        onChange={moveTo}
      />
      {leg && !countsOn(region, category, leg.kind, date) && (
        <OneChoice
          label={t('entry.reason')}
          options={reasonOptions(t, reasonsOffered([category.species]))}
          value={leg.reason}
          onChange={(reason) => onPick({ ...leg, reason })}
        />
      )}
      {removable && <Button look="outline" label={t('day.removeLeg')} onPress={() => onPick(null)} />}
      <Button look="outline" label={t('common.cancel')} onPress={onClose} />
    </DialogFrame>
  );
}
