import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { ManyChoices, OneChoice } from '@/components/Choices';
import { LinkButton } from '@/components/LinkButton';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { YearField } from '@/components/YearField';
import { goBack } from '@/src/actions/leave';
import { waitingText } from '@/src/actions/print';
import { confirmThroughToday } from '@/src/actions/stays';
import { useAction } from '@/src/hooks/useAction';
import { usePremium, useRoster } from '@/src/hooks/useRecords';
import { useReport } from '@/src/hooks/useReport';
import { useToday } from '@/src/hooks/useToday';
import { useTranslate } from '@/src/hooks/useTranslate';
import { periodTitle } from '@/src/i18n/phrases';
import { latestPeriod, PERIODS, periodYears } from '@/src/rules/law/periods';

import { Paywall } from './PaywallScreen';
import { ReportPreview } from './ReportPreview';

function Reports(): ReactElement {
  const t = useTranslate();
  const { categories } = useRoster();
  const { period, setPeriod, categoryIds, setCategoryIds, report, waiting, print } = useReport();
  const today = useToday();
  const confirm = useAction(() => confirmThroughToday(waiting));
  return (
    <Screen
      title={t('report.title')}
      context={periodTitle(t, period, today)}
      onBack={goBack}
      footer={
        <Button
          icon="file-document-outline"
          label={t('report.generate')}
          disabled={!report?.categories.length}
          onPress={print}
        />
      }
    >
      <OneChoice
        label={t('report.period')}
        options={PERIODS.map((value) => ({ value, label: t(`season.${value}`) }))}
        value={period.span}
        onChange={(span) => setPeriod(latestPeriod(span, today))}
      />
      {period.span !== 'recent' && (
        <YearField
          latest={latestPeriod(period.span, today).year}
          value={period.year}
          text={periodYears(period)}
          onChange={(year) => setPeriod({ ...period, year })}
        />
      )}
      <ManyChoices
        label={t('category.list')}
        error={categoryIds.length === 0 ? t('problem.categoryMissing') : undefined}
        options={categories.map(({ id, label, colour }) => ({ value: id, label, colour }))}
        value={categoryIds}
        onChange={setCategoryIds}
      />
      {waiting.length > 0 && (
        <Notice problem text={waitingText(waiting)}>
          <LinkButton label={t('stay.confirm')} onPress={confirm} />
        </Notice>
      )}
      {report && report.categories.length > 0 && <ReportPreview report={report} />}
    </Screen>
  );
}

export function ReportsScreen(): ReactElement {
  return usePremium() ? <Reports /> : <Paywall standalone={false} />;
}
