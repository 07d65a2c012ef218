import { toEntries, type Description, type Entry } from './entry';
import { rankingFor, type QueryReading } from './ranking';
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
    index ??= createWordIndex(toEntries(items.map(describe), fillerWords));
    return findPositions(index, words, fillerWords)
      .map(position => items[position])
      .filter(item => item !== undefined);
  };
}

/** A query that is nothing but filler keeps its words. */
function withoutFiller(words: string[], fillerWords: string[]): string[] {
  const telling = words.filter(word => !fillerWords.includes(word));
  return telling.length > 0 ? telling : words;
}

function findPositions(index: WordIndex, words: string[], fillerWords: string[]): number[] {
  const asTyped = { words, joined: words.join(''), corrected: false };
  const found = bestPositions(index, [asTyped]);
  if (found.length === 0 && endsInFiller(words, fillerWords)) {
    return findPositions(index, words.slice(0, -1), fillerWords);
  }
  const isUnlikely = words.length === 1 && found.every(position => position >= UNLIKELY_POSITION);
  if (found.length > 0 && !isUnlikely) return found;
  const corrected = correctedReadings(index, words);
  return corrected.length > 0 ? bestPositions(index, [asTyped, ...corrected]) : found;
}

/** Each item takes the rank of the reading that suits it best. */
function bestPositions(index: WordIndex, readings: QueryReading[]): number[] {
  const matches = readings.flatMap(reading => bestMatches(index, reading)).sort(byRank);
  return [...new Set(matches.map(match => match.position))].slice(0, MAX_RESULTS);
}

type Match = { position: number; rank: number };

const byRank = (one: Match, other: Match) => one.rank - other.rank;

/** One letter matches a thousand airports, so only the best so far are kept and sorted. */
function bestMatches(index: WordIndex, reading: QueryReading): Match[] {
  const rankOf = rankingFor(reading);
  let best: Match[] = [];
  let rankToBeat = Infinity;
  for (const entry of candidatesFor(index, reading)) {
    const rank = rankOf(entry);
    if (rank >= rankToBeat) continue;
    best = [...best, { position: entry.position, rank }].sort(byRank).slice(0, MAX_RESULTS);
    rankToBeat = best[MAX_RESULTS - 1]?.rank ?? Infinity;
  }
  return best;
}

/** Several words match one by one, or closed up as one name. */
function candidatesFor(index: WordIndex, { words, joined }: QueryReading): Entry[] {
  if (words.length === 1) return index.find(joined);
  const longest = words.reduce((a, b) => (b.length > a.length ? b : a));
  return [...new Set([...index.find(longest), ...index.find(joined)])];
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
