import * as z from 'zod/mini';

import type { CalendarDate } from '../calendar';
import type { Stay } from '../records';
import { across, emptyAsNull, pastDateProblem } from './formFields';

const stayFields = z.object({
  categoryId: z.string(),
  locationId: z.string(),
  first: z.string(),
  /** Empty while it runs. */
  last: z.pipe(z.string(), emptyAsNull),
});

export type StayInput = z.input<typeof stayFields>;
export type StayValues = z.output<typeof stayFields>;

/** The dates that the stay has already may stay, whatever they are. */
export const stayForm = (kept: Stay, today: () => CalendarDate): z.ZodMiniType<StayValues, StayInput> =>
  stayFields.check(
    across<StayValues>(({ first, last }) => {
      const ofFirst = first !== kept.first && pastDateProblem(first, today());
      const ofLast = !!last && last !== kept.last && pastDateProblem(last, today());
      return [
        ['first', ofFirst],
        ['last', ofLast || (!ofFirst && !!last && last < first && 'lastBeforeFirst')],
      ];
    }),
  );
