import { LANGUAGES } from './languages';
import { textsIn } from './texts';
import type { Words } from './words';

let codesByName: Map<string, string> | undefined;

/** Translates an address's last line, if it names a country in any of our languages. */
export function withCountryTranslated(address: string, words: Words): string {
  codesByName ??= new Map(
    LANGUAGES.flatMap(language => Object.entries(textsIn(language).countries)).map(
      ([code, name]) => [name, code],
    ),
  );
  const lines = address.split('\n');
  const code = codesByName.get(lines.at(-1) ?? '');
  return code ? [...lines.slice(0, -1), words.country(code)].join('\n') : address;
}
