import { expect, test } from 'vitest';

import { compareNames, sameName } from './names';

test('numbers in names sort by their value', () => {
  expect(['Weide 10', 'weide 2', 'Älpli', 'Weide 1b'].sort(compareNames)).toEqual([
    'Älpli',
    'Weide 1b',
    'weide 2',
    'Weide 10',
  ]);
});

test.each(['Gruppe\u200b 2', '\ufeffGruppe 2', 'Grup\u00adpe 2\u202e'])('%j is the name "Gruppe 2"', (name) => {
  expect(sameName(name, 'Gruppe 2')).toBe(true);
});
