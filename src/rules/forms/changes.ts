/** The fields that a user has changed. A form writes only these, so that it undoes no edit that came meanwhile. */
export function changedFields<Values extends object>(opened: Values, saved: Values): Partial<Values> {
  const differs = ([field, value]: [string, unknown]): boolean =>
    JSON.stringify(value) !== JSON.stringify(opened[field as keyof Values]);
  return Object.fromEntries(Object.entries(saved).filter(differs)) as Partial<Values>;
}
