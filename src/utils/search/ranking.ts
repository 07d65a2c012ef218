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
export function rankingFor({ words, joined, corrected }: QueryReading): (entry: Entry) => number {
  const query = asInAnEntry(joined);
  const parts = words.map(asInAnEntry);

  function partialHandicap({ names, nameWords, codes, keywords }: Entry): number {
    const nameAt = names.indexOf(query.start);
    if (nameAt === 0) return HANDICAP.mainName;
    if (nameAt > 0) return HANDICAP.otherWords;

    let handicap = HANDICAP.otherWords;
    for (const { start, whole } of parts) {
      if (nameWords.includes(start) || codes.includes(whole)) continue;
      if (!keywords.includes(start)) return Infinity;
      handicap = HANDICAP.keywords;
    }
    return handicap;
  }

  return entry => {
    const position = entry.position + POSITION_OFFSET;
    const isWholeName = entry.names.includes(query.whole);
    if (corrected) {
      return isWholeName
        ? position * HANDICAP.typoInWholeName
        : position * HANDICAP.typoInPart * partialHandicap(entry);
    }
    // Below zero, so ahead of every partial match, and still in order of position.
    if (isWholeName || entry.codes.includes(query.whole)) return -1 / position;
    return position * partialHandicap(entry);
  };
}

/** A word as the start of a longer one, and on its own. */
function asInAnEntry(word: string) {
  return { start: `|${word}`, whole: `|${word}|` };
}
