import { oncePer } from './oncePer';

const namesIn = oncePer(person => Object.values(person));

test('the same object gets the very same result', () => {
  const person = { name: 'Ana' };

  expect(namesIn(person)).toBe(namesIn(person));
});

test('another object gets a result of its own', () => {
  namesIn({ name: 'Ana' });

  expect(namesIn({ name: 'Luis' })).toEqual(['Luis']);
});
