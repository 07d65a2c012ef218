import { createNameSearch } from '../i18n/createNameSearch';
import type { Words } from '../i18n/words';
import { createSearch } from '../search/createSearch';
import { UK_VENUES, venueName, type Venue } from './venues';

const searchCountries = createNameSearch('countries');

/** Countries by name, with the United Kingdom in its three parts. */
export function searchVenues(query: string, words: Words): Venue[] {
  const searchParts = createSearch<Venue>([...UK_VENUES], part => ({
    codes: 'UK',
    names: venueName(words, part),
  }));
  const countries = searchCountries(query, words.language).flatMap(code =>
    code === 'GB' ? UK_VENUES : code,
  );
  return [...new Set([...countries, ...searchParts(query)])];
}
