import { distinctNames, tidyName } from './names';

test.each([
  ['NORA MS HALE', 'Nora Hale'],
  ['TOMMR HALE', 'Tom Hale'],
  ["SEAN O'NEILL-ADAMS", "Sean O'Neill-Adams"],
  ['AMR WILLIAMS', 'Amr Williams'],
  ['Frau Dr. Jana von Köhler', 'Jana von Köhler'],
])('%s is suggested as %s', (printed, tidy) => {
  expect(tidyName(printed)).toBe(tidy);
});

test('one person under two spellings is listed once', () => {
  expect(distinctNames(['Jörg Müller', 'JOERGMR MUELLER'])).toEqual(['Jörg Müller']);
});

test('relatives with similar names stay apart', () => {
  expect(distinctNames(['Paul Hale', 'Paula Hale'])).toHaveLength(2);
});
