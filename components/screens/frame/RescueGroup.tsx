import type { ReactElement } from 'react';

import { Group } from '@/components/Group';
import { exportWhatIsReadable } from '@/src/actions/backup';
import { useSyncCode } from '@/src/hooks/useSync';

import { ExportRow } from '../settings/ExportRow';
import { SyncCode } from '../settings/SyncCode';

/** The two ways to take the records to another device. */
export function RescueGroup(): ReactElement {
  const code = useSyncCode(undefined);
  return (
    <Group>
      <ExportRow task={exportWhatIsReadable} />
      {!!code && <SyncCode code={code} />}
    </Group>
  );
}
