import type { Entry } from './entry';

/** One way to read a query: as typed, or with a typo corrected. */
export type QueryReading = { words: string[]; joined: string; corrected: boolean };

/**
 * A weaker kind of match multiplies an item's position. So "ven" gives Venice before the busier
 * Athens Venizelos, while "gat" still gives London Gatwick before a distant airstrip.
 */
const HANDICAP = { mainName: 1, otherWords: 8, keywords: 40, typoInWholeName: 8, typoInPart: 50 };

/** Added to each position, so that a handicap also moves the very first items. */
const POSITION_OFFSET = 20;

/** Lower is better, and Infinity is no match. A code or whole name, typed right, beats the rest. */
export function rankOf(entry: Entry, reading: QueryReading): number {
  const position = entry.position + POSITION_OFFSET;
  const isWholeName = entry.names.includes(reading.joined);
  if (reading.corrected) {
    return isWholeName
      ? position * HANDICAP.typoInWholeName
      : position * HANDICAP.typoInPart * partialHandicap(entry, reading);
  }
  // Below zero, so ahead of every partial match, and still in order of position.
  if (isWholeName || entry.codes.includes(reading.joined)) return -1 / position;
  return position * partialHandicap(entry, reading);
}

function partialHandicap(entry: Entry, { words, joined }: QueryReading): number {
  if (entry.names[0]?.startsWith(joined)) return HANDICAP.mainName;
  if (anyStartsWith(entry.names, joined)) return HANDICAP.otherWords;

  const unmatched = words.filter(
    word => !anyStartsWith(entry.nameWords, word) && !entry.codes.includes(word),
  );
  if (unmatched.length === 0) return HANDICAP.otherWords;
  return unmatched.every(word => anyStartsWith(entry.keywords, word))
    ? HANDICAP.keywords
    : Infinity;
}

function anyStartsWith(words: string[], start: string): boolean {
  return words.some(word => word.startsWith(start));
}
