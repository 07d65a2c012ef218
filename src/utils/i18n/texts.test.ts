import { LANGUAGES } from './languages';
import { textsIn } from './texts';

function flatten(tree, path = []) {
  if (typeof tree === 'string') return [[path.join('.'), tree]];
  return Object.entries(tree).flatMap(([key, branch]) => flatten(branch, [...path, key]));
}

const placeholdersOf = text => [...new Set(text.match(/{{.*?}}/g))].sort().join();
const wordCount = text => text.replace(/{{.*?}}/g, '').match(/\p{L}{3,}/gu)?.length ?? 0;

const english = new Map(flatten(textsIn('en')));

describe.each(LANGUAGES.filter(language => language !== 'en'))('%s', language => {
  const texts = flatten(textsIn(language));

  test('has exactly the keys that English has', () => {
    expect(texts.map(([key]) => key).sort()).toEqual([...english.keys()].sort());
  });

  test('uses the same placeholders as English in every text', () => {
    const mismatched = texts.filter(
      ([key, text]) => placeholdersOf(text) !== placeholdersOf(english.get(key)),
    );

    expect(mismatched).toEqual([]);
  });

  test('has no empty text', () => {
    expect(texts.filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  test('leaves no phrase in English, names aside', () => {
    const isAName = key =>
      /^(countries|currencies)\.|^regulators\.\w+\.name$|appName$|datePattern/.test(key);
    const untranslated = texts.filter(
      ([key, text]) => text === english.get(key) && wordCount(text) > 1 && !isAName(key),
    );

    expect(untranslated).toEqual([]);
  });
});
