import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Box } from '@/components/base/Box';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { TileFlow } from '@/components/TileFlow';
import { openReports } from '@/src/actions/reports';
import { useActiveCategories } from '@/src/hooks/useFigures';
import { useFarm, usePremium, useRoster } from '@/src/hooks/useRecords';
import { useToday } from '@/src/hooks/useToday';
import { useTranslate } from '@/src/hooks/useTranslate';
import { monthTitle } from '@/src/i18n/dates';
import { joinFacts, seasonText } from '@/src/i18n/phrases';
import { monthOf } from '@/src/rules/calendar';

import { CategoryCard } from './CategoryCard';
import { Notices } from './Notices';
import { TodayPanel } from './TodayPanel';
import { afterPaint } from '../frame/later';

const SeasonCharts = afterPaint('SeasonCharts');

export function DashboardScreen(): ReactElement {
  const t = useTranslate();
  const { name, region } = useFarm();
  const month = monthOf(useToday());
  const premium = usePremium();
  const anyAtAll = useRoster().categories.length > 0;
  const active = useActiveCategories();
  return (
    <Screen
      wide
      title={name}
      context={joinFacts(monthTitle(t.language, month), seasonText(t, region, month))}
      aside={
        anyAtAll && (
          <IconButton
            icon="file-document-outline"
            size={26}
            label={t('report.title')}
            onPress={() => openReports('(home)')}
          />
        )
      }
    >
      <Box className="-mb-1 -mt-1 gap-1.5">
        <TodayPanel anyActive={active.length > 0} />
        <Notices />
      </Box>
      {active.length > 0 ? (
        <TileFlow>
          {active.map((category) => (
            <CategoryCard key={category.id} category={category} />
          ))}
        </TileFlow>
      ) : (
        <EmptyState icon="cow" text={t(anyAtAll ? 'dashboard.allArchived' : 'dashboard.empty')}>
          <Button
            label={t(anyAtAll ? 'category.add' : 'category.addFirst')}
            onPress={() => router.push('/new-category')}
          />
        </EmptyState>
      )}
      {premium && <SeasonCharts />}
    </Screen>
  );
}
