import { toEntry, withoutFiller, type Description } from './entry';
import { rankOf, type QueryReading } from './ranking';
import { plainWords } from './spelling';
import { createCorrector } from './typos';
import { createWordIndex, type WordIndex } from './wordIndex';

/** Gives the best matches first, and none for an empty query. */
export type Search<T> = (query: string) => T[];

const MAX_RESULTS = 8;

/** More than any name has. It keeps a pasted paragraph from being searched for typos. */
const MAX_WORDS = 10;

/** A word that matches only this far down the list may well be a typo: "bangok", "valenca". */
const UNLIKELY_POSITION = 1000;

/**
 * Makes a search over `items`, which come likeliest first. It is indexed on first use.
 * `fillerWords`, such as "airport", may be typed or left out.
 */
export function createSearch<T>(
  items: T[],
  describe: (item: T) => Description,
  fillerWords: string[] = [],
): Search<T> {
  let index: WordIndex | undefined;

  return query => {
    const words = withoutFiller(plainWords(query), fillerWords).slice(0, MAX_WORDS);
    if (words.length === 0) return [];
    index ??= createWordIndex(items.map((item, at) => toEntry(describe(item), at, fillerWords)));
    return findPositions(index, words, fillerWords)
      .map(position => items[position])
      .filter(item => item !== undefined);
  };
}

function findPositions(index: WordIndex, words: string[], fillerWords: string[]): number[] {
  const asTyped = { words, joined: words.join(''), corrected: false };
  const found = bestPositions(index, [asTyped]);
  if (found.length === 0 && endsInFiller(words, fillerWords)) {
    return findPositions(index, words.slice(0, -1), fillerWords);
  }
  const isUnlikely = words.length === 1 && found.every(position => position >= UNLIKELY_POSITION);
  if (found.length > 0 && !isUnlikely) return found;
  return bestPositions(index, [asTyped, ...correctedReadings(index, words)]);
}

/** Each item takes the rank of the reading that suits it best. */
function bestPositions(index: WordIndex, readings: QueryReading[]): number[] {
  const ranks = new Map<number, number>();
  for (const reading of readings) {
    const longest = reading.words.reduce((a, b) => (b.length > a.length ? b : a));
    for (const entry of [...new Set([longest, reading.joined])].flatMap(index.find)) {
      const rank = rankOf(entry, reading);
      if (rank < (ranks.get(entry.position) ?? Infinity)) ranks.set(entry.position, rank);
    }
  }
  return [...ranks]
    .sort((a, b) => a[1] - b[1])
    .slice(0, MAX_RESULTS)
    .map(([position]) => position);
}

/** Half typed or mistyped: "heathrow airp", "heathrow airprot". */
function endsInFiller(words: string[], fillerWords: string[]): boolean {
  if (words.length < 2) return false;
  const last = words[words.length - 1] ?? '';
  const isHalfTyped = fillerWords.some(filler => filler.startsWith(last));
  return isHalfTyped || createCorrector(fillerWords)(last).length > 0;
}

function correctedReadings(index: WordIndex, typedWords: string[]): QueryReading[] {
  const readings = typedWords.flatMap(typed =>
    index.correct(typed).map(meant => {
      const words = typedWords.map(word => (word === typed ? meant : word));
      return { words, joined: words.join(''), corrected: true };
    }),
  );
  if (typedWords.length === 1) return readings;
  // "nwe york": a word too short to correct alone can be corrected as part of the whole name.
  return [...readings, ...correctedReadings(index, [typedWords.join('')])];
}
