import { moneyOf } from '../money/money';
import { wordsFor } from './words';

const withPlainSpaces = text => text.replace(/\s/g, ' ');

test.each([
  ['en', '€12,000.50'],
  ['de', '12.000,50 €'],
  ['fr', '12 000,50 €'],
  ['es', '12.000,50 €'],
  ['it', '12.000,50 €'],
])('money in %s is written %s', (language, text) => {
  expect(withPlainSpaces(wordsFor(language).money(moneyOf(12000.5, 'EUR')))).toBe(text);
});

test('a whole sum has no decimals', () => {
  expect(wordsFor('en').money(moneyOf(520, 'GBP'))).toBe('£520');
});

test.each([
  ['en', '1 March 2027'],
  ['de', '1. März 2027'],
  ['fr', '1er mars 2027'],
  ['es', '1 de marzo de 2027'],
  ['it', '1º marzo 2027'],
])('the first of a month in %s is written %s', (language, text) => {
  expect(withPlainSpaces(wordsFor(language).longDay('2027-03-01'))).toBe(text);
});

test.each([
  [61, '1 Stunde und 1 Minute'],
  [200, '3 Stunden und 20 Minuten'],
])('%i minutes takes its plurals: %s', (minutes, text) => {
  expect(withPlainSpaces(wordsFor('de').duration(minutes, 'long'))).toBe(text);
});

test('a day in another year shows its year', () => {
  expect(wordsFor('en').nearDay('2026-12-24', '2027-01-08')).toBe('24 Dec 2026');
});

test('a country is named in the reader’s language', () => {
  expect(wordsFor('fr').country('DE')).toBe('Allemagne');
});

test.each([
  [['Ana', 'Luis'], 'Ana y Luis'],
  [['Ana', 'Isabel'], 'Ana e Isabel'],
])('Spanish joins %j as "%s"', (names, text) => {
  expect(wordsFor('es').list(names)).toBe(text);
});
