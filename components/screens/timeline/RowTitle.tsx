import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Box } from '@/components/base/Box';
import { StatusTag } from '@/components/StatusTag';
import { useTranslate } from '@/src/hooks/useTranslate';
import { countText, loweredText } from '@/src/i18n/phrases';

import type { CategoryMonth } from './categoryMonth';

export function RowTitle({ category, figures }: CategoryMonth): ReactElement {
  const lowered = loweredText(useTranslate(), figures);
  return (
    <Box className="min-h-[57px] justify-center gap-0.5 border-t border-rule py-1.5 pr-1">
      <AppText face="title">{category.label}</AppText>
      <Box className="flex-row flex-wrap items-center gap-x-1.5">
        <AppText tone="secondary">{countText(figures)}</AppText>
        {figures.status !== 'future' && <StatusTag status={figures.status} />}
      </Box>
      {!!lowered && (
        <AppText size="small" tone="secondary">
          {lowered}
        </AppText>
      )}
    </Box>
  );
}
