import { rankOf, type Entry } from './ranking';
import { otherSpelling, plainWords } from './spelling';
import { correctionsOf } from './typos';
import { createWordIndex, type WordIndex } from './wordIndex';

export type Description = {
  /** Matched only in full. */
  codes: string[];
  /** The main name first. */
  names: string[];
  /** Plain words that narrow a search but rank below any name, such as an airport's country. */
  keywords?: string[];
};

/** Gives the best matches first, and none for an empty query. */
export type Search<T> = (query: string) => T[];

type Index<T> = WordIndex<Entry<T>>;

const MAX_RESULTS = 8;

/**
 * Makes a search over `items`, which come likeliest first. It is indexed on first use.
 * `fillerWords`, such as "airport", are ignored in names and queries alike.
 */
export function createSearch<T>(
  items: T[],
  describe: (item: T) => Description,
  fillerWords: string[] = [],
): Search<T> {
  let index: Index<T> | undefined;

  function wordsOf(text: string): string[] {
    const words = plainWords(text);
    const telling = words.filter(word => !fillerWords.includes(word));
    return telling.length > 0 ? telling : words;
  }

  function toEntry(item: T, position: number): Entry<T> {
    const { codes, names, keywords = [] } = describe(item);
    const spellings = [...names, ...names.flatMap(name => otherSpelling(name) ?? [])].map(wordsOf);
    return {
      item,
      position,
      codes: codes.map(code => code.toLowerCase()),
      names: spellings.map(words => words.join('')),
      nameWords: spellings.flat(),
      keywords,
    };
  }

  /** "heathrow airp" is on its way to "heathrow airport". */
  function withoutHalfTypedFiller(words: string[]): string[][] {
    const last = words[words.length - 1] ?? '';
    const isFiller = words.length > 1 && fillerWords.some(filler => filler.startsWith(last));
    return isFiller ? [words.slice(0, -1)] : [];
  }

  return query => {
    const words = wordsOf(query);
    if (words.length === 0) return [];
    index ??= createWordIndex(items.map(toEntry), entry =>
      entry.codes.concat(entry.names, entry.nameWords, entry.keywords),
    );

    let found = bestMatches(index, [words]);
    if (found.length === 0) found = bestMatches(index, withoutHalfTypedFiller(words));
    if (found.length === 0) found = bestMatches(index, withOneTypoCorrected(index, words));
    return found;
  };
}

/** Each reading is a list of words. An item takes the rank of the reading that suits it best. */
function bestMatches<T>(index: Index<T>, readings: string[][]): T[] {
  const ranks = new Map<T, number>();
  for (const words of readings) {
    const joined = words.join('');
    const longest = words.reduce((a, b) => (b.length > a.length ? b : a));
    const candidates =
      words.length > 1 ? index.find(longest).concat(index.find(joined)) : index.find(joined);
    for (const entry of candidates) {
      const rank = rankOf(entry, words, joined) ?? Infinity;
      if (rank < (ranks.get(entry.item) ?? Infinity)) ranks.set(entry.item, rank);
    }
  }
  return [...ranks]
    .sort((a, b) => a[1] - b[1])
    .slice(0, MAX_RESULTS)
    .map(([item]) => item);
}

function withOneTypoCorrected<T>(index: Index<T>, words: string[]): string[][] {
  const readings = words.flatMap(typed =>
    correctionsOf(typed, index.has).map(meant =>
      words.map(word => (word === typed ? meant : word)),
    ),
  );
  if (words.length === 1) return readings;
  // "nwe york": a word too short to correct alone can be corrected as part of the whole name.
  return [...readings, ...withOneTypoCorrected(index, [words.join('')])];
}
