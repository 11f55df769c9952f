import { createStore } from 'zustand/vanilla';

export interface Answer<A extends string = string> {
  value: A;
  label: string;
  detail?: string;
  look?: 'primary' | 'outline' | 'danger';
}

export interface Question<A extends string = string> {
  title: string;
  message?: string;
  /** With none, the dialog only informs. */
  answers?: Answer<A>[];
  cancelLabel?: string;
}

export const openQuestions = createStore<(Question & { settle: (answer: string | null) => void })[]>(() => []);

/** Shows the app's own dialog. Gives null if it is cancelled. */
export function ask<A extends string>(question: Question<A>): Promise<A | null> {
  return new Promise((resolve) => {
    const open = {
      ...question,
      settle(answer: string | null): void {
        openQuestions.setState((waiting) => waiting.filter((other) => other !== open), true);
        resolve(answer as A | null);
      },
    };
    openQuestions.setState((waiting) => [...waiting, open], true);
  });
}
