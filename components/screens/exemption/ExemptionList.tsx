import type { ReactElement } from 'react';

import { Box } from '@/components/base/Box';
import { Chip } from '@/components/Chip';
import { Field } from '@/components/Field';
import { ListRow } from '@/components/ListRow';
import { useRoster } from '@/src/hooks/useRecords';
import { useTranslate } from '@/src/hooks/useTranslate';
import { exemptionDays, joinFacts } from '@/src/i18n/phrases';
import type { TrackedExemption } from '@/src/rules/herd/tracking';

import type { ExemptionOpening } from './ExemptionEditor';

export function ExemptionRow({
  exemption,
  onPress,
}: {
  exemption: TrackedExemption;
  onPress: () => void;
}): ReactElement {
  const t = useTranslate();
  return (
    <ListRow
      title={t(`ground.${exemption.reason}`)}
      detail={joinFacts(exemptionDays(t, exemption), exemption.note)}
      onPress={onPress}
    />
  );
}

/** A category's exemptions, the latest first. */
export function ExemptionList({
  categoryId,
  onOpen,
}: {
  categoryId: string;
  onOpen: (opening: ExemptionOpening) => void;
}): ReactElement {
  const t = useTranslate();
  const exemptions = useRoster().categories.find(({ id }) => id === categoryId)?.exemptions ?? [];
  return (
    <Field label={t('exemption.list')} hint={t('exemption.about')}>
      <Box>
        {[...exemptions].reverse().map((exemption) => (
          <ExemptionRow key={exemption.id} exemption={exemption} onPress={() => onOpen({ exemption })} />
        ))}
      </Box>
      <Box className="flex-row">
        <Chip icon="plus" label={t('exemption.add')} onPress={() => onOpen({ categoryIds: [categoryId] })} />
      </Box>
    </Field>
  );
}
