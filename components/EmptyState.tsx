import type { ReactElement, ReactNode } from 'react';

import { AppText } from './AppText';
import { Box } from './base/Box';
import { Icon } from './Icon';
import type { IconName } from './iconSet';

export function EmptyState({
  icon,
  text,
  children,
}: {
  icon: IconName;
  text: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <Box className="items-center gap-4 py-10">
      <Icon name={icon} size={48} tone="hint" />
      <AppText size="body" tone="secondary" className="text-center">
        {text}
      </AppText>
      {children}
    </Box>
  );
}
