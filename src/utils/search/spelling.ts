/** Letters that Unicode does not decompose into a plain letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
};

/** How German and Nordic letters are written on a keyboard that lacks them. */
const TWO_LETTER_FORMS: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue', ø: 'oe', å: 'aa' };

/** Unaccented letters and spaces, not starting with "Saint" or "St". */
const HAS_ONE_SPELLING = /^(?!saint |st )[a-z ]+$/;

/** Lower-case words without accents or punctuation: "Łódź–Lublinek" gives lodz and lublinek. */
export function plainWords(text: string): string[] {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[^a-z0-9 ]/g, plainCharacter)
    .split(' ')
    .filter(word => word !== '');
}

/** The plain words of each way to type a name: München is also Muenchen, and St also Saint. */
export function spellingsOf(name: string): string[][] {
  const lowerCase = name.toLowerCase();
  // Most names have one plain spelling, and skipping the rest for them speeds up indexing.
  if (HAS_ONE_SPELLING.test(lowerCase)) return [lowerCase.split(' ')];

  const other = lowerCase
    .replace(/[äöüøå]/g, letter => TWO_LETTER_FORMS[letter] ?? letter)
    .replace(/^(saint|st)\b/, word => (word === 'st' ? 'saint' : 'st'));
  return other === lowerCase ? [plainWords(name)] : [plainWords(name), plainWords(other)];
}

function plainCharacter(character: string): string {
  const isAccent = character >= '\u0300' && character <= '\u036f';
  return isAccent ? '' : (PLAIN_LETTERS[character] ?? ' ');
}
