import { isTime } from '../calendar';

// What both the forms and the record schemas check.

export const COLOUR = /^#[0-9a-f]{6}$/i;

export const endsAfterStart = (start: string | null, end: string | null): boolean =>
  !start || !end || !isTime(start) || !isTime(end) || end > start;
