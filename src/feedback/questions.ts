import { createStore } from 'zustand/vanilla';

import type { Command } from '@/src/records/journal';
import type { CalendarDate } from '@/src/rules/calendar';

export interface Answer<A extends string = string> {
  value: A;
  label: string;
  detail?: string;
  /** What this answer would do. */
  outcome?: string;
  look?: 'primary' | 'outline' | 'danger';
}

/** A date that the user picks, from `min` up to today. */
export interface DateWanted {
  label: string;
  confirm: string;
  initial: CalendarDate;
  min: CalendarDate;
  /** What to say of a date before `min`. */
  tooEarly: string;
  /** What confirming would save, so that it can be said first. */
  commandFor?: (date: CalendarDate) => Command<unknown>;
}

export interface Question<A extends string = string> {
  title: string;
  message?: string;
  /** With none, and no date, the dialog only informs. */
  answers?: Answer<A>[];
  /** The answer is then that date. */
  date?: DateWanted;
  cancelLabel?: string;
}

export type OpenQuestion = Question & { serial: number; settle: (answer: string | null) => void };

export const openQuestions = createStore<OpenQuestion[]>(() => []);

let serial = 0;

/** Shows the app's own dialog. Gives null if it is cancelled. */
export function ask<A extends string>(question: Question<A>): Promise<A | null> {
  return new Promise((resolve) => {
    const open = {
      ...question,
      serial: (serial += 1),
      settle(answer: string | null): void {
        openQuestions.setState((waiting) => waiting.filter((other) => other !== open), true);
        resolve(answer as A | null);
      },
    };
    openQuestions.setState((waiting) => [...waiting, open], true);
  });
}
