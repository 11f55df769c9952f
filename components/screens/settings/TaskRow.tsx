import type { ComponentProps, ReactElement } from 'react';

import { Box } from '@/components/base/Box';
import { ListRow } from '@/components/ListRow';
import { ProgressLine } from '@/components/ProgressLine';
import type { Progress } from '@/src/hooks/useProgress';

/** A row that shows how far its task is. */
export function TaskRow({ share, ...row }: ComponentProps<typeof ListRow> & { share: Progress | null }): ReactElement {
  return (
    <>
      <ListRow ruled={false} {...row} />
      {share !== null && (
        <Box
          role="progressbar"
          aria-label={row.title}
          aria-valuenow={share === 'busy' ? undefined : Math.round(share * 100)}
          className="pt-2"
        >
          <ProgressLine share={share} />
        </Box>
      )}
    </>
  );
}
