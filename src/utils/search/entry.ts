import { withEverySpelling } from './spelling';

/** Each is a list with bars between its parts, "LHR|EGLL", and holds no line break. */
export type Description = {
  /** Matched only in full. */
  codes: string;
  /** The main name first. */
  names: string;
  /** Plain words that narrow a search but rank below any name, such as an airport's country. */
  keywords?: string;
};

/** An item as the search sees it. Each text is plain lower-case words between bars: "|lhr|egll|". */
export type Entry = {
  /** The item's place in the list, where the likeliest comes first. */
  position: number;
  codes: string;
  /** Each name, with and without its filler, and with the spaces closed up: "newyork". */
  names: string;
  /** Those names, and the words that they are made of. */
  nameWords: string;
  keywords: string;
  /** All of the above. */
  text: string;
};

/**
 * The names are worked on as one text with a line for each item: "|london|london heathrow|".
 * Hermes only interprets, so a few long string operations beat thousands of short ones.
 */
export function toEntries(descriptions: Description[], fillerWords: string[]): Entry[] {
  const allNames = withEverySpelling(`|${descriptions.map(({ names }) => names).join('|\n|')}|`);
  const filler = new RegExp(`([ |])(?:${fillerWords.join('|')})\\b`, 'g');

  const words = allNames.replace(/ /g, '|').split('\n');
  const wholeNames = allNames.replace(/ /g, '').split('\n');
  const shortNames = allNames.replace(filler, '$1').replace(/ /g, '').split('\n');

  return descriptions.map((description, position) => {
    const codes = `|${description.codes}|`.toLowerCase();
    const names = together(wholeNames[position], shortNames[position]);
    const nameWords = together(names, words[position]);
    const keywords = `|${description.keywords ?? ''}|`;
    return { position, codes, names, nameWords, keywords, text: nameWords + codes + keywords };
  });
}

/** Most names are one word with no filler, and are not worth repeating. */
function together(one = '', other = ''): string {
  return one === other ? one : one + other;
}
