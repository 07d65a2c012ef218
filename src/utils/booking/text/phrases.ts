import { plainWords, spellingsOf } from '../../search/spelling';
import { findAll, withoutOverlaps, within, type Page, type Span } from './page';

/** Names by their plain spelling. The first words of a name are listed too, with no meaning. */
export type PhraseBook<Meaning> = Map<string, Meaning[]>;

const BETWEEN_WORDS = /^[ .'/-]{0,2}$/;

export function phraseBookOf<Meaning>(entries: [string, Meaning][]): PhraseBook<Meaning> {
  const book: PhraseBook<Meaning> = new Map();
  for (const [name, meaning] of entries) {
    for (const words of spellingsOf(name)) {
      let phrase = '';
      for (const word of words) {
        phrase += word;
        if (!book.has(phrase)) book.set(phrase, []);
      }
      book.get(phrase)?.push(meaning);
    }
  }
  return book;
}

/** The longest name at each place in the text. */
export function findPhrases<Meaning>(
  page: Page,
  book: PhraseBook<Meaning>,
): (Span & { meanings: Meaning[] })[] {
  const words = findAll(page.plain, /[a-z]+(?:\d(?![\d:.])[a-z]*)?/g).map(word => {
    const printed = within(page.printed, word);
    const spelling = /^\w+$/.test(printed) ? printed.toLowerCase() : plainWords(printed).join('');
    return { ...word, spelling };
  });

  const found: (Span & { meanings: Meaning[] })[] = [];
  words.forEach((first, position) => {
    let phrase = first.spelling;
    let end = first.end;
    for (let next = position + 1; book.has(phrase); next++) {
      const meanings = book.get(phrase) ?? [];
      if (meanings.length > 0) found.push({ start: first.start, end, meanings });
      const word = words[next];
      if (!word || !BETWEEN_WORDS.test(page.plain.slice(end, word.start))) break;
      phrase += word.spelling;
      end = word.end;
    }
  });
  return withoutOverlaps(found);
}
