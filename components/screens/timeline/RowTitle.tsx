import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { sameValues } from '@/components/sameValues';
import { StatusTag } from '@/components/StatusTag';
import type { CategoryMonth } from '@/src/hooks/useMonthFigures';
import { countText } from '@/src/i18n/phrases';

function Title({ category, figures }: CategoryMonth): ReactElement {
  return (
    <View className="min-h-[57px] justify-center gap-0.5 border-t border-rule py-1.5 pr-1">
      <AppText face="title">{category.label}</AppText>
      <View className="flex-row flex-wrap items-center gap-x-1.5">
        <AppText tone="secondary">{countText(figures)}</AppText>
        {figures.status !== 'future' && <StatusTag status={figures.status} />}
      </View>
    </View>
  );
}

export const RowTitle = memo(Title, sameValues);
