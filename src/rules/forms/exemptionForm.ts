import * as z from 'zod/mini';

import { addYears, isCalendarDate, type CalendarDate } from '../calendar';
import { groundFits, needsNote } from '../law/exemptions';
import { earliestDate, LIMITS } from '../limits';
import { GROUNDS, type Category, type OpenSpan } from '../records';
import { across, emptyAsNull, note, type FieldProblem } from './formFields';

const date = z.pipe(z.string(), emptyAsNull);

const exemptionFields = z.object({
  categoryIds: z.array(z.string()),
  reason: z.nullable(z.enum(GROUNDS)),
  first: date,
  last: date,
  note,
});

export type ExemptionInput = z.input<typeof exemptionFields>;
export type ExemptionValues = z.output<typeof exemptionFields>;

export const latestExemptDate = (today: CalendarDate): CalendarDate => addYears(today, LIMITS.yearsAhead);

/** `kept` has the dates that an edited exemption has already: they may stay, however old. */
export const exemptionForm = (
  categories: readonly Category[],
  today: () => CalendarDate,
  kept?: OpenSpan,
): z.ZodMiniType<ExemptionValues, ExemptionInput> =>
  exemptionFields.check(
    across<ExemptionValues>(({ categoryIds, reason, first, last, note: typed }) => {
      const chosen = categories.filter(({ id }) => categoryIds.includes(id));
      const mayBeOpen = reason === 'not_on_farm' && (!!first || !!last);
      const problemOf = (day: string | null, before: string | null | undefined): FieldProblem | null => {
        if (!day) return mayBeOpen ? null : 'dateInvalid';
        if (!isCalendarDate(day)) return 'dateInvalid';
        if (day === before) return null;
        return day < earliestDate(today()) ? 'dateTooOld' : day > latestExemptDate(today()) ? 'dateTooFar' : null;
      };
      const ofFirst = problemOf(first, kept?.first);
      const inWrongOrder = !ofFirst && !!first && !!last && last < first;
      return [
        ['categoryIds', chosen.length === 0 && 'categoryMissing'],
        [
          'reason',
          reason ? chosen.some(({ species }) => !groundFits(reason, species)) && 'reasonUnfit' : 'groundMissing',
        ],
        ['note', needsNote(reason) && !typed && 'noteMissing'],
        ['first', ofFirst],
        ['last', problemOf(last, kept?.last) ?? (inWrongOrder && 'lastBeforeFirst')],
      ];
    }),
  );
