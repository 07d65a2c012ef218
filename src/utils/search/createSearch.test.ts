import fc from 'fast-check';
import { createSearch } from './createSearch';

const searchOver = (names, fillerWords = []) =>
  createSearch(names, name => ({ codes: '', names: name }), fillerWords);

it('keeps the given order among equal matches', () => {
  expect(searchOver(['Sweden', 'Spain', 'Serbia'])('s')).toEqual(['Sweden', 'Spain', 'Serbia']);
});

it('puts a whole name before a likelier partial match', () => {
  expect(searchOver(['Nigeria', 'Niger'])('niger')).toEqual(['Niger', 'Nigeria']);
});

it('puts the start of a name before a later word', () => {
  expect(searchOver(['Isle of Man', 'Malta'])('ma')).toEqual(['Malta', 'Isle of Man']);
});

it('puts a code before a likelier name that starts the same', () => {
  const names = { EE: 'Estonia', ES: 'Spain' };
  const search = createSearch(['EE', 'ES'], code => ({ codes: code, names: names[code] }));
  expect(search('es')).toEqual(['ES', 'EE']);
});

it('needs every word to match', () => {
  expect(searchOver(['South Africa', 'South Korea'])('kor sou')).toEqual(['South Korea']);
});

it('ignores a mistyped filler word', () => {
  expect(searchOver(['Faro'], ['airport'])('faro airprot')).toEqual(['Faro']);
});

it('looks for no typo once a likely item matches', () => {
  expect(searchOver(['Ireland', 'Iceland'])('iceland')).toEqual(['Iceland']);
});

it('corrects no word under four letters', () => {
  expect(searchOver(['Peru'])('pru')).toEqual([]);
});

it('forgives only one typo', () => {
  expect(searchOver(['Portugal'])('protugla')).toEqual([]);
});

it('gives at most eight results', () => {
  const gates = Array.from({ length: 20 }, (_, number) => `Gate ${number}`);
  expect(searchOver(gates)('gate')).toHaveLength(8);
});

it.each(['', '   ', '?!', '東京'])('finds nothing for "%s"', query => {
  expect(searchOver(['Japan'])(query)).toEqual([]);
});

it('indexes nothing until the first search', () => {
  const describeItem = jest.fn();
  createSearch(['Spain'], describeItem);
  expect(describeItem).not.toHaveBeenCalled();
});

it('answers any text without throwing', () => {
  const search = searchOver(['Spain', 'St Lucia', 'Côte d’Ivoire'], ['the']);
  const answers = fc.property(fc.string({ unit: 'binary', maxLength: 200 }), query => {
    expect(() => search(query)).not.toThrow();
  });
  fc.assert(answers, { seed: 1 });
});
