import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { mergeTargets, offerToMerge } from '@/src/actions/merge';
import { useAction } from '@/src/hooks/useAction';
import { useRoster } from '@/src/hooks/useRecords';
import { useTranslate } from '@/src/hooks/useTranslate';
import type { ShownCategory, ShownLocation } from '@/src/records/roster';

interface Props {
  record: ShownCategory | ShownLocation;
  onMerged?: () => void;
}

export function MergeButton({ record, onMerged }: Props): ReactElement | null {
  const t = useTranslate();
  const merge = useAction(async () => (await offerToMerge(record)) && onMerged?.());
  if (mergeTargets(record, useRoster()).length === 0) return null;
  return <Button look="outline" icon="call-merge" label={t('merge.into')} onPress={merge} />;
}
