const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];

/** Shorter words are one typo away from too many others. */
const SHORTEST_WORD = 4;

/**
 * What `typed` may have been meant as, given one wrong, missing, extra or swapped letter.
 * `startsAWord` says whether any known word starts with some letters.
 */
export function correctionsOf(typed: string, startsAWord: (start: string) => boolean): string[] {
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
    for (const other of ALPHABET) {
      const start = before + other;
      if (startsAWord(start)) guesses.push(start + after, start + letter + after);
    }
  }
  return [...new Set(guesses)].filter(
    guess => guess !== typed && guess.length >= SHORTEST_WORD && startsAWord(guess),
  );
}
