import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { ManyChoices, OneChoice } from '@/components/Choices';
import { Screen } from '@/components/Screen';
import { YearField } from '@/components/YearField';
import { goBack } from '@/src/actions/leave';
import { usePremium, useRoster } from '@/src/hooks/useRecords';
import { useReport } from '@/src/hooks/useReport';
import { useTranslate } from '@/src/hooks/useTranslate';
import { periodTitle } from '@/src/i18n/phrases';
import { PERIODS, periodYears } from '@/src/rules/periods';

import { Paywall } from './PaywallScreen';
import { ReportPreview } from './ReportPreview';

function Reports(): ReactElement {
  const t = useTranslate();
  const { categories } = useRoster();
  const { period, setPeriod, categoryIds, setCategoryIds, reports, print } = useReport();
  return (
    <Screen
      title={t('report.title')}
      context={periodTitle(t, period)}
      onBack={goBack}
      footer={
        <Button icon="file-document-outline" label={t('report.generate')} disabled={!reports?.length} onPress={print} />
      }
    >
      <OneChoice
        label={t('report.period')}
        options={PERIODS.map((value) => ({ value, label: t(`season.${value}`) }))}
        value={period.span}
        onChange={(span) => setPeriod({ ...period, span })}
      />
      <YearField value={period.year} text={periodYears(period)} onChange={(year) => setPeriod({ ...period, year })} />
      <ManyChoices
        label={t('category.list')}
        error={categoryIds.length === 0 ? t('problem.categoryMissing') : undefined}
        options={categories.map(({ id, label, colour }) => ({ value: id, label, colour }))}
        value={categoryIds}
        onChange={setCategoryIds}
      />
      {reports && reports.length > 0 && <ReportPreview reports={reports} />}
    </Screen>
  );
}

export function ReportsScreen(): ReactElement {
  return usePremium() ? <Reports /> : <Paywall standalone={false} />;
}
