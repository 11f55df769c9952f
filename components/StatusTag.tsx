import type { ReactElement } from 'react';

import { useTranslate } from '@/src/hooks/useTranslate';
import { isRated, type Status, type Unrated } from '@/src/rules/law/monthStatus';

import { AppText } from './AppText';
import { Box } from './base/Box';
import { Icon } from './Icon';

const LOOKS = {
  met: { icon: 'check', box: 'border-ink bg-ink', tone: 'page' },
  on_track: { icon: 'trending-up', box: 'border-rule bg-rule', tone: 'ink' },
  at_risk: { icon: 'alert-outline', box: 'border-danger bg-page', tone: 'danger' },
  missed: { icon: 'close', box: 'border-danger bg-danger', tone: 'page' },
} as const;

export function StatusTag({ status }: { status: Status | Unrated }): ReactElement {
  const label = useTranslate()(`status.${status}`);
  if (!isRated(status))
    return (
      <AppText size="small" tone="secondary" className="shrink">
        {label}
      </AppText>
    );
  const { icon, box, tone } = LOOKS[status];
  return (
    <Box className={`max-w-full flex-row items-center gap-1 rounded-group border px-2 py-px ${box}`}>
      <Icon name={icon} size={14} tone={tone} />
      <AppText size="small" face="label" tone={tone} className="shrink">
        {label}
      </AppText>
    </Box>
  );
}
