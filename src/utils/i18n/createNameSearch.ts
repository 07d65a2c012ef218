import type { Language } from './languages';
import { textsIn } from './texts';
import { createSearch, type Search } from '../search/createSearch';

/** Finds codes in one of the locale files' tables of names, in the reader's language. */
export function createNameSearch(table: 'countries' | 'currencies') {
  const searches: Partial<Record<Language, Search<[string, string]>>> = {};

  return (query: string, language: Language): string[] => {
    const search = (searches[language] ??= createSearch(
      Object.entries(textsIn(language)[table]),
      ([code, name]) => ({ codes: code, names: name }),
    ));
    return search(query).map(([code]) => code);
  };
}
