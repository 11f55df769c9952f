const differ = (one: unknown, other: unknown): boolean =>
  one !== other && JSON.stringify(one) !== JSON.stringify(other);

/** The fields that a user has changed. A form writes only these, so that it undoes no edit that came meanwhile. */
export const changedFields = <Values extends object>(opened: Values, saved: Values): Partial<Values> =>
  Object.fromEntries(
    Object.entries(saved).filter(([field, value]) => differ(value, opened[field as keyof Values])),
  ) as Partial<Values>;

export const sameFields = <Values extends object>(one: Values, other: Values): boolean =>
  one === other ||
  !(Object.keys({ ...one, ...other }) as (keyof Values)[]).some((field) => differ(one[field], other[field]));
