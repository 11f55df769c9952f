import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Group } from '@/components/Group';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { StatusTag } from '@/components/StatusTag';
import { ValueRow } from '@/components/ValueRow';
import { useRoster } from '@/src/hooks/useRecords';
import { useTranslate } from '@/src/hooks/useTranslate';
import { monthTitle } from '@/src/i18n/dates';
import { countText, joinFacts, loweredText, timesText } from '@/src/i18n/phrases';
import { byId } from '@/src/records/roster';
import type { CategoryReport } from '@/src/reports/report';
import { shortDate } from '@/src/rules/calendar';
import { byDateAndTime } from '@/src/rules/outings';

const LOG_PAGE = 25;

function DayLog({ reports }: { reports: CategoryReport[] }): ReactElement {
  const t = useTranslate();
  const roster = useRoster();
  const [shown, setShown] = useState(LOG_PAGE);
  const categories = byId(roster.categories);
  const locations = byId(roster.locations);
  const entries = reports.flatMap((report) => report.entries).sort(byDateAndTime);
  return (
    <Section label={t('report.log')}>
      {entries.length === 0 && <AppText tone="secondary">{t('timeline.empty')}</AppText>}
      {entries.slice(0, shown).map((entry) => (
        <ListRow
          key={entry.id}
          title={joinFacts(shortDate(entry.date), categories.get(entry.categoryId)?.label)}
          detail={joinFacts(
            locations.get(entry.locationId)?.label,
            t(`kind.${entry.kind}`),
            timesText(entry),
            entry.reason && t(`reason.${entry.reason}`),
            entry.note,
          )}
        />
      ))}
      {entries.length > shown && (
        <Button
          look="outline"
          label={t('report.more', { left: entries.length - shown })}
          onPress={() => setShown(2 * shown)}
        />
      )}
    </Section>
  );
}

export function ReportPreview({ reports }: { reports: CategoryReport[] }): ReactElement {
  const t = useTranslate();
  return (
    <>
      {reports.map(({ category, months }) => (
        <Section key={category.id} label={category.label}>
          <Group>
            {months.map((figures) => (
              <ValueRow
                key={figures.month}
                label={joinFacts(monthTitle(t.language, figures.month), loweredText(t, figures))}
                value={countText(figures)}
              >
                <StatusTag status={figures.status} />
              </ValueRow>
            ))}
          </Group>
        </Section>
      ))}
      <DayLog reports={reports} />
    </>
  );
}
