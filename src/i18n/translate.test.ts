import { expect, test } from 'vitest';

import { LANGUAGES } from '@/src/rules/records';

import { dayTitle, monthTitle, shortMonthName } from './dates';
import { groupedNumber } from './phrases';
import { CATALOGUES, translator } from './translate';

const forms = (message) => (typeof message === 'string' ? [message] : [message.one, message.other]);
const placeholders = (text) => [...new Set(text.match(/\{\w+\}/g))].sort();

test.each(LANGUAGES)('%s fills in the same values as English', (language) => {
  for (const [key, english] of Object.entries(CATALOGUES.en)) {
    expect(forms(CATALOGUES[language][key]).map(placeholders), key).toEqual(forms(english).map(placeholders));
  }
});

test('German is written the Swiss way', () => {
  expect(JSON.stringify(CATALOGUES.de)).not.toContain('ß');
});

test('plurals follow each language', () => {
  const days = (language) => [0, 1, 2].map((count) => translator(language)('common.days', { count }));
  expect(days('fr')).toEqual(['0 jour', '1 jour', '2 jours']);
  expect(days('rm')).toEqual(['0 dis', '1 di', '2 dis']);
  expect(days('de')).toEqual(['0 Tage', '1 Tag', '2 Tage']);
});

test("a user's text is not read as a placeholder", () => {
  expect(translator('en')('quick.action', { category: '{location} $&', location: 'Alp' })).toBe(
    '{location} $& → Alp, now',
  );
});

test('dates and numbers', () => {
  expect([
    monthTitle('rm', '2027-07'),
    dayTitle('rm', '2027-07-19'),
    shortMonthName('fr', '2027-06'),
    shortMonthName('fr', '2027-07'),
  ]).toEqual(['Fanadur 2027', 'gli 19.07.2027', 'Juin', 'Juil']);
  expect([620, 1850, 1200.2525].map(groupedNumber)).toEqual(['620', '1’850', '1’200.2525']);
});
