/** Finds values by the start of any word that they were filed under. */
export type WordIndex<T> = {
  has(start: string): boolean;
  /** A value comes once for each of its words that starts this way. */
  find(start: string): T[];
};

export function createWordIndex<T>(values: T[], wordsOf: (value: T) => string[]): WordIndex<T> {
  const valuesByWord = new Map<string, T[]>();
  for (const value of values) {
    for (const word of wordsOf(value)) {
      const filed = valuesByWord.get(word);
      if (!filed) valuesByWord.set(word, [value]);
      else if (filed[filed.length - 1] !== value) filed.push(value);
    }
  }
  const words = [...valuesByWord.keys()].sort();

  return {
    has: start => words[countBefore(words, start)]?.startsWith(start) ?? false,
    find: start =>
      words
        .slice(countBefore(words, start), countBefore(words, `${start}\uffff`))
        .flatMap(word => valuesByWord.get(word) ?? []),
  };
}

/** Binary search: how many of the sorted words come before `target`. */
function countBefore(sortedWords: string[], target: string): number {
  let low = 0;
  let high = sortedWords.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((sortedWords[middle] ?? '') < target) low = middle + 1;
    else high = middle;
  }
  return low;
}
