import { groundsOn, holderOf, offeredBy, outingsOn, shifted, stayedInOn, within } from './reference';
import type { Said, SaidOuting, SaidStay } from './reference';

// What each thing that a farmer says does to the naive journal, given the answers to its questions.

export type Replies = Record<string, string | undefined>;

type Day = Pick<SaidOuting, 'categoryId' | 'date'>;

export function strike(said: Said, unwanted: (outing: SaidOuting) => unknown): void {
  said.entries = said.entries.filter((outing) => !unwanted(outing));
}

const isThere = (stay: SaidStay, outing: SaidOuting): boolean =>
  outing.categoryId === stay.categoryId && outing.locationId === stay.locationId && within(stay, outing.date);

export function sayConfirmed(said: Said, stay: SaidStay, through: string): void {
  const { categoryId, locationId, kind } = stay;
  for (const date of offeredBy(said, stay, through))
    said.entries.push({ categoryId, locationId, kind, date, reason: null, stayId: 'offered' });
}

function close(said: Said, stay: SaidStay, last: string): void {
  stay.last = last;
  if (last < stay.first) said.stays = said.stays.filter((one) => one !== stay);
}

export function sayEnded(said: Said, stay: SaidStay, last: string, today: string, replies: Replies): void {
  if (stay.last && stay.last < last) return sayConfirmed(said, stay, today);
  const others = said.stays.filter((one) => one !== stay);
  const isBeyond = (one: SaidOuting): boolean =>
    one.date > last && isThere({ ...stay, last: null }, one) && !others.some((other) => isThere(other, one));
  if (replies.pastEnd === 'remove') strike(said, (one) => one.stayId && isBeyond(one));
  close(said, stay, last);
  sayConfirmed(said, stay, today);
}

export function sayOutings(said: Said, outings: SaidOuting[], today: string, replies: Replies): void {
  const left = outings.flatMap((outing) => {
    const stay = holderOf(said, outing.categoryId, outing.date);
    return stay && !stay.last && stay.locationId !== outing.locationId ? [{ stay, date: outing.date }] : [];
  });
  for (const { stay, date } of left) {
    if (replies.elsewhere === 'day_only') strike(said, (one) => one.stayId && one.date === date && isThere(stay, one));
    if (replies.elsewhere !== 'ended' || stay.last) continue;
    strike(said, (one) => one.stayId && one.date >= date && isThere(stay, one));
    close(said, stay, shifted(date, -1));
  }
  said.entries.push(...outings);
  if (replies.elsewhere === 'ended') for (const { stay } of left) sayConfirmed(said, stay, today);
}

export function saySpan(said: Said, outings: SaidOuting[], alsoLogged: boolean, today: string, replies: Replies): void {
  const fresh = outings.filter(({ categoryId, date, kind, reason, locationId }) => {
    const there = outingsOn(said, categoryId, date);
    const alike = there.filter((one) => one.kind === kind);
    if (reason && alike.length > 0 && alike.every((one) => !one.reason)) return !(alike[0].reason = reason);
    const grounds = groundsOn(said, categoryId, date);
    if (grounds.length > 0 && !grounds.includes('not_on_farm')) return false;
    return alsoLogged
      ? alike.every((one) => one.locationId !== locationId)
      : there.length === 0 && !stayedInOn(said, categoryId, date);
  });
  sayOutings(said, fresh, today, replies);
}

export function sayBegun(said: Said, { categoryId, locationId, kind, date }: SaidOuting, today: string): void {
  const overlapped = said.stays.filter((one) => one.categoryId === categoryId && (one.last ?? date) >= date);
  for (const old of overlapped.filter((one) => !one.last || one.first <= date || one.locationId === locationId)) {
    if (old.locationId !== locationId) strike(said, (one) => one.stayId && one.date >= date && isThere(old, one));
    close(said, old, shifted(date, -1));
  }
  const begun = { categoryId, locationId, kind, first: date, last: null };
  said.stays.push(begun);
  for (const stay of [begun, ...overlapped]) sayConfirmed(said, stay, today);
}

/** An entry that would double the other category's day is dropped. */
export function sayMoved(said: Said, moved: SaidOuting[], categoryId: string): void {
  const doubles = moved.filter((one) =>
    outingsOn(said, categoryId, one.date).some((other) => other.kind === one.kind && !moved.includes(other)),
  );
  strike(said, (one) => doubles.includes(one));
  for (const one of moved) one.categoryId = categoryId;
}

export function sayStayDates(
  said: Said,
  stay: SaidStay,
  dates: Pick<SaidStay, 'first' | 'last'> | null,
  replies: Replies,
): void {
  if (replies.stayChanged === 'along') strike(said, (one) => isThere(stay, one) && !(dates && within(dates, one.date)));
  if (dates) Object.assign(stay, dates);
  else said.stays = said.stays.filter((one) => one !== stay);
}

/** The days of stays that have lost their entry there, and now have none. */
export const emptiedStayDays = (before: Said, after: Said): Day[] =>
  before.entries.filter(
    (one) =>
      holderOf(before, one.categoryId, one.date)?.locationId === one.locationId &&
      outingsOn(after, one.categoryId, one.date).length + groundsOn(before, one.categoryId, one.date).length === 0,
  );
