import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Box } from '@/components/base/Box';
import { Words } from '@/components/base/Words';
import { Notice } from '@/components/Notice';
import { Section } from '@/components/Section';
import { StatusTag } from '@/components/StatusTag';
import { useAfterPaint } from '@/src/hooks/useAfterPaint';
import { useTranslate } from '@/src/hooks/useTranslate';
import { countText } from '@/src/i18n/phrases';
import type { CategoryReport, Report } from '@/src/reports/report';

const LETTERS = 'font-mono text-[13px] leading-[18px] tracking-[1px] ios:font-[Menlo]';
const RULER = '1   5    10   15   20   25   30';

function Months({ months, name, facts, remarks }: CategoryReport): ReactElement {
  return (
    <Section label={name}>
      <AppText tone="secondary">{facts}</AppText>
      <Box aria-hidden>
        <Words fixed className={`${LETTERS} text-secondary`}>
          {RULER}
        </Words>
      </Box>
      <Box>
        {months.map(({ title, letters, figures, total }) => (
          <Box key={title} className="border-t border-rule py-1">
            <Box className="flex-row flex-wrap items-center gap-x-2">
              <AppText className="grow">{title}</AppText>
              <AppText face="title">{countText(figures)}</AppText>
              {total ? (
                <AppText size="small" tone="secondary">
                  {total}
                </AppText>
              ) : (
                <StatusTag status={figures.status} />
              )}
            </Box>
            <Words fixed className={`${LETTERS} text-ink`}>
              {letters.join('')}
            </Words>
          </Box>
        ))}
      </Box>
      {remarks.length > 0 && <AppText size="small">{remarks.join('\n')}</AppText>}
    </Section>
  );
}

function DayLog({ name, log }: CategoryReport): ReactElement {
  const t = useTranslate();
  return (
    <>
      {log.length === 0 && <AppText tone="secondary">{`${name}: ${t('timeline.empty')}`}</AppText>}
      {[...new Set(log.map(({ year }) => year))].map((year) => (
        <Box key={year}>
          <AppText face="title">{`${name} · ${year}`}</AppText>
          <AppText size="small">{log.flatMap((line) => (line.year === year ? line.text : [])).join('\n')}</AppText>
        </Box>
      ))}
    </>
  );
}

/** What the PDF will say. All but the first category come a frame later. */
export function ReportPreview({
  report: { result, missing, facts, legend, locations, categories },
}: {
  report: Report;
}): ReactElement {
  const t = useTranslate();
  const whole = useAfterPaint(true, false);
  return (
    <>
      {missing ? <Notice problem text={missing} /> : <AppText face="label">{result.join('\n')}</AppText>}
      <AppText size="small" tone="secondary">
        {[facts, legend, locations].filter(Boolean).join('\n')}
      </AppText>
      {categories.slice(0, whole ? undefined : 1).map((category) => (
        <Months key={category.id} {...category} />
      ))}
      <Section label={t('report.log')}>
        {whole && categories.map((category) => <DayLog key={category.id} {...category} />)}
      </Section>
    </>
  );
}
