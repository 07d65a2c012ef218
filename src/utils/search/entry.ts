import { spellingsOf } from './spelling';

export type Description = {
  /** Matched only in full. */
  codes: string[];
  /** The main name first. */
  names: string[];
  /** Plain words that narrow a search but rank below any name, such as an airport's country. */
  keywords?: string[];
};

/** An item as the search sees it. All its text is lower-case and plain. */
export type Entry = {
  /** The item's place in the list, where the likeliest comes first. */
  position: number;
  codes: string[];
  /** Each name, with and without its filler, and with the spaces closed up: "newyork". */
  names: string[];
  /** Those names, and the words that they are made of. */
  nameWords: string[];
  keywords: string[];
  /** Every word and code, each after a space. */
  text: string;
};

export function toEntry(description: Description, position: number, fillerWords: string[]): Entry {
  const names: string[] = [];
  const parts: string[] = [];
  description.names.forEach(name =>
    spellingsOf(name).forEach(words => {
      names.push(words.join(''));
      if (words.length === 1) return;
      parts.push(...words);
      const telling = withoutFiller(words, fillerWords);
      if (telling.length < words.length) names.push(telling.join(''));
    }),
  );
  const codes = description.codes.map(code => code.toLowerCase());
  const nameWords = names.concat(parts);
  const keywords = description.keywords ?? [];
  const text = ` ${nameWords.concat(codes, keywords).join(' ')}`;
  return { position, codes, names, nameWords, keywords, text };
}

/** Text that is nothing but filler keeps its words. */
export function withoutFiller(words: string[], fillerWords: string[]): string[] {
  const telling = words.filter(word => !fillerWords.includes(word));
  return telling.length > 0 ? telling : words;
}
