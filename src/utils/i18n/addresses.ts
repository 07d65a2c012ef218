import { LANGUAGES } from './languages';
import { textsIn } from './texts';
import type { Words } from './words';

let codesByName: Map<string, string> | undefined;

/** Translates an address's last line, if it names a country in any of our languages. */
export function withCountryTranslated(address: string, words: Words): string {
  const lines = address.split('\n');
  const code = countryOnLastLine(lines);
  return code ? [...lines.slice(0, -1), words.country(code)].join('\n') : address;
}

export function withoutCountry(address: string): string {
  const lines = address.split('\n');
  return countryOnLastLine(lines) ? lines.slice(0, -1).join('\n') : address;
}

function countryOnLastLine(lines: string[]): string | undefined {
  codesByName ??= new Map(
    LANGUAGES.flatMap(language => Object.entries(textsIn(language).countries)).map(
      ([code, name]) => [name, code],
    ),
  );
  return codesByName.get(lines.at(-1) ?? '');
}
