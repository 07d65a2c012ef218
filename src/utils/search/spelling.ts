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

/** A name, with the bar before it, that starts with "Saint" or "St" or has one of those letters. */
const HAS_SECOND_SPELLING = /\|(?:(?:saint|st)\b|[^|]*?[äöüøå])[^|]*/g;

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
  return withEverySpelling(`|${name}`).split('|').slice(1).map(plainWords);
}

/** Makes names between bars plain, and adds how else they are typed: "|munchen|muenchen|". */
export function withEverySpelling(names: string): string {
  return names
    .toLowerCase()
    .replace(HAS_SECOND_SPELLING, name => name + secondSpelling(name))
    .normalize('NFD')
    .replace(/[^a-z0-9 |\n]/g, plainCharacter);
}

function secondSpelling(name: string): string {
  return name
    .replace(/[äöüøå]/g, letter => TWO_LETTER_FORMS[letter] ?? letter)
    .replace(/^\|(saint|st)\b/, word => (word === '|st' ? '|saint' : '|st'));
}

function plainCharacter(character: string): string {
  const isAccent = character >= '\u0300' && character <= '\u036f';
  return isAccent ? '' : (PLAIN_LETTERS[character] ?? ' ');
}
