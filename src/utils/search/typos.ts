/** What `typed` may have been meant as, given one wrong, missing, extra or swapped letter. */
export type Corrector = (typed: string) => string[];

/** Shorter words are one typo away from too many others. */
const SHORTEST_WORD = 4;

/** Every correction is one of `knownWords` or the start of one. */
export function createCorrector(knownWords: string[]): Corrector {
  const sortedWords = [...new Set(knownWords)].sort();
  const startsAWord = (start: string) => firstFrom(sortedWords, start).startsWith(start);

  return typed => {
    if (typed.length < SHORTEST_WORD) return [];

    const guesses: string[] = [];
    for (let at = 0; at < typed.length; at++) {
      const before = typed.slice(0, at);
      if (!startsAWord(before)) break;

      const letter = typed.charAt(at);
      const after = typed.slice(at + 1);
      const dropped = before + after;
      const swapped = before + after.charAt(0) + letter + after.slice(1);
      guesses.push(dropped, swapped);
      for (const start of oneLetterLonger(sortedWords, before)) {
        const replaced = start + after;
        const inserted = start + letter + after;
        guesses.push(replaced, inserted);
      }
    }
    const isCorrection = (guess: string) =>
      guess !== typed && guess.length >= SHORTEST_WORD && startsAWord(guess);
    return [...new Set(guesses.filter(isCorrection))];
  };
}

/** The ways in which words go on from `start`: "lon" gives "lond" and "long". */
function oneLetterLonger(sortedWords: string[], start: string): string[] {
  const starts: string[] = [];
  let word = firstFrom(sortedWords, `${start}a`);
  while (word !== '' && word.startsWith(start)) {
    const longer = word.slice(0, start.length + 1);
    starts.push(longer);
    word = firstFrom(sortedWords, `${longer}~`); // "~" sorts after every letter.
  }
  return starts;
}

/** Binary search for the first word that does not sort before `target`, or "" past the end. */
function firstFrom(sortedWords: string[], target: string): string {
  let low = 0;
  let high = sortedWords.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((sortedWords[middle] ?? '') < target) low = middle + 1;
    else high = middle;
  }
  return sortedWords[low] ?? '';
}
