/** An item as the search sees it. All its text is lower-case and plain. */
export type Entry<T> = {
  item: T;
  /** The item's place in the list, where the likeliest comes first. */
  position: number;
  codes: string[];
  /** Each name with its spaces closed up, so that "easy jet" is easyJet. The main name is first. */
  names: string[];
  nameWords: string[];
  keywords: string[];
};

/**
 * A weaker kind of match multiplies an item's position. So "ven" gives Venice before the busier
 * Athens Venizelos, while "gat" still gives London Gatwick before the airstrip at Gatokae.
 */
const HANDICAP = { mainName: 1, otherWords: 8, keywords: 40 };

/** Added to each position, so that a handicap also moves the very first items. */
const POSITION_OFFSET = 20;

/** Lower is better, and undefined is no match. A whole code or name beats every partial match. */
export function rankOf<T>(entry: Entry<T>, words: string[], joined: string): number | undefined {
  const position = entry.position + POSITION_OFFSET;
  if (entry.codes.includes(joined) || entry.names.includes(joined)) return -1 / position;
  if (entry.names[0]?.startsWith(joined)) return position * HANDICAP.mainName;

  const unmatched = words.filter(
    word => !anyStartsWith(entry.nameWords, word) && !entry.codes.includes(word),
  );
  if (unmatched.length === 0 || anyStartsWith(entry.names, joined)) {
    return position * HANDICAP.otherWords;
  }
  if (unmatched.every(word => anyStartsWith(entry.keywords, word))) {
    return position * HANDICAP.keywords;
  }
  return undefined;
}

function anyStartsWith(words: string[], start: string): boolean {
  return words.some(word => word.startsWith(start));
}
