import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { TileFlow } from '@/components/TileFlow';
import { useActiveCategories } from '@/src/hooks/useFigures';
import { useFarm, useMonthsRead, usePremium, useRoster } from '@/src/hooks/useRecords';
import { useToday } from '@/src/hooks/useToday';
import { useTranslate } from '@/src/hooks/useTranslate';
import { monthTitle } from '@/src/i18n/dates';
import { joinFacts } from '@/src/i18n/phrases';
import { monthOf } from '@/src/rules/calendar';
import { seasonOf } from '@/src/rules/minimums';

import { CategoryCard } from './CategoryCard';
import { DashboardNotices } from './DashboardNotices';
import { QuickActions } from './QuickActions';
import { afterPaint } from '../frame/later';
import { ReportsRow } from '../reports/ReportsRow';

const SeasonCharts = afterPaint('SeasonCharts');

function Cards(): ReactElement {
  const categories = useActiveCategories();
  const read = useMonthsRead([monthOf(useToday())]);
  return (
    <TileFlow>{read && categories.map((category) => <CategoryCard key={category.id} category={category} />)}</TileFlow>
  );
}

export function DashboardScreen(): ReactElement {
  const t = useTranslate();
  const { name, region } = useFarm();
  const month = monthOf(useToday());
  const premium = usePremium();
  const { categories } = useRoster();
  const anyActive = categories.some(({ archived }) => !archived);
  return (
    <Screen
      wide
      title={name}
      context={joinFacts(monthTitle(t.language, month), t(`season.${seasonOf(region, month)}`))}
    >
      <QuickActions />
      <DashboardNotices />
      {anyActive ? (
        <Section label={t('dashboard.thisMonth')}>
          <Cards />
        </Section>
      ) : (
        <EmptyState icon="cow" text={t(categories.length > 0 ? 'dashboard.allArchived' : 'dashboard.empty')}>
          <Button
            label={t(categories.length > 0 ? 'category.add' : 'category.addFirst')}
            onPress={() => router.push('/new-category')}
          />
        </EmptyState>
      )}
      {categories.length > 0 && <ReportsRow />}
      {premium && <SeasonCharts />}
    </Screen>
  );
}
