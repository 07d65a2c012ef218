import { spellingsOf } from '../search/spelling';

/** Plain spellings, as alternatives for a pattern. */
export const TITLES =
  'mrs|mr|ms|miss|mstr|master|mx|dr|prof|herrn?|frau|monsieur|madame|mme|mlle|senora?|srta|sra|sr|dona|signora?|sig\\.ra|sig|dott\\.ssa|dott';

const TITLE = new RegExp(`^(${TITLES}|señora?|doña|m\\.|adt|chd|inf)\\.?$`, 'i');

/** JOHNMR and ANNAMS, but not WILLIAMS or AMR. */
const TITLE_JOINED_ON = /(?<=[A-Z]{3})(MRS|MR|MS|MISS|MSTR)$/;

/** A barcode has twenty characters for the name, one of them the slash. */
const LETTERS_IN_A_BARCODE = 19;

/** No airline takes more on one booking, groups aside. */
const MOST_NAMES = 9;

/** "DOE/JOHN" and "Doe, John" both put the family name first. */
export function givenNameFirst(printed: string): string {
  const [family = '', ...given] = printed.split(/[/,]/);
  return [...given, family].join(' ').replace(/\s+/g, ' ').trim();
}

/** "JOHNMR O'NEILL" as "John O'Neill": a suggestion, for the passenger to correct. */
export function tidyName(name: string): string {
  const words = name.split(' ').filter(word => !TITLE.test(word));
  const lastGivenName = words.length - 2;
  const hadOwnTitle = words.length < name.split(' ').length;
  return words
    .map((word, at) =>
      at === lastGivenName && !hadOwnTitle ? word.replace(TITLE_JOINED_ON, '') : word,
    )
    .map(word => (word === word.toUpperCase() ? capitalised(word) : word))
    .join(' ');
}

/** Keeps the first spelling of each person. */
export function distinctNames(names: string[]): string[] {
  const distinct: string[] = [];
  for (const name of new Set(names)) {
    if (distinct.length === MOST_NAMES) break;
    if (!distinct.some(other => isSamePerson(other, name))) distinct.push(name);
  }
  return distinct;
}

/** Sees through titles, lost accents, and a given name that a barcode cut short. */
export function isSamePerson(one: string, other: string): boolean {
  return isShortFor(one, other) || isShortFor(other, one);
}

function isShortFor(short: string, full: string): boolean {
  const mayBeCut = short.length >= LETTERS_IN_A_BARCODE;
  return spellingsOf(tidyName(short)).some(shortWords =>
    spellingsOf(tidyName(full)).some(fullWords => {
      const letters = fullWords.join('');
      if (!mayBeCut) return letters === shortWords.join('');
      return letters.startsWith(shortWords[0] ?? '') && letters.endsWith(shortWords.at(-1) ?? '');
    }),
  );
}

function capitalised(word: string): string {
  return word.toLowerCase().replace(/(^|[-'’])./g, start => start.toUpperCase());
}
