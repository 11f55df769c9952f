import { cellKey } from '@/src/rules/herd/outings';

import { followThrough } from './commands/consequences';
import { requireFarm } from './commands/guards';
import type { Draft, Undo } from './draft';
import { fitsTier, type Effect } from './effect';
import type { Command, Journal } from './journal';
import { Objection, type Answers, type AnswerTo, type Doubt } from './objection';

// The one way in which a user's command is foretold, asked about and saved.

export interface Forecast extends Effect {
  /** Saving will ask first. The rest is what the first answer would do. */
  asks: boolean;
}

export interface Saved<T> {
  result: T;
  effect: Effect;
  undo: Undo;
}

/** Each answer to a doubt, with what it would do. */
export type Choices = { answer: AnswerTo; effect: Effect }[];

/** Null if the user cancels. */
export type AskUser = (doubt: Doubt, choices: Choices) => Promise<AnswerTo | null>;

async function carriedOut<T>(draft: Draft, command: Command<T>): Promise<Omit<Saved<T>, 'undo'>> {
  requireFarm(draft);
  const result = await command(draft);
  return { result, effect: await followThrough(draft) };
}

/** What a save would do: the command is run, and not stored. */
export const forecastOf = (journal: Journal, command: Command<unknown>, answers: Answers = {}): Promise<Forecast> =>
  journal.rehearse(
    async (draft) => ({ ...(await carriedOut(draft, command)).effect, asks: draft.asked.length > 0 }),
    answers,
  );

/** A sync came while the question was open, and the answer no longer does what it said. */
class Overtaken extends Error {}

const extentOf = ({ added, changed, removed, stayedIn }: Effect): string =>
  JSON.stringify(
    [added.map(cellKey), changed.map(({ after }) => after.id), removed.map(({ id }) => id), [stayedIn]].map((list) =>
      list.sort(),
    ),
  );

/** Saves a command once its doubts are answered. Null if the user cancels. An obstacle is thrown as an `Objection`. */
export async function save<T>(journal: Journal, command: Command<T>, askUser: AskUser): Promise<Saved<T> | null> {
  let answers: Answers = {};
  let agreed: Effect | undefined;
  const forReal: Command<Saved<T>> = async (draft) => {
    const { result, effect } = await carriedOut(draft, command);
    if (agreed && extentOf(agreed) !== extentOf(effect)) throw new Overtaken();
    if (!fitsTier(draft.snapshot, effect)) throw new Objection({ cause: 'limit', list: 'entries' });
    return { result, effect, undo: draft.undo };
  };
  for (;;) {
    try {
      return await journal.run(forReal, answers);
    } catch (error) {
      if (error instanceof Overtaken) {
        [answers, agreed] = [{}, undefined];
        continue;
      }
      if (!(error instanceof Objection) || !('answers' in error.why)) throw error;
      const doubt = error.why;
      const choices: Choices = [];
      for (const answer of doubt.answers)
        choices.push({ answer, effect: await forecastOf(journal, command, { ...answers, [doubt.cause]: answer }) });
      const answer = await askUser(doubt, choices);
      if (!answer) return null;
      answers = { ...answers, [doubt.cause]: answer };
      agreed = choices.find((choice) => choice.answer === answer)?.effect;
    }
  }
}
