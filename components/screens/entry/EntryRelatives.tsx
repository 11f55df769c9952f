import type { ReactElement } from 'react';

import { Box } from '@/components/base/Box';
import { Chip } from '@/components/Chip';
import { useAfterPaint } from '@/src/hooks/useAfterPaint';
import { useEntries, useRoster } from '@/src/hooks/useRecords';
import { useTranslate } from '@/src/hooks/useTranslate';
import { placeText } from '@/src/i18n/trips';
import { byId } from '@/src/records/roster';
import { monthOf } from '@/src/rules/calendar';
import { saveMonths } from '@/src/rules/forms/selection';
import type { Entry } from '@/src/rules/records';

interface Props {
  entry: Entry;
  /** Without an id, a new entry for the same day. */
  onOpen: (id?: string) => void;
  onSelectSave: (saved: Entry[]) => void;
}

/** The ways from an entry to the others of its day and of its save. */
export function EntryRelatives({ entry, onOpen, onSelectSave }: Props): ReactElement {
  const t = useTranslate();
  const locations = byId(useRoster().locations);
  const ofMonth = useEntries([monthOf(entry.date)]) ?? [];
  const drawn = useAfterPaint(true, false);
  const ofYears = useEntries(drawn ? saveMonths(entry) : []);
  const whole = drawn && ofYears !== null;
  const saved = (whole ? ofYears : ofMonth).filter(({ createdAt }) => createdAt === entry.createdAt);
  const sameDay = ofMonth.filter(
    ({ id, categoryId, date }) => id !== entry.id && categoryId === entry.categoryId && date === entry.date,
  );
  return (
    <Box className="flex-row flex-wrap gap-1.5">
      {sameDay.map((other) => (
        <Chip
          key={other.id}
          label={t('entry.also', { place: placeText(t, locations.get(other.locationId), other) })}
          onPress={() => onOpen(other.id)}
        />
      ))}
      <Chip icon="plus" label={t('timeline.addEntry')} onPress={() => onOpen()} />
      {saved.length > 1 && (
        <Chip
          icon="calendar-check-outline"
          label={t('select.savedWith', { count: saved.length })}
          disabled={!whole}
          onPress={() => onSelectSave(saved)}
        />
      )}
    </Box>
  );
}
