/** For `memo`: figures are worked out afresh on every save, but only the ones that changed need drawing. */
export const sameValues = (before: object, after: object): boolean => JSON.stringify(before) === JSON.stringify(after);
