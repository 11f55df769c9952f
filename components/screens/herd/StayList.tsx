import type { ReactElement } from 'react';

import { Box } from '@/components/base/Box';
import { Field } from '@/components/Field';
import { ListRow } from '@/components/ListRow';
import { useRoster } from '@/src/hooks/useRecords';
import { useTranslate } from '@/src/hooks/useTranslate';
import { spanText } from '@/src/i18n/phrases';
import { byId } from '@/src/records/roster';
import type { Stay } from '@/src/rules/records';

/** A category's running and ended stays, the latest first. */
export function StayList({
  categoryId,
  onOpen,
}: {
  categoryId: string;
  onOpen: (stay: Stay) => void;
}): ReactElement | null {
  const t = useTranslate();
  const { categories, locations } = useRoster();
  const stays = categories.find(({ id }) => id === categoryId)?.stays ?? [];
  if (stays.length === 0) return null;
  return (
    <Field label={t('stay.list')}>
      <Box>
        {[...stays].reverse().map((stay) => (
          <ListRow
            key={stay.id}
            title={byId(locations).get(stay.locationId)?.label ?? ''}
            detail={spanText(t, stay)}
            onPress={() => onOpen(stay)}
          />
        ))}
      </Box>
    </Field>
  );
}
