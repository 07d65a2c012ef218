import { oneLine, textUpTo, tidyLines, wholeNumber } from './text';

test.each([
  ['stray spaces and line breaks', '  Ana \n\t Ruiz\u00a0', 'Ana Ruiz'],
  ['the invisible marks of a paste', '\u202aK7X\u200bQ2M\u202c', 'K7XQ2M'],
  ['half of a cut emoji', 'Ana\ud83d', 'Ana'],
])('one line drops %s', (_, typed, expected) => {
  expect(oneLine(typed)).toBe(expected);
});

test('one line keeps other scripts and whole emoji', () => {
  expect(oneLine('李雷 Ψ 🙂')).toBe('李雷 Ψ 🙂');
});

test('tidy lines keep their breaks and lose the empty ones', () => {
  expect(tidyLines(' Calle Mayor 1 \r\n\r\nMadrid\n')).toBe('Calle Mayor 1\nMadrid');
});

test('a length limit does not count the spaces around the text', () => {
  expect(textUpTo(30).isValidSync(` ${'x'.repeat(30)} `)).toBe(true);
  expect(textUpTo(30).isValidSync('x'.repeat(31))).toBe(false);
});

test('a whole number may have spaces around it and a leading zero', () => {
  expect(wholeNumber(' 07 ')).toBe(7);
});

test.each(['', '3.5', '-3', '1e3', '3 days'])('"%s" is not a whole number', typed => {
  expect(wholeNumber(typed)).toBeUndefined();
});
