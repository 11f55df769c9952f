import type { CalendarDate } from '@/src/rules/calendar';
import type { WaitingStay } from '@/src/rules/herd/stays';
import type { LimitedList } from '@/src/rules/limits';
import type { Cell, Exemption, Outing, Stay } from '@/src/rules/records';

/** What becomes of a stay that days were taken out of, if the farmer wants it to follow. */
export type StayChange = Partial<Pick<Stay, 'categoryId' | 'locationId' | 'kind' | 'first' | 'last' | 'deleted'>>;

/** What a command may need the user's word on, with the answers that let it go on. */
interface Doubts {
  /** The category has an entry of that kind that day. */
  duplicate: { outings: Outing[]; answers: 'save'[] };
  /** The animals had not come yet, or had left. */
  absent: { outings: Outing[]; answers: 'move'[] };
  /** They were away from one day to another. */
  away: { outings: Outing[]; absence: Exemption; answers: 'save'[] };
  /** The date lies long before the journal's first day. */
  early: { outings: Outing[]; begins: CalendarDate; answers: 'save'[] };
  longDryPeriod: { outings: Outing[]; answers: 'save'[] };
  /** An exemption covers these outings. */
  exempted: { outings: Outing[]; absence: boolean; answers: ('keep' | 'remove')[] };
  /** These outings lie after the animals' last day. */
  departed: { outings: Outing[]; answers: ('later_day' | 'remove')[] };
  /** A location has changed between pasture and yard. */
  retyped: { outings: Outing[]; answers: ('retype' | 'keep')[] };
  /** Entries would change their type along with their location. */
  otherKind: { outings: Outing[]; answers: ('leave' | 'retype')[] };
  /** The category is on a stay somewhere else. */
  elsewhere: { stays: Stay[]; outings: Outing[]; answers: ('day_only' | 'as_well' | 'ended')[] };
  longStay: { waiting: WaitingStay[]; answers: 'confirm'[] };
  takenOut: { stays: Stay[]; cells: Cell[]; changes: StayChange[]; answers: ('stayed_in' | 'follow' | 'offer')[] };
  /** These entries lie after a stay's last day. */
  pastEnd: { outings: Outing[]; last: CalendarDate; answers: ('remove' | 'keep')[] };
  /** A stay is changed or deleted: it has these entries, and would overlap these other stays. */
  stayChanged: { outings: Outing[]; stays: Stay[]; answers: ('along' | 'alone')[] };
}

type Cause = keyof Doubts;
export type Doubt<C extends Cause = Cause> = { [K in C]: { cause: K } & Doubts[K] }[C];
export type AnswerTo<C extends Cause = Cause> = Doubts[C]['answers'][number];

/** What the user has said to the doubts so far. */
export type Answers = { [C in Cause]?: AnswerTo<C> };

/** One save asks at most one of these. */
export const ABOUT_STAYS: Cause[] = ['elsewhere', 'longStay', 'takenOut', 'pastEnd', 'stayChanged'];

/** Why a command cannot go through, whatever the user says. `gone` is what was deleted since the form showed it. */
export type Obstacle =
  { cause: 'limit'; list: LimitedList } | { cause: 'gone'; table: 'category' | 'location' | 'stay' };

/** Stops a command, and nothing of it is written. With the user's answer to a doubt it can be run again. */
export class Objection extends Error {
  constructor(readonly why: Doubt | Obstacle) {
    super(why.cause);
  }
}
