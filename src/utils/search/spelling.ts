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

const ALREADY_PLAIN = /^[a-z]+( [a-z]+)*$/;

/** Lower-case words without accents or punctuation: "Łódź–Lublinek" gives lodz and lublinek. */
export function plainWords(text: string): string[] {
  const lowerCase = text.toLowerCase();
  if (ALREADY_PLAIN.test(lowerCase)) return lowerCase.split(' ');
  return lowerCase
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^a-z0-9 ]/g, character => PLAIN_LETTERS[character] ?? ' ')
    .split(' ')
    .filter(word => word !== '');
}

/** The second way to type a name, if it has one: Muenchen for München, St for Saint and back. */
export function otherSpelling(name: string): string | undefined {
  const lowerCase = name.toLowerCase();
  if (lowerCase.startsWith('saint')) return lowerCase.replace('saint', 'st');
  if (/^st\b/.test(lowerCase)) return lowerCase.replace('st', 'saint');
  const spelledOut = lowerCase.replace(/[äöüøå]/g, letter => TWO_LETTER_FORMS[letter] ?? letter);
  return spelledOut === lowerCase ? undefined : spelledOut;
}
