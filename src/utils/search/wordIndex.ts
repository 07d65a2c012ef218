import type { Entry } from './entry';
import { createCorrector, type Corrector } from './typos';

export type WordIndex = {
  /** The entries with a word or code that starts this way. */
  find(start: string): Entry[];
  /** Corrects to names and keywords. Codes are too alike to be corrected. */
  correct: Corrector;
};

/** The matches for up to this many letters are kept, and longer queries narrow them down. */
const GROUP_LETTERS = 3;

/** Each part is built when a query first needs it, which keeps the first keystroke quick. */
export function createWordIndex(entries: Entry[]): WordIndex {
  const groups = new Map<string, Entry[]>();
  let corrector: Corrector | undefined;

  function find(start: string): Entry[] {
    if (start === '') return entries;
    if (start.length > GROUP_LETTERS) {
      return withWordStarting(start, find(start.slice(0, GROUP_LETTERS)));
    }
    const group = groups.get(start) ?? withWordStarting(start, find(start.slice(0, -1)));
    groups.set(start, group);
    return group;
  }

  function correct(typed: string): string[] {
    corrector ??= createCorrector(wordsOf(entries));
    return corrector(typed);
  }

  return { find, correct };
}

function wordsOf(entries: Entry[]): string[] {
  return entries
    .map(entry => entry.nameWords + entry.keywords)
    .join('')
    .split('|');
}

function withWordStarting(start: string, entries: Entry[]): Entry[] {
  const afterBar = `|${start}`;
  return entries.filter(entry => entry.text.includes(afterBar));
}
