import type { ReactElement } from 'react';
import Bar from 'react-native-progress/Bar';

import { usePalette } from '@/src/hooks/usePalette';

export function ProgressLine({ share, colour }: { share: number | 'busy'; colour?: string }): ReactElement {
  const { ink, rule } = usePalette();
  return (
    <Bar
      {...(share === 'busy' ? { indeterminate: true } : { progress: share })}
      width={null}
      height={4}
      animated={false}
      borderWidth={0}
      color={colour ?? ink}
      unfilledColor={rule}
    />
  );
}
