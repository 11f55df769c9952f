import * as z from 'zod/mini';

import { isCalendarDate, type CalendarDate } from '../calendar';
import { nameKey, sameName } from '../herd/names';
import { earliestDate, LIMITS } from '../limits';

/** Each schema reports one of these, and the screen words it in the user's language. */
export type FieldProblem =
  | 'nameMissing'
  | 'nameTooLong'
  | 'farmNameTooLong'
  | 'nameTaken'
  | 'headCount'
  | 'farmNumberTooLong'
  | 'colour'
  | 'altitude'
  | 'area'
  | 'noteTooLong'
  | 'noteMissing'
  | 'typeMissing'
  | 'categoryMissing'
  | 'locationMissing'
  | 'dateInvalid'
  | 'dateInFuture'
  | 'dateTooOld'
  | 'dateTooFar'
  | 'weekdayMissing'
  | 'kindMissing'
  | 'groundMissing'
  | 'reasonUnfit'
  | 'stayUnfit'
  | 'lastBeforeFirst'
  | 'spanTooLong'
  | 'timeInvalid'
  | 'endBeforeStart';

export const rule = <T>(holds: (value: T) => boolean, problem: FieldProblem): z.core.$ZodCheck<T> =>
  z.refine(holds, problem);

export const trimmed = z.string().check(z.trim(), z.normalize());
export const nameOf = (longest: number, tooLong: FieldProblem): z.ZodMiniString<string> =>
  trimmed.check(
    rule((name: string) => nameKey(name) !== '', 'nameMissing'),
    rule((name: string) => name.length <= longest, tooLong),
  );
export const uniqueName = (taken: readonly string[]): z.ZodMiniString<string> =>
  nameOf(LIMITS.nameLength, 'nameTooLong').check(
    rule((name: string) => !taken.some((other) => sameName(other, name)), 'nameTaken'),
  );

export const emptyAsNull = z.transform((value: string) => value || null);
export const note = z.pipe(
  trimmed.check(rule((value: string) => value.length <= LIMITS.noteLength, 'noteTooLong')),
  emptyAsNull,
);

const WHOLE = /^(\d+|\d{1,3}(['’‘`´\s]\d{3})+)$/;

/** Reads `1'850` and `12,5`. "1.850" might mean either, so three decimals are not a number here. */
export function readNumber(typed: string, decimals: boolean): number {
  const [whole, fraction, ...rest] = typed.trim().split(/[.,]/);
  if (!WHOLE.test(whole) || rest.length > 0) return NaN;
  if (fraction !== undefined && !(decimals && /^\d{1,2}$/.test(fraction))) return NaN;
  return Number(`${whole.replace(/\D/g, '')}.${fraction ?? 0}`);
}

export const optionalNumber = (
  largest: number,
  decimals: boolean,
  problem: FieldProblem,
): z.ZodMiniType<number | null, string> =>
  z.pipe(
    trimmed.check(rule((typed: string) => typed === '' || readNumber(typed, decimals) <= largest, problem)),
    z.transform((typed) => (typed === '' ? null : readNumber(typed, decimals))),
  );

/** What is wrong with a date that must not lie in the future. */
export function pastDateProblem(date: string, today: CalendarDate): FieldProblem | null {
  if (!isCalendarDate(date)) return 'dateInvalid';
  return date > today ? 'dateInFuture' : date < earliestDate(today) ? 'dateTooOld' : null;
}

export type Problems<Input> = [field: keyof Input & string, problem: FieldProblem | null | false][];

/** Checks across fields. They run even if a field is invalid, so that every message shows at once. */
export const across = <Input>(problemsOf: (values: Input) => Problems<Input>): z.core.$ZodCheck<Input> =>
  z.superRefine<Input>(
    (values, context) => {
      for (const [field, message] of problemsOf(values))
        if (message) context.addIssue({ code: 'custom', path: [field], message });
    },
    { when: () => true },
  );
