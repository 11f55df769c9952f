import type { ReactElement } from 'react';

import { Box } from '@/components/base/Box';
import { Words } from '@/components/base/Words';
import { DayMarks } from '@/components/DayMarks';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { openEntry, openExemption } from '@/src/actions/openDay';
import { useToday } from '@/src/hooks/useToday';
import { useTranslate } from '@/src/hooks/useTranslate';
import { dayTitle, weekdayNames } from '@/src/i18n/dates';
import { dateIn, datesOfMonth, lastDayOf, weekdayOf } from '@/src/rules/calendar';
import { byDateAndTime } from '@/src/rules/herd/outings';
import { overlaps } from '@/src/rules/law/exemptions';
import type { Entry } from '@/src/rules/records';

import { cellsOfRow, marksBeneath, pressCell, type MonthRow } from './cells';
import { DayCells } from './DayCells';
import { RowTitle } from './MonthGrid';
import { ExemptionRow } from '../exemption/ExemptionList';

const LABEL = 'text-center text-[13px] leading-[18px]';
const COLUMNS = [0, 1, 2, 3, 4, 5, 6];
const WIDEST = 560;

/** One category's month in weeks. */
export function MonthCalendar({ row, width }: { row: MonthRow; width: number }): ReactElement {
  const t = useTranslate();
  const today = useToday();
  const { month, marks } = row.figures;
  const dates = datesOfMonth(month);
  const cells = cellsOfRow(t, row, today);
  const beneath = marksBeneath(row);
  const offset = weekdayOf(dates[0]);
  const pitch = Math.min(width, WIDEST) / 7;
  // The index of each week's Monday, which may lie before the 1st.
  const mondays = Array.from({ length: Math.ceil((offset + dates.length) / 7) }, (_, week) => 7 * week - offset);
  return (
    <Box className="gap-2 self-center" style={{ width: 7 * pitch }}>
      <Box>
        <RowTitle {...row} />
      </Box>
      <Box>
        <Box aria-hidden className="flex-row pb-1">
          {weekdayNames(t.language).map((name) => (
            <Words key={name} fixed className={`flex-1 font-book text-secondary ${LABEL}`}>
              {name}
            </Words>
          ))}
        </Box>
        {mondays.map((monday) => {
          const from = Math.max(0, monday);
          return (
            <Box key={monday} className="relative h-[52px] border-t border-rule pt-0.5">
              <Box aria-hidden className="flex-row">
                {COLUMNS.map((column) => (
                  <Box key={column} className="flex-1 items-center">
                    <Words
                      fixed
                      className={`w-[26px] ${LABEL} ${dates[monday + column] === today ? 'overflow-hidden rounded-tile bg-ink font-title text-page' : 'font-book text-secondary'}`}
                    >
                      {dates[monday + column] ? monday + column + 1 : ''}
                    </Words>
                  </Box>
                ))}
              </Box>
              <Box className="pt-1" style={{ paddingLeft: (from - monday) * pitch }}>
                <DayMarks
                  marks={marks.slice(from, monday + 7)}
                  elapsed={dates.slice(from).filter((date) => date <= today).length}
                  pitch={pitch}
                  size={18}
                />
                {beneath && <DayMarks marks={beneath.slice(from, monday + 7)} elapsed={0} pitch={pitch} size={8} />}
              </Box>
              <DayCells
                cells={COLUMNS.map((column) => cells[monday + column] ?? { name: '' })}
                onPress={(column) => pressCell(row.category, dates[monday + column])}
              />
            </Box>
          );
        })}
      </Box>
    </Box>
  );
}

/** The month's exemptions and notes, each leading to its form. */
export function MonthRemarks({
  row: { category, figures },
  entries,
}: {
  row: MonthRow;
  entries: readonly Entry[];
}): ReactElement {
  const t = useTranslate();
  const span = { first: dateIn(figures.month, 1), last: lastDayOf(figures.month) };
  const exemptions = category.exemptions.filter((exemption) => overlaps(exemption, span));
  const noted = entries.filter(({ note }) => note).sort(byDateAndTime);
  return (
    <>
      {exemptions.length > 0 && (
        <Section label={t('exemption.list')}>
          {exemptions.map((exemption) => (
            <ExemptionRow key={exemption.id} exemption={exemption} onPress={() => openExemption(exemption.id)} />
          ))}
        </Section>
      )}
      {noted.length > 0 && (
        <Section label={t('timeline.notes')}>
          {noted.map(({ id, date, note }) => (
            <ListRow
              key={id}
              title={dayTitle(t.language, date)}
              detail={note ?? ''}
              onPress={() => openEntry(category.id, date, id)}
            />
          ))}
        </Section>
      )}
    </>
  );
}
