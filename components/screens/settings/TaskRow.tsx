import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { ListRow } from '@/components/ListRow';
import { ProgressLine } from '@/components/ProgressLine';

/** A row that shows how far its task is. */
export function TaskRow({ share, ...row }: ComponentProps<typeof ListRow> & { share: number | null }): ReactElement {
  return (
    <>
      <ListRow ruled={false} {...row} />
      {share !== null && (
        <View role="progressbar" aria-label={row.title} aria-valuenow={Math.round(share * 100)} className="pt-2">
          <ProgressLine share={share} />
        </View>
      )}
    </>
  );
}
